// One person's rows on the device, across councils. Each is named AREA/USER/COUNCIL/….
/** @import { Account } from '../../../domain/accounts/account-schemas.js' */
/** @import { Device } from '../offline-work.js' */
/** @import { Owner, Storage } from '../storage.js' */
import { isOnlyHere, readEntry } from '../outbox/outbox-entry.js';
import { parseRow, readRow, removeRows, rowsUnder, saveWork, tryToWrite } from '../storage.js';

const WORK_AREAS = ['outbox', 'sent', 'draft'];
const AUTHOR_AREA = 'author/';

/** @type {(storage: Storage, userId: string) => Promise<string[]>} */
const workRowsOf = async (storage, userId) =>
  (await storage.getAllKeys()).filter((row) =>
    WORK_AREAS.some((area) => row.startsWith(`${area}/${userId}/`)),
  );

/**
 * Who has work on the device, and under which address. Release 1.1.0 noted none.
 * @type {(storage: Storage) => Promise<{userId: string, email?: string}[]>}
 */
export async function readAuthors(storage) {
  const rows = (await storage.getAllKeys()).map((row) => row.split('/'));
  const ids = new Set(rows.filter(([area]) => WORK_AREAS.includes(area)).map(([, id]) => id));
  return Promise.all(
    [...ids].map(async (userId) => ({ ...(await readRow(storage, AUTHOR_AREA + userId)), userId })),
  );
}

/** @type {(storage: Storage, userId: string) => Promise<string[]>} */
export async function councilsWithWork(storage, userId) {
  return [...new Set((await workRowsOf(storage, userId)).map((row) => row.split('/')[2]))];
}

/**
 * The entries, in one council or all, that exist only on this device.
 * @type {(storage: Storage, userId: string, councilId?: string) => Promise<number>}
 */
export async function countUnsent(storage, userId, councilId = '') {
  const rows = await rowsUnder(storage, `outbox/${userId}/${councilId}`);
  return rows.flatMap(([, text]) => readEntry(text) ?? []).filter(isOnlyHere).length;
}

/**
 * The ids of the kept photos that an entry or a draft holds, however deep.
 * @type {(value: unknown) => string[]}
 */
function photosIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  if ('mimeType' in value && 'id' in value) return [String(value.id)];
  return Object.values(value).flatMap(photosIn);
}

/** @type {(device: Device, owner: Owner) => Promise<void>} */
export async function eraseWork({ storage, photos }, { userId, councilId }) {
  const own = (await storage.getAllKeys()).filter((row) =>
    row.includes(`/${userId}/${councilId}/`),
  );
  const rows = await storage.multiGet(own);
  for (const id of rows.flatMap(([, text]) => photosIn(parseRow(text)))) await photos.remove(id);
  await removeRows(storage, own);
}

/**
 * Notes whose work this is. Someone who was added after a backup comes back from its restore under
 * a new id: what she left under the old one becomes hers again, marked to be held.
 * @type {(storage: Storage, user: Pick<Account, 'id' | 'email' | 'epoch'>) => Promise<void>}
 */
export async function claimWork(storage, { id, email, epoch }) {
  for (const [authorRow, text] of await rowsUnder(storage, AUTHOR_AREA)) {
    const formerId = authorRow.slice(AUTHOR_AREA.length);
    const former = parseRow(text);
    if (formerId === id || former?.email !== email) continue;
    // Without a restore, the address has passed to someone else, who must never get that work.
    const rows = former.epoch === epoch ? [] : await workRowsOf(storage, formerId);
    for (const [row, content] of await storage.multiGet(rows)) {
      const entry = row.startsWith('draft/') ? null : readEntry(content);
      const moved = entry ? JSON.stringify({ formerId, ...entry }) : (content ?? '');
      await saveWork(storage, [[row.replace(formerId, id), moved]]);
      await removeRows(storage, [row]);
    }
    await removeRows(storage, [authorRow]);
  }
  await tryToWrite(storage, [[AUTHOR_AREA + id, JSON.stringify({ email, epoch })]]);
}

/**
 * An address stays on the device only while work of its owner's does.
 * @type {(storage: Storage, exceptUserId?: string) => Promise<void>}
 */
export async function forgetIdleAuthors(storage, exceptUserId) {
  for (const [row] of await rowsUnder(storage, AUTHOR_AREA)) {
    const userId = row.slice(AUTHOR_AREA.length);
    const isIdle = userId !== exceptUserId && (await workRowsOf(storage, userId)).length === 0;
    if (isIdle) await removeRows(storage, [row]);
  }
}
