/** @import { Entry, PhotoEntry } from './core/outbox-entry.js' */
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { isWaiting } from './core/outbox-entry.js';
import { discardPhoto } from './photos';
import { useOnline } from './reachability';
import { useWorkspace } from './WorkspaceProvider';

/** The signed-in person's waiting and refused work in this council, oldest first. */
export function useOutboxEntries() {
  return useStore(useWorkspace().outbox.store, (state) => state.entries);
}

export function useSyncStatus() {
  const entries = useOutboxEntries();
  const waiting = entries.filter(isWaiting).length;
  return {
    online: useOnline(),
    sending: useStore(useWorkspace().store, (state) => state.isSending),
    waiting,
    refused: entries.length - waiting,
  };
}

/** What a person can do about their unsent work. */
export function useOutboxActions() {
  const { outbox, store } = useWorkspace();
  return {
    sendNow: () => store.setState(({ sendRequests }) => ({ sendRequests: sendRequests + 1 })),

    /** @param {Entry} entry a refused one */
    async discard(entry) {
      await outbox.remove(entry.key);
      if (entry.kind === 'photo') await discardPhoto(entry.photo);
    },

    /**
     * The server remembers its answer to a key, so a second try needs a new one.
     * @param {PhotoEntry} entry a refused one
     */
    async retryPhoto({ refusal, key, ...entry }) {
      await outbox.add([{ ...entry, key: randomUUID() }]);
      await outbox.remove(key);
    },
  };
}
