/** @import { Account, Council } from '../../../domain/accounts/account-schemas.js' */
/** @import { Device, OfflineWork } from '../offline-work.js' */
/** @import { Entry } from './outbox-entry.js' */
import { authorOf, createOfflineWork } from '../offline-work.js';

/** @typedef {{council: Council, entries: Entry[]}[]} Elsewhere */

/**
 * Work left in the person's other councils must not wait for them to switch back.
 * @param {object} parts
 * @param {Device} parts.device
 * @param {string} parts.token
 * @param {Account} parts.user
 * @param {Pick<OfflineWork, 'owner' | 'clock' | 'isOpen'>} parts.open the council that is open
 * @param {(elsewhere: Elsewhere) => void} parts.report told what is there, before and after
 */
export async function sendForOtherCouncils({ device, token, user, open, report }) {
  const others = user.memberships
    .filter(({ council }) => council.id !== open.owner.councilId)
    .map((membership) => ({
      council: membership.council,
      work: createOfflineWork({
        device,
        http: device.connect({ token, councilId: membership.council.id }),
        clock: open.clock,
        owner: { userId: user.id, councilId: membership.council.id },
        author: () => authorOf(user, membership),
        epoch: user.epoch,
        isWanted: open.isOpen,
      }),
    }));
  const tell = () =>
    report(others.map(({ council, work }) => ({ council, entries: work.outbox.entries() })));

  for (const { work } of others) {
    // That council's offline copy is fetched when it is opened; here it must stay as it is.
    await Promise.all([work.caches.tasks.close(), work.outbox.load()]);
    await work.outbox.tidy();
  }
  tell();
  const outcomes = await Promise.allSettled(
    others.map(({ work }) => work.sendFieldWork().finally(() => work.sendPhotos())),
  );
  tell();
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}
