import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** A token that the keystore can no longer decrypt counts as none. */
export function readToken() {
  return SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null);
}

/** @param {string} token */
export function saveToken(token) {
  return SecureStore.setItemAsync(KEY, token, OPTIONS);
}

export function eraseToken() {
  return SecureStore.deleteItemAsync(KEY, OPTIONS);
}
