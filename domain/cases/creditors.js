/** @import { Case } from './case-schemas.js' */
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { matchesWords, searchWords } from '../text.js';
import { creditorKey } from './case-rules.js';

/** The most that one answer of the server holds. */
export const CREDITORS_OFFERED = 100;

/**
 * The creditors that these cases name, each as its oldest case spells it.
 * @param {Pick<Case, 'id' | 'creditorName' | 'createdAt'>[]} cases
 */
export function creditorsOf(cases) {
  const names = sortBy(cases, ['createdAt', 'id']).flatMap(
    ({ creditorName }) => creditorName ?? [],
  );
  return uniqBy([...new Set(names)], creditorKey);
}

/** @type {(typed: string) => (name: string) => boolean} */
export function hasWords(typed) {
  const words = searchWords(typed);
  return (name) => matchesWords(creditorKey(name), words);
}
