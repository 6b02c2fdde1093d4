import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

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

export function useOnline() {
  return useSyncExternalStore(onReachabilityChange, isOnline);
}
