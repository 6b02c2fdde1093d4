/** @import { Statement } from '../../domain/finance/creditor-schemas.js' */
/** @import { Paper } from './paper.js' */
import truncate from 'lodash/truncate.js';
import { isClosed } from '../../domain/finance/books.js';
import { OUTCOME_LABELS } from '../../domain/tasks/task-labels.js';
import { quote } from './formats.js';

const AMOUNTS = /** @type {const} */ ([
  'amountDue',
  'billed',
  'costs',
  'collected',
  'collectedToDate',
  'leftToPay',
]);
const SUMMARY = /** @type {const} */ (['billed', 'costs', 'collected', 'leftToPay']);

/** @type {(paper: Paper, file: Statement['files'][number]) => string[]} */
function progressOf({ words: { statement: words }, format, language }, { active, progress }) {
  const { attempts, lastOutcome, lastVisitAt } = progress;
  if (!lastOutcome || !lastVisitAt) return [active ? words.noVisit : words.closed];
  const outcome = OUTCOME_LABELS[language][lastOutcome];
  const state = active ? outcome : `${words.closed} · ${outcome}`;
  return [state, words.attempts(attempts, format.shortDate(format.dayOf(lastVisitAt)))];
}

/** @type {(paper: Paper, statement: Statement) => string} */
function finalityOf({ words: { statement: words }, format, today }, { to, closedThrough }) {
  if (to >= today) return words.notOver;
  if (!closedThrough || !isClosed(to, closedThrough)) return words.booksOpen;
  return words.booksClosed(format.date(closedThrough));
}

/** @param {Paper} paper @param {Statement} statement @param {{ ownOnly: boolean }} coverage */
export function composeStatement(paper, statement, { ownOnly }) {
  const { format, today } = paper;
  const words = paper.words.statement;
  const { files, totals, from, to } = statement;
  /** @param {Statement['totals']} amounts */
  const figures = (amounts) => AMOUNTS.map((name) => format.figure(amounts[name]));
  const creditor = quote(statement.creditorName);
  const period = words.period(format.date(from), format.date(to));
  return paper.order('statement', {
    title: `${words.title} · ${creditor}`,
    words,
    creditor,
    period,
    subject: `${quote(truncate(statement.creditorName, { length: 60, omission: '…' }))} · ${period}`,
    summary: [
      [words.files, format.number(files.length)],
      ...SUMMARY.map((name) => [words[name], format.amount(totals[name])]),
    ],
    columns: [
      paper.words.file,
      paper.words.debtor,
      words.progress,
      ...AMOUNTS.map((name) => words[name]),
    ],
    files: files.map((file) => ({
      reference: quote(file.reference),
      debtor: quote(file.debtorName),
      progress: progressOf(paper, file),
      amounts: figures(file),
    })),
    totals: figures(totals),
    remarks: [
      ...words.reading(paper.currency, format.date(to > today ? today : to)),
      finalityOf(paper, statement),
      ...(ownOnly ? [words.ownOnly] : []),
    ],
  });
}
