import * as Location from 'expo-location';
import { Linking } from 'react-native';

/**
 * @typedef {'location_denied' | 'location_blocked' | 'location_approximate' | 'location_off'
 *   | 'location_timeout' | 'location_unavailable'} LocationProblem
 * @typedef {{ lat: number, lon: number, accuracyM: number | null, mocked: boolean }} DeviceFix
 * @typedef {{ fix: DeviceFix } | { problem: LocationProblem }} Reading
 */

const FRESH_MS = 5_000;
const PAUSE_MS = 1_000;

/** @type {(() => unknown) | null} */
export const openLocationSettings = () => Linking.openSettings();

/** Whether a position can be read without asking for permission. It asks nothing itself. */
export const isLocationAllowed = () =>
  Location.getForegroundPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );

const readPosition = () =>
  Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest });

/**
 * A position that looks old is asked for again until its time moves on. Comparing it with the
 * phone's clock alone would shut out a phone whose clock is fast.
 * @param {AbortSignal} signal
 * @returns {Promise<Reading>}
 */
async function readFreshFix(signal) {
  const askedAt = Date.now();
  const first = await readPosition();
  let latest = first;
  while (first.timestamp < askedAt - FRESH_MS && latest.timestamp <= first.timestamp) {
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    if (signal.aborted) return { problem: 'location_timeout' };
    latest = await readPosition();
  }
  const { latitude: lat, longitude: lon, accuracy } = latest.coords;
  return { fix: { lat, lon, accuracyM: accuracy, mocked: latest.mocked === true } };
}

/**
 * Asks for permission if need be, then for one fresh position.
 * @param {number} timeoutMs Counted from the permission. The system's own call can hang for ever.
 * @returns {Promise<Reading>}
 */
export async function takeFix(timeoutMs) {
  const waiting = new AbortController();
  let timer;
  try {
    const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: 'location_denied' };
    if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') {
      return { problem: 'location_approximate' };
    }
    /** @type {Promise<Reading>} */
    const timeout = new Promise((resolve) => {
      timer = setTimeout(() => resolve({ problem: 'location_timeout' }), timeoutMs);
    });
    return await Promise.race([readFreshFix(waiting.signal), timeout]);
  } catch {
    const isOn = await Location.hasServicesEnabledAsync().catch(() => true);
    return { problem: isOn ? 'location_unavailable' : 'location_off' };
  } finally {
    clearTimeout(timer);
    waiting.abort();
  }
}
