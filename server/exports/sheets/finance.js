/** @import { LineKind } from '../../../domain/finance/finance-schemas.js' */
/** @import { Database } from '../../db/dialect.js' */
/** @import { Order, Sheet } from '../sheet.js' */
import { linesFilter } from '../../../domain/exports/export-schemas.js';
import { toDecimal } from '../../../domain/finance/money.js';
import { can, canReadWorkOf } from '../../../domain/permissions.js';
import { countRows } from '../../db/rows.js';
import { isOfCreditor, visibleLines, withAgent } from '../../finance/access.js';
import { creditorNameOfLine } from '../../finance/attribution.js';
import { PAGE_ROWS } from '../sheet.js';
import { columnsOfCase } from './case-columns.js';
import { WORDS } from './words.js';

/** @param {LineKind} kind */
const amountIf = (kind) => (/** @type {{ kind: LineKind, amount: number }} */ line) =>
  line.kind === kind ? toDecimal(line.amount) : null;

/** @param {Database} database @param {Order} order */
export function openSheet({ db }, { actor, from, to, language, filter }) {
  const words = WORDS[language];
  const upToEnd = visibleLines(db, actor).where('l.date', '<=', to);
  const creditor = filter && linesFilter.parse(JSON.parse(filter)).creditor;
  const lines = creditor ? upToEnd.where(isOfCreditor(actor, creditor)) : upToEnd;
  // For someone who sees every case, counting the lines needs no join.
  const councilLines = db
    .selectFrom('finance_lines')
    .where('councilId', '=', actor.councilId)
    .where('date', '>=', from)
    .where('date', '<=', to);
  const rows = withAgent(lines)
    .select(['l.id', 'l.date', 'l.kind', 'l.amount', 'l.agentId', 'l.reversesId', 'l.reason'])
    .select(['l.method', 'l.label', 'l.createdBy', 'c.reference', 'c.debtorName'])
    .select(creditorNameOfLine.as('creditorName'))
    .orderBy('l.date')
    .orderBy('l.id')
    .limit(PAGE_ROWS);

  /** @type {Sheet<import('kysely').InferResult<typeof rows>[number]>} */
  const sheet = {
    count: () =>
      can(actor, 'case.view_all') && !creditor
        ? countRows(councilLines)
        : countRows(lines.where('l.date', '>=', from)),
    async *pages() {
      let page = await rows.where('l.date', '>=', from).execute();
      while (page.length > 0) {
        yield page;
        const { date, id } = page[page.length - 1];
        page = await rows
          .where(({ eb, refTuple, tuple }) => eb(refTuple('l.date', 'l.id'), '>', tuple(date, id)))
          .execute();
      }
    },
    columns: [
      [words.date, (line) => line.date, 'date'],
      ...columnsOfCase({ actor, language }, ['reference', 'creditorName', 'debtorName']),
      [words.kind, (line) => words.kinds[line.kind]],
      [words.amount, (line) => toDecimal(line.amount), 'amount'],
      [words.agent, (line) => line.agentId && (line.agentName ?? words.formerMember)],
      [words.billed, amountIf('fee'), 'amount'],
      [words.costs, amountIf('cost'), 'amount'],
      [words.collected, amountIf('collection'), 'amount'],
      [words.reason, (line) => (canReadWorkOf(actor, line.createdBy) ? line.reason : null)],
      [words.id, (line) => line.id],
      [words.reverses, (line) => line.reversesId],
      [words.method, (line) => line.method && words.methods[line.method]],
      [words.label, (line) => (canReadWorkOf(actor, line.createdBy) ? line.label : null)],
    ],
  };
  return sheet;
}
