/** @import { RawBuilder } from 'kysely' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { StoredTask } from './read.js' */
/** @import { Stretch } from './stretch.js' */
import { sql } from 'kysely';
import { can } from '../../domain/permissions.js';
import { compareTasks } from '../../domain/task-filter.js';
import { holdsWords, keysIfRare } from '../cases/search.js';
import { searchIndex } from '../db/search-index.js';
import { readTasks } from './read.js';
import { inStretch } from './stretch.js';

/**
 * The tasks of a stretch whose case holds every word. For common words it walks the list, and for
 * rare ones it starts from the cases that the search index finds.
 * @type {(database: Database, actor: Member, words: string[], stretch: Stretch) => Promise<StoredTask[]>}
 */
export async function searchTasks(database, actor, words, stretch) {
  const { db, kind } = database;
  const { candidates, withTasks } = searchIndex[kind];
  const matches = holdsWords(kind, can(actor, 'case.view_parties'), words);
  const keys = await keysIfRare(database, actor, words);

  /** @type {RawBuilder<Tables['tasks']>} */
  const matching = keys
    ? sql`(select t.* from ${candidates(keys)} as c ${withTasks} where ${matches})`
    : sql`(select * from tasks where (select ${matches} from cases as c where c.id = "caseId"))`;
  const tasks = db
    .selectFrom(matching.as('t'))
    .select('t.id')
    .where('t.councilId', '=', actor.councilId);
  const ids = (await inStretch(tasks, stretch).execute()).map(({ id }) => id);
  return (await readTasks(db, actor, 't.id', ids)).sort(compareTasks);
}
