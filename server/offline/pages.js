import chunk from 'lodash/chunk.js';
import { id as idField } from '../../domain/fields.js';
import { digestOf, readDigests, withoutKnown } from '../http/digests.js';
import { readCursor, toPage } from '../http/paging.js';

/** Some 20 kB once compressed: a few seconds on the slowest mobile network. */
const PAGE_LETTERS = 120_000;
const READ_AT_ONCE = 100;

/**
 * @template T
 * @typedef {object} Source
 * @property {string[]} ids The most urgent first.
 * @property {(ids: string[]) => Promise<T[]>} read In any order, as the response schema lets them out.
 */

/**
 * The most urgent items that the caller lacks. It keeps no place between pages: the caller asks
 * again with what it then holds, so a page that was lost or overtaken costs nothing.
 * @template {{ id: string }} T
 * @param {Source<T>} source
 * @param {{ have?: string, limit: number }} query
 */
async function pageOfMissing({ ids, read }, { have, limit }) {
  const unconfirmed = readDigests(have);
  /** @type {T[]} */
  const items = [];
  /** @type {string[]} */
  const digests = [];
  let letters = 0;
  for (const some of chunk(ids, READ_AT_ONCE)) {
    const byId = new Map((await read(some)).map((item) => [item.id, item]));
    for (const item of some.flatMap((id) => byId.get(id) ?? [])) {
      const json = JSON.stringify(item);
      const digest = digestOf(json);
      if (unconfirmed.delete(digest)) continue;
      if (items.length >= limit || letters >= PAGE_LETTERS) return { items, digests, next: null };
      items.push(item);
      digests.push(digest);
      letters += json.length;
    }
  }
  return { items, digests, next: null, outdated: [...unconfirmed] };
}

/**
 * Pages by id, so that an item which changes between two pages is neither missed nor repeated.
 * @template T
 * @param {Source<T>} source
 * @param {{ have?: string, cursor?: string, limit: number }} query
 */
async function pageOfAll({ ids, read }, { have, cursor, limit }) {
  const after = readCursor(cursor, idField) ?? '';
  const page = toPage(ids.filter((id) => id > after).sort(), limit, (id) => id);
  return { ...withoutKnown(await read(page.items), readDigests(have)), next: page.next };
}

/**
 * @template {{ id: string }} T
 * @param {Source<T>} source
 * @param {{ missing?: boolean, have?: string, cursor?: string, limit: number }} query
 */
export const pageOfCopy = (source, query) =>
  query.missing ? pageOfMissing(source, query) : pageOfAll(source, query);
