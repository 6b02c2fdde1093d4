/** @import { TaskDetail } from '../../../domain/tasks/task-schemas.js' */
/** @import { Http } from '../http/http.js' */
/** @import { Outbox } from './outbox.js' */
/** @import { RecordEntry } from './outbox-entry.js' */
/** @import { RecordCache } from '../offline-copy/record-cache.js' */
import { isRefusal } from '../http/failure.js';
import { fetchRecord } from '../offline-copy/fetch-records.js';
import { requestOf } from './kinds.js';
import { isWaitingRecord } from './outbox-entry.js';

/** @typedef {{outbox: Outbox, http: Http, tasks: RecordCache<TaskDetail>, isOpen: () => boolean}} Parts */

/**
 * @param {Parts} parts
 * @param {RecordEntry} entry
 */
async function send({ outbox, http, tasks }, entry) {
  const { id } = entry.task;
  try {
    const answer = await http(requestOf(entry));
    const task = entry.kind === 'status' ? answer : answer.task;
    // The cache learns of the change before the outbox forgets it, so the screen never steps back.
    await tasks.put(id, task?.events ? task : null);
    await outbox.remove(entry.key);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await fetchRecord(http, tasks, 'tasks', id).catch(() => {});
    await outbox.markRefused(entry.key, error);
  }
}

/**
 * Sends waiting records one at a time, oldest first. A refusal is noted and the queue goes on. Any
 * other failure stops it and is thrown; the entry then goes again, unchanged, under the same key.
 * @param {Parts} parts
 */
export async function sendRecords(parts) {
  while (parts.isOpen()) {
    const entry = parts.outbox.entries().find(isWaitingRecord);
    if (!entry) return;
    await send(parts, entry);
  }
}
