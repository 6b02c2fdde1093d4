// An export of cases or tasks is read by the list's own query, so the two cannot differ.
/** @import { Period } from '../../domain/finance/periods.js' */
/** @import { Database } from '../db/dialect.js' */
/** @import { Paging } from '../http/sorted-lists.js' */
/** @import { Order } from './sheet.js' */
import { caseFilter } from '../../domain/cases/case-schemas.js';
import { taskFilter } from '../../domain/tasks/task-inputs.js';
import { filteredCases, listCases } from '../cases/list.js';
import { countRows } from '../db/rows.js';
import { listTasks } from '../tasks/list.js';
import { matchingTasks } from '../tasks/matching.js';
import { PAGE_ROWS } from './sheet.js';

/**
 * The days that lie both in an export's period and in its list's own.
 * @type {(period: Period, from?: string, to?: string) => [string, string]}
 */
const sharedDays = (period, from = period.from, to = period.to) => [
  from > period.from ? from : period.from,
  to < period.to ? to : period.to,
];

/**
 * @template Item
 * @param {(page: Paging) => Promise<{ items: Item[], next: string | null }>} readPage
 */
async function* everyPage(readPage) {
  /** @type {string | undefined} */
  let cursor;
  do {
    const { items, next } = await readPage({ limit: PAGE_ROWS, cursor });
    yield items;
    cursor = next ?? undefined;
  } while (cursor);
}

/** @param {Database} database @param {Order} order */
export function casesOf(database, { actor, ...order }) {
  const asked = caseFilter.parse(order.filter ? JSON.parse(order.filter) : { sort: 'opened' });
  const [from, to] = sharedDays(order, asked.from, asked.to);
  const filter = { ...asked, from, to };
  return {
    count: () => countRows(filteredCases(database, actor, filter)),
    pages: () => everyPage((page) => listCases(database, actor, { ...filter, ...page })),
  };
}

/** @param {Database} database @param {Order} order */
export function tasksOf(database, { actor, ...order }) {
  const asked = taskFilter.parse(
    order.filter ? JSON.parse(order.filter) : { scope: 'office', sort: 'reference' },
  );
  const [dueFrom, dueTo] = sharedDays(order, asked.dueFrom, asked.dueTo);
  const filter = { ...asked, dueFrom, dueTo };
  const source = { database, now: () => order.now };
  return {
    count: async () => countRows(await matchingTasks(source, actor, filter)),
    pages: () => everyPage((page) => listTasks(source, actor, { ...filter, ...page })),
  };
}
