/** @import { RawBuilder } from 'kysely' */
/** @import { Search } from '../cases/search.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Stretch } from './stretch.js' */
import { sql } from 'kysely';
import { caseMatches, indexOf, textMatches } from '../cases/search.js';
import { selectTasksById } from './read.js';
import { inStretch, tasksInOrder } from './stretch.js';

/** @typedef {Stretch & Search} Values */

/** @type {(values: Values) => RawBuilder<Tables['tasks']>} */
function matchingTasks(values) {
  const { candidates, withTasks } = indexOf(values);
  if (values.keys) {
    const holderId = values.holderId ?? values.assigneeId;
    const held = holderId ? sql`"assigneeId" = ${holderId}` : sql`true`;
    return sql`(select t.* from ${candidates(values.keys)} as c ${withTasks(held)}
      where ${caseMatches(values)})`;
  }
  if (values.status || values.type) {
    return sql`(select * from ${tasksInOrder(values)} as t
      where (select ${caseMatches(values)} from cases as c where c.id = t."caseId"))`;
  }
  const caseId = sql`(select "caseId" from tasks where id = x.id)`;
  return sql`(select * from task_texts as x where ${textMatches(values, caseId)})`;
}

/**
 * The tasks of a stretch whose case holds every word.
 * @param {Db} db @param {Values} values
 */
export function searchStretch(db, values) {
  const ids = db
    .selectFrom(matchingTasks(values).as('t'))
    .select('t.id')
    .where('t.councilId', '=', values.councilId);
  const found = indexOf(values).among('t.id', inStretch(ids, values));
  return selectTasksById(db, values.councilId)
    .where(found)
    .orderBy('t.rank')
    .orderBy('t.id')
    .execute();
}
