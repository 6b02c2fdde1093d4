/** @import { Point } from '../tasks/check-in.js' */
import * as z from 'zod';
import { latitude, longitude, text } from '../fields.js';
import { LIMITS } from '../limits.js';
import { distanceM } from '../tasks/check-in.js';
import { latinDigits } from '../text.js';

const DEGREES = String.raw`([-+]?\d{1,3}[.,]\d+)°? ?`;
const PAIR = new RegExp(String.raw`^\(?${DEGREES}([NS])?(?:[,;] ?| )${DEGREES}([EWO])?\)?$`);
const point = z.object({ lat: latitude, lon: longitude });

/**
 * @param {string} figure
 * @param {string | undefined} side O is the French west.
 */
function signed(figure, side) {
  const degrees = Number(figure.replace(',', '.'));
  return side && 'SWO'.includes(side) ? -Math.abs(degrees) : degrees;
}

/**
 * Reads decimal degrees as maps apps copy them: "48.6921, 6.1844" or "48,6921° N, 6,1844° E".
 * @param {string} pasted
 * @returns {Point | null}
 */
export function readCoordinates(pasted) {
  const match = PAIR.exec(latinDigits(pasted).trim().replace(/\s+/g, ' ').toUpperCase());
  if (!match) return null;
  const [, lat, northOrSouth, lon, eastOrWest] = match;
  const read = { lat: signed(lat, northOrSouth), lon: signed(lon, eastOrWest) };
  return point.safeParse(read).data ?? null;
}

/** @param {Point} position */
export const writeCoordinates = ({ lat, lon }) => `${lat.toFixed(6)}, ${lon.toFixed(6)}`;

/** A correction finds the right door. One that goes further than this is more likely a slip. */
const FAR_M = 5000;

/** @type {(from: Point, to: Point) => boolean} */
export const isFarMove = (from, to) => distanceM(from, to) > FAR_M;

export const coordinates = text(LIMITS.name).transform((pasted, context) => {
  const read = readCoordinates(pasted);
  if (!read) context.addIssue({ code: 'custom', message: 'coordinates_invalid' });
  return read ?? z.NEVER;
});
