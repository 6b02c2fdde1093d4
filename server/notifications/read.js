/** @import { InferResult, RawBuilder } from 'kysely' */
/** @import { Language } from '../../domain/fields.js' */
/** @import { Notification, NotificationPage, NotificationQuery } from '../../domain/notification-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Target } from './wording.js' */
import { sql } from 'kysely';
import { id as idField } from '../../domain/fields.js';
import { MAX_UNREAD_COUNT } from '../../domain/notification-schemas.js';
import { toIso } from '../../domain/time.js';
import { visibleCases } from '../cases/access.js';
import { readHeldTargets } from '../held/read.js';
import { readCursor, toPage } from '../http/paging.js';
import { languageOf } from '../people/active-member.js';
import { readVisibleTasks } from '../tasks/read.js';
import { readSmallGroups } from './groups.js';
import { needsAction } from './needs-action.js';
import { wordNotification } from './wording.js';

/** @typedef {InferResult<ReturnType<typeof selectNotifications>>[number]} Row */

/** @param {Db} db @param {Member} reader @param {RawBuilder<Tables['notifications']>} [table] */
const ownNotifications = (db, reader, table = sql`notifications`) =>
  db
    .selectFrom(table.as('n'))
    .where('n.userId', '=', reader.id)
    .where('n.councilId', '=', reader.councilId);

/** @param {Context} context @param {Member} reader */
export const selectNotifications = ({ database, now }, reader) =>
  ownNotifications(database.db, reader)
    .leftJoin('memberships as actor', (join) =>
      join.onRef('actor.councilId', '=', 'n.councilId').onRef('actor.userId', '=', 'n.actorId'),
    )
    .selectAll('n')
    .select(['actor.fullName', needsAction(reader, now()).as('needsAction')]);

/**
 * The targets that this reader may see today, by id.
 * @type {(db: Db, reader: Member, rows: Row[]) => Promise<Map<string, Target>>}
 */
export async function readTargets(db, reader, rows) {
  /** @param {Row['targetType']} type */
  const idsOf = (type) => rows.filter((row) => row.targetType === type).map((row) => row.targetId);
  const caseIds = idsOf('case');
  const visible = visibleCases(db, reader, caseIds).select(['c.id', 'c.reference']);
  const cases = caseIds.length > 0 ? await visible.execute() : [];
  const tasks = await readVisibleTasks(db, reader, 't.id', idsOf('task'));
  const held = await readHeldTargets(db, reader, idsOf('held_record'));
  const targets = [
    ...cases,
    ...held,
    ...tasks.map((task) => ({ ...task, reference: task.caseReference })),
  ];
  return new Map(targets.map((target) => [target.id, target]));
}

/** @type {(db: Db, reader: Member, rows: Row[], language?: Language) => Promise<Notification[]>} */
export async function presentNotifications(db, reader, rows, asked) {
  if (rows.length === 0) return [];
  const language = asked ?? (await languageOf(db, reader));
  const targets = await readTargets(db, reader, rows);
  const recordsOf = await readSmallGroups(db, rows);
  return rows.map((row) => {
    const target = targets.get(row.targetId);
    const actor = row.actorId ? { fullName: row.fullName } : undefined;
    return {
      ...row,
      ...wordNotification(row, target, language, actor),
      groupId: row.groupId ?? undefined,
      targetIds: recordsOf(row.groupId),
      needsAction: Boolean(row.needsAction),
      // Of several records some may be left in sight, unless they were all taken away.
      visible: Boolean(target) || (row.count > 1 && row.detail !== 'taken'),
      read: Boolean(row.read),
      at: toIso(row.at),
    };
  });
}

/** @type {(db: Db, reader: Member) => Promise<number>} */
export async function countUnread(db, reader) {
  const unread = ownNotifications(db, reader)
    .select('n.read')
    .where('n.read', '=', sql.lit(0))
    .limit(MAX_UNREAD_COUNT);
  const { count } = await db
    .selectFrom(unread.as('unread'))
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** @type {(context: Context, reader: Member, query: NotificationQuery) => Promise<NotificationPage>} */
export async function listNotifications(context, reader, { cursor, limit, language, ...filter }) {
  const { db, throughIndex } = context.database;
  const before = readCursor(cursor, idField);
  let query = selectNotifications(context, reader);
  if (before) query = query.where('n.id', '<', before);
  if (filter.needsAction) {
    const troubles = throughIndex('notifications', 'notifications_of_trouble');
    const unsettled = ownNotifications(db, reader, troubles)
      .select('n.id')
      .where(needsAction(reader, context.now()));
    query = query.where('n.id', 'in', unsettled);
  }
  const rows = await query
    .orderBy('n.id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, next } = toPage(rows, limit, (row) => row.id);
  return {
    items: await presentNotifications(db, reader, items, language),
    next,
    unread: before ? undefined : await countUnread(db, reader),
  };
}
