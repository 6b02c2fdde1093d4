const SECTIONS = 4;

/** The room between the top of a drawing and the top of its scale. */
export const HEADROOM = 10;

/**
 * Round steps that cover every value and zero.
 * @param {number[]} values
 */
export function scaleFor(values) {
  const top = Math.max(0, ...values);
  const bottom = Math.min(0, ...values);
  const rough = Math.max((top - bottom) / SECTIONS, 1);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  return { step, above: Math.max(1, Math.ceil(top / step)), below: Math.ceil(-bottom / step) };
}

/** @typedef {ReturnType<typeof scaleFor>} Scale */

/**
 * "15k" for 15,000. Hermes cannot be relied on for Intl's compact notation.
 * @type {(value: number, write: (value: number) => string) => string}
 */
export function shortNumber(value, write) {
  const size = Math.abs(value);
  if (size >= 1e6) return `${write(value / 1e6)}M`;
  return size >= 1e3 ? `${write(value / 1e3)}k` : write(value);
}
