/** @import { Account } from '../../../domain/accounts/account-schemas.js' */
/** @import { Device } from '../offline-work.js' */
import isEqual from 'lodash/isEqual.js';
import { reportAs } from '../../device/report-error.js';
import { CACHE_AREA, prefixOf, readRow, removeRows, removeUnder, saveWork } from '../storage.js';

export const SESSION_ROW = 'session';
const UNKNOWN = Symbol('the keychain could not be read');

/** @typedef {{token: string, user: Account, councilId: string | null}} StoredSession */

/**
 * Throws when the device cannot be read just now, which says nothing about what it holds.
 * @type {(device: Device) => Promise<StoredSession | null>}
 */
export async function readSession({ storage, keychain }) {
  const row = await readRow(storage, SESSION_ROW);
  const token = row && (await keychain.readToken());
  // The iOS keychain outlives a reinstall, which the row does not: either without the other is void.
  if (!token) return null;
  // Before 1.2 an account had no epoch. A restore since would have ended the sign-in.
  return { ...row, user: { epoch: 0, ...row.user }, token };
}

/**
 * A copy fetched under other rights may hold names that the person may no longer see. This covers
 * the councils that are not open too.
 * @type {(device: Device, before: Account, now: Account) => Promise<void>}
 */
async function dropOutdatedCaches({ storage }, before, now) {
  for (const { council, permissions } of before.memberships) {
    const current = now.memberships.find((each) => each.council.id === council.id);
    if (isEqual(current?.permissions, permissions)) continue;
    await removeUnder(storage, prefixOf('cache', { userId: now.id, councilId: council.id }));
  }
}

/** @type {(device: Device, session: StoredSession) => Promise<void>} */
export async function writeSession(device, { token, user, councilId }) {
  const stored = await readRow(device.storage, SESSION_ROW);
  const storedToken = await device.keychain.readToken().catch(reportAs('keychain.read', UNKNOWN));
  const goesOn = storedToken === token || storedToken === UNKNOWN;
  if (goesOn && stored?.user.id === user.id) {
    await dropOutdatedCaches(device, stored.user, user);
    if (storedToken === UNKNOWN) await device.keychain.saveToken(token);
  } else {
    await eraseSession(device);
    await device.keychain.saveToken(token);
  }
  await saveWork(device.storage, [[SESSION_ROW, JSON.stringify({ user, councilId })]]);
}

/**
 * The token and the offline copy, which an app that was killed while signing out may still have.
 * @param {Device} device
 */
export async function eraseTraces({ storage, keychain }) {
  try {
    await keychain.eraseToken();
  } finally {
    await removeUnder(storage, CACHE_AREA);
  }
}

/**
 * Leaves the outbox and drafts, which wait for their author.
 * @param {Device} device
 */
export async function eraseSession(device) {
  await removeRows(device.storage, [SESSION_ROW]);
  await eraseTraces(device);
}
