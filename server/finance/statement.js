/** @import { Statement, StatementAmounts, StatementFile, StatementQuery } from '../../domain/finance/creditor-schemas.js' */
/** @import { Period } from '../../domain/finance/periods.js' */
/** @import { Progress } from '../../domain/tasks/progress.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Reader } from './creditors.js' */
import { setImmediate } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import { ACTIVE_STATUSES, creditorKey } from '../../domain/cases/case-rules.js';
import { standingOn, TOTAL_OF_KIND, wasActiveDuring } from '../../domain/finance/finance-rules.js';
import { toDecimal } from '../../domain/finance/money.js';
import { can } from '../../domain/permissions.js';
import { NOT_VISITED, withVisit } from '../../domain/tasks/progress.js';
import { addDays, endOfDay, startOfDay, toIso } from '../../domain/time.js';
import { isCaseOf } from '../cases/access.js';
import { found, refuse } from '../http/refusal.js';
import { creditorOn } from './attribution.js';
import { readBooks } from './books.js';
import { nameOfCreditor } from './creditors.js';
import { CASES_AT_ONCE, readDebtHistories } from './histories.js';
import { noTotals } from './totals.js';

/** @typedef {Period & { key: string, timeZone: string }} Scope */
/** @typedef {Record<keyof StatementAmounts, bigint>} Cents */

/** @returns {Cents} */
const noAmounts = () => ({ amountDue: 0n, ...noTotals(), collectedToDate: 0n, leftToPay: 0n });

/** An event's day in the books is never further than this from the day of its time. */
const MARGIN_DAYS = 3;

/**
 * The cases that may belong on the statement. Their histories decide.
 * @param {Db} db @param {Reader} actor @param {Scope} scope
 */
function findCandidates(db, actor, { key, from, to, timeZone }) {
  const { councilId } = actor;
  const withLines = db
    .selectFrom('finance_lines')
    .select('caseId')
    .where('councilId', '=', councilId)
    .where('creditorKey', '=', key)
    .where('date', '>=', from)
    .where('date', '<=', to);
  const formerly = db
    .selectFrom('former_creditors')
    .select('caseId')
    .where('councilId', '=', councilId)
    .where('creditorKey', '=', key);
  const current = db
    .selectFrom('cases')
    .select('id as caseId')
    .where('councilId', '=', councilId)
    .where('creditorKey', '=', key)
    .where('createdAt', '<=', endOfDay(addDays(to, MARGIN_DAYS), timeZone))
    .where((eb) =>
      eb('status', 'in', ACTIVE_STATUSES).or(
        'updatedAt',
        '>=',
        startOfDay(addDays(from, -MARGIN_DAYS), timeZone),
      ),
    );
  return db
    .selectFrom(current.union(withLines).union(formerly).as('candidates'))
    .innerJoin('cases as c', 'c.id', 'candidates.caseId')
    .$if(!can(actor, 'case.view_all'), (query) => query.where(isCaseOf(actor.id)))
    .select(['c.id', 'c.reference', 'c.debtorName', creditorOn(to).as('creditorAtEnd')])
    .orderBy('c.referenceOrder')
    .orderBy('c.id')
    .execute();
}

/** @type {(db: Db, caseIds: string[], until: number) => Promise<Record<string, Progress>>} */
async function readProgress(db, caseIds, until) {
  const visits = await db
    .selectFrom('tasks as t')
    .innerJoin('visits as v', 'v.taskId', 't.id')
    .select(['t.caseId', 'v.outcome', 'v.at'])
    .where('t.caseId', 'in', caseIds)
    .where('v.at', '<=', until)
    .orderBy('v.id')
    .execute();
  /** @type {Record<string, Progress>} */
  const progress = {};
  for (const { caseId, outcome, at } of visits) {
    progress[caseId] = withVisit(progress[caseId], { outcome, at: toIso(at) });
  }
  return progress;
}

/**
 * A file is listed if it was the creditor's and active during the period, or has its lines then.
 * @param {Db} db
 * @param {Awaited<ReturnType<typeof findCandidates>>} cases
 * @param {Scope} scope
 */
async function readFiles(db, cases, { key, from, to, timeZone }) {
  const ids = cases.map(({ id }) => id);
  const histories = keyBy(await readDebtHistories(db, ids, timeZone), 'id');
  const progressOf = await readProgress(db, ids, endOfDay(to, timeZone));

  return cases.flatMap(({ id, reference, debtorName, creditorAtEnd }) => {
    const history = histories[id];
    const isTheirs = creditorAtEnd === key;
    const lines = history.lines.filter(
      ({ creditorKey: of, date }) => of === key && date >= from && date <= to,
    );
    if (lines.length === 0 && !(isTheirs && wasActiveDuring(history, { from, to }))) return [];

    // Of a file that has passed to another creditor, only the lines are this one's business.
    const { active, ...standing } = isTheirs ? standingOn(history, to) : { active: false };
    const progress = (isTheirs && progressOf[id]) || NOT_VISITED;
    const cents = { ...noAmounts(), ...standing };
    for (const { kind, amount } of lines) cents[TOTAL_OF_KIND[kind]] += BigInt(amount);
    return { file: { caseId: id, reference, debtorName, active, progress }, cents };
  });
}

/**
 * What a creditor is told of a period. The caller has checked the person's flags.
 * @param {Db} db
 * @param {Reader} actor
 * @param {StatementQuery} query
 * @param {{ maxFiles?: number }} [limits]
 * @returns {Promise<Statement>}
 */
export async function readStatement(
  db,
  actor,
  { creditor, from, to },
  { maxFiles = Infinity } = {},
) {
  const key = creditorKey(creditor);
  const named = db.selectNoFrom(nameOfCreditor(actor, key).as('name'));
  const creditorName = found((await named.executeTakeFirstOrThrow()).name);
  const { timeZone, closedThrough } = await readBooks(db, actor.councilId);
  const scope = { key, from, to, timeZone };

  /** @type {StatementFile[]} */
  const files = [];
  const totals = noAmounts();
  const names = /** @type {(keyof Cents)[]} */ (Object.keys(totals));
  for (const cases of chunk(await findCandidates(db, actor, scope), CASES_AT_ONCE)) {
    await setImmediate();
    for (const { file, cents } of await readFiles(db, cases, scope)) {
      files.push({ ...file, ...mapValues(cents, toDecimal) });
      for (const name of names) totals[name] += cents[name];
    }
    if (files.length > maxFiles) {
      const message = `A statement holds at most ${maxFiles} files. Choose a shorter period, or export the cases.`;
      throw refuse(`statement_too_long:${maxFiles}`, undefined, message);
    }
  }
  return { creditorName, from, to, closedThrough, files, totals: mapValues(totals, toDecimal) };
}
