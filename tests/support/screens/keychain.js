// After SecureStoreModule.swift and SecureStoreModule.kt.
import { Platform } from 'react-native';
import { nativeError, standInFor } from './native-modules';
import { phone } from './phone';

const isIos = Platform.OS === 'ios';
const ACCESS = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6 };

const isOutOfReach = (access) =>
  phone.keychainFails ||
  (isIos && phone.isLocked && access !== ACCESS.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);

function reach(access) {
  if (isOutOfReach(access)) throw nativeError(isIos ? 'ERR_KEY_CHAIN' : 'ERR_DECRYPT', 'Refused');
}

standInFor('ExpoSecureStore', {
  ...(isIos && ACCESS),
  async getValueWithKeyAsync(key) {
    const item = phone.keychain.get(key);
    if (item) reach(item.access);
    return item?.value ?? null;
  },
  async setValueWithKeyAsync(value, key, { keychainAccessible }) {
    // An item keeps the access that it was first saved with.
    const access = phone.keychain.get(key)?.access ?? keychainAccessible;
    reach(access);
    phone.keychain.set(key, { value, access });
  },
  deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
});
