/** @import { Account } from '../../../domain/accounts/account-schemas.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import isEqual from 'lodash/isEqual.js';
import { eraseToken, readToken, saveToken } from '../../device/token-store';
import { CACHE_AREA, prefixOf, readRow, removeUnder, saveWork } from '../storage.js';

export const SESSION_ROW = 'session';

/** @typedef {{token: string, user: Account, councilId: string | null}} StoredSession */

/** @returns {Promise<StoredSession | null>} */
export async function readSession() {
  const [token, row] = await Promise.all([readToken(), readRow(AsyncStorage, SESSION_ROW)]);
  // The iOS keychain outlives a reinstall, which the row does not: either without the other is void.
  return token && row ? { ...row, token } : null;
}

/**
 * A copy fetched under other rights may hold names that the person may no longer see. This covers
 * the councils that are not open too.
 * @param {Account} before
 * @param {Account} now
 */
async function dropOutdatedCaches(before, now) {
  for (const { council, permissions } of before.memberships) {
    const current = now.memberships.find((each) => each.council.id === council.id);
    if (isEqual(current?.permissions, permissions)) continue;
    await removeUnder(AsyncStorage, prefixOf('cache', { userId: now.id, councilId: council.id }));
  }
}

/** @param {StoredSession} session */
export async function writeSession({ token, user, councilId }) {
  const stored = await readSession();
  if (stored?.token === token) {
    await dropOutdatedCaches(stored.user, user);
  } else {
    await eraseSession();
    await saveToken(token);
  }
  await saveWork(AsyncStorage, [[SESSION_ROW, JSON.stringify({ user, councilId })]]);
}

/** Leaves the outbox and drafts, which wait for their author. */
export async function eraseSession() {
  await AsyncStorage.removeItem(SESSION_ROW);
  await eraseToken();
  await removeUnder(AsyncStorage, CACHE_AREA);
}
