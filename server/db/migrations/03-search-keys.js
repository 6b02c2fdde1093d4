// The search index of formats 03 to 11, which 12 drops: the six letters that start at each letter
// of each word, in hex, after the council id's end and `p` for a party's name or `r` for the rest.

export const SQLITE_KEYS = `(
  with recursive letters (n, rest) as (
    select 1, new."searchAll" || ' '
    union all select n + 1, substr(rest, 2) from letters where length(rest) > 2)
  select group_concat(
    substr(new."councilId", -4) || iif(n > length(new."searchRestricted"), 'p', 'r')
      || hex(substr(rest, 1, min(6, instr(rest, ' ') - 1))), ' ')
  from letters where unicode(rest) <> 32)`;

/** @param {string} keys */
export const sqliteTriggers = (keys) => [
  `create trigger case_search_insert after insert on cases begin
        insert into case_search (rowid, keys) values (new.seq, ${keys}); end`,
  `create trigger case_search_update after update of "searchAll", "searchRestricted" on cases
        begin update case_search set keys = ${keys} where rowid = new.seq; end`,
];

export const SEARCH_INDEX = {
  sqlite: [
    `create virtual table case_search using fts5 (
        keys, content = '', contentless_delete = 1, detail = none, tokenize = ascii)`,
    ...sqliteTriggers(SQLITE_KEYS),
  ],
  postgres: [
    `create function case_search_keys(council uuid, whole text, restricted text) returns tsvector
        language sql immutable parallel restricted cost 10000 as $$
        select array_to_tsvector(array(
          select mark || encode(convert_to(substr(word, n, 6), 'UTF8'), 'hex')
          from (values (right(council::text, 4) || 'r', restricted),
              (right(council::text, 4) || 'p', substr(whole, length(restricted) + 1))
            ) as parts (mark, part),
            unnest(string_to_array(part, ' ')) as word, generate_series(1, length(word)) as n)) $$`,
    `create index case_search on cases
        using gin (case_search_keys("councilId", "searchAll", "searchRestricted"))
        with (gin_pending_list_limit = 512)`,
  ],
};
