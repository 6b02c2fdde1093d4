/** @import { RawBuilder } from 'kysely' */
/** @import { Database } from './dialect.js' */
/** @import { Db } from './tables.js' */
import { sql } from 'kysely';
import { statements as people } from './migrations/01-people.js';
import { statements as writes } from './migrations/02-writes.js';
import { statements as cases } from './migrations/03-cases.js';
import { statements as tasks } from './migrations/04-tasks.js';
import { statements as attachments } from './migrations/05-attachments.js';
import { statements as imports } from './migrations/06-imports.js';
import { statements as finance } from './migrations/07-finance.js';
import { statements as notifications } from './migrations/08-notifications.js';
import { statements as privacy } from './migrations/09-privacy.js';
import { statements as installation } from './migrations/10-installation.js';
import { statements as lists } from './migrations/11-lists.js';
import { statements as plainLists } from './migrations/12-plain-lists.js';
import { statements as held } from './migrations/13-held.js';
import { statements as lateFieldWork } from './migrations/14-late-field-work.js';
import { statements as uploads } from './migrations/15-uploads.js';
import { statements as reachingTheDebtor } from './migrations/16-reaching-the-debtor.js';
import { statements as money } from './migrations/17-money.js';
import { statements as invitations } from './migrations/18-invitations.js';
import { statements as importChoices } from './migrations/19-import-choices.js';
import { statements as atTheDoor } from './migrations/20-at-the-door.js';
import { statements as searchedLists } from './migrations/21-searched-lists.js';
import { statements as progress } from './migrations/22-progress.js';
import { statements as overview } from './migrations/23-overview.js';
import { statements as plans } from './migrations/24-plans.js';
import { statements as books } from './migrations/25-books.js';
import { statements as payments } from './migrations/26-payments.js';
import { statements as appVersions } from './migrations/27-app-versions.js';
import { upgradeSqlite } from './upgrade-sqlite.js';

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
  '10-installation': installation,
  '11-lists': lists,
  '12-plain-lists': plainLists,
  '13-held': held,
  '14-late-field-work': lateFieldWork,
  '15-uploads': uploads,
  '16-reaching-the-debtor': reachingTheDebtor,
  '17-money': money,
  '18-invitations': invitations,
  '19-import-choices': importChoices,
  '20-at-the-door': atTheDoor,
  '21-searched-lists': searchedLists,
  '22-progress': progress,
  '23-overview': overview,
  '24-plans': plans,
  '25-books': books,
  '26-payments': payments,
  '27-app-versions': appVersions,
};

/** A database's format is the name of the last migration that it has had. */
const FORMATS = Object.keys(MIGRATIONS);

/**
 * @param {Db} db
 * @param {Database['kind']} kind
 * @returns {Promise<string | undefined>} Nothing for an empty database.
 */
export async function readFormat(db, kind) {
  const table = await (
    kind === 'sqlite'
      ? sql`select 1 from sqlite_schema where name = 'migrations'`
      : sql`select 1 from pg_tables where tablename = 'migrations' and schemaname = current_schema`
  ).execute(db);
  if (table.rows.length === 0) return undefined;
  /** @type {RawBuilder<{ name: string }>} */
  const applied = sql`select name from migrations order by name`;
  const names = (await applied.execute(db)).rows.map(({ name }) => name);
  const unknown = names.find((name) => !FORMATS.includes(name));
  if (unknown) {
    throw new Error(
      `This data comes from a newer release: its format is ${unknown}, and this program reads up ` +
        `to ${FORMATS.at(-1)}. Nothing was changed. Install the newer release.`,
    );
  }
  return names.at(-1);
}

/** @param {Database} database */
export const isEmpty = async ({ db, kind }) => !(await readFormat(db, kind));

/**
 * Brings the tables to a format, inside the caller's transaction.
 * @type {(db: Db, database: Database, format?: string) => Promise<void>}
 */
export async function applyMigrations(db, { kind, lock }, format = FORMATS.at(-1)) {
  // Processes that start together take turns, and the later ones find nothing left to do.
  await lock(db, 'migrations');
  /** @param {string | undefined} name */
  const countUpTo = (name) => FORMATS.indexOf(name ?? '') + 1;
  const done = countUpTo(await readFormat(db, kind));
  if (done === 0) await sql`create table migrations (name text primary key)`.execute(db);
  const dialect = { kind, uuid: kind === 'postgres' ? 'uuid' : 'text' };
  for (const [name, statements] of Object.entries(MIGRATIONS).slice(done, countUpTo(format))) {
    for (const step of statements(dialect)) {
      await (typeof step === 'string' ? sql.raw(step).execute(db) : step(db));
    }
    await sql`insert into migrations (name) values (${name})`.execute(db);
  }
}

/**
 * Applies all that is missing or nothing, and first leaves a copy of a SQLite database beside it.
 * @type {(database: Database, place: { databaseFile: string }) => Promise<void>}
 */
export async function migrate(database, { databaseFile }) {
  const format = await readFormat(database.db, database.kind);
  if (format === FORMATS.at(-1)) return;
  const upgrade = () => database.longTransaction((db) => applyMigrations(db, database));
  if (!format || database.kind !== 'sqlite') return upgrade();
  await upgradeSqlite(databaseFile, format, upgrade);
  // The log would otherwise keep the size of all that the upgrade wrote.
  await database.dropOldPages();
}
