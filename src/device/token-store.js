/** @import { Leaver } from '../data/session/leavers.js' */
import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
const ENDED_KEY = 'ended-tokens';
const LEAVERS_KEY = 'leavers';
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

/** @returns {Promise<Leaver[]>} the sign-ins that can only hand in their work, and have yet to */
export async function readLeavers() {
  return JSON.parse(
    (await SecureStore.getItemAsync(LEAVERS_KEY, OPTIONS).catch(() => null)) ?? '[]',
  );
}

/** @param {Leaver[]} leavers */
export function saveLeavers(leavers) {
  if (leavers.length === 0) return SecureStore.deleteItemAsync(LEAVERS_KEY, OPTIONS);
  return SecureStore.setItemAsync(LEAVERS_KEY, JSON.stringify(leavers), OPTIONS);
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
