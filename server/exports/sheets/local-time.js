import moment from 'moment-timezone';
import { MINUTE, toIso } from '../../../domain/time.js';

/**
 * Writes instants as the council's clock read them, in a form that spreadsheets take for a time.
 * @param {string} timeZone
 */
export function localTimeIn(timeZone) {
  const zone = moment.tz.zone(timeZone);
  // Far quicker than making a moment for every cell.
  return (/** @type {string} */ instant) => {
    const time = Date.parse(instant);
    return toIso(time - (zone?.utcOffset(time) ?? 0) * MINUTE)
      .slice(0, 16)
      .replace('T', ' ');
  };
}
