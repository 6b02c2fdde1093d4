/** @import { Entry, FileEntry } from './outbox-entry.js' */
import { useStore } from 'zustand';
import { useStoreInBackground } from '../background-store';
import { countEntries } from './outbox-entry.js';
import { useOnline } from '../http/reachability';
import { useWorkspace } from '../session/WorkspaceProvider';
import { useWrite } from '../queries/write';

/** The signed-in person's waiting and refused work in this council, oldest first. */
export function useOutboxEntries() {
  return useStore(useWorkspace().outbox.store, (state) => state.entries);
}

/** The person's other councils in which work waits or was refused. */
export function useWorkElsewhere() {
  const elsewhere = useStore(useWorkspace().store, (state) => state.elsewhere);
  return elsewhere.filter(({ entries }) => entries.length > 0);
}

/** The counts take in all of the person's councils. */
export function useSyncStatus() {
  const { entries } = useStoreInBackground(useWorkspace().outbox.store);
  const elsewhere = useWorkElsewhere().flatMap((council) => council.entries);
  return {
    online: useOnline(),
    sending: useStore(useWorkspace().store, (state) => state.isSending),
    ...countEntries([...entries, ...elsewhere]),
  };
}

export const useLastFailure = () => useStore(useWorkspace().store, (state) => state.lastFailure);

/** Tries at once instead of waiting for the next retry. */
export function useSendNow() {
  const { store } = useWorkspace();
  return () => store.setState(({ sendRequests }) => ({ sendRequests: sendRequests + 1 }));
}

/** Takes entries off the list. What the server does not have is gone for good. */
export function useDiscardEntries() {
  const { outbox } = useWorkspace();
  return useWrite(async (/** @type {Entry[]} */ entries) => {
    for (const { key } of entries) await outbox.dismiss(key);
  });
}

/** Queues a refused photo again, under a new key: the server remembers its answer to the old one. */
export function useRetryPhoto() {
  const { outbox } = useWorkspace();
  return useWrite(async (/** @type {FileEntry} */ { refusal, ...entry }, { key }) => {
    await outbox.add([{ ...entry, key }]);
    await outbox.remove(entry.key);
  });
}
