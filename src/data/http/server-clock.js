/** @import { Storage } from '../storage.js' */
import { readRow, tryToWrite } from '../storage.js';

const ROW = 'clock-offset';
const NETWORK_JITTER_MS = 5_000;

/** @typedef {ReturnType<typeof createServerClock>} ServerClock */

/**
 * What the phone last knew of the server's clock. Field records carry that offset, which lets the
 * server notice a clock that was changed between capture and sending.
 * @param {{storage: Storage, now: () => number}} device
 */
export function createServerClock({ storage, now }) {
  let offsetMs = 0;
  return {
    async load() {
      offsetMs = (await readRow(storage, ROW)) ?? 0;
    },

    /** @param {unknown} serverTime an answer's X-Server-Time */
    observe(serverTime) {
      const measured = Date.parse(String(serverTime)) - now();
      if (Math.abs(measured - offsetMs) > NETWORK_JITTER_MS) {
        offsetMs = measured;
        tryToWrite(storage, [[ROW, JSON.stringify(offsetMs)]]);
      }
    },

    /** The best guess at the true time. */
    now: () => new Date(now() + offsetMs),

    /** The time fields of a record made at this moment. */
    capture: () => ({ capturedAt: new Date(now()).toISOString(), clockOffsetMs: offsetMs }),
  };
}
