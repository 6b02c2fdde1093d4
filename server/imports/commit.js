/** @import { FastifyRequest } from 'fastify' */
/** @import { ImportResult, ImportRow } from '../../domain/imports/import-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Db, Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
/** @import { Reader } from './reader.js' */
import { IMPORT_MESSAGES } from '../../domain/imports/import-problems.js';
import { audit } from '../audit/record.js';
import { insertCases } from '../cases/create.js';
import { conflict, found, refuse } from '../http/refusal.js';
import { write } from '../http/write.js';
import { rememberMatching } from './matchings.js';
import {
  checkPreview,
  deletePreview,
  loadPreview,
  ownPreviews,
  previewGone,
  storedIn,
} from './previews.js';
import { sortRows } from './sort-rows.js';

/** @type {(db: Db, actor: Member, id: string) => Promise<ImportResult | undefined>} */
async function findResult(db, actor, id) {
  const row = await db
    .selectFrom('imports')
    .select(['caseIds', 'skipped'])
    .where('id', '=', id)
    .where('councilId', '=', actor.councilId)
    .where('userId', '=', actor.id)
    .executeTakeFirst();
  if (!row) return undefined;
  const caseIds = JSON.parse(row.caseIds);
  return { id, created: caseIds.length, skipped: row.skipped, caseIds };
}

/** @type {(work: Work, preview: Tables['import_previews'], rows: ImportRow[]) => Promise<void>} */
async function saveRows(work, preview, rows) {
  const { id } = preview;
  const { context, db, actor, now } = work;
  // Imports into one council take turns, so that the later one sees the earlier one's references.
  await context.database.lock(db, `import ${actor.councilId}`);
  if (await findResult(db, actor, id)) return;
  const current = await ownPreviews(db, actor, now)
    .select(['columns', 'choices'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!current) throw previewGone();
  if (current.columns !== preview.columns || current.choices !== preview.choices) throw conflict();

  const { good } = await sortRows(db, actor, rows);
  const inputs = good.map((row) => ({
    ...row.case,
    address: { ...row.case.address, approximate: false },
  }));
  const caseIds = inputs.length > 0 ? await insertCases(work, inputs) : [];
  const skipped = rows.length - good.length;
  await db
    .insertInto('imports')
    .values({
      id,
      councilId: actor.councilId,
      userId: actor.id,
      skipped,
      caseIds: JSON.stringify(caseIds),
    })
    .execute();
  const { columns, choices } = storedIn(preview);
  if (columns && choices.headingsKey && good.length > 0) {
    await rememberMatching(work, choices.headingsKey, columns);
  }
  await deletePreview(db, id);
  await audit(work, 'import.committed', {
    targetId: id,
    details: { created: caseIds.length, skipped },
  });
}

/**
 * Saves a preview's good rows in one transaction. Asked again, it gives the same answer.
 * @type {(context: Context, reader: Reader, request: FastifyRequest, id: string) => Promise<ImportResult>}
 */
export async function commitImport(context, reader, request, id) {
  const { actor } = request;
  const { db } = context.database;
  const preview = await loadPreview(context, actor, id).catch(async (error) => {
    if (!(await findResult(db, actor, id))) throw error;
  });
  const checked = preview && (await checkPreview(db, reader, actor, storedIn(preview)));
  if (checked && checked.missingFields.length > 0) {
    const missing = `Missing: ${checked.missingFields.join(', ')}.`;
    throw refuse(
      'import_columns_missing',
      'columns',
      `${IMPORT_MESSAGES.import_columns_missing} ${missing}`,
    );
  }
  if (checked && checked.undecided.length > 0) {
    const unclear = checked.undecided.map((at) => checked.columns[at].heading).join(', ');
    const message = `${IMPORT_MESSAGES.import_columns_unclear} Unclear: ${unclear}.`;
    throw refuse('import_columns_unclear', 'columns', message);
  }
  return write(context, request, {
    async apply(work) {
      if (preview && checked) await saveRows(work, preview, checked.rows);
      return { id };
    },
    answer: async () => found(await findResult(db, actor, id)),
  });
}
