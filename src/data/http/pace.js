import clamp from 'lodash/clamp.js';

/**
 * Lets `burst` turns go at once, and after that one turn in every `everyMs`. Quiet time earns the
 * burst back.
 * @param {number} burst
 * @returns {(everyMs: number) => number} books a turn, and gives the milliseconds to wait for it
 */
export function createPace(burst) {
  let bookedUntil = 0;
  return (everyMs) => {
    const now = Date.now();
    const backlog = clamp(bookedUntil - now, 0, burst * everyMs);
    bookedUntil = now + backlog + everyMs;
    return Math.max(0, backlog - (burst - 1) * everyMs);
  };
}
