/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { useQuery } from '@tanstack/react-query';
import { fetchByIds } from './by-ids';
import { casesKey } from './cases';

/**
 * The cases that tasks are about to be made on, in the order of their choice. One that is not
 * this person's to see is left out.
 * @param {string[]} ids
 */
export function useChosenCases(ids) {
  return useQuery({
    queryKey: [...casesKey, 'chosen', ids],
    /** @returns {Promise<Case[]>} */
    queryFn: ({ signal }) => fetchByIds('/cases', ids, signal),
  });
}
