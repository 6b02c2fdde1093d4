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
  const onArrival = deviceTime === undefined ? undefined : receivedAt - deviceTime;
  // The offset at the tap comes first: the clock may have been set since, and the difference on
  // arrival includes the time that the request took.
  const atTap = clockOffsetMs ?? onArrival ?? 0;
  const fallback = onArrival ?? atTap;
  /** @param {number} offset */
  const isPossible = (offset) =>
    capturedAt + offset >= assignedAt && capturedAt + offset <= receivedAt;
  const offset = isPossible(atTap) ? atTap : (onArrival ?? 0);
  const gaps = [atTap, fallback, atTap - fallback];
  return {
    at: Math.min(Math.round(capturedAt + offset), receivedAt),
    timeUnconfirmed: !isPossible(offset) || gaps.some((gap) => Math.abs(gap) > CLOCK_TOLERANCE),
  };
}
