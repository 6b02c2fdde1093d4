import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { createPace } from './pace.js';

const PROMPT_RETURNS = 5;
const STEADY_PACE_MS = 15_000;

// "Online" means that our server answered last time. What the phone says of its network is only a
// reason to try again: stairwells have signal without service, and a laptop reaches its own server
// without a network.
onlineManager.setEventListener(() => undefined);

/** @param {boolean} isReachable */
export function reportReachable(isReachable) {
  onlineManager.setOnline(isReachable);
}

export function isOnline() {
  return onlineManager.isOnline();
}

/** @param {(online: boolean) => void} listener */
export function onReachabilityChange(listener) {
  return onlineManager.subscribe(listener);
}

/**
 * For trying again once the server is back. A call that a proxy keeps failing while others get
 * through makes it come back at once each time, so after a few times the listener has to wait.
 * @param {() => void} listener
 */
export function onBackOnline(listener) {
  const waitForTurn = createPace(PROMPT_RETURNS);
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  function tell() {
    timer = undefined;
    listener();
  }

  const stop = onReachabilityChange((online) => {
    if (online) timer ??= setTimeout(tell, waitForTurn(STEADY_PACE_MS));
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}

export function useOnline() {
  return useSyncExternalStore(onReachabilityChange, isOnline);
}
