/** @import { ImportRow } from '../../domain/imports/import-schemas.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
import chunk from 'lodash/chunk.js';
import { setImmediate } from 'node:timers/promises';
import { isRestrictedField } from '../../domain/cases/case-fields.js';
import { referenceKey } from '../../domain/cases/case-rules.js';
import { rowError } from '../../domain/imports/import-problems.js';
import { can } from '../../domain/permissions.js';
import { nameKey } from '../../domain/text.js';

/** @param {ImportRow} row */
const keyOf = (row) => referenceKey(row.case.reference);

/** @param {ImportRow} row */
const hasReference = (row) => !row.errors.some(({ field }) => !field || field === 'reference');

/** @type {(db: Db, councilId: string, rows: ImportRow[]) => Promise<Map<string, string>>} */
async function debtorsByReference(db, councilId, rows) {
  const debtors = new Map();
  for (const keys of chunk(rows.map(keyOf), 500)) {
    const cases = await db
      .selectFrom('cases')
      .select(['referenceKey', 'debtorName'])
      .where('councilId', '=', councilId)
      .where('referenceKey', 'in', keys)
      .execute();
    for (const existing of cases) debtors.set(existing.referenceKey, existing.debtorName);
    await setImmediate();
  }
  return debtors;
}

/**
 * A sound row whose reference the council already has was imported before. If that case is another
 * debtor's, two clients use the same number, and that is a problem to be seen.
 * @type {(db: Db, actor: Member, rows: ImportRow[]) => Promise<Record<'good' | 'imported' | 'problems', ImportRow[]>>}
 */
export async function sortRows(db, actor, rows) {
  const debtors = await debtorsByReference(db, actor.councilId, rows.filter(hasReference));
  // The comparison would confirm a guessed name to someone who may not read it.
  const mayCompare = can(actor, 'case.view_all') && !isRestrictedField(actor, 'debtorName');
  const taken = rowError('reference', 'reference_taken');
  /** @type {Awaited<ReturnType<typeof sortRows>>} */
  const sorted = { good: [], imported: [], problems: [] };
  for (const row of rows) {
    const isSound = row.errors.length === 0;
    const debtor = hasReference(row) ? debtors.get(keyOf(row)) : undefined;
    if (debtor === undefined) {
      sorted[isSound ? 'good' : 'problems'].push(row);
      continue;
    }
    const { debtorName } = row.case;
    const isSame = !mayCompare || debtor === debtorName || nameKey(debtor) === nameKey(debtorName);
    const marked = { ...row, errors: [taken, ...row.errors] };
    if (isSound && isSame) sorted.imported.push({ ...marked, alreadyImported: true });
    else sorted.problems.push(marked);
  }
  return sorted;
}
