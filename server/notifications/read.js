/** @import { Language } from '../../domain/fields.js' */
/** @import { Notification, NotificationPage } from '../../domain/notification-schemas.js' */
/** @import { TaskType } from '../../domain/tasks/task-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db, Tables } from '../db/tables.js' */
import { sql } from 'kysely';
import { id as idField } from '../../domain/fields.js';
import { MAX_UNREAD_COUNT } from '../../domain/notification-schemas.js';
import { toIso } from '../../domain/time.js';
import { visibleCases } from '../cases/access.js';
import { readHeldTargets } from '../held/read.js';
import { readCursor, toPage } from '../http/paging.js';
import { languageOf } from '../people/active-member.js';
import { readVisibleTasks } from '../tasks/read.js';
import { wordNotification } from './wording.js';

/** @typedef {Tables['notifications']} Row */

/** @param {Db} db @param {Member} reader */
const ownNotifications = (db, reader) =>
  db
    .selectFrom('notifications as n')
    .where('n.userId', '=', reader.id)
    .where('n.councilId', '=', reader.councilId);

/** @param {Db} db @param {Member} reader */
export const selectNotifications = (db, reader) =>
  ownNotifications(db, reader)
    .leftJoin('memberships as actor', (join) =>
      join.onRef('actor.councilId', '=', 'n.councilId').onRef('actor.userId', '=', 'n.actorId'),
    )
    .selectAll('n')
    .select('actor.fullName');

/**
 * The targets that this reader may see today, by id.
 * @type {(db: Db, reader: Member, rows: Row[]) => Promise<Map<string, { reference: string, type?: TaskType }>>}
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

/** @type {(db: Db, reader: Member, rows: (Row & { fullName: string | null })[], language?: Language) => Promise<Notification[]>} */
export async function presentNotifications(db, reader, rows, asked) {
  if (rows.length === 0) return [];
  const language = asked ?? (await languageOf(db, reader));
  const targets = await readTargets(db, reader, rows);
  return rows.map((row) => {
    const target = targets.get(row.targetId);
    const actor = row.actorId ? { fullName: row.fullName } : undefined;
    return {
      ...row,
      ...wordNotification(row, target, language, actor),
      visible: row.count > 1 || Boolean(target),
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

/** @type {(db: Db, reader: Member, query: { cursor?: string, limit: number, language?: Language }) => Promise<NotificationPage>} */
export async function listNotifications(db, reader, { cursor, limit, language }) {
  const before = readCursor(cursor, idField);
  const newestFirst = selectNotifications(db, reader)
    .orderBy('n.id', 'desc')
    .limit(limit + 1);
  const rows = await (before ? newestFirst.where('n.id', '<', before) : newestFirst).execute();
  const { items, next } = toPage(rows, limit, (row) => row.id);
  return {
    items: await presentNotifications(db, reader, items, language),
    next,
    unread: before ? undefined : await countUnread(db, reader),
  };
}
