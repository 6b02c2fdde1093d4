/** @import { Account } from '../../../domain/accounts/account-schemas.js' */
/** @import { Device } from '../offline-work.js' */
import { Mutex } from 'async-mutex';
import { readUnfinished } from '../draft-contents.js';
import { handInWork } from './hand-in.js';
import { councilsWithWork, countUnsent, forgetIdleAuthors } from './stored-work.js';

/**
 * @typedef {{token: string, userId: string, epoch: number}} Leaver
 * @typedef {{state: 'sending' | 'done' | 'refused', count: number, deleted?: number}} HandIn
 *   Both numbers count entries and drafts. `deleted` are those that the server could not take.
 */

/**
 * Hands in the work of people who have left a council. The token of a sign-in that ended so waits
 * in the keychain until that is done, whoever uses the device meanwhile.
 * @param {Device} device
 * @param {(userId: string, handIn: HandIn) => void} report
 */
export function createLeavers(device, report) {
  const { storage, keychain } = device;
  const oneRound = new Mutex();
  const oneChange = new Mutex();
  /** What waited when each hand-in began, since a later try finds less. @type {Map<string, number>} */
  const counts = new Map();
  /** Asked once for each start of the app. @type {Set<string>} */
  const refused = new Set();

  /** @param {(leavers: Leaver[]) => Leaver[]} change */
  const update = (change) =>
    oneChange.runExclusive(async () => keychain.saveLeavers(change(await keychain.readLeavers())));

  /** @type {(userId: string, councilId: string) => Promise<number>} */
  const countWork = async (userId, councilId) =>
    (await countUnsent(storage, userId, councilId)) +
    (await readUnfinished(storage, userId, councilId)).length;

  /** @type {(leaver: Leaver, stillIn: string[]) => Promise<void>} */
  async function handIn({ token, userId, epoch }, stillIn) {
    const left = (await councilsWithWork(storage, userId)).filter(
      (id) => !stillIn.includes(id) && !refused.has(token + id),
    );
    if (left.length === 0) return;
    let waiting = 0;
    for (const councilId of left) waiting += await countWork(userId, councilId);
    const count = counts.get(token) ?? waiting;
    counts.set(token, count);
    report(userId, { state: 'sending', count });

    let [staying, deleted] = [0, 0];
    for (const councilId of left) {
      const outcome = await handInWork(device, { token, epoch }, { userId, councilId });
      deleted += outcome?.deleted ?? 0;
      if (outcome) continue;
      refused.add(token + councilId);
      staying += await countWork(userId, councilId);
    }
    counts.delete(token);
    if (staying > 0) report(userId, { state: 'refused', count: staying, deleted });
    else report(userId, { state: 'done', count: Math.max(0, count - deleted), deleted });
  }

  return {
    /** @param {Leaver} leaver */
    add: (leaver) => update((leavers) => [...leavers, leaver]),

    /**
     * One try, which throws if the server cannot be reached.
     * @param {() => {token: string | null, user: Account | null}} signedIn may have left one council
     */
    handInAll: (signedIn) =>
      oneRound.runExclusive(async () => {
        for (const leaver of await keychain.readLeavers()) {
          const { user } = signedIn();
          // She may have been given her access back, and signed in again.
          await handIn(leaver, user?.id === leaver.userId ? user.councilIds : []);
          await update((leavers) => leavers.filter(({ token }) => token !== leaver.token));
        }
        const { token, user } = signedIn();
        if (token && user)
          await handIn({ token, userId: user.id, epoch: user.epoch }, user.councilIds);
        await forgetIdleAuthors(storage, signedIn().user?.id);
      }),
  };
}
