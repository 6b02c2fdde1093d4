// Indexes for the lists. Its triggers, their tables and the search index last only until format 12.
/** @import { Dialect } from '../tables.js' */
import { SQLITE_KEYS, sqliteTriggers } from './03-search-keys.js';

const LAST_OPEN_RANK = 1e14;
const DAY = 86_400_000;
const PERIOD = 30 * DAY;

const SQLITE_ALL_KEYS = `${SQLITE_KEYS} || ' ' || substr(new."councilId", -4) || 't'
  || (new."createdAt" / ${PERIOD})`;

const POSTGRES_ALL_KEYS = `(case_search_keys("councilId", "searchAll", "searchRestricted")
  || array_to_tsvector(array[right("councilId"::text, 4) || 't' || ("createdAt" / ${PERIOD})::text]))`;

const INDEX_WITH_PERIODS = {
  sqlite: [
    `drop trigger case_search_insert`,
    `drop trigger case_search_update`,
    `insert into case_search (case_search) values ('delete-all')`,
    `insert into case_search (rowid, keys) select seq, ${SQLITE_ALL_KEYS} from cases as new`,
    ...sqliteTriggers(SQLITE_ALL_KEYS),
  ],
  postgres: [
    `drop index case_search`,
    `create index case_search on cases using gin (${POSTGRES_ALL_KEYS})
        with (gin_pending_list_limit = 512)`,
  ],
};

const END_OF_ID = { sqlite: 'substr(id, -8)', postgres: 'right(id::text, 8)' };

/** @typedef {(dialect: Dialect, trigger: { name: string, after: string, when: string, run: string }) => string[]} Trigger */

/** @type {Trigger} */
const trigger = ({ kind }, { name, after, when, run }) =>
  kind === 'sqlite'
    ? [`create trigger ${name} after ${after} when ${when} begin ${run}; end`]
    : [
        `create function ${name}() returns trigger language plpgsql
          as $$ begin ${run}; return null; end $$`,
        `create trigger ${name} after ${after} for each row when (${when}) execute function ${name}()`,
      ];

/**
 * Writes to different cases share count rows, and would deadlock on them. So PostgreSQL counts at
 * the commit, when a write has every other lock that it needs, and a council's writes take turns.
 * @type {Trigger}
 */
const countingTrigger = (dialect, { name, after, when, run }) =>
  dialect.kind === 'sqlite'
    ? trigger(dialect, { name, after, when, run })
    : [
        `create function ${name}() returns trigger language plpgsql as $$ begin
          perform pg_advisory_xact_lock(hashtextextended('open tasks ' || new."councilId", 0));
          ${run}; return null; end $$`,
        `create constraint trigger ${name} after ${after} initially deferred
          for each row when (${when}) execute function ${name}()`,
      ];

/** PostgreSQL refuses an index entry of more than 2,704 bytes. @param {string} row */
const textOf = (row) =>
  `case when octet_length(${row}."searchAll") <= 2000 then ${row}."searchAll" end`;

/** @param {Dialect} dialect */
function taskTexts(dialect) {
  const { kind, uuid } = dialect;
  /** @param {string} task */
  const columnsOf = (task) => `${task}."councilId", ${task}.rank, ${task}.id, ${task}."assigneeId",
    c.id, c."createdAt", ${textOf('c')}`;
  return [
    `create table task_texts (
      "councilId" ${uuid} not null, rank bigint not null, id ${uuid} not null,
      "assigneeId" ${uuid} not null, "caseId" ${uuid} not null, "caseCreatedAt" bigint not null,
      text text, primary key ("councilId", rank, id)
      ${kind === 'sqlite' ? ') without rowid' : 'include (text))'}`,
    `insert into task_texts select ${columnsOf('t')}
      from tasks as t join cases as c on c.id = t."caseId" order by 1, 2, 3`,
    `create index task_texts_by_assignee on task_texts ("assigneeId", "councilId", rank, id, text)`,
    `create index task_texts_by_case_age on task_texts
      ("assigneeId", "councilId", "caseCreatedAt", "caseId", text)`,
    ...trigger(dialect, {
      name: 'task_texts_insert',
      after: 'insert on tasks',
      when: 'true',
      run: `insert into task_texts select ${columnsOf('new')} from cases as c where c.id = new."caseId"`,
    }),
    ...trigger(dialect, {
      name: 'task_texts_move',
      after: 'update on tasks',
      when: 'new.rank <> old.rank or new."assigneeId" <> old."assigneeId"',
      run: `update task_texts set rank = new.rank, "assigneeId" = new."assigneeId"
        where "councilId" = old."councilId" and rank = old.rank and id = old.id`,
    }),
    ...trigger(dialect, {
      name: 'task_texts_rewrite',
      after: 'update on cases',
      when: 'new."searchAll" <> old."searchAll"',
      run: `update task_texts set text = ${textOf('new')} where ("councilId", rank, id) in (
        select "councilId", rank, id from tasks where "caseId" = new.id)`,
    }),
  ];
}

/**
 * A table that counts each council's open tasks by one key, and holds no zero.
 * @param {Dialect} dialect
 * @param {{ name: string, key: string, type: string, keyOf: (task: string) => string }} table
 */
function openTaskCounts(dialect, { name, key, type, keyOf }) {
  /** @param {string} task */
  const isOpen = (task) => `${task}.rank <= ${LAST_OPEN_RANK}`;
  /** @type {(task: string, change: number) => string} */
  const add = (task, change) => `insert into ${name}
    select ${task}."councilId", ${keyOf(task)}, ${change} where ${isOpen(task)}
    on conflict ("councilId", ${key}) do update set count = ${name}.count + excluded.count`;
  return [
    `create table ${name} (
      "councilId" ${dialect.uuid} not null, ${key} ${type} not null, count integer not null,
      primary key ("councilId", ${key})) ${dialect.kind === 'sqlite' ? 'without rowid' : ''}`,
    `insert into ${name} select "councilId", ${keyOf('tasks')}, count(*)
      from tasks where ${isOpen('tasks')} group by 1, 2`,
    ...countingTrigger(dialect, {
      name: `${name}_insert`,
      after: 'insert on tasks',
      when: isOpen('new'),
      run: add('new', 1),
    }),
    ...countingTrigger(dialect, {
      name: `${name}_move`,
      after: 'update on tasks',
      when: `(${isOpen('new')}) <> (${isOpen('old')}) or ${keyOf('new')} <> ${keyOf('old')}`,
      run: `${add('old', -1)}; ${add('new', 1)};
        delete from ${name}
        where "councilId" = old."councilId" and ${key} = ${keyOf('old')} and count = 0`,
    }),
  ];
}

/** @type {import('../tables.js').Statements} */
export const statements = (dialect) => [
  ...taskTexts(dialect),
  ...openTaskCounts(dialect, {
    name: 'open_tasks_by_day',
    key: 'day',
    type: 'bigint',
    keyOf: (task) => `${task}.rank / ${DAY}`,
  }),
  ...openTaskCounts(dialect, {
    name: 'open_tasks_by_assignee',
    key: '"assigneeId"',
    type: dialect.uuid,
    keyOf: (task) => `${task}."assigneeId"`,
  }),
  `drop index tasks_by_status`,
  `create index tasks_by_status on tasks ("councilId", status, rank, id, type)`,
  `create index tasks_by_assignee_status on tasks ("assigneeId", "councilId", status, rank, id, type)`,
  `drop index tasks_by_assignee`,
  `create index tasks_by_assignee on tasks ("assigneeId", "councilId", rank, id, type)`,
  `create index tasks_by_type on tasks ("councilId", type, rank, id, status)`,
  `drop index cases_by_author`,
  `create index cases_by_author on cases ("createdBy", "councilId", "createdAt", id)`,
  `create index cases_by_court_status on cases ("councilId", court, status, "createdAt", id)`,
  ...INDEX_WITH_PERIODS[dialect.kind],
  `create index cases_by_lot on cases ("councilId", (${END_OF_ID[dialect.kind]}))`,
];
