/** @import { RawBuilder } from 'kysely' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import { can } from '../../domain/permissions.js';
import { prepare } from '../db/prepare.js';
import { indexQuery, searchIndex } from '../db/search-index.js';

const INDEXED_WORDS = 4;
const SHORT_WORD = 3;
const SAMPLE = 300;

/** From this many cases on, walking an ordered list fills a page sooner than sorting them does. */
export const MANY = 1000;
const MANY_FOR_A_DEAR_WALK = 4 * MANY;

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
 * The words worth looking up. A lone letter narrows little, and is left to `holdsWords`.
 * @param {string[]} words
 */
function tellingWords(words) {
  const telling = words.filter((word) => !/^[\p{L}\p{N}]$/u.test(word));
  if (telling.length === 0) return words.slice(-1);
  return telling.sort((a, b) => b.length - a.length).slice(0, INDEXED_WORDS);
}

const countInSample = prepare(
  /** @param {Db} db @param {{ onSqlite: boolean, inParties: boolean, councilId: string, word: string }} values */
  (db, { onSqlite, inParties, councilId, word }) => {
    const newest = db
      .selectFrom('cases')
      .select(['searchAll', 'searchRestricted'])
      .where('councilId', '=', councilId)
      .orderBy('createdAt', 'desc')
      .limit(sql.lit(SAMPLE));
    return db
      .selectFrom(newest.as('c'))
      .select(({ fn }) => fn.countAll().as('hits'))
      .where(holdsWords(onSqlite ? 'sqlite' : 'postgres', inParties, [word]));
  },
);

const readPastMany = prepare(
  /** @param {Db} db @param {{ onSqlite: boolean, keys: string, walkIsDear: boolean }} values */
  (db, { onSqlite, keys, walkIsDear }) =>
    db
      .selectFrom(searchIndex[onSqlite ? 'sqlite' : 'postgres'].candidates(keys).as('c'))
      .select(sql.lit(1).as('found'))
      .limit(sql.lit(1))
      .offset(sql.lit(walkIsDear ? MANY_FOR_A_DEAR_WALK : MANY)),
);

/**
 * What to ask the index for, or nothing when the words are so common that walking an ordered list
 * fills a page sooner. The answer to a search is the same either way.
 * @type {(database: Database, actor: Member, words: string[], walkIsDear?: boolean) => Promise<string | undefined>}
 */
export async function keysIfRare({ db, kind }, actor, words, walkIsDear = false) {
  const onSqlite = kind === 'sqlite';
  const scope = { councilId: actor.councilId, inParties: can(actor, 'case.view_parties') };
  const telling = tellingWords(words);
  // A short word can stand for most of the index, so the newest cases are asked first.
  if (telling.length === 1 && telling[0].length <= SHORT_WORD) {
    const [{ hits }] = await countInSample(db, { ...scope, onSqlite, word: telling[0] });
    if (Number(hits) > SAMPLE / 10) return undefined;
  }
  const keys = indexQuery(kind, { ...scope, words: telling });
  return (await readPastMany(db, { onSqlite, keys, walkIsDear })).length > 0 ? undefined : keys;
}
