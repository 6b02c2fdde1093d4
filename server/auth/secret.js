/** @import { Database } from '../db/dialect.js' */
/** @import { FileStore } from '../outside/file-store.js' */
import { createHmac, randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { newFileKey } from '../outside/files.js';

/** @type {(database: Database, files: FileStore) => Promise<void>} */
async function makeSecret(database, files) {
  const secretKey = newFileKey('secrets');
  await files.put(secretKey, Buffer.from(randomBytes(32).toString('hex')));
  const { numInsertedOrUpdatedRows: isFirst } = await database.transaction((db) =>
    db
      .insertInto('installation')
      .values({ id: 1, secretKey })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow(),
  );
  if (!isFirst) await files.remove(secretKey);
}

/**
 * The secret is in the file store, so that a copy of the database gives away no sign-in code. The
 * database says where, so every process that can start has the same secret and the same files.
 * @type {(database: Database, files: FileStore) => Promise<string>}
 */
export async function loadSecret(database, files) {
  const installation = database.db.selectFrom('installation').select('secretKey');
  if (!(await installation.executeTakeFirst())) await makeSecret(database, files);
  const { secretKey } = await installation.executeTakeFirstOrThrow();
  const secret = await files.read(secretKey);
  if (secret) return text(secret);
  throw new Error(
    `${files.place} does not hold this database's files: ${secretKey} is not there. ` +
      'Give every process the same DATA_DIR, or the same S3 settings.',
  );
}

/** @type {(secret: string, message: string) => string} */
export const keyedHash = (secret, message) =>
  createHmac('sha256', secret).update(message).digest('base64url');
