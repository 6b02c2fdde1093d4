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
import {
  checkPreview,
  deletePreview,
  loadPreview,
  ownPreviews,
  previewGone,
  sortRows,
} from './previews.js';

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
async function saveRows(work, { id, columns }, rows) {
  const { context, db, actor, now } = work;
  // Imports into one council take turns, so that the later one sees the earlier one's references.
  await context.database.lock(db, `import ${actor.councilId}`);
  if (await findResult(db, actor, id)) return;
  const current = await ownPreviews(db, actor, now)
    .select('columns')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!current) throw previewGone();
  if (current.columns !== columns) throw conflict();

  const [good, faulty] = await sortRows(db, actor.councilId, rows);
  const inputs = good.map((row) => ({
    ...row.case,
    address: { ...row.case.address, approximate: false },
  }));
  const caseIds = inputs.length > 0 ? await insertCases(work, inputs) : [];
  const skipped = faulty.length;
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
  const checked = preview && (await checkPreview(reader, actor, preview));
  if (checked && checked.missingFields.length > 0) {
    const missing = `Missing: ${checked.missingFields.join(', ')}.`;
    throw refuse(
      'import_columns_missing',
      'columns',
      `${IMPORT_MESSAGES.import_columns_missing} ${missing}`,
    );
  }
  return write(context, request, {
    async apply(work) {
      if (preview && checked) await saveRows(work, preview, checked.rows);
      return { id };
    },
    answer: async () => found(await findResult(db, actor, id)),
  });
}
