/** @import { StoreApi } from 'zustand' */
import { startTransition, useLayoutEffect, useState } from 'react';

/**
 * Like zustand's `useStore`, but React redraws for it only once more urgent work is on screen.
 * Lists use it: they stay mounted under an open task, and must not slow a tap on that task.
 * @template State
 * @param {StoreApi<State>} store
 */
export function useStoreInBackground(store) {
  const state = store.getState();
  const [, setSeen] = useState(state);
  useLayoutEffect(() => {
    const follow = () => setSeen(store.getState());
    // The store may have changed since this render read it.
    follow();
    return store.subscribe(() => startTransition(follow));
  }, [store]);
  return state;
}
