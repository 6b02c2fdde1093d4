/** @import { VisitOutcome } from '../../../domain/tasks/progress.js' */
/** @import { Db, Dialect } from '../tables.js' */
import { sql } from 'kysely';
import { caseKeys } from './22-case-keys.js';

/**
 * @typedef {{ attempts: number, lastOutcome: VisitOutcome | null, lastVisitAt: number }} Progress
 *   `lastVisitAt` is 0 without a visit.
 *
 * @typedef {object} Tables
 * @property {Progress & { referenceOrder: string, blockedReason: string | null, blockedBy: string | null }} tasks
 *   `referenceOrder` is its case's.
 * @property {Progress & { served: 0 | 1, referenceOrder: string, creditorKey: string }} cases
 * @property {{ id: string, councilId: string, searchAll: string, searchRestricted: string }} case_texts
 *   A view, for reading the text of a whole council's cases from an index.
 */

const BATCH = 1000;

/** @param {Db} db @param {Dialect} dialect */
async function addCaseKeys(db, { uuid }) {
  const cases = db
    .selectFrom('cases')
    .select(['id', 'referenceKey', 'creditorName'])
    .orderBy('id')
    .limit(BATCH);
  let rows = await cases.execute();
  while (rows.length > 0) {
    const keys = rows.map(
      (row) => sql`(cast(${row.id} as ${sql.raw(uuid)}), ${sql.join(caseKeys(row))})`,
    );
    await sql`with keys (id, reference, creditor) as (values ${sql.join(keys)})
      update cases set "referenceOrder" = keys.reference, "creditorKey" = keys.creditor
      from keys where cases.id = keys.id`.execute(db);
    rows = await cases.where('id', '>', rows[rows.length - 1].id).execute();
  }
}

/** @type {(table: string, owner: string, more?: string) => string} */
const countVisits = (table, owner, more = '') => `update ${table}
  set attempts = latest.attempts, "lastOutcome" = latest.outcome, "lastVisitAt" = latest.at ${more}
  from (
    select ${owner} as id, v.outcome, v.at,
      count(*) over (partition by ${owner}) as attempts,
      max(case when v.outcome like 'handed%' then 1 else 0 end) over (partition by ${owner}) as served,
      row_number() over (partition by ${owner} order by v.at desc, v.id desc) as place
    from visits as v join tasks as t on t.id = v."taskId") as latest
  where latest.place = 1 and latest.id = ${table}.id`;

const TEXTS = 'select id, "councilId", "searchAll", "searchRestricted" from cases';
const FITS = 'octet_length("searchAll") <= 1300';

/**
 * SQLite has the text in `cases_by_age`. On PostgreSQL trigrams are no help with two letters, and an
 * index's entry holds 2,700 bytes, so the rare longer text is read from its row.
 */
const CASE_TEXTS = {
  sqlite: [`create view case_texts as ${TEXTS}`],
  postgres: [
    `create index cases_short_texts on cases ("councilId")
      include (id, "searchAll", "searchRestricted") where ${FITS}`,
    `create index cases_long_texts on cases ("councilId") where not ${FITS}`,
    `create view case_texts as ${TEXTS} where ${FITS} union all ${TEXTS} where not ${FITS}`,
  ],
};

/** @type {import('../tables.js').Statements} */
export const statements = (dialect) => {
  // Both databases and the offline copy must sort alike.
  const bytewise = dialect.kind === 'postgres' ? 'collate "C"' : '';
  return [
    ...['tasks', 'cases'].flatMap((table) => [
      `alter table ${table} add column attempts integer not null default 0`,
      `alter table ${table} add column "lastOutcome" text`,
      `alter table ${table} add column "lastVisitAt" bigint not null default 0`,
      `alter table ${table} add column "referenceOrder" text ${bytewise} not null default ''`,
    ]),
    `alter table tasks add column "blockedReason" text`,
    `alter table tasks add column "blockedBy" ${dialect.uuid}`,
    `alter table cases add column served smallint not null default 0`,
    `alter table cases add column "creditorKey" text ${bytewise} not null default ''`,
    (db) => addCaseKeys(db, dialect),
    `update tasks set "referenceOrder" = c."referenceOrder" from cases as c where c.id = "caseId"`,
    countVisits('tasks', 't.id'),
    countVisits('cases', 't."caseId"', ', served = latest.served'),
    `update tasks set ("blockedReason", "blockedBy") = (
        select note, "userId" from task_events
        where "taskId" = tasks.id and kind = 'status' order by id desc limit 1)
      where status = 'blocked'`,
    // The last columns let a filtered list pass over the other rows without reading them.
    `create index tasks_by_reference on tasks
      ("councilId", "referenceOrder", id, rank, status, type, "caseId")`,
    `create index tasks_by_visit on tasks
      ("councilId", "lastVisitAt", id, rank, status, type, "caseId")`,
    `create index cases_by_reference on cases
      ("councilId", "referenceOrder", id, status, "lastOutcome", served)`,
    `create index cases_by_visit on cases
      ("councilId", "lastVisitAt", id, status, "lastOutcome", served)`,
    `create index cases_by_creditor on cases ("councilId", "creditorKey", "createdAt", id)`,
    `create index cases_by_outcome on cases ("councilId", "lastOutcome", "createdAt", id)`,
    ...CASE_TEXTS[dialect.kind],
    ...(dialect.kind === 'postgres' ? ['analyze cases', 'analyze tasks'] : []),
  ];
};
