/** @import { Database } from './dialect.js' */
/** @import { Db } from './tables.js' */
import { Migrator, sql } from 'kysely';
import { statements as people } from './migrations/01-people.js';
import { statements as writes } from './migrations/02-writes.js';
import { statements as cases } from './migrations/03-cases.js';
import { statements as tasks } from './migrations/04-tasks.js';
import { statements as attachments } from './migrations/05-attachments.js';
import { statements as imports } from './migrations/06-imports.js';
import { statements as finance } from './migrations/07-finance.js';
import { statements as notifications } from './migrations/08-notifications.js';
import { statements as privacy } from './migrations/09-privacy.js';

/** A released migration is never edited: add the next one. */
const MIGRATIONS = {
  '01-people': people,
  '02-writes': writes,
  '03-cases': cases,
  '04-tasks': tasks,
  '05-attachments': attachments,
  '06-imports': imports,
  '07-finance': finance,
  '08-notifications': notifications,
  '09-privacy': privacy,
};

/** @param {Database} database */
export async function migrate({ kind, writer }) {
  const dialect = { kind, uuid: kind === 'postgres' ? 'uuid' : 'text' };
  const migrations = Object.entries(MIGRATIONS).map(([name, statements]) => [
    name,
    {
      /** @param {Db} db */
      async up(db) {
        for (const statement of statements(dialect)) await sql.raw(statement).execute(db);
      },
    },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db: writer, provider }).migrateToLatest();
  if (error) throw error;
}
