/** @import { TaskDetail } from '../../../domain/tasks/task-schemas.js' */
/** @import { Http } from '../http/http.js' */
/** @import { Device } from '../offline-work.js' */
/** @import { Outbox } from './outbox.js' */
/** @import { FieldWorkEntry } from './outbox-entry.js' */
/** @import { OfflineCopy } from '../offline-copy/copy.js' */
import omit from 'lodash/omit.js';
import { reportAs, reportError } from '../../device/report-error.js';
import { ApiFailure, isRefusal } from '../http/failure.js';
import { fetchDetail } from '../offline-copy/fetch-copy.js';
import { deliver } from './deliver.js';
import { nextFieldWork } from './next-entry.js';
import { hasPayment } from './outbox-entry.js';

/** @typedef {{outbox: Outbox, http: Http, device: Device, tasks: OfflineCopy<TaskDetail>, isOpen: () => boolean}} Parts */

/**
 * A payment lowers what is left to pay on every task of its case, and the signal may go before the
 * next refresh. Without their digests, that refresh fetches them whole.
 * @type {(tasks: Parts['tasks'], paid: TaskDetail) => Promise<void>}
 */
async function shareBalance(tasks, { caseId, balance }) {
  for (const other of tasks.items().values()) {
    if (other.caseId !== caseId || other.balance === balance) continue;
    await tasks.put(other.id, { ...omit(other, 'digest'), balance });
  }
}

/**
 * @param {Parts} parts
 * @param {FieldWorkEntry} entry
 */
async function send({ outbox, http, device, tasks, isOpen }, entry) {
  const { id } = entry.task;
  try {
    const answer = await deliver({ http, device }, entry);
    // Its author has gone meanwhile. The entry stays, and the server will repeat its answer.
    if (!isOpen()) return;
    const task = entry.kind === 'status' ? answer : answer?.task;
    // The cache learns of the change before the outbox forgets it, so the screen never steps back.
    if (task !== undefined) {
      await tasks.put(id, task?.events ? task : null).catch(reportAs('outbox.copyTask'));
    }
    if (task && hasPayment(entry))
      await shareBalance(tasks, task).catch(reportAs('outbox.copyTask'));
    await outbox.markSent(entry);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await fetchDetail(http, tasks, 'tasks', id).catch(reportAs('outbox.reloadTask'));
    if (isOpen()) await outbox.markRefused(entry.key, error);
  }
}

/**
 * Sends waiting field work one at a time, oldest first. A refusal is noted and the queue goes on. A
 * fault in the app's or the server's code may be this entry's alone, and is thrown only at the end;
 * any other failure at once. The entry then goes again, unchanged, under the same key.
 * @param {Parts} parts
 */
export async function sendFieldWork(parts) {
  const { outbox } = parts;
  /** @type {unknown[]} */
  const faults = [];
  outbox.passedOver.clear();
  while (parts.isOpen()) {
    const entry = nextFieldWork(outbox);
    if (!entry) break;
    await send(parts, entry).catch((error) => {
      const isAnswer = error instanceof ApiFailure;
      if (isAnswer && error.code !== 'server_error') throw error;
      reportError('outbox.entry', error);
      outbox.passedOver.set(entry.key, { entry, failedIn: isAnswer ? 'server' : 'app' });
      faults.push(error);
    });
  }
  if (faults.length > 0) throw faults[0];
}
