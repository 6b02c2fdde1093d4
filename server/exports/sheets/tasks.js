/** @import { Db } from '../../db/tables.js' */
/** @import { Order, Sheet } from '../sheet.js' */
import { can } from '../../../domain/permissions.js';
import { endOfDay, startOfDay } from '../../../domain/time.js';
import { columnsOfCase } from './case-columns.js';
import { localTimeIn } from './local-time.js';
import { WORDS } from './words.js';

/** @param {Db} db @param {Order} order */
export function openSheet(db, { actor, from, to, language }) {
  const words = WORDS[language];
  const localTime = localTimeIn(actor.timeZone);
  // Walking the cases by reference follows an index, so no page has to sort the whole period.
  const tasks = db
    .selectFrom('cases as c')
    .innerJoin('tasks as t', 't.caseId', 'c.id')
    .where('c.councilId', '=', actor.councilId)
    .where('t.dueAt', '>=', startOfDay(from, actor.timeZone))
    .where('t.dueAt', '<=', endOfDay(to, actor.timeZone))
    .$if(!can(actor, 'task.view_all'), (own) => own.where('t.assigneeId', '=', actor.id));
  const rows = tasks
    .innerJoin('addresses as a', 'a.id', 't.addressId')
    .leftJoin('memberships as m', (join) =>
      join.onRef('m.councilId', '=', 'c.councilId').onRef('m.userId', '=', 't.assigneeId'),
    )
    .select(['t.id', 't.type', 't.dueAt', 't.status', 't.requiresLocation', 't.updatedAt'])
    .select(['c.reference', 'c.referenceKey', 'c.creditorName', 'c.debtorName'])
    .select(['a.text', 'm.fullName'])
    .orderBy('c.referenceKey')
    .orderBy('t.id');

  /** @type {Sheet<import('kysely').InferResult<typeof rows>[number]>} */
  const sheet = {
    everyRow: tasks,
    rowsAfter: (last) =>
      last
        ? rows
            .where('c.referenceKey', '>=', last.referenceKey)
            .where((eb) => eb('c.referenceKey', '>', last.referenceKey).or('t.id', '>', last.id))
        : rows,
    columns: [
      ...columnsOfCase({ actor, language }, ['reference', 'creditorName', 'debtorName']),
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
