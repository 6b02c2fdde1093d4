/** @import { TaskEvent, TaskStatus, TaskType, VisitOutcome } from '../../../domain/tasks/task-schemas.js' */

/**
 * @typedef {object} Tables
 * @property {{ id: string, councilId: string, caseId: string, addressId: string, assigneeId: string,
 *   type: TaskType, dueAt: number, status: TaskStatus, requiresLocation: 0 | 1, rank: number,
 *   version: number, createdBy: string, createdAt: number, updatedAt: number }} tasks
 *   `rank` is `rankOf` the task.
 * @property {{ id: string, taskId: string, userId: string, kind: TaskEvent['kind'],
 *   key: string | null, fromStatus: TaskStatus | null, toStatus: TaskStatus | null,
 *   assigneeId: string | null, note: string | null, refusal: string | null, at: number,
 *   capturedAt: number | null, receivedAt: number, timeUnconfirmed: 0 | 1 }} task_events
 *   `capturedAt` is the phone's own time, and `at` the corrected one.
 * @property {{ id: string, councilId: string, taskId: string, userId: string, addressId: string,
 *   lat: number | null, lon: number | null, accuracyM: number | null, distanceM: number | null,
 *   passed: 0 | 1, failure: NonNullable<TaskEvent['check']>['failure'], at: number }} location_checks
 * @property {{ id: string, councilId: string, taskId: string, userId: string, key: string | null,
 *   outcome: VisitOutcome, recipientName: string | null, recipientCapacity: string | null,
 *   checkId: string | null, at: number }} visits
 */

/** @type {import('../tables.js').Statements} */
export const statements = ({ kind, uuid }) => {
  const clustered = kind === 'sqlite' ? 'without rowid' : '';
  return [
    `create table tasks (
      id ${uuid} primary key, "councilId" ${uuid} not null,
      "caseId" ${uuid} not null references cases (id),
      "addressId" ${uuid} not null references addresses (id), "assigneeId" ${uuid} not null,
      type text not null, "dueAt" bigint not null, status text not null,
      "requiresLocation" smallint not null, rank bigint not null, version integer not null,
      "createdBy" ${uuid} not null, "createdAt" bigint not null, "updatedAt" bigint not null,
      foreign key ("councilId", "assigneeId") references memberships ("councilId", "userId"))`,
    `create index tasks_by_assignee on tasks ("assigneeId", "councilId", rank, id)`,
    `create index tasks_by_council on tasks ("councilId", rank, id)`,
    `create index tasks_by_status on tasks ("councilId", status, rank, id)`,
    `create index tasks_by_case on tasks ("caseId", "assigneeId")`,
    `create table task_events (
      id ${uuid} not null, "taskId" ${uuid} not null references tasks (id),
      "userId" ${uuid} not null, kind text not null, key ${uuid}, "fromStatus" text,
      "toStatus" text, "assigneeId" ${uuid}, note text, refusal text, at bigint not null,
      "capturedAt" bigint, "receivedAt" bigint not null, "timeUnconfirmed" smallint not null,
      primary key ("taskId", id)) ${clustered}`,
    `create table location_checks (
      id ${uuid} primary key, "councilId" ${uuid} not null,
      "taskId" ${uuid} not null references tasks (id), "userId" ${uuid} not null,
      "addressId" ${uuid} not null references addresses (id), lat double precision,
      lon double precision, "accuracyM" double precision, "distanceM" double precision,
      passed smallint not null, failure text, at bigint not null)`,
    `create index location_checks_by_user on location_checks ("userId", "councilId")`,
    `create table visits (
      id ${uuid} primary key, "councilId" ${uuid} not null,
      "taskId" ${uuid} not null references tasks (id), "userId" ${uuid} not null, key ${uuid},
      outcome text not null, "recipientName" text, "recipientCapacity" text,
      "checkId" ${uuid} references location_checks (id), at bigint not null)`,
    `create index visits_by_task on visits ("taskId")`,
  ];
};
