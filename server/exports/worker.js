// Runs in its own thread, so that a large export holds up nobody's requests.
/** @import { Order, Page, Sheet } from './sheet.js' */
import { sql } from 'kysely';
import { workerData } from 'piscina';
import { openDatabase } from '../db/dialect.js';
import { writePage } from './sheet.js';

const database = openDatabase(workerData, { readOnly: true });
// An export reads most pages once, so SQLite's usual cache would only take memory.
if (database.kind === 'sqlite') await sql`pragma cache_size = -2000`.execute(database.db);

export const close = () => database.close();

const SHEETS = {
  finance: () => import('./sheets/finance.js'),
  cases: () => import('./sheets/cases.js'),
  tasks: () => import('./sheets/tasks.js'),
};

/** @type {(task: { order: Order, last: unknown }) => Promise<Page>} */
export async function nextPage({ order, last }) {
  const { openSheet } = await SHEETS[order.scope]();
  /** @type {Sheet<any>} */
  const sheet = openSheet(database.db, order);
  return writePage(sheet, order.dialect, last);
}
