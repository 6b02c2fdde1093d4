// An export covers 366 days at most. A list has no period, so its period is that of its rows.
/** @import { ExportInput } from '../../domain/exports/export-schemas.js' */
/** @import { Period } from '../../domain/finance/periods.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
import { caseFilter } from '../../domain/cases/case-schemas.js';
import { exportPeriod } from '../../domain/exports/export-schemas.js';
import { LIMITS } from '../../domain/limits.js';
import { taskFilter } from '../../domain/tasks/task-inputs.js';
import { partsOfList } from '../../domain/tasks/task-order.js';
import { dateAt } from '../../domain/time.js';
import { filteredCases } from '../cases/list.js';
import { refuse } from '../http/refusal.js';
import { matchingTasks } from '../tasks/matching.js';

const ENDS = /** @type {const} */ (['asc', 'desc']);

/** @type {(context: Context, actor: Member, filter: unknown) => Promise<{ at: number }[][]>} */
function endsOfCases({ database }, actor, filter) {
  const cases = filteredCases(database, actor, caseFilter.parse(filter));
  const first = cases.select('c.createdAt as at').limit(1);
  return Promise.all(ENDS.map((end) => first.orderBy('c.createdAt', end).execute()));
}

/**
 * The index holds the open tasks and the others apart, each by due time.
 * @type {typeof endsOfCases}
 */
async function endsOfTasks(context, actor, filter) {
  const tasks = await matchingTasks(context, actor, taskFilter.parse(filter));
  const first = tasks.select('t.dueAt as at').limit(1);
  const reads = partsOfList({ sort: 'due' }).flatMap(({ ranks }) =>
    ENDS.map((end) => first.where((eb) => eb.between('t.rank', ...ranks)).orderBy('t.rank', end)),
  );
  return Promise.all(reads.map((read) => read.execute()));
}

/**
 * The period that was asked for, or else the days on which the list's cases were opened or its
 * tasks are due.
 * @type {(context: Context, actor: Member, input: ExportInput) => Promise<Period>}
 */
export async function periodOf(context, actor, { from, to, scope, filter }) {
  if (from && to) return { from, to };
  const ends = await (scope === 'cases' ? endsOfCases : endsOfTasks)(context, actor, filter);
  const times = ends.flat().map(({ at }) => at);
  if (times.length === 0) times.push(context.now());
  const period = {
    from: dateAt(Math.min(...times), actor.timeZone),
    to: dateAt(Math.max(...times), actor.timeZone),
  };
  if (!exportPeriod.safeParse(period).success) throw refuse(`list_too_long:${LIMITS.exportDays}`);
  return period;
}
