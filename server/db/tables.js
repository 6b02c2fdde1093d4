// Times are milliseconds since 1970, money is cents, and booleans are 0 or 1, in both databases.

/**
 * @typedef {import('./migrations/01-people.js').Tables
 *   & import('./migrations/02-writes.js').Tables
 *   & import('./migrations/03-cases.js').Tables
 *   & import('./migrations/04-tasks.js').Tables
 *   & import('./migrations/05-attachments.js').Tables
 *   & import('./migrations/06-imports.js').Tables
 *   & import('./migrations/07-finance.js').Tables
 *   & import('./migrations/08-notifications.js').Tables
 *   & import('./migrations/09-privacy.js').Tables
 *   & import('./migrations/10-installation.js').Tables
 *   & import('./migrations/13-held.js').Tables
 *   & import('./migrations/14-late-field-work.js').Tables
 *   & import('./migrations/15-uploads.js').Tables
 *   & import('./migrations/16-reaching-the-debtor.js').Tables
 *   & import('./migrations/18-invitations.js').Tables
 *   & import('./migrations/19-import-choices.js').Tables
 *   & import('./migrations/20-at-the-door.js').Tables
 *   & import('./migrations/22-progress.js').Tables
 *   & import('./migrations/23-overview.js').Tables
 *   & import('./migrations/24-plans.js').Tables
 *   & import('./migrations/25-books.js').Tables
 *   & import('./migrations/26-payments.js').Tables
 *   & import('./migrations/27-app-versions.js').Tables
 * } Tables
 * @typedef {import('kysely').Kysely<Tables>} Db
 * @typedef {{ kind: 'sqlite' | 'postgres', uuid: string }} Dialect
 * @typedef {(dialect: Dialect) => (string | ((db: Db) => Promise<unknown>))[]} Statements
 *   A migration's steps: SQL, or a function for what SQL cannot work out.
 */

export {};
