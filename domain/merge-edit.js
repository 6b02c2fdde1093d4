import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';
import union from 'lodash/union.js';

/**
 * What a field holds once a colleague has saved it, or undefined if both changed it and a person
 * must choose. A list is a set of ticks, which never clash: each keeps what they ticked or unticked.
 * @param {{ seen: unknown, typed: unknown, saved: unknown }} versions `seen` is what the typing started from.
 */
export function mergeEdit({ seen, typed, saved }) {
  if (isEqual(typed, seen) || isEqual(typed, saved)) return saved;
  if (!Array.isArray(seen) || !Array.isArray(typed) || !Array.isArray(saved)) return undefined;
  return union(difference(saved, difference(seen, typed)), difference(typed, seen)).sort();
}
