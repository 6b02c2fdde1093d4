/** @import { CaseFilter } from '../../domain/cases/case-schemas.js' */
/** @import { Overview } from '../../domain/overview-schemas.js' */
/** @import { TaskFilter } from '../../domain/tasks/task-inputs.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Db } from '../db/tables.js' */
import { PERIOD_PRESETS } from '../../domain/finance/periods.js';
import {
  BY_LATEST_VISIT,
  CASE_FIGURES,
  LATEST_VISITS,
  overviewParts,
  visitedAmong,
} from '../../domain/overview.js';
import { dateAt } from '../../domain/time.js';
import { listCases } from '../cases/list.js';
import { countRows } from '../db/rows.js';
import { readReport } from '../finance/report.js';
import { countByAgent } from './agents.js';

/** @type {(db: Db, actor: Member) => Promise<number>} */
function countHeldRecords(db, actor) {
  const records = db.selectFrom('held_records').where('councilId', '=', actor.councilId);
  return countRows(records.where('status', '=', 'held'));
}

/** @type {(context: Context, actor: Member, scope: TaskFilter['scope']) => Promise<Overview>} */
export async function readOverview(context, actor, scope) {
  const { database } = context;
  const { db } = database;
  const has = overviewParts(actor, scope);
  /** @param {CaseFilter} filter */
  const countCases = async (filter) =>
    (await listCases(database, actor, { ...filter, limit: 1, total: true })).total;

  /** @type {Overview} */
  const overview = {};
  if (has.agents) overview.agents = await countByAgent(context, actor);
  if (has.casesWithoutTask) {
    overview.casesWithoutTask = await countCases(CASE_FIGURES.casesWithoutTask);
  }
  if (has.addressesToVerify) {
    overview.addressesToVerify = await countCases(CASE_FIGURES.addressesToVerify);
  }
  if (has.heldRecords) overview.heldRecords = await countHeldRecords(db, actor);
  if (has.latestVisits) {
    const page = await listCases(database, actor, { ...BY_LATEST_VISIT, limit: LATEST_VISITS });
    overview.latestVisits = visitedAmong(page.items);
  }
  if (has.month) {
    const month = PERIOD_PRESETS.thisMonth(dateAt(context.now(), actor.timeZone));
    overview.month = await readReport(db, actor, month);
  }
  return overview;
}
