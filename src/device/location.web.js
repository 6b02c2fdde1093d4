/** @import { Reading } from './location' */

/** A page cannot open the browser's settings. */
export const openLocationSettings = null;

export async function isLocationAllowed() {
  const permission = await navigator.permissions?.query({ name: 'geolocation' }).catch(() => null);
  return permission?.state === 'granted';
}

/** @param {GeolocationPositionError} error */
function problemOf({ code }) {
  if (code === GeolocationPositionError.PERMISSION_DENIED) return 'location_blocked';
  return code === GeolocationPositionError.TIMEOUT ? 'location_timeout' : 'location_unavailable';
}

/**
 * @param {number} timeoutMs The browser counts it from the permission.
 * @returns {Promise<Reading>}
 */
export const takeFix = (timeoutMs) =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude: lat, longitude: lon, accuracy } }) =>
        resolve({ fix: { lat, lon, accuracyM: accuracy, mocked: false } }),
      (error) => resolve({ problem: problemOf(error) }),
      { enableHighAccuracy: true, maximumAge: 0, timeout: timeoutMs },
    );
  });
