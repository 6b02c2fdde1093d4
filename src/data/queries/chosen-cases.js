/** @import { Case } from '../../../domain/cases/case-schemas.js' */
import { useQuery } from '@tanstack/react-query';
import chunk from 'lodash/chunk.js';
import { api } from '../http/api';
import { casesKey } from './cases';

const IDS_PER_REQUEST = 100;

/**
 * The cases that tasks are about to be made on, in the order of their choice. One that is not
 * this person's to see is left out.
 * @param {string[]} ids
 */
export function useChosenCases(ids) {
  return useQuery({
    queryKey: [...casesKey, 'chosen', ids],
    async queryFn({ signal }) {
      /** @type {{ items: Case[] }[]} */
      const pages = await Promise.all(
        chunk(ids, IDS_PER_REQUEST).map((part) =>
          api.get('/cases', { params: { ids: part.join(), limit: IDS_PER_REQUEST }, signal }),
        ),
      );
      const byId = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
      return ids.flatMap((id) => byId.get(id) ?? []);
    },
  });
}
