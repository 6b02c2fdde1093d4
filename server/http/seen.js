import isEqual from 'lodash/isEqual.js';
import { conflict } from './refusal.js';

/** @param {unknown} value */
const inOrder = (value) => (Array.isArray(value) ? [...value].sort() : value);

/**
 * For records without a version: refuses a change made over values that have changed since.
 * @param {Record<string, unknown>} current
 * @param {object} [seen] The values that the caller means to replace.
 */
export function refuseIfChanged(current, seen = {}) {
  for (const [field, value] of Object.entries(seen)) {
    if (!isEqual(inOrder(current[field]), inOrder(value))) throw conflict();
  }
}
