/** @import { Db } from '../../db/tables.js' */
/** @import { Order, Sheet } from '../sheet.js' */
import { CASE_HEADINGS } from '../../../domain/imports/import-headings.js';
import { can, canSeeAmountDue } from '../../../domain/permissions.js';
import { endOfDay, startOfDay } from '../../../domain/time.js';
import { visibleCases } from '../../cases/access.js';
import { localTimeIn } from './local-time.js';
import { WORDS } from './words.js';

/** @param {Db} db @param {Order} order */
export function openSheet(db, { actor, from, to, language }) {
  const words = WORDS[language];
  const headings = CASE_HEADINGS[language];
  const localTime = localTimeIn(actor.timeZone);
  const seesParties = can(actor, 'case.view_parties');
  const start = startOfDay(from, actor.timeZone);
  const cases = visibleCases(db, actor).where('c.createdAt', '<=', endOfDay(to, actor.timeZone));
  const rows = cases
    .innerJoin('addresses as a', 'a.id', 'c.addressId')
    .select(['c.id', 'c.reference', 'c.court', 'c.creditorName', 'c.debtorName'])
    .select(['c.amountDue', 'c.status', 'c.createdAt', 'a.text', 'a.verified'])
    .orderBy('c.createdAt')
    .orderBy('c.id');

  /** @type {Sheet<import('kysely').InferResult<typeof rows>[number]>} */
  const sheet = {
    everyRow: cases.where('c.createdAt', '>=', start),
    rowsAfter: (last) =>
      last
        ? rows.where(({ eb, refTuple, tuple }) =>
            eb(refTuple('c.createdAt', 'c.id'), '>', tuple(last.createdAt, last.id)),
          )
        : rows.where('c.createdAt', '>=', start),
    columns: [
      [headings.reference, (record) => record.reference],
      [headings.court, (record) => record.court],
      seesParties && [headings.creditorName, (record) => record.creditorName],
      seesParties && [headings.debtorName, (record) => record.debtorName],
      [headings.address, (record) => record.text],
      canSeeAmountDue(actor) && [headings.amountDue, (record) => record.amountDue],
      [words.status, (record) => words.caseStatuses[record.status]],
      [words.addressVerified, (record) => (record.verified ? words.yes : words.no)],
      [words.createdAt, (record) => localTime(record.createdAt)],
    ],
  };
  return sheet;
}
