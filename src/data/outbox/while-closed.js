/** @import { Account } from '../../../domain/accounts/account-schemas.js' */
import min from 'lodash/min.js';
import { DAY, HOUR } from '../../../domain/time.js';
import { reportAs, reportError } from '../../device/report-error.js';
import { isFailure } from '../http/failure.js';
import { handIn, refreshUser, restoreSession } from '../session/session';
import { sessionStore } from '../session/session-store';
import { device } from '../session/this-device';
import { rowsUnder } from '../storage.js';
import { isWaiting, readEntry } from './outbox-entry.js';
import { senderOf } from './sender';

const REMIND_AFTER = 4 * HOUR;

/** @param {string} prefix */
async function waitingUnder(prefix) {
  const rows = await rowsUnder(device.storage, `outbox/${prefix}`);
  return rows.flatMap(([, text]) => readEntry(text) ?? []).filter(isWaiting);
}

/** Whether anyone's work waits. It costs less than opening a sign-in. */
export const hasWaitingWork = async () => (await waitingUnder('')).length > 0;

/**
 * When to remind her, by the phone's clock: some hours after her oldest waiting entry, and then at
 * that time of day. Null when nothing waits.
 * @param {Account} user
 */
export async function reminderTime({ id, councilIds }) {
  const waiting = await Promise.all(councilIds.map((council) => waitingUnder(`${id}/${council}/`)));
  const oldest = min(waiting.flat().map(({ body }) => Date.parse(body.capturedAt)));
  if (oldest === undefined) return null;
  const now = device.now();
  const first = Math.min(oldest, now) + REMIND_AFTER;
  return first > now ? first : first + (Math.floor((now - first) / DAY) + 1) * DAY;
}

/** One try at all that waits. Android may have started the app for this alone, with no screen. */
export async function sendWhileClosed() {
  const { status, endedBecause } = sessionStore.getState();
  if (status === 'loading' || endedBecause === 'unreadable') await restoreSession();
  const { workspace } = sessionStore.getState();
  if (workspace) {
    const { fieldWork, otherCouncils, photos } = senderOf(workspace);
    for (const lane of [fieldWork, otherCouncils, photos]) {
      await lane().catch(async (error) => {
        reportError('background.send', error);
        // The sign-in must have ended before the task does, and a leaver's work be handed in.
        if (isFailure(error, 'unauthorized', 'forbidden'))
          await refreshUser().catch(reportAs('background.account'));
      });
    }
  }
  await handIn();
}
