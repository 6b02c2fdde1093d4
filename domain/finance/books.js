// Books are closed through a day, or not at all (null). Only a day that has ended can be closed.
/** @import { Actor } from '../permissions.js' */
import { can } from '../permissions.js';
import { addDays } from '../time.js';

/** @type {(day: string, closedThrough: string | null) => boolean} */
export const isClosed = (day, closedThrough) => closedThrough !== null && day <= closedThrough;

/** @type {(day: string, closedThrough: string | null) => string} */
export const firstOpenDayFrom = (day, closedThrough) =>
  closedThrough !== null && day <= closedThrough ? addDays(closedThrough, 1) : day;

/**
 * The earliest day that a line or a closing may have, if there is such a limit.
 * @param {string | null | undefined} closedThrough
 */
export const firstOpenDay = (closedThrough) =>
  closedThrough ? addDays(closedThrough, 1) : undefined;

/**
 * A closing binds every case of the council.
 * @param {Pick<Actor, 'permissions'>} actor
 */
export const canCloseBooks = (actor) => can(actor, 'finance.edit') && can(actor, 'case.view_all');

/** @type {(through: string, closedThrough: string | null, today: string) => 'day_not_over' | 'already_closed' | null} */
export function closingRefusal(through, closedThrough, today) {
  if (through >= today) return 'day_not_over';
  return isClosed(through, closedThrough) ? 'already_closed' : null;
}
