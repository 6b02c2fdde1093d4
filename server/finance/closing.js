/** @import { ReopeningInput } from '../../domain/finance/finance-schemas.js' */
/** @import { Work } from '../http/write.js' */
import { canCloseBooks, closingRefusal, isClosed } from '../../domain/finance/books.js';
import { addDays, dateAt } from '../../domain/time.js';
import { audit } from '../audit/record.js';
import { forbidden, refuse } from '../http/refusal.js';
import { audience, hint } from '../live/hints.js';
import { releaseReopenedDays } from './attribution.js';
import { lockBooks } from './books.js';
import { pinClosedDays } from './histories.js';

/** @param {Work} work */
function lockForClosing(work) {
  if (!canCloseBooks(work.actor)) throw forbidden();
  return lockBooks(work, work.actor.councilId);
}

/** @type {(work: Work, through: string | null) => Promise<void>} */
async function setClosedThrough(work, through) {
  const { db } = work;
  const { councilId } = work.actor;
  await db.deleteFrom('closed_books').where('councilId', '=', councilId).execute();
  if (through) await db.insertInto('closed_books').values({ councilId, through }).execute();
  const flags = /** @type {const} */ (['finance.view', 'finance.edit']);
  const holders = flags.map((flag) => audience.holders(councilId, flag));
  hint(work, holders, ['finance']);
}

const CLOSING_MESSAGES = {
  day_not_over: 'Only a day that has ended, in the council’s time zone, can be closed.',
  already_closed: 'That day is already closed. To go back, reopen the books.',
};

/** @type {(work: Work, through: string) => Promise<string>} */
export async function closeBooks(work, through) {
  const { closedThrough, today } = await lockForClosing(work);
  const refusal = closingRefusal(through, closedThrough, today);
  if (refusal) throw refuse(refusal, 'through', CLOSING_MESSAGES[refusal]);
  await setClosedThrough(work, through);
  await audit(work, 'finance.books_closed', { details: { through } });
  return work.actor.councilId;
}

/** @type {(work: Work, input: ReopeningInput) => Promise<string>} */
export async function reopenBooks(work, { from, reason }) {
  const { closedThrough } = await lockForClosing(work);
  if (!closedThrough || (from && !isClosed(from, closedThrough))) {
    throw refuse('not_closed', 'from', 'That day is not closed.');
  }
  const through = from ? addDays(from, -1) : null;
  await setClosedThrough(work, through);
  await releaseReopenedDays(work.db, work.actor.councilId, through);
  const details = from ? { from, to: closedThrough } : { through: closedThrough };
  await audit(work, 'finance.books_reopened', { details, note: reason });
  return work.actor.councilId;
}

/**
 * Call it before changing a council's zone or currency, so that neither changes a closed day.
 * @type {(work: Work, changes: { timeZone?: string, currency?: string }) => Promise<void>}
 */
export async function protectClosedBooks(work, { timeZone: newZone, currency }) {
  if (!newZone && !currency) return;
  const { councilId } = work.actor;
  const { closedThrough, timeZone } = await lockBooks(work, councilId);
  if (!closedThrough) return;
  if (currency) {
    throw refuse('currency_in_closed_books', 'currency', 'Reopen all the books to change it.');
  }
  if (!newZone) return;
  if (isClosed(dateAt(work.now, newZone), closedThrough)) {
    throw refuse('zone_in_closed_day', 'timeZone', 'It is still a closed day there. Try tomorrow.');
  }
  await pinClosedDays(work.db, councilId, { closedThrough, timeZone, newZone });
}
