import { createContext, use, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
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

/** When the time was last renewed between two minutes. */
let renewedAt = 0;

export const ServerTimeContext = createContext(Date.now());

/** The server's time as far as the device knows it. It changes once a minute, and fetches nothing. */
export const useServerTime = () => use(ServerTimeContext);

/** For ServerClock alone: with a timer each, a count and its rows would change at different moments. */
export function useTickingTime() {
  const { clock } = useWorkspace();
  return useSyncExternalStore(eachSecond, () => {
    const time = clock.now().getTime();
    const minute = time - ((time - MARGIN_MS) % MINUTE);
    return renewedAt > minute && renewedAt <= time ? renewedAt : minute;
  });
}

/**
 * Renews `useServerTime` without waiting for the next minute.
 * @param {(time: number) => boolean} isDue Asked each second, with a time that the server has passed.
 */
export function useRenewTimeWhen(isDue) {
  const { clock } = useWorkspace();
  const look = useEffectEvent(() => {
    const time = clock.now().getTime();
    if (isDue(time - MARGIN_MS)) renewedAt = time;
  });
  useEffect(() => eachSecond(() => look()), []);
}
