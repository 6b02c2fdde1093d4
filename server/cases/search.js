/** @import { RawBuilder } from 'kysely' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import { can } from '../../domain/permissions.js';
import { prepare } from '../db/prepare.js';
import { indexQuery, searchIndex } from '../db/search-index.js';

const INDEXED_WORDS = 4;

/** From this many cases on, walking an ordered list fills a page sooner than sorting them does. */
const MANY = 1000;

/**
 * The condition under which a case (`c`) holds every word.
 * @type {(kind: Database['kind'], inParties: boolean, words: string[]) => RawBuilder<boolean>}
 */
export function holdsWords(kind, inParties, words) {
  const text = sql.ref(inParties ? 'c.searchAll' : 'c.searchRestricted');
  const conditions = words.map((word) => searchIndex[kind].contains(text, word));
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/**
 * What to ask the index for. A lone letter narrows little and is dear to look up, so it is left
 * to `holdsWords` when there are other words.
 * @type {(database: Database, actor: Member, words: string[]) => string}
 */
export function keysFor({ kind }, actor, words) {
  const telling = words.filter((word) => !/^[\p{L}\p{N}]$/u.test(word));
  const longest = (telling.length > 0 ? telling : words).toSorted((a, b) => b.length - a.length);
  return indexQuery(kind, {
    councilId: actor.councilId,
    inParties: can(actor, 'case.view_parties'),
    words: longest.slice(0, INDEXED_WORDS),
  });
}

const readPastMany = prepare(
  /** @param {Db} db @param {{ onSqlite: boolean, keys: string }} values */
  (db, { onSqlite, keys }) =>
    db
      .selectFrom(searchIndex[onSqlite ? 'sqlite' : 'postgres'].candidates(keys).as('c'))
      .select('c.id')
      .limit(sql.lit(1))
      .offset(sql.lit(MANY)),
);

/** @type {(database: Database, keys: string) => Promise<boolean>} */
export const findsMany = async ({ db, kind }, keys) =>
  (await readPastMany(db, { onSqlite: kind === 'sqlite', keys })).length > 0;
