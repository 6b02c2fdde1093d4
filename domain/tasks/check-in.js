/** @import { TaskEvent } from './task-schemas.js' */
import { CLOCK_TOLERANCE } from './clock.js';
import { HOUR } from '../time.js';

export const MAX_DISTANCE_M = 200;
export const MAX_ACCURACY_M = 100;
export const PASS_LIFETIME = 24 * HOUR;
export const CHECK_FAILURES = /** @type {const} */ ([
  'mocked',
  'no_position',
  'too_far',
  'inaccurate',
]);

const EARTH_RADIUS_M = 6_371_000;

/** @typedef {{ lat: number, lon: number }} Point */
/** @typedef {Point & { accuracyM?: number | null, mocked?: boolean }} Fix */

/** @param {number} degrees */
const radians = (degrees) => (degrees * Math.PI) / 180;

/** @type {(from: Point, to: Point) => number} */
export function distanceM(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** @type {(address: { lat: number | null, lon: number | null }) => Point | null} */
export const positionOf = ({ lat, lon }) => (lat === null || lon === null ? null : { lat, lon });

/** @type {(fix: Fix, distance: number | null) => (typeof CHECK_FAILURES)[number] | null} */
function failureOf({ accuracyM, mocked }, distance) {
  if (mocked) return 'mocked';
  if (distance === null) return 'no_position';
  if (distance > MAX_DISTANCE_M) return 'too_far';
  const accurate = typeof accuracyM === 'number' && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
  return accurate ? null : 'inaccurate';
}

/**
 * @param {Fix} fix
 * @param {{ lat: number | null, lon: number | null }} address
 */
export function judgeFix(fix, address) {
  const door = positionOf(address);
  // Rounded to the centimetre first, so that the stored distance agrees with the verdict.
  const distance = door && Math.round(distanceM(fix, door) * 100) / 100;
  const failure = failureOf(fix, distance);
  return { distanceM: distance, failure, passed: failure === null };
}

/**
 * Whether this person's own check-in lets them finish the task with a tap at `time`.
 * @type {(events: TaskEvent[], userId: string, time: number) => boolean}
 */
export const holdsPass = (events, userId, time) =>
  events.some((event) => {
    if (event.userId !== userId || !event.check?.passed || event.check.voided) return false;
    const age = time - Date.parse(event.at);
    return age <= PASS_LIFETIME && (age >= -CLOCK_TOLERANCE || event.timeUnconfirmed);
  });
