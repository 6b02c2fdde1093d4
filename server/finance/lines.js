/** @import { BulkLineInput, LineInput, ReversalInput } from '../../domain/finance/finance-schemas.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
/** @import { LockedBooks } from './books.js' */
import { archivedRefusal } from '../../domain/cases/case-rules.js';
import { firstOpenDayFrom, isClosed } from '../../domain/finance/books.js';
import { defaultReversalDate, reversalRefusal } from '../../domain/finance/finance-rules.js';
import { toCents } from '../../domain/finance/money.js';
import { can } from '../../domain/permissions.js';
import { audit } from '../audit/record.js';
import { lockCases } from '../cases/access.js';
import { insertRows, newId } from '../db/rows.js';
import { forbidden, refuse, refuseIf } from '../http/refusal.js';
import { announceCases } from '../notifications/announce.js';
import { voidPayment } from '../payments/rows.js';
import { recountBalances } from './balances.js';
import { lockBooks } from './books.js';
import { refreshOutstanding } from './outstanding.js';
import { findLine } from './read-lines.js';
import { addToSums } from './sums.js';

/** @param {Work} work @param {string} caseId */
async function lockCaseForMoney(work, caseId) {
  const [theCase] = await lockCases(work, [caseId]);
  refuseIf(archivedRefusal(theCase.status));
  return theCase;
}

/**
 * @typedef {Pick<Tables['finance_lines'], 'kind' | 'amount' | 'date' | 'agentId'>
 *   & Partial<Pick<Tables['finance_lines'], 'method' | 'label' | 'reversesId' | 'reason'>>
 *   & { creditorKey?: string }} Entry
 *   The amount is in cents.
 */

/**
 * Adds the same line to each case, and gives the id of the first.
 * @type {(work: Work, books: LockedBooks, cases: Tables['cases'][], entry: Entry) => Promise<string>}
 */
async function saveLines(work, books, cases, entry) {
  if (isClosed(entry.date, books.closedThrough)) {
    throw refuse('books_closed', 'date', `The books are closed through ${books.closedThrough}.`);
  }
  const { db, actor, now } = work;
  const shared = { ...entry, councilId: actor.councilId, createdBy: actor.id, createdAt: now };
  const lines = cases.map(({ id, creditorKey }) => ({
    creditorKey,
    ...shared,
    id: newId(),
    caseId: id,
  }));
  const caseIds = cases.map(({ id }) => id);
  await insertRows(db, 'finance_lines', lines);
  await recountBalances(db, 'id', caseIds, books.today);
  const [{ id, caseId, kind }] = lines;
  if (lines.length > 1) {
    await audit(work, 'finance.lines_added', { details: { kind, cases: lines.length } });
  } else {
    await audit(work, entry.reversesId ? 'finance.line_reversed' : 'finance.line_added', {
      targetId: id,
      details: { caseId, kind },
      note: entry.reason ?? undefined,
    });
  }
  await announceCases(work, 'changed', cases);
  await addToSums(
    db,
    lines.map((line) => line.id),
  );
  await refreshOutstanding(work, caseIds);
  return id;
}

/**
 * For money that has already changed hands, so nothing is refused: a closed day becomes the first
 * open one, and a future day becomes today. The caller has locked the case and checked the rights.
 * @type {(work: Work, theCase: Tables['cases'], entry: Entry) => Promise<{ id: string, date: string }>}
 */
export async function bookOnOpenDay(work, theCase, entry) {
  const books = await lockBooks(work, theCase.councilId);
  const date =
    entry.date > books.today ? books.today : firstOpenDayFrom(entry.date, books.closedThrough);
  return { id: await saveLines(work, books, [theCase], { ...entry, date }), date };
}

const refuseFutureDate = () =>
  refuse(
    'date_in_future',
    'date',
    'A line cannot be dated after today, in the council’s time zone.',
  );

/** @type {(work: Work, cases: Tables['cases'][], input: Omit<LineInput, 'caseId'>) => Promise<string>} */
async function addTypedLines(work, cases, { kind, amount, date, agentId = null, method, label }) {
  const { councilId } = work.actor;
  const books = await lockBooks(work, councilId);
  if (date > books.today) throw refuseFutureDate();
  // Deactivated members count too: a payment can arrive after its agent has left.
  const agent = work.db
    .selectFrom('memberships')
    .select('userId')
    .where('councilId', '=', councilId)
    .where('userId', '=', agentId);
  if (agentId && !(await agent.executeTakeFirst())) {
    throw refuse('agent_unknown', 'agentId', 'The agent is not a member of this council.');
  }
  const entry = { kind, amount: toCents(amount), date, agentId, method, label: label || null };
  return saveLines(work, books, cases, entry);
}

/** @type {(work: Work, input: LineInput) => Promise<string>} */
export const addLine = async (work, input) =>
  addTypedLines(work, [await lockCaseForMoney(work, input.caseId)], input);

/** @type {(work: Work, input: BulkLineInput) => Promise<string>} */
export async function addLineToEach(work, input) {
  const cases = await lockCases(work, input.caseIds);
  const archived = cases.filter(({ status }) => archivedRefusal(status));
  if (archived.length > 0) {
    const message = `Nothing was added: ${archived.length} archived, such as ${archived[0].reference}.`;
    throw refuse(`cases_archived:${archived.length}`, 'caseIds', message);
  }
  return addTypedLines(work, cases, input);
}

const REVERSAL_MESSAGES = {
  line_is_a_reversal: 'A reversal cannot be reversed. Add the line again.',
  line_already_reversed: 'This line has already been reversed.',
};

/** @type {(work: Work, id: string, input: ReversalInput) => Promise<string>} */
export async function reverseLine(work, id, input) {
  const { db, actor } = work;
  // The answer shows the line's amount, so reversing also needs the right to read it.
  if (!can(actor, 'finance.view')) throw forbidden();
  const theCase = await lockCaseForMoney(work, (await findLine(db, actor, id)).caseId);
  const books = await lockBooks(work, theCase.councilId);
  // Read again under the locks, in case a colleague has just reversed it.
  const line = await findLine(db, actor, id);
  const refusal = reversalRefusal(line);
  if (refusal) throw refuse(refusal, undefined, REVERSAL_MESSAGES[refusal]);
  const latest = defaultReversalDate(line, books.today);
  const date = input.date ?? latest;
  if (date > latest) throw refuseFutureDate();
  if (date < line.date) {
    throw refuse('reversal_before_line', 'date', 'A reversal cannot be dated before its line.');
  }
  await voidPayment(work, 'lineId', id);
  const { kind, agentId, method, creditorKey } = line;
  const entry = { kind, amount: -line.amount, date, agentId, method, creditorKey };
  return saveLines(work, books, [theCase], { ...entry, reversesId: id, reason: input.reason });
}
