import { useMutation } from '@tanstack/react-query';
import { LIMITS } from '../../../domain/limits.js';
import { fetchAllPages } from './all-pages';

/**
 * Fetches every match of a filter, loaded or not, up to what one bulk action takes.
 * @template {{ id: string }} T
 * @param {'/cases' | '/tasks'} path
 */
export function useAllMatches(path) {
  return useMutation({
    /** @type {(filter: object) => ReturnType<typeof fetchAllPages<T>>} */
    mutationFn: (filter) => fetchAllPages(path, { filter, enough: LIMITS.bulk }),
  });
}
