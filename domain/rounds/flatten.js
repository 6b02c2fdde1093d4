/** @import { Point } from '../tasks/check-in.js' */

const DECIMETRES_PER_DEGREE = 1_111_950;

/**
 * A plain map around one point: whole decimetres east and north of it. Whole numbers compare the
 * same on a phone and on the server.
 * @param {Point} origin
 */
export function flattenAround(origin) {
  const east = Math.round(DECIMETRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180));
  return (/** @type {Point} */ { lat, lon }) => ({
    x: Math.round((((lon - origin.lon + 540) % 360) - 180) * east),
    y: Math.round((lat - origin.lat) * DECIMETRES_PER_DEGREE),
  });
}
