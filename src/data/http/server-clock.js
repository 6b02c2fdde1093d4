/** @import { Storage } from '../storage.js' */
import clamp from 'lodash/clamp.js';
import { readRow, tryToWrite } from '../storage.js';

const ROW = 'clock-offset';

/** @typedef {ReturnType<typeof createServerClock>} ServerClock */

/**
 * What the phone last knew of the server's clock. Field work carries that offset, by which the
 * server corrects its time even if the phone's clock is set before it is sent.
 * @param {{storage: Storage, now: () => number}} device
 */
export function createServerClock({ storage, now }) {
  let offsetMs = 0;
  return {
    async load() {
      offsetMs = (await readRow(storage, ROW)) ?? 0;
    },

    /**
     * The server read its clock at some moment between the request's leaving and now. The offset
     * moves only as far as that requires, so a slow exchange cannot spoil it.
     * @param {unknown} serverTime an answer's X-Server-Time
     * @param {number} sentAt the phone's clock when the request left
     */
    observe(serverTime, sentAt) {
      const read = Date.parse(String(serverTime));
      if (Number.isNaN(read)) return;
      const fitted = clamp(offsetMs, read - now(), read - sentAt);
      if (fitted === offsetMs) return;
      offsetMs = fitted;
      tryToWrite(storage, [[ROW, JSON.stringify(offsetMs)]]);
    },

    /** The best guess at the true time. */
    now: () => new Date(now() + offsetMs),

    /** The time fields of field work done at this moment. */
    capture: () => ({ capturedAt: new Date(now()).toISOString(), clockOffsetMs: offsetMs }),
  };
}
