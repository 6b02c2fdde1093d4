/** @import { ImportColumns, ImportPreview, ImportRow } from '../../domain/imports/import-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
/** @import { Reader } from './reader.js' */
import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import { setImmediate } from 'node:timers/promises';
import { referenceKey } from '../../domain/cases/case-rules.js';
import { IMPORT_MESSAGES } from '../../domain/imports/import-problems.js';
import { HOUR, toIso } from '../../domain/time.js';
import { newId } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { Refusal } from '../http/refusal.js';
import { rowError } from './check-rows.js';

const LIFETIME = HOUR;
const PREVIEWS_PER_PERSON = 5;
const UNVERIFIED_REASONS = { en: 'Imported from a spreadsheet', fr: 'Importée d’un tableur' };

export const previewGone = () =>
  new Refusal(404, 'import_expired', { message: IMPORT_MESSAGES.import_expired });

/** @param {Db} db @param {Member} actor @param {number} now */
export const ownPreviews = (db, actor, now) =>
  db
    .selectFrom('import_previews')
    .where('councilId', '=', actor.councilId)
    .where('userId', '=', actor.id)
    .where('expiresAt', '>', now);

/** @type {(context: Context, actor: Member, id: string) => Promise<Tables['import_previews']>} */
export async function loadPreview({ database, now }, actor, id) {
  const preview = await ownPreviews(database.db, actor, now())
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!preview) throw previewGone();
  return preview;
}

/** @type {(work: Work, file: { fileName: string, sheet: string, columns: ImportColumns }) => Promise<{ id: string }>} */
export async function insertPreview({ db, actor, now }, { columns, ...file }) {
  const id = newId();
  const owner = { councilId: actor.councilId, userId: actor.id };
  await db
    .insertInto('import_previews')
    .values({ id, ...owner, ...file, columns: JSON.stringify(columns), expiresAt: now + LIFETIME })
    .execute();
  const newestFirst = await ownPreviews(db, actor, now)
    .select('id')
    .orderBy('id', 'desc')
    .execute();
  for (const old of newestFirst.slice(PREVIEWS_PER_PERSON)) await deletePreview(db, old.id);
  return { id };
}

/** @type {(work: Work, id: string, columns: ImportColumns) => Promise<{ id: string }>} */
export async function updateColumns({ db, actor, now }, id, columns) {
  const { numUpdatedRows } = await db
    .updateTable('import_previews')
    .set({ columns: JSON.stringify(columns) })
    .where('id', 'in', ownPreviews(db, actor, now).select('id').where('id', '=', id))
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows) throw previewGone();
  return { id };
}

/** @param {Db} db @param {string} id */
export const deletePreview = (db, id) =>
  db.deleteFrom('import_previews').where('id', '=', id).execute();

/** @param {Context} context */
export async function deleteExpiredPreviews(context) {
  const expired = await context.database.db
    .selectFrom('import_previews')
    .select('id')
    .where('expiresAt', '<=', context.now())
    .execute();
  for (const { id } of expired) await transact(context, ({ db }) => deletePreview(db, id));
}

/** @param {Reader} reader @param {Member} actor @param {Tables['import_previews']} preview */
export const checkPreview = (reader, actor, { sheet, columns }) =>
  reader.check({
    sheet,
    columns: JSON.parse(columns),
    unverifiedReason: UNVERIFIED_REASONS[actor.councilLanguage],
    country: actor.country,
  });

/**
 * Sorts rows into good and faulty, counting a reference that the council already has as a fault.
 * @type {(db: Db, councilId: string, rows: ImportRow[]) => Promise<[ImportRow[], ImportRow[]]>}
 */
export async function sortRows(db, councilId, rows) {
  /** @param {ImportRow} row */
  const keyOf = (row) => referenceKey(row.case.reference);
  /** @param {ImportRow} row */
  const hasReference = (row) => !row.errors.some(({ field }) => !field || field === 'reference');
  const taken = new Set();
  for (const keys of chunk(rows.filter(hasReference).map(keyOf), 500)) {
    const cases = await db
      .selectFrom('cases')
      .select('referenceKey')
      .where('councilId', '=', councilId)
      .where('referenceKey', 'in', keys)
      .execute();
    for (const existing of cases) taken.add(existing.referenceKey);
    await setImmediate();
  }
  const repeat = rowError('reference', 'reference_taken');
  const marked = rows.map((row) =>
    hasReference(row) && taken.has(keyOf(row)) ? { ...row, errors: [repeat, ...row.errors] } : row,
  );
  return partition(marked, (row) => row.errors.length === 0);
}

/**
 * @param {Context} context
 * @param {Reader} reader
 * @param {{ actor: Member, id: string, limit?: number }} request
 * @returns {Promise<ImportPreview>}
 */
export async function readPreview(context, reader, { actor, id, limit }) {
  const preview = await loadPreview(context, actor, id);
  const checked = await checkPreview(reader, actor, preview);
  const [good, faulty] = await sortRows(context.database.db, actor.councilId, checked.rows);
  return {
    ...checked,
    id,
    fileName: preview.fileName,
    counts: { good: good.length, faulty: faulty.length },
    rows: [...good.slice(0, limit), ...faulty.slice(0, limit)].sort((a, b) => a.line - b.line),
    expiresAt: toIso(preview.expiresAt),
  };
}
