// Kept files are filed by person, council and right to see the parties. Whatever ends one of the
// three, the files on that shelf are then nobody's, and go.
/** @import { Account, Membership } from '../../../domain/accounts/account-schemas.js' */
import { Mutex } from 'async-mutex';
import { can } from '../../../domain/permissions.js';
import { listKeptFiles, removeKeptFile } from '../../device/kept-files';
import { reportAs } from '../../device/report-error.js';
import { sessionStore } from '../session/session-store';

/** Writes and clearings take turns, so that a late write cannot outlive a sign-out. */
export const fileTurns = new Mutex();

/**
 * What the keys of its files start with.
 * @type {(user: Account, membership: Membership) => string}
 */
export const shelfOf = ({ id }, { council, permissions }) =>
  `${id}_${council.id}_${can({ permissions }, 'case.view_parties') ? 'all' : 'own'}_`;

/** @param {Account | null} user whose files stay */
export function clearOtherShelves(user) {
  const shelves = user?.memberships.map((membership) => shelfOf(user, membership)) ?? [];
  return fileTurns.runExclusive(async () => {
    for (const key of (await listKeptFiles()).keys()) {
      if (!shelves.some((shelf) => key.startsWith(shelf))) await removeKeptFile(key);
    }
  });
}

/** For as long as the app is open, whoever is signed in. */
export function watchShelves() {
  return sessionStore.subscribe(({ status, user, endedBecause }, before) => {
    const hasChanged = status !== before.status || user !== before.user;
    if (hasChanged && status !== 'loading' && endedBecause !== 'unreadable')
      clearOtherShelves(user).catch(reportAs('documents.clear'));
  });
}
