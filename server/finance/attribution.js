// Whose money a line is. When a case passes to another creditor, its closed days stay with the
// former one, and its open days follow it. A reversal goes with the line that it reverses.
/** @import { RawBuilder } from 'kysely' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';
import sortBy from 'lodash/sortBy.js';
import { lockBooks } from './books.js';
import { addToRollUp } from './sums.js';

const LINES_AT_ONCE = 500;

/**
 * The key of the creditor that a case (`c`) had on a day.
 * @type {(day: string | RawBuilder<unknown>) => RawBuilder<string>}
 */
export const creditorOn = (day) => sql`coalesce((
    select "creditorKey" from former_creditors where "caseId" = c.id and through >= ${day}
    order by through limit 1), c."creditorKey")`;

/** The same for a line (`l`). */
const rightfulCreditor = sql`(select ${creditorOn(
  sql`coalesce((select date from finance_lines where id = l."reversesId"), l.date)`,
)} from cases as c where c.id = l."caseId")`;

/**
 * The name under which a line (`l`) of a case (`c`) was booked.
 * @type {RawBuilder<string>}
 */
export const creditorNameOfLine = sql`case when l."creditorKey" = c."creditorKey"
  then c."creditorName" else (
    select min("creditorName") from former_creditors
    where "caseId" = c.id and "creditorKey" = l."creditorKey") end`;

/** @type {(db: Db, which: RawBuilder<unknown>) => Promise<unknown>} */
export const setCreditorOfLines = (db, which) =>
  sql`update finance_lines as l set "creditorKey" = ${rightfulCreditor} where ${which}`.execute(db);

/** @type {(db: Db, caseId: string) => Promise<void>} */
async function moveLines(db, caseId) {
  const misplaced = await db
    .selectFrom('finance_lines as l')
    .select('l.id')
    .where('l.caseId', '=', caseId)
    .where('l.creditorKey', '!=', rightfulCreditor.$castTo())
    .execute();
  for (const lines of chunk(misplaced, LINES_AT_ONCE)) {
    const which = sql`l.id in (${sql.join(lines.map(({ id }) => id))})`;
    await addToRollUp(db, 'creditor_sums', which, -1);
    await setCreditorOfLines(db, which);
    await addToRollUp(db, 'creditor_sums', which);
  }
}

/**
 * The first creditor kept for a case's closed days stands.
 * @type {(db: Db, former: Tables['former_creditors']) => Promise<unknown>}
 */
const keepFormer = (db, former) =>
  db
    .insertInto('former_creditors')
    .values(former)
    .onConflict((clash) => clash.doNothing())
    .execute();

/**
 * Call it once a locked case has passed to another creditor.
 * @type {(work: Work, before: Tables['cases']) => Promise<void>}
 */
export async function followCreditor(work, { id: caseId, councilId, creditorKey, creditorName }) {
  const { closedThrough: through } = await lockBooks(work, councilId);
  if (through) await keepFormer(work.db, { caseId, through, councilId, creditorKey, creditorName });
  await moveLines(work.db, caseId);
}

/**
 * Reopened days go to each case's present creditor.
 * @type {(db: Db, councilId: string, closedThrough: string | null) => Promise<void>}
 */
export async function releaseReopenedDays(db, councilId, closedThrough) {
  const reopened = await db
    .deleteFrom('former_creditors')
    .where('councilId', '=', councilId)
    .where('through', '>', closedThrough ?? '')
    .returningAll()
    .execute();
  if (closedThrough) {
    for (const former of sortBy(reopened, 'through')) {
      await keepFormer(db, { ...former, through: closedThrough });
    }
  }
  for (const caseId of new Set(reopened.map((former) => former.caseId)))
    await moveLines(db, caseId);
}
