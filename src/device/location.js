/** @import { Sampling } from './best-fix' */
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { collectFixes } from './best-fix';
import { reportAs, reportError } from './report-error.js';

/**
 * @typedef {'location_denied' | 'location_blocked' | 'location_approximate' | 'location_off'
 *   | 'location_timeout' | 'location_unavailable'} LocationProblem
 * @typedef {{ lat: number, lon: number, accuracyM: number | null, mocked: boolean }} DeviceFix
 * @typedef {{ fix: DeviceFix } | { problem: LocationProblem }} Reading
 */

const FRESH_MS = 5_000;
// Left out, Android's distance is 25 m, and someone who stands still would get no second fix.
const WATCH = { accuracy: Location.Accuracy.Highest, distanceInterval: 0 };

/** @type {(() => unknown) | null} */
export const openLocationSettings = () => Linking.openSettings();

/** Whether a position can be read without asking for permission. It asks nothing itself. */
export const isLocationAllowed = () =>
  Location.getForegroundPermissionsAsync().then(
    ({ granted }) => granted,
    reportAs('location.permission', false),
  );

/**
 * A position that looks old is passed over until the time moves on. Comparing it with the phone's
 * clock alone would shut out a phone whose clock is fast.
 * @param {(fix: DeviceFix) => void} onFix
 * @returns {Location.LocationCallback}
 */
function whenFresh(onFix) {
  const askedAt = Date.now();
  /** @type {number | undefined} */
  let firstAt;
  return ({ coords, timestamp, mocked = false }) => {
    firstAt ??= timestamp;
    if (timestamp < askedAt - FRESH_MS && timestamp <= firstAt) return;
    onFix({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, mocked });
  };
}

/** @returns {Promise<LocationProblem>} */
async function whyNoFix() {
  const isOn = await Location.hasServicesEnabledAsync().catch(reportAs('location.services', true));
  return isOn ? 'location_unavailable' : 'location_off';
}

/** @param {Sampling} sampling */
async function sample({ timeoutMs, enoughM }) {
  const fixes = collectFixes(enoughM);
  const timer = setTimeout(() => fixes.end('location_timeout'), timeoutMs);
  const fail = () => whyNoFix().then(fixes.end);
  // Not awaited: on Android it waits for as long as the system's offer to turn location on is open.
  const watching = Location.watchPositionAsync(WATCH, whenFresh(fixes.add), fail).catch((error) => {
    reportError('location.watch', error);
    fail();
  });
  const reading = await fixes.reading;
  clearTimeout(timer);
  watching.then((watch) => watch?.remove());
  return reading;
}

/**
 * Asks for permission if need be, then for one fresh position. The time counts from the permission.
 * @param {Sampling} sampling
 * @returns {Promise<Reading>}
 */
export async function takeFix(sampling) {
  const permission = await Location.requestForegroundPermissionsAsync().catch(
    reportAs('location.ask', null),
  );
  if (!permission) return { problem: await whyNoFix() };
  const { granted, ios, android } = permission;
  if (!granted) return { problem: 'location_denied' };
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') {
    return { problem: 'location_approximate' };
  }
  return sample(sampling);
}
