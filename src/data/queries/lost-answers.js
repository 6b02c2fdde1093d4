/** @import { Query } from '@tanstack/react-query' */
import { useQueries } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { api } from '../http/api';
import { lostAnswersOf } from '../http/lost-answers';
import { useWorkspace } from '../session/WorkspaceProvider';

/** @typedef {{ recordId: string | null }} Receipt */

/** A save that a slow server is still working on may yet go through. */
const ASK_AGAIN_MS = 5000;

/** The saves that got no answer. `recordId` is null while the server has none, and undefined until it says. */
export function useLostAnswers() {
  const { store, forget } = lostAnswersOf(useWorkspace());
  const { byCall, latestKey } = useStore(store);
  const lost = Object.values(byCall);
  const receipts = useQueries({
    queries: lost.map(({ key }) => ({
      queryKey: ['receipts', key],
      /** @returns {Promise<Receipt>} */
      queryFn: () => api.get('/receipts', { params: { key } }),
      /** @param {Query<Receipt>} query */
      refetchInterval: ({ state }) => (state.data?.recordId ? false : ASK_AGAIN_MS),
    })),
  });
  const saves = lost.map((save, index) => {
    const { data, isError } = receipts[index];
    const recordId = data?.recordId ?? (isError ? undefined : data?.recordId);
    return { ...save, recordId, acknowledge: () => forget(save) };
  });
  return { saves, latestKey };
}
