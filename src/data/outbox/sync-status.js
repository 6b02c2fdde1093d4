/** @import { Entry, FileEntry } from './outbox-entry.js' */
import { useStore } from 'zustand';
import { useStoreInBackground } from '../background-store';
import { isWaiting } from './outbox-entry.js';
import { discardPhoto } from './photos';
import { useOnline } from '../http/reachability';
import { useWorkspace } from '../session/WorkspaceProvider';
import { useWrite } from '../queries/write';

/** The signed-in person's waiting and refused work in this council, oldest first. */
export function useOutboxEntries() {
  return useStore(useWorkspace().outbox.store, (state) => state.entries);
}

export function useSyncStatus() {
  const { entries } = useStoreInBackground(useWorkspace().outbox.store);
  const waiting = entries.filter(isWaiting).length;
  return {
    online: useOnline(),
    sending: useStore(useWorkspace().store, (state) => state.isSending),
    waiting,
    refused: entries.length - waiting,
  };
}

/** Tries at once instead of waiting for the next retry. */
export function useSendNow() {
  const { store } = useWorkspace();
  return () => store.setState(({ sendRequests }) => ({ sendRequests: sendRequests + 1 }));
}

/** Forgets a refused entry. */
export function useDiscardEntry() {
  const { outbox } = useWorkspace();
  return useWrite(async (/** @type {Entry} */ entry) => {
    await outbox.remove(entry.key);
    if ('photo' in entry) await discardPhoto(entry.photo);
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
