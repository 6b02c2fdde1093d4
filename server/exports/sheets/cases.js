/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { Database } from '../../db/dialect.js' */
/** @import { Order, Sheet } from '../sheet.js' */
import { OPTIONAL_FIELDS } from '../../../domain/cases/case-fields.js';
import { casesOf } from '../lists.js';
import { columnsOfCase, columnsOfProgress } from './case-columns.js';
import { localTimeIn } from './local-time.js';
import { WORDS } from './words.js';

/** @type {(database: Database, order: Order) => Sheet<Case>} */
export function openSheet(database, order) {
  const words = WORDS[order.language];
  const localTime = localTimeIn(order.actor.timeZone);
  return {
    ...casesOf(database, order),
    columns: [
      ...columnsOfCase(order, ['reference', 'court', 'creditorName', 'debtorName']),
      [words.address, (theCase) => theCase.address.text],
      ...columnsOfCase(order, ['amountDue']),
      [words.status, (theCase) => words.caseStatuses[theCase.status]],
      [words.addressVerified, (theCase) => (theCase.address.verified ? words.yes : words.no)],
      [words.createdAt, (theCase) => localTime(theCase.createdAt), 'time'],
      ...columnsOfCase(order, OPTIONAL_FIELDS),
      ...columnsOfProgress(order),
    ],
  };
}
