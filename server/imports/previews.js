/** @import { ImportChanges, ImportPreview } from '../../domain/imports/import-schemas.js' */
/** @import { Language } from '../../domain/fields.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
/** @import { Reader } from './reader.js' */
/** @import { Stored } from './worker.js' */
import { IMPORT_MESSAGES, rowError } from '../../domain/imports/import-problems.js';
import { HOUR, toIso } from '../../domain/time.js';
import { newId } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { Refusal } from '../http/refusal.js';
import { recallMatching } from './matchings.js';
import { sortRows } from './sort-rows.js';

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

/** @type {(preview: Tables['import_previews']) => Stored} */
export const storedIn = ({ sheet, columns, choices }) => ({
  sheet,
  columns: JSON.parse(columns),
  choices: JSON.parse(choices),
});

/** @type {(work: Work, file: { fileName: string, sheet: string, headingsKey?: string }) => Promise<{ id: string }>} */
export async function insertPreview(work, { headingsKey, ...file }) {
  const { db, actor, now } = work;
  const id = newId();
  const columns = headingsKey ? await recallMatching(work, headingsKey) : null;
  await db
    .insertInto('import_previews')
    .values({
      id,
      councilId: actor.councilId,
      userId: actor.id,
      ...file,
      columns: JSON.stringify(columns),
      choices: JSON.stringify({ headingsKey, remembered: columns !== null }),
      expiresAt: now + LIFETIME,
    })
    .execute();
  const newestFirst = await ownPreviews(db, actor, now)
    .select('id')
    .orderBy('id', 'desc')
    .execute();
  for (const old of newestFirst.slice(PREVIEWS_PER_PERSON)) await deletePreview(db, old.id);
  return { id };
}

/** @type {(work: Work, id: string, changes: ImportChanges) => Promise<{ id: string }>} */
export async function changePreview({ context, db, actor, now }, id, changes) {
  const own = ownPreviews(db, actor, now).select(['columns', 'choices']).where('id', '=', id);
  const current = await context.database.forUpdate(own).executeTakeFirst();
  if (!current) throw previewGone();
  const { columns, undecided = [], ...others } = changes;
  const choices = {
    ...JSON.parse(current.choices),
    ...others,
    ...(columns && { undecided, remembered: false }),
  };
  await db
    .updateTable('import_previews')
    .set({
      columns: columns ? JSON.stringify(columns) : current.columns,
      choices: JSON.stringify(choices),
    })
    .where('id', '=', id)
    .execute();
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

/** @param {Db} db @param {Reader} reader @param {Member} actor @param {Stored} stored */
export async function checkPreview(db, reader, actor, stored) {
  const { currency } = await db
    .selectFrom('councils')
    .select('currency')
    .where('id', '=', actor.councilId)
    .executeTakeFirstOrThrow();
  const unverifiedReason = UNVERIFIED_REASONS[actor.councilLanguage];
  return reader.check({
    ...stored,
    office: { unverifiedReason, country: actor.country, currency },
  });
}

/** @param {Context} context @param {Reader} reader @param {Member} actor @param {string} id */
async function openPreview(context, reader, actor, id) {
  const { db } = context.database;
  const preview = await loadPreview(context, actor, id);
  const checked = await checkPreview(db, reader, actor, storedIn(preview));
  return { preview, checked, ...(await sortRows(db, actor, checked.rows)) };
}

/**
 * @param {Context} context
 * @param {Reader} reader
 * @param {{ actor: Member, id: string, limit?: number }} request
 * @returns {Promise<ImportPreview>}
 */
export async function readPreview(context, reader, { actor, id, limit }) {
  const { preview, checked, good, imported, problems } = await openPreview(
    context,
    reader,
    actor,
    id,
  );
  return {
    ...checked,
    id,
    fileName: preview.fileName,
    counts: { good: good.length, faulty: imported.length + problems.length },
    alreadyImported: imported.length,
    rows: [good, imported, problems]
      .flatMap((rows) => rows.slice(0, limit))
      .sort((a, b) => a.line - b.line),
    expiresAt: toIso(preview.expiresAt),
  };
}

/**
 * The rows to correct, then those that were imported before, as a workbook.
 * @param {Context} context
 * @param {Reader} reader
 * @param {{ actor: Member, id: string, language?: Language }} request
 */
export async function readLeftOut(
  context,
  reader,
  { actor, id, language = actor.councilLanguage },
) {
  const { preview, checked, imported, problems } = await openPreview(context, reader, actor, id);
  const errors = [rowError(null, 'already_imported')];
  return reader.leftOut({
    ...storedIn(preview),
    amountColumn: checked.columns.findIndex(({ field }) => field === 'amountDue'),
    faults: [...problems, ...imported.map(({ line }) => ({ line, errors }))],
    language,
  });
}
