// What the server has answered for stays on the device for a week, in case the server is restored
// from a backup that lacks it.
/** @import { Device } from '../offline-work.js' */
/** @import { Entry } from './outbox-entry.js' */
import { DAY } from '../../../domain/time.js';
import { removeRows, rowsUnder } from '../storage.js';
import { readEntry } from './outbox-entry.js';

export const SENT_AREA = 'sent/';
const KEPT_FOR = 7 * DAY;

/** @type {(entry: Entry, now: number) => boolean} */
export const hasExpired = ({ sent }, now) => now - (sent?.at ?? 0) > KEPT_FOR;

/**
 * Deletes sent entries and their photos.
 * @param {Pick<Device, 'storage' | 'photos'>} device
 * @param {string} prefix of the rows to look at
 * @param {(entry: Entry, row: string) => boolean} [isChosen]
 */
export async function dropSent({ storage, photos }, prefix, isChosen = () => true) {
  const rows = await rowsUnder(storage, prefix);
  if (rows.length === 0) return;
  const present = new Set(await storage.getAllKeys());
  const dropped = [];
  for (const [row, text] of rows) {
    const entry = readEntry(text);
    if (!entry || !isChosen(entry, row)) continue;
    // An app that was killed while moving an entry left it in both places.
    const stillWaits = present.has(row.replace(SENT_AREA, 'outbox/'));
    if ('photo' in entry && !stillWaits) await photos.remove(entry.photo.id);
    dropped.push(row);
  }
  await removeRows(storage, dropped);
}
