// A read that fails throws, and must not be taken for "nothing saved": it may well work later.
// What can never be decrypted again, the library itself reads as null.
/** @import { Leaver } from '../data/session/leavers.js' */
import * as SecureStore from 'expo-secure-store';
import { reportAs } from './report-error.js';

const KEY = 'sign-in';
/** Release 1.1.0's, which a locked iPhone cannot read. Saving it again would not change that. */
const OLDER_KEY = 'session-token';
const ENDED_KEY = 'ended-tokens';
const LEAVERS_KEY = 'leavers';
// Work is sent in the background, mostly while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** @param {string} key */
const read = (key) => SecureStore.getItemAsync(key, OPTIONS);

/** @type {(key: string, value: string | null) => Promise<void>} */
const write = (key, value) =>
  value ? SecureStore.setItemAsync(key, value, OPTIONS) : SecureStore.deleteItemAsync(key, OPTIONS);

export async function readToken() {
  // In this order, a read beside another that is moving the token still finds it.
  const older = await read(OLDER_KEY);
  const token = await read(KEY);
  if (older) await saveToken(token ?? older).catch(reportAs('keychain.move'));
  return token ?? older;
}

/** @param {string | null} token */
export async function saveToken(token) {
  await write(KEY, token);
  await write(OLDER_KEY, null);
}

export const eraseToken = () => saveToken(null);

/** @returns {Promise<Leaver[]>} the sign-ins that can only hand in their work, and have yet to */
export const readLeavers = async () => JSON.parse((await read(LEAVERS_KEY)) ?? '[]');

/** @param {Leaver[]} leavers */
export const saveLeavers = (leavers) =>
  write(LEAVERS_KEY, leavers.length > 0 ? JSON.stringify(leavers) : null);

/** The tokens of sign-outs that the server has not heard of yet. */
export const readEndedTokens = async () => (await read(ENDED_KEY))?.split(' ') ?? [];

/** @param {string[]} tokens */
export const saveEndedTokens = (tokens) => write(ENDED_KEY, tokens.join(' '));
