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
    // A tab that was drawn ahead catches up before it shows.
    follow();
    return store.subscribe(() => startTransition(follow));
  }, [store]);
  return state;
}
