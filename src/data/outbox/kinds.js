/** @import { ZodType } from 'zod' */
/** @import { PaymentInput } from '../../../domain/finance/payment-schemas.js' */
/** @import { Topic } from '../../../domain/live-protocol.js' */
/** @import { Flag } from '../../../domain/permissions.js' */
/** @import { TaskStatus, VisitOutcome } from '../../../domain/tasks/task-schemas.js' */
/** @import { Request } from '../http/http.js' */
/** @import { Entry, NewEntry, Reading } from './outbox-entry.js' */
import {
  checkInInput,
  noteInput,
  taskPatchInput,
  visitInput,
} from '../../../domain/tasks/task-inputs.js';

/**
 * @typedef {object} Summary What Unsent work shows of an entry, under `offline.kind.KIND`.
 * @property {TaskStatus} [status]
 * @property {VisitOutcome} [outcome]
 * @property {PaymentInput | null} [payment]
 * @property {(string | false | null | undefined)[]} [typed] the person's own words, line by line
 */

/**
 * @template {NewEntry | Reading} Own
 * @typedef {object} Kind
 * @property {ZodType} [schema] checks the body before it is saved
 * @property {(entry: Own) => Request} request an entry's `photo` is sent as the request's file
 * @property {Topic[]} refreshes once the server has answered
 * @property {(entry: Pick<Own, 'body'>) => Summary} summary
 * @property {Flag} [needs] without it the server would answer 403, which ends the sign-in
 */

/**
 * Everything that the outbox can carry.
 * @type {{ [Name in NewEntry['kind']]: Kind<Extract<NewEntry, {kind: Name}>> }
 *   & { reading: Kind<Reading> }}
 */
const KINDS = {
  status: {
    schema: taskPatchInput,
    request: ({ task, body }) => ({ method: 'patch', url: `/tasks/${task.id}`, data: body }),
    refreshes: ['tasks', 'cases'],
    summary: ({ body }) => ({ status: body.status, typed: [body.note] }),
  },
  note: {
    schema: noteInput,
    request: ({ task, body }) => ({ method: 'post', url: `/tasks/${task.id}/notes`, data: body }),
    refreshes: ['tasks', 'cases'],
    summary: ({ body }) => ({ typed: [body.note] }),
  },
  check_in: {
    schema: checkInInput,
    request: ({ body }) => ({ method: 'post', url: '/location-checks', data: body }),
    refreshes: ['tasks', 'cases'],
    summary: () => ({}),
  },
  visit: {
    schema: visitInput,
    request: ({ task, body }) => ({ method: 'post', url: `/tasks/${task.id}/visits`, data: body }),
    refreshes: ['tasks', 'cases'],
    summary: ({ body: { outcome, recipientName, recipientCapacity, note, payment } }) => ({
      outcome,
      payment,
      typed: [outcome === 'handed_to_other' && `${recipientName}, ${recipientCapacity}`, note],
    }),
  },
  photo: {
    request: ({ task, body: { visitKey } }) => ({
      method: 'post',
      url: `/tasks/${task.id}/photos`,
      params: { visitKey },
    }),
    refreshes: ['tasks', 'cases', 'attachments'],
    summary: () => ({}),
  },
  photo_dropped: {
    request: ({ task, body: { visitKey } }) => ({
      method: 'post',
      url: `/tasks/${task.id}/dropped-photos`,
      data: { visitKey },
    }),
    refreshes: ['tasks', 'cases'],
    summary: () => ({}),
  },
  case_file: {
    request: ({ body }) => ({ method: 'post', url: `/cases/${body.caseId}/attachments` }),
    refreshes: ['cases', 'attachments'],
    summary: () => ({}),
    needs: 'case.create',
  },
  reading: {
    request: ({ body }) =>
      'id' in body
        ? { method: 'patch', url: `/notifications/${body.id}`, data: { read: true } }
        : { method: 'post', url: '/notifications/read', data: body },
    refreshes: ['notifications'],
    summary: () => ({}),
  },
};

/** @param {Pick<NewEntry | Reading, 'kind'>} entry */
export const kindOf = ({ kind }) => /** @type {Kind<NewEntry | Reading>} */ (KINDS[kind]);

/** @type {(entry: NewEntry | Reading) => Request} */
export const requestOf = (entry) => ({ ...kindOf(entry).request(entry), key: entry.key });

/**
 * The request that leaves a task's entry, or a draft, with the managers. Other entries have none.
 * @param {Pick<Entry, 'key' | 'task' | 'formerId'>
 *   & {kind: Entry['kind'] | 'draft', body: Record<string, unknown>}} entry
 * @returns {Request | null}
 */
export function handInRequestOf({ kind, key, task, body, formerId }) {
  if (!task || kind === 'photo_dropped') return null;
  const { id: taskId, caseReference, type: taskType } = task;
  const origin = { key, taskId, caseReference, taskType, formerId };
  return kind === 'photo'
    ? { method: 'post', url: '/hand-in/photos', params: { ...origin, visitKey: body.visitKey } }
    : { method: 'post', url: '/hand-in/entries', data: { ...origin, kind, body } };
}
