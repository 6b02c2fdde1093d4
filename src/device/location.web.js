/** @import { Reading } from './location' */
/** @import { Sampling } from './best-fix' */
import { collectFixes } from './best-fix';
import { reportAs } from './report-error.js';

/** A page cannot open the browser's settings. */
export const openLocationSettings = null;

export async function isLocationAllowed() {
  const permission = await navigator.permissions
    ?.query({ name: 'geolocation' })
    .catch(reportAs('location.permission', null));
  return permission?.state === 'granted';
}

/** @param {GeolocationPositionError} error */
function problemOf({ code }) {
  if (code === GeolocationPositionError.PERMISSION_DENIED) return 'location_blocked';
  return code === GeolocationPositionError.TIMEOUT ? 'location_timeout' : 'location_unavailable';
}

/**
 * @param {Sampling} sampling
 * @returns {Promise<Reading>}
 */
export async function takeFix({ timeoutMs, enoughM }) {
  const fixes = collectFixes(enoughM);
  const endsAt = Date.now() + timeoutMs;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;
  const watch = navigator.geolocation.watchPosition(
    ({ coords: { latitude: lat, longitude: lon, accuracy } }) => {
      // Until the first fix the browser keeps the time, and counts it from the permission.
      timer ??= setTimeout(() => fixes.end('location_timeout'), endsAt - Date.now());
      fixes.add({ lat, lon, accuracyM: accuracy, mocked: false });
    },
    // A watch goes on after a passing failure.
    (error) => timer === undefined && fixes.end(problemOf(error)),
    { enableHighAccuracy: true, maximumAge: 0, timeout: timeoutMs },
  );
  const reading = await fixes.reading;
  clearTimeout(timer);
  navigator.geolocation.clearWatch(watch);
  return reading;
}
