import chunk from 'lodash/chunk.js';
import { api } from '../http/api';

const IDS_PER_REQUEST = 100;

/**
 * The items that a route answers about these ids, asked for in parts that fit an address.
 * @template T
 * @param {string} path
 * @param {string} name The parameter that carries the ids.
 * @param {string[]} ids
 * @param {AbortSignal} [signal]
 */
export async function fetchAbout(path, name, ids, signal) {
  /** @type {{ items: T[] }[]} */
  const pages = await Promise.all(
    chunk(ids, IDS_PER_REQUEST).map((part) =>
      api.get(path, { params: { [name]: part.join(), limit: IDS_PER_REQUEST }, signal }),
    ),
  );
  return pages.flatMap(({ items }) => items);
}

/**
 * The cases or tasks with these ids, in that order. One that is not this person's to see is left out.
 * @template {{ id: string }} T
 * @param {'/cases' | '/tasks'} path
 * @param {string[]} ids
 * @param {AbortSignal} [signal]
 */
export async function fetchByIds(path, ids, signal) {
  /** @type {T[]} */
  const items = await fetchAbout(path, 'ids', ids, signal);
  const byId = new Map(items.map((item) => [item.id, item]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}
