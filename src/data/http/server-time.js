import { useSyncExternalStore } from 'react';
import { MINUTE } from '../../../domain/time.js';
import { useWorkspace } from '../session/WorkspaceProvider';

/** The device may be this far ahead of the server unnoticed, so each minute is counted this late. */
const MARGIN_MS = 5_000;

/**
 * Looking each second also notices a device that wakes, or that learns the server's time.
 * @param {() => void} look
 */
function eachSecond(look) {
  const timer = setInterval(look, 1_000);
  return () => clearInterval(timer);
}

/** The server's time as far as the device knows it. It changes once a minute, and fetches nothing. */
export function useServerTime() {
  const { clock } = useWorkspace();
  return useSyncExternalStore(eachSecond, () => {
    const time = clock.now().getTime();
    return time - ((time - MARGIN_MS) % MINUTE);
  });
}
