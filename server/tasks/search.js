/** @import { RawBuilder } from 'kysely' */
/** @import { Search } from '../cases/search.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Stretch } from './stretch.js' */
import { sql } from 'kysely';
import { caseMatches, indexOf, textMatches } from '../cases/search.js';
import { prepare } from '../db/prepare.js';
import { selectTasksById } from './read.js';
import { inStretch } from './stretch.js';

/**
 * `ofUnfinished` says that the status asked for is an unfinished one.
 * @typedef {Stretch & Search & { ofUnfinished: boolean }} Values
 */

/** @param {keyof Tables['tasks']} column */
const ofTask = (column) => sql`(select ${sql.id(column)} from tasks where id = x.id)`;

/** @type {(values: Values) => RawBuilder<Tables['tasks']>} */
function matchingTasks(values) {
  const { candidates, withTasks } = indexOf(values);
  if (values.keys) {
    const holderId = values.holderId ?? values.assigneeId;
    const held = holderId ? sql`"assigneeId" = ${holderId}` : sql`true`;
    return sql`(select t.* from ${candidates(values.keys)} as c ${withTasks(held)}
      where ${caseMatches(values)})`;
  }
  // Those are few, and have an index of their own.
  if (values.ofUnfinished) {
    return sql`(select * from tasks
      where (select ${caseMatches(values)} from cases as c where c.id = "caseId"))`;
  }
  return sql`(select "councilId", "assigneeId", rank, id,
      ${ofTask('status')} as status, ${ofTask('type')} as type
    from task_texts as x where ${textMatches(values, ofTask('caseId'))})`;
}

/** The tasks of a stretch whose case holds every word. */
export const searchStretch = prepare(
  /** @param {Db} db @param {Values} values */
  (db, values) => {
    const ids = db
      .selectFrom(matchingTasks(values).as('t'))
      .select('t.id')
      .where('t.councilId', '=', values.councilId);
    const found = indexOf(values).among('t.id', inStretch(ids, values));
    return selectTasksById(db, values.councilId).where(found).orderBy('t.rank').orderBy('t.id');
  },
);
