import { MINUTE } from '../time.js';

export const CLOCK_TOLERANCE = 5 * MINUTE;

/**
 * Turns the time at which a phone says that something happened into the server's time.
 * @param {object} clocks
 * @param {number} clocks.receivedAt The server's clock on arrival.
 * @param {number} clocks.assignedAt When the task was given to the author.
 * @param {number} [clocks.capturedAt] The phone's clock at the tap.
 * @param {number} [clocks.deviceTime] The phone's clock when it sent the request.
 * @param {number | null} [clocks.clockOffsetMs] Server minus phone, as last known at the tap.
 */
export function correctTime({ receivedAt, assignedAt, capturedAt, deviceTime, clockOffsetMs }) {
  if (capturedAt === undefined) return { at: receivedAt, timeUnconfirmed: false };
  const offset = deviceTime === undefined ? 0 : receivedAt - deviceTime;
  const corrected = capturedAt + offset;
  const clockMoved = Math.abs(offset - (clockOffsetMs ?? offset)) > CLOCK_TOLERANCE;
  return {
    at: Math.min(corrected, receivedAt),
    timeUnconfirmed:
      Math.abs(offset) > CLOCK_TOLERANCE ||
      clockMoved ||
      corrected > receivedAt ||
      corrected < assignedAt,
  };
}
