// After LocationModule.kt, LocationHelpers.kt and LocationModule.swift.
import { Platform } from 'react-native';
import { nativeError, standInFor } from './native-modules';
import { phone } from './phone';

const isIos = Platform.OS === 'ios';

/** What the app has asked of the phone during this test. */
export const gps = {
  permissionRequests: 0,
  starts: 0,
  sent: 0,
  watches: new Map(),
  /** Gives a running watch another fix, while the phone stays where it is. */
  improve(fix) {
    for (const [watchId, { distanceInterval = isIos ? 0 : 25 }] of gps.watches) {
      if (distanceInterval === 0) send(watchId, fix);
    }
  },
};

beforeEach(() =>
  Object.assign(gps, { permissionRequests: 0, starts: 0, sent: 0, watches: new Map() }),
);

function send(watchId, { lat, lon, accuracyM = 10, mocked = false, timestamp = Date.now() }) {
  const coords = { latitude: lat, longitude: lon, accuracy: accuracyM };
  const location = { coords, timestamp, ...(!isIos && { mocked }) };
  gps.sent += 1;
  native.emit('Expo.locationChanged', { watchId, location });
}

async function permission() {
  const granted = phone.locationPermission !== 'denied';
  const exact = phone.locationPermission === 'granted';
  const detail = isIos
    ? { ios: { accuracy: exact ? 'full' : 'reduced' } }
    : { android: { accuracy: exact ? 'fine' : 'coarse' } };
  return { status: granted ? 'granted' : 'denied', granted, canAskAgain: granted, ...detail };
}

const native = standInFor('ExpoLocation', {
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync() {
    gps.permissionRequests += 1;
    return permission();
  },
  hasServicesEnabledAsync: async () => phone.isLocationOn,
  async watchPositionImplAsync(watchId, options) {
    gps.starts += 1;
    // Android offers to turn location on, and rejects when the person declines.
    if (!phone.isLocationOn && !isIos) throw nativeError('ERR_LOCATION_SETTINGS_UNSATISFIED', '');
    gps.watches.set(watchId, options);
    setTimeout(() => {
      if (!phone.isLocationOn) native.emit('Expo.locationError', { watchId, reason: 'Disabled' });
      else if (phone.position) send(watchId, phone.position);
    });
  },
  removeWatchAsync: async (watchId) => void gps.watches.delete(watchId),
});
