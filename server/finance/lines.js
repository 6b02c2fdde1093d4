/** @import { LineInput, ReversalInput } from '../../domain/finance/finance-schemas.js' */
/** @import { Tables } from '../db/tables.js' */
/** @import { Work } from '../http/write.js' */
import { archivedRefusal } from '../../domain/cases/case-rules.js';
import { defaultReversalDate, reversalRefusal } from '../../domain/finance/finance-rules.js';
import { toCents } from '../../domain/finance/money.js';
import { can } from '../../domain/permissions.js';
import { dateAt } from '../../domain/time.js';
import { audit } from '../audit/record.js';
import { lockCases } from '../cases/access.js';
import { newId } from '../db/rows.js';
import { forbidden, refuse, refuseIf } from '../http/refusal.js';
import { announceCases } from '../notifications/announce.js';
import { recountBalances } from './balances.js';
import { lockFinance, refreshOutstanding } from './outstanding.js';
import { findLine } from './read-lines.js';
import { addToSums } from './sums.js';

/** @param {Work} work @param {string} caseId */
async function lockCaseForMoney(work, caseId) {
  const [theCase] = await lockCases(work, [caseId]);
  refuseIf(archivedRefusal(theCase.status));
  return theCase;
}

/**
 * @param {Work} work
 * @param {Tables['cases']} theCase
 * @param {Pick<Tables['finance_lines'], 'kind' | 'amount' | 'date' | 'agentId' | 'reversesId' | 'reason'>} entry
 */
async function saveLine(work, theCase, entry) {
  const { db, actor, now } = work;
  const { councilId, id: caseId } = theCase;
  const line = { ...entry, id: newId(), councilId, caseId, createdBy: actor.id, createdAt: now };
  await db.insertInto('finance_lines').values(line).execute();
  await recountBalances(db, 'id', caseId, dateAt(now, actor.timeZone));
  await audit(work, line.reversesId ? 'finance.line_reversed' : 'finance.line_added', {
    targetId: line.id,
    details: { caseId, kind: line.kind },
    note: line.reason ?? undefined,
  });
  await announceCases(work, 'changed', [theCase]);
  await lockFinance(work, councilId);
  await addToSums(db, line);
  await refreshOutstanding(work, [caseId]);
  return line.id;
}

const refuseFutureDate = () =>
  refuse(
    'date_in_future',
    'date',
    'A line cannot be dated after today, in the council’s time zone.',
  );

/** @type {(work: Work, input: LineInput) => Promise<string>} */
export async function addLine(work, { caseId, kind, amount, date, agentId = null }) {
  const theCase = await lockCaseForMoney(work, caseId);
  if (date > dateAt(work.now, work.actor.timeZone)) throw refuseFutureDate();
  // Deactivated members count too: a payment can arrive after its agent has left.
  const agent = work.db
    .selectFrom('memberships')
    .select('userId')
    .where('councilId', '=', theCase.councilId)
    .where('userId', '=', agentId);
  if (agentId && !(await agent.executeTakeFirst())) {
    throw refuse('agent_unknown', 'agentId', 'The agent is not a member of this council.');
  }
  const entry = { kind, amount: toCents(amount), date, agentId, reversesId: null, reason: null };
  return saveLine(work, theCase, entry);
}

const REVERSAL_MESSAGES = {
  line_is_a_reversal: 'A reversal cannot be reversed. Add the line again.',
  line_already_reversed: 'This line has already been reversed.',
};

/** @type {(work: Work, id: string, input: ReversalInput) => Promise<string>} */
export async function reverseLine(work, id, input) {
  const { db, actor, now } = work;
  // The answer shows the line's amount, so reversing also needs the right to read it.
  if (!can(actor, 'finance.view')) throw forbidden();
  const theCase = await lockCaseForMoney(work, (await findLine(db, actor, id)).caseId);
  // Read again under the lock, in case a colleague has just reversed it.
  const line = await findLine(db, actor, id);
  const refusal = reversalRefusal(line);
  if (refusal) throw refuse(refusal, undefined, REVERSAL_MESSAGES[refusal]);
  const latest = defaultReversalDate(line, dateAt(now, actor.timeZone));
  const date = input.date ?? latest;
  if (date > latest) throw refuseFutureDate();
  if (date < line.date) {
    throw refuse('reversal_before_line', 'date', 'A reversal cannot be dated before its line.');
  }
  const { kind, agentId } = line;
  const entry = { kind, amount: -line.amount, date, agentId, reversesId: id, reason: input.reason };
  return saveLine(work, theCase, entry);
}
