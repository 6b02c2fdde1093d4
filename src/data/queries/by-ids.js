import chunk from 'lodash/chunk.js';
import { api } from '../http/api';

const IDS_PER_REQUEST = 100;

/**
 * The cases or tasks with these ids, in that order. One that is not this person's to see is left out.
 * @template {{ id: string }} T
 * @param {'/cases' | '/tasks'} path
 * @param {string[]} ids
 * @param {AbortSignal} [signal]
 */
export async function fetchByIds(path, ids, signal) {
  /** @type {{ items: T[] }[]} */
  const pages = await Promise.all(
    chunk(ids, IDS_PER_REQUEST).map((part) =>
      api.get(path, { params: { ids: part.join(), limit: IDS_PER_REQUEST }, signal }),
    ),
  );
  const byId = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}
