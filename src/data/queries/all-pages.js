/** @import { Options } from '../http/api' */
/** @import { Page } from './queries' */
import uniqBy from 'lodash/uniqBy.js';
import { LIMITS } from '../../../domain/limits.js';
import { api } from '../http/api';

/**
 * Follows a list's cursor to its end, or until there are `enough` items.
 * @template {{ id: string }} T
 * @param {string} path
 * @param {{ filter?: object, enough?: number, signal?: Options['signal'] }} options
 */
export async function fetchAllPages(path, { filter, enough = Infinity, signal }) {
  /** @type {T[]} */
  const items = [];
  let cursor = null;
  do {
    /** @type {Page<T>} */
    const page = await api.get(path, {
      params: { ...filter, limit: LIMITS.pageSize, cursor },
      signal,
    });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor && items.length < enough);
  return { items: uniqBy(items, 'id'), complete: !cursor };
}
