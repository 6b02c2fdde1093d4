/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
/** @import { Database } from '../../db/dialect.js' */
/** @import { Order, Sheet } from '../sheet.js' */
import { CASE_FIELDS } from '../../../domain/cases/case-fields.js';
import { tasksOf } from '../lists.js';
import { columnsOfCase, columnsOfProgress } from './case-columns.js';
import { localTimeIn } from './local-time.js';
import { WORDS } from './words.js';

/** @type {(database: Database, order: Order) => Sheet<Task>} */
export function openSheet(database, order) {
  const words = WORDS[order.language];
  const localTime = localTimeIn(order.actor.timeZone);
  return {
    ...tasksOf(database, order),
    columns: [
      [CASE_FIELDS.reference.label[order.language], (task) => task.caseReference],
      ...columnsOfCase(order, ['creditorName', 'debtorName']),
      [words.address, (task) => task.address.text],
      [words.type, (task) => words.taskTypes[task.type]],
      [words.dueAt, (task) => localTime(task.dueAt), 'time'],
      [words.status, (task) => words.taskStatuses[task.status]],
      [words.assignee, (task) => task.assignee.fullName ?? words.formerMember],
      [words.requiresLocation, (task) => (task.requiresLocation ? words.yes : words.no)],
      [words.updatedAt, (task) => localTime(task.updatedAt), 'time'],
      [words.id, (task) => task.id],
      ...columnsOfProgress(order),
      [words.withdrawn, (task) => (task.withdrawn ? words.yes : words.no)],
    ],
  };
}
