/** @import { Colleague } from '../../domain/accounts/account-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import { can } from '../../domain/permissions.js';
import { LAST_OPEN_RANK } from '../../domain/tasks/task-filter.js';
import { fold } from '../../domain/text.js';
import { selectMembers } from './members.js';

const openTasksOfMember = sql`(select count(*) from tasks as t where t."assigneeId" = m."userId"
  and t."councilId" = m."councilId" and t.rank <= ${LAST_OPEN_RANK})`;

/** @type {(db: Db, councilId: string) => Promise<Colleague[]>} */
async function erasedWithOpenTasks(db, councilId) {
  const rows = await db
    .selectFrom('memberships as m')
    .select(['m.userId as id', openTasksOfMember.as('openTasks')])
    .where('m.councilId', '=', councilId)
    .where('m.roleId', 'is', null)
    .where(openTasksOfMember, '>', 0)
    .orderBy('m.userId')
    .execute();
  const nameless = { fullName: '', title: '', active: false };
  return rows.map(({ id, openTasks }) => ({ id, ...nameless, openTasks: Number(openTasks) }));
}

/** @type {(db: Db, actor: Member, wanted: { includeLeft?: boolean, includeErased?: boolean }) => Promise<Colleague[]>} */
export async function listColleagues(db, actor, { includeLeft, includeErased }) {
  const seesLoads = can(actor, 'task.view_all');
  const rows = await selectMembers(db)
    .select(['m.active', openTasksOfMember.as('openTasks')])
    .where('m.councilId', '=', actor.councilId)
    .$if(!includeLeft, (members) => members.where('m.active', '=', 1))
    .execute();
  const named = rows.map((row) => ({
    ...row,
    active: row.active === 1,
    openTasks: seesLoads ? Number(row.openTasks) : null,
  }));
  return [
    ...sortBy(named, [({ active }) => !active, ({ fullName }) => fold(fullName)]),
    ...(includeErased && seesLoads ? await erasedWithOpenTasks(db, actor.councilId) : []),
  ];
}
