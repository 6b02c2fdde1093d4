/** @import { CreditorTotals } from '../../../domain/finance/creditor-schemas.js' */
/** @import { Database } from '../../db/dialect.js' */
/** @import { Order, Sheet } from '../sheet.js' */
import chunk from 'lodash/chunk.js';
import { readCreditors } from '../../finance/creditors.js';
import { PAGE_ROWS } from '../sheet.js';
import { columnsOfCase } from './case-columns.js';
import { WORDS } from './words.js';

/** @type {(database: Database, order: Order) => Sheet<CreditorTotals>} */
export function openSheet({ db }, { actor, from, to, language }) {
  const words = WORDS[language];
  const creditors = readCreditors(db, actor, { from, to });
  return {
    count: async () => (await creditors).length,
    async *pages() {
      yield* chunk(await creditors, PAGE_ROWS);
    },
    columns: [
      ...columnsOfCase({ actor, language }, ['creditorName']),
      [words.billed, (row) => row.billed, 'amount'],
      [words.costs, (row) => row.costs, 'amount'],
      [words.collected, (row) => row.collected, 'amount'],
    ],
  };
}
