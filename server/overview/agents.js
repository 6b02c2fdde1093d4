/** @import { AgentFigures } from '../../domain/overview-schemas.js' */
/** @import { TaskFilter } from '../../domain/tasks/task-inputs.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
import { sql } from 'kysely';
import {
  AGENT_FIGURES,
  hasFigures,
  mostOverdueFirst,
  worksInTheField,
} from '../../domain/overview.js';
import { dueRanks } from '../../domain/tasks/task-filter.js';
import { startOfWeek } from '../../domain/time.js';

/**
 * Everyone who has tasks to show, and the field staff who have none, since they are free.
 * @type {(context: Context, actor: Member) => Promise<AgentFigures[]>}
 */
export async function countByAgent(context, { councilId, timeZone }) {
  const { db, throughIndex } = context.database;
  const now = context.now();

  /** @param {Pick<TaskFilter, 'status'> & Required<Pick<TaskFilter, 'due'>>} filter */
  function countOpen({ due, status }) {
    const [first, last] = dueRanks(due, now, timeZone);
    const tasks = throughIndex('tasks', status ? 'tasks_by_assignee_status' : 'tasks_by_assignee');
    return sql`(select count(*) from ${tasks.as('t')}
      where t."assigneeId" = m."userId" and t."councilId" = m."councilId"
        and t.rank between ${first} and ${last} and ${status ? sql`t.status = ${status}` : sql`true`})`;
  }

  const members = await db
    .selectFrom('memberships as m')
    .leftJoin('roles as r', 'r.id', 'm.roleId')
    .select(['m.userId as id', 'm.fullName', 'm.active', 'r.permissions'])
    .select(countOpen(AGENT_FIGURES.open).as('open'))
    .select(countOpen(AGENT_FIGURES.overdue).as('overdue'))
    .select(countOpen(AGENT_FIGURES.blocked).as('blocked'))
    .where('m.councilId', '=', councilId)
    .execute();
  const done = await db
    .selectFrom(throughIndex('tasks', 'tasks_by_done').as('t'))
    .select(({ fn }) => ['t.assigneeId', fn.countAll().as('count')])
    .where('t.councilId', '=', councilId)
    .where('t.doneAt', '>=', startOfWeek(now, timeZone))
    .groupBy('t.assigneeId')
    .execute();
  const doneBy = new Map(done.map(({ assigneeId, count }) => [assigneeId, Number(count)]));

  const agents = members.flatMap(({ id, fullName, active, permissions, ...counts }) => {
    const agent = {
      id,
      fullName,
      open: Number(counts.open),
      overdue: Number(counts.overdue),
      blocked: Number(counts.blocked),
      doneThisWeek: doneBy.get(id) ?? 0,
    };
    const isInField = active && worksInTheField({ permissions: JSON.parse(permissions ?? '[]') });
    return isInField || hasFigures(agent) ? [agent] : [];
  });
  return mostOverdueFirst(agents);
}
