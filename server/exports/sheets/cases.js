/** @import { Db } from '../../db/tables.js' */
/** @import { Order, Sheet } from '../sheet.js' */
import { OPTIONAL_FIELDS, TEXT_FIELDS } from '../../../domain/cases/case-fields.js';
import { endOfDay, startOfDay } from '../../../domain/time.js';
import { visibleCases } from '../../cases/access.js';
import { columnsOfCase } from './case-columns.js';
import { localTimeIn } from './local-time.js';
import { WORDS } from './words.js';

/** @param {Db} db @param {Order} order */
export function openSheet(db, { actor, from, to, language }) {
  const words = WORDS[language];
  const localTime = localTimeIn(actor.timeZone);
  const start = startOfDay(from, actor.timeZone);
  const cases = visibleCases(db, actor).where('c.createdAt', '<=', endOfDay(to, actor.timeZone));
  const rows = cases
    .innerJoin('addresses as a', 'a.id', 'c.addressId')
    .select(TEXT_FIELDS.map((name) => /** @type {const} */ (`c.${name}`)))
    .select(['c.id', 'c.status', 'c.createdAt', 'a.text', 'a.verified'])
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
      ...columnsOfCase({ actor, language }, ['reference', 'court', 'creditorName', 'debtorName']),
      [words.address, (theCase) => theCase.text],
      ...columnsOfCase({ actor, language }, ['amountDue']),
      [words.status, (theCase) => words.caseStatuses[theCase.status]],
      [words.addressVerified, (theCase) => (theCase.verified ? words.yes : words.no)],
      [words.createdAt, (theCase) => localTime(theCase.createdAt)],
      ...columnsOfCase({ actor, language }, OPTIONAL_FIELDS),
    ],
  };
  return sheet;
}
