/** @import { Db } from '../../db/tables.js' */
/** @import { Order, Sheet } from '../sheet.js' */
import { can, canReadWorkOf } from '../../../domain/permissions.js';
import { visibleLines, withAgent } from '../../finance/access.js';
import { columnsOfCase } from './case-columns.js';
import { WORDS } from './words.js';

/** @param {Db} db @param {Order} order */
export function openSheet(db, { actor, from, to, language }) {
  const words = WORDS[language];
  const lines = visibleLines(db, actor).where('l.date', '<=', to);
  // For someone who sees every case, counting the lines needs no join.
  const councilLines = db
    .selectFrom('finance_lines')
    .where('councilId', '=', actor.councilId)
    .where('date', '>=', from)
    .where('date', '<=', to);
  const rows = withAgent(lines)
    .select(['l.id', 'l.date', 'l.kind', 'l.amount', 'l.agentId', 'l.reversesId', 'l.reason'])
    .select(['l.createdBy', 'c.reference', 'c.creditorName', 'c.debtorName'])
    .orderBy('l.date')
    .orderBy('l.id');

  /** @type {Sheet<import('kysely').InferResult<typeof rows>[number]>} */
  const sheet = {
    everyRow: can(actor, 'case.view_all') ? councilLines : lines.where('l.date', '>=', from),
    rowsAfter: (last) =>
      last
        ? rows.where(({ eb, refTuple, tuple }) =>
            eb(refTuple('l.date', 'l.id'), '>', tuple(last.date, last.id)),
          )
        : rows.where('l.date', '>=', from),
    columns: [
      [words.date, (line) => line.date],
      ...columnsOfCase({ actor, language }, ['reference', 'creditorName', 'debtorName']),
      [words.kind, (line) => words.kinds[line.kind]],
      [words.amount, (line) => line.amount],
      [words.agent, (line) => line.agentId && (line.agentName ?? words.formerMember)],
      [words.billed, (line) => (line.kind === 'fee' ? line.amount : null)],
      [words.costs, (line) => (line.kind === 'cost' ? line.amount : null)],
      [words.collected, (line) => (line.kind === 'collection' ? line.amount : null)],
      [words.reason, (line) => (canReadWorkOf(actor, line.createdBy) ? line.reason : null)],
      [words.id, (line) => line.id],
      [words.reverses, (line) => line.reversesId],
    ],
  };
  return sheet;
}
