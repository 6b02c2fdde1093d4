/** @import { Db } from '../../db/tables.js' */
/** @import { Order, Sheet } from '../sheet.js' */
import { can } from '../../../domain/permissions.js';
import { endOfDay, startOfDay } from '../../../domain/time.js';
import { selectTasks } from '../../tasks/read.js';
import { localTimeIn } from './local-time.js';
import { WORDS } from './words.js';

/** @param {Db} db @param {Order} order */
export function openSheet(db, { actor, from, to, language }) {
  const words = WORDS[language];
  const localTime = localTimeIn(actor.timeZone);
  const seesParties = can(actor, 'case.view_parties');
  const tasks = selectTasks(db, actor.councilId)
    .where('t.dueAt', '>=', startOfDay(from, actor.timeZone))
    .where('t.dueAt', '<=', endOfDay(to, actor.timeZone))
    .$if(!can(actor, 'task.view_all'), (own) => own.where('t.assigneeId', '=', actor.id));
  // An index keeps the cases in this order, so no page has to sort the whole period.
  const rows = tasks.select('c.referenceKey').orderBy('c.referenceKey').orderBy('t.id');

  /** @type {Sheet<import('kysely').InferResult<typeof rows>[number]>} */
  const sheet = {
    everyRow: tasks,
    rowsAfter: (last) =>
      rows
        .where('c.councilId', '=', actor.councilId)
        .where('c.referenceKey', '>=', last?.referenceKey ?? '')
        .where((eb) =>
          last ? eb('c.referenceKey', '>', last.referenceKey).or('t.id', '>', last.id) : eb.and([]),
        ),
    columns: [
      [words.reference, (task) => task.reference],
      seesParties && [words.creditorName, (task) => task.creditorName],
      seesParties && [words.debtorName, (task) => task.debtorName],
      [words.address, (task) => task.text],
      [words.type, (task) => words.taskTypes[task.type]],
      [words.dueAt, (task) => localTime(task.dueAt)],
      [words.status, (task) => words.taskStatuses[task.status]],
      [words.assignee, (task) => task.fullName ?? words.formerMember],
      [words.requiresLocation, (task) => (task.requiresLocation ? words.yes : words.no)],
      [words.updatedAt, (task) => localTime(task.updatedAt)],
      [words.id, (task) => task.id],
    ],
  };
  return sheet;
}
