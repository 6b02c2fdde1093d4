// It imports nothing of the platform, so every layer and the fault simulation can use it.

const MOST_FRAMES = 8;
/** A server out of reach, and a call that is no longer wanted, are daily life. */
const ORDINARY = ['offline', 'ERR_CANCELED'];
const CLASS_NAME = /^(?:[A-Z][A-Za-z]{0,40})?(?:Error|Exception|Failure)$/;
/** Ours, such as `storage_full`; Expo's and Node's, such as `ERR_NO_FILE`; and Firebase's. */
const CODE = /^(?:[a-z]+(?:_[a-z]+){0,5}|E[A-Z_]{2,50}|messaging\/[a-z-]{1,50})$/;
/** A line of a stack, as Hermes and Chromium or as Safari and Firefox write it. */
const FRAME = /^(?:\s+at (?:async )?(?:([\w$.]+) )?|([\w$.]*)@).*:(\d+:\d+)\)?$/;

/**
 * All that is kept of an error. Messages, URLs and bodies can hold names and tokens, so no field
 * takes free text.
 * @typedef {object} Report
 * @property {string} place what the app was doing
 * @property {string} type the error's class
 * @property {string} [code]
 * @property {string[]} frames each a function's name and its position in the bundle
 */

/** @type {Set<(report: Report) => void>} */
const listeners = new Set();

/** @type {(value: unknown, shape: RegExp) => string | undefined} */
const ifShaped = (value, shape) =>
  typeof value === 'string' && shape.test(value) ? value : undefined;

/** @param {Partial<Error>} error */
function framesOf({ stack = '', message = '' }) {
  const frames = String(stack)
    .replace(message, '')
    .split('\n')
    .flatMap((line) => {
      const [, name, otherName, position] = FRAME.exec(line) ?? [];
      return position ? `${name || otherName || '?'} ${position}` : [];
    });
  return frames.slice(0, MOST_FRAMES);
}

/** @type {(place: string, thrown: unknown) => Report} */
export function describeError(place, thrown) {
  /** @type {Partial<Error> & {code?: unknown}} */
  const error = typeof thrown === 'object' && thrown !== null ? thrown : {};
  return {
    place,
    type: ifShaped(error.name, CLASS_NAME) ?? 'Error',
    code: ifShaped(error.code, CODE),
    frames: framesOf(error),
  };
}

/**
 * Notes a failure that the app goes on from.
 * @param {string} place fixed text, such as 'push.register'; ESLint refuses anything else
 * @param {unknown} error
 */
export function reportError(place, error) {
  const report = describeError(place, error);
  if (!ORDINARY.includes(report.code ?? '')) listeners.forEach((listener) => listener(report));
}

/**
 * The same for a promise: `.catch(reportAs('push.register'))`. It then gives `fallback`.
 * @template [Fallback=undefined]
 * @param {string} place
 * @param {Fallback} [fallback]
 */
export const reportAs = (place, fallback) => (/** @type {unknown} */ error) => {
  reportError(place, error);
  return /** @type {Fallback} */ (fallback);
};

/** @param {(report: Report) => void} listener */
export function onErrorReported(listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
