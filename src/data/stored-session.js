/** @import { Account } from '../../domain/account-schemas.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { eraseToken, readToken, saveToken } from '../device/token-store';
import { CACHE_AREA, readRow, removeUnder, saveWork } from './core/storage.js';

export const SESSION_ROW = 'session';

/** @typedef {{token: string, user: Account, councilId: string | null}} StoredSession */

/** @returns {Promise<StoredSession | null>} */
export async function readSession() {
  const [token, row] = await Promise.all([readToken(), readRow(AsyncStorage, SESSION_ROW)]);
  // The iOS keychain outlives a reinstall, which the row does not: either without the other is void.
  return token && row ? { ...row, token } : null;
}

/**
 * With a full disk the sign-in still holds until the app closes, which lets the outbox empty.
 * @param {StoredSession} session
 */
export async function writeSession({ token, user, councilId }) {
  try {
    if ((await readToken()) !== token) {
      await eraseSession();
      await saveToken(token);
    }
    await saveWork(AsyncStorage, [[SESSION_ROW, JSON.stringify({ user, councilId })]]);
  } catch {}
}

/** Leaves the outbox and drafts, which wait for their author. */
export async function eraseSession() {
  await AsyncStorage.removeItem(SESSION_ROW);
  await eraseToken();
  await removeUnder(AsyncStorage, CACHE_AREA);
}
