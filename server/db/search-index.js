// The index that finds any part of any word in a case, and all the SQL of it that differs between
// the databases. It holds, for each letter of each word, the six letters that start there. Unlike
// trigrams, these also answer one- and two-letter words (as prefixes), depend on no locale or
// extension, and cost what the word itself matches, not what its commonest three letters do.
//
// A key is the council id's last four characters, `p` in a party's name or `r` in the rest, and
// the letters as UTF-8 in hex, which needs no escaping. One more key, with `t`, names the period in
// which the case was opened. The databases keep it all up to date themselves.
/** @import { Expression, RawBuilder } from 'kysely' */
/** @import { Tables } from './tables.js' */
import { sql } from 'kysely';
import { DAY } from '../../domain/time.js';

// Stored indexes depend on these: changing one takes a migration that rebuilds them.
const KEY_LETTERS = 6;
const PERIOD = 30 * DAY;

/** @param {number} time */
export const periodAt = (time) => Math.floor(time / PERIOD);

/** How many values `lot` can take. */
export const LOTS = 16 ** 8;

/**
 * @typedef {object} SearchIndex
 * @property {string[]} statements
 * @property {string[]} addPeriods A later migration's statements.
 * @property {{ prefix: string, and: string, or: string }} syntax
 * @property {(query: string) => RawBuilder<Tables['cases']>} candidates The cases that have the keys.
 * @property {(condition: RawBuilder<unknown>) => RawBuilder<unknown>} withTasks
 *   Follows them (`c`) with their tasks (`t`), in that order.
 * @property {(column: string, ids: Expression<unknown>) => RawBuilder<boolean>} among
 *   Looks up a page of ids one by one, however many the planner expects.
 * @property {string} lot The random end of a case's id, in hex: an order to draw samples in.
 * @property {(text: RawBuilder<unknown>, word: string) => RawBuilder<boolean>} contains
 */

const SQLITE_KEYS = `(
  with recursive letters (n, rest) as (
    select 1, new."searchAll" || ' '
    union all select n + 1, substr(rest, 2) from letters where length(rest) > 2)
  select group_concat(
    substr(new."councilId", -4) || iif(n > length(new."searchRestricted"), 'p', 'r')
      || hex(substr(rest, 1, min(${KEY_LETTERS}, instr(rest, ' ') - 1))), ' ')
  from letters where unicode(rest) <> 32)`;

const SQLITE_ALL_KEYS = `${SQLITE_KEYS} || ' ' || substr(new."councilId", -4) || 't'
  || (new."createdAt" / ${PERIOD})`;

/** @param {string} keys */
const sqliteTriggers = (keys) => [
  `create trigger case_search_insert after insert on cases begin
        insert into case_search (rowid, keys) values (new.seq, ${keys}); end`,
  `create trigger case_search_update after update of "searchAll", "searchRestricted" on cases
        begin update case_search set keys = ${keys} where rowid = new.seq; end`,
];

const POSTGRES_ALL_KEYS = `(case_search_keys("councilId", "searchAll", "searchRestricted")
  || array_to_tsvector(array[right("councilId"::text, 4) || 't' || ("createdAt" / ${PERIOD})::text]))`;

/** @type {Record<'sqlite' | 'postgres', SearchIndex>} */
export const searchIndex = {
  sqlite: {
    statements: [
      `create virtual table case_search using fts5 (
        keys, content = '', contentless_delete = 1, detail = none, tokenize = ascii)`,
      ...sqliteTriggers(SQLITE_KEYS),
    ],
    addPeriods: [
      `drop trigger case_search_insert`,
      `drop trigger case_search_update`,
      `insert into case_search (case_search) values ('delete-all')`,
      `insert into case_search (rowid, keys) select seq, ${SQLITE_ALL_KEYS} from cases as new`,
      ...sqliteTriggers(SQLITE_ALL_KEYS),
    ],
    syntax: { prefix: '*', and: ' AND ', or: ' OR ' },
    candidates: (query) => sql`(select cases.* from case_search cross join cases
      where case_search match ${query} and seq = case_search.rowid)`,
    withTasks: (condition) =>
      sql`cross join tasks as t indexed by tasks_by_case on "caseId" = c.id and ${condition}`,
    among: (column, ids) => sql`${sql.ref(column)} in ${ids}`,
    lot: 'substr(id, -8)',
    // Quicker than `instr`. Brackets make its three special characters plain.
    contains: (text, word) => sql`${text} glob
      '*' || replace(replace(replace(${word}, '[', '[[]'), '*', '[*]'), '?', '[?]') || '*'`,
  },
  postgres: {
    statements: [
      // The cost rules out every plan but the index, and starting workers takes longer than a search.
      `create function case_search_keys(council uuid, whole text, restricted text) returns tsvector
        language sql immutable parallel restricted cost 10000 as $$
        select array_to_tsvector(array(
          select mark || encode(convert_to(substr(word, n, ${KEY_LETTERS}), 'UTF8'), 'hex')
          from (values (right(council::text, 4) || 'r', restricted),
              (right(council::text, 4) || 'p', substr(whole, length(restricted) + 1))
            ) as parts (mark, part),
            unnest(string_to_array(part, ' ')) as word, generate_series(1, length(word)) as n)) $$`,
      // Every search reads the whole pending list, which is 4 MB by default.
      `create index case_search on cases
        using gin (case_search_keys("councilId", "searchAll", "searchRestricted"))
        with (gin_pending_list_limit = 512)`,
    ],
    addPeriods: [
      `drop index case_search`,
      `create index case_search on cases using gin (${POSTGRES_ALL_KEYS})
        with (gin_pending_list_limit = 512)`,
    ],
    syntax: { prefix: ':*', and: ' & ', or: ' | ' },
    // The offset keeps the planner from trading this index for another.
    candidates: (query) => sql`(select * from cases
      where ${sql.raw(POSTGRES_ALL_KEYS)} @@ ${query}::tsquery
      offset 0)`,
    withTasks: (condition) => sql`cross join lateral (
      select * from tasks where "caseId" = c.id and ${condition} offset 0) as t`,
    among: (column, ids) => sql`${sql.ref(column)} = any (array${ids})`,
    lot: 'right(id::text, 8)',
    contains: (text, word) => sql`strpos(${text}, ${word}) > 0`,
  },
};

/** What the next letter's first byte can begin with, in hex. */
const NEXT_DIGITS = [...'01234567cdef'];

/**
 * The query for `candidates`. It finds every case that holds the words, and a few that do not.
 * A prefix has all its entries gathered first, whereas a whole key's can be skipped through. So a
 * short word that is `frequent` is asked for as a whole key, or else as one that goes on.
 * @param {keyof typeof searchIndex} kind
 * @param {{ councilId: string, inParties: boolean, words: { word: string, frequent: boolean }[] }} search
 */
export function indexQuery(kind, { councilId, inParties, words }) {
  const { prefix, and, or } = searchIndex[kind].syntax;
  const marks = (inParties ? ['r', 'p'] : ['r']).map((part) => councilId.slice(-4) + part);
  const conditions = words.flatMap(({ word, frequent }) => {
    const letters = [...word];
    const goingOn = frequent ? ['', ...NEXT_DIGITS.map((digit) => digit + prefix)] : [prefix];
    const suffixes = letters.length < KEY_LETTERS ? goingOn : [''];
    return [letters.slice(0, KEY_LETTERS), letters.slice(-KEY_LETTERS)].map((end) => {
      const key = Buffer.from(end.join('')).toString('hex');
      return `(${marks.flatMap((mark) => suffixes.map((suffix) => mark + key + suffix)).join(or)})`;
    });
  });
  return [...new Set(conditions)].join(and);
}

/**
 * Keeps such a query to the cases opened in these periods.
 * @type {(kind: keyof typeof searchIndex, query: string, councilId: string, periods: number[]) => string}
 */
export function inPeriods(kind, query, councilId, periods) {
  const { and, or } = searchIndex[kind].syntax;
  return `${query}${and}(${periods.map((period) => `${councilId.slice(-4)}t${period}`).join(or)})`;
}

/**
 * In how many of these texts, which all have the word, the index finds it only as a prefix.
 * @type {(texts: string[], word: string) => number}
 */
export function countPrefixes(texts, word) {
  if ([...word].length >= KEY_LETTERS) return 0;
  return texts.filter((text) => !text.endsWith(word) && !text.includes(`${word} `)).length;
}
