/** @import { EventType, TargetType } from '../../../domain/notification-schemas.js' */
/** @import { Detail } from '../../notifications/wording.js' */

/**
 * A notification holds no text. It is worded when read, in the reader's language and under the
 * reader's rights of that day. Everyone who is told of one event has it under the same id.
 * @typedef {object} Tables
 * @property {{ userId: string, councilId: string, id: string, eventType: EventType,
 *   detail: Detail | null, targetType: TargetType, targetId: string, count: number,
 *   actorId: string | null, read: 0 | 1, at: number }} notifications
 * @property {{ councilId: string, eventType: EventType, enabled: 0 | 1 }} notification_rules
 *   An event type without a row is on.
 * @property {{ taskId: string, eventType: EventType }} task_reminders
 * @property {{ sessionId: string, pushToken: string, lastSeenAt: number }} devices
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ kind, uuid }) => {
  const clustered = kind === 'sqlite' ? 'without rowid' : '';
  return [
    `create table notifications (
      "userId" ${uuid} not null, "councilId" ${uuid} not null, id ${uuid} not null,
      "eventType" text not null, detail text, "targetType" text not null,
      "targetId" ${uuid} not null, count integer not null, "actorId" ${uuid},
      read smallint not null, at bigint not null,
      primary key ("userId", "councilId", id)) ${clustered}`,
    `create index notifications_unread on notifications ("userId", "councilId", read) where read = 0`,
    `create table notification_rules (
      "councilId" ${uuid} not null references councils (id), "eventType" text not null,
      enabled smallint not null, primary key ("councilId", "eventType"))`,
    `create table task_reminders (
      "taskId" ${uuid} not null references tasks (id), "eventType" text not null,
      primary key ("taskId", "eventType")) ${clustered}`,
    `create table devices (
      "sessionId" ${uuid} primary key references sessions (id) on delete cascade,
      "pushToken" text not null unique, "lastSeenAt" bigint not null)`,
  ];
};
