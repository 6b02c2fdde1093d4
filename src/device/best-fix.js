/** @import { DeviceFix, LocationProblem, Reading } from './location' */

/**
 * @typedef {object} Sampling
 * @property {number} timeoutMs
 * @property {number} enoughM an accuracy at which to stop at once
 */

/**
 * A cold GPS starts with a coarse guess from the network, and needs some seconds to do better.
 * `reading` gives the first fix that is good enough, or after `end` the best so far.
 * @param {number} enoughM
 */
export function collectFixes(enoughM) {
  /** @type {DeviceFix | undefined} */
  let best;
  /** @type {(reading: Reading) => void} */
  let settle;
  /** @type {Promise<Reading>} */
  const reading = new Promise((resolve) => (settle = resolve));
  // iOS marks an invalid fix with a negative accuracy.
  /** @param {DeviceFix} fix */
  const errorOf = ({ accuracyM }) => (accuracyM === null || accuracyM < 0 ? Infinity : accuracyM);

  return {
    reading,
    /** @param {DeviceFix} fix */
    add(fix) {
      if (!best || errorOf(fix) <= errorOf(best)) best = fix;
      if (fix.mocked || errorOf(fix) <= enoughM) settle({ fix });
    },
    /** @param {LocationProblem} problem what to say if there was no fix at all */
    end: (problem) => settle(best ? { fix: best } : { problem }),
  };
}
