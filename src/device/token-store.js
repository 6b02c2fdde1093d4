import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
const ENDED_KEY = 'ended-tokens';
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

/** The tokens of sign-outs that the server has not heard of yet. */
export async function readEndedTokens() {
  return (await SecureStore.getItemAsync(ENDED_KEY, OPTIONS).catch(() => null))?.split(' ') ?? [];
}

/** @param {string[]} tokens */
export function saveEndedTokens(tokens) {
  if (tokens.length === 0) return SecureStore.deleteItemAsync(ENDED_KEY, OPTIONS);
  return SecureStore.setItemAsync(ENDED_KEY, tokens.join(' '), OPTIONS);
}
