/** @import { Page } from './queries' */
import { useMutation } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy.js';
import { LIMITS } from '../../domain/limits.js';
import { api } from './api';

/**
 * Fetches every match of a filter, loaded or not, up to what one bulk action takes.
 * @template {{ id: string }} T
 * @param {'/cases' | '/tasks'} path
 */
export function useAllMatches(path) {
  /** @param {object} filter */
  async function mutationFn(filter) {
    /** @type {T[]} */
    const items = [];
    let cursor = null;
    do {
      /** @type {Page<T>} */
      const page = await api.get(path, { params: { ...filter, limit: LIMITS.pageSize, cursor } });
      items.push(...page.items);
      cursor = page.next;
    } while (cursor && items.length < LIMITS.bulk);
    return { items: uniqBy(items, 'id'), complete: !cursor };
  }
  return useMutation({ mutationFn });
}
