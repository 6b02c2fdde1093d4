/** @import { Unfinished } from '../draft-contents.js' */
/** @import { Device } from '../offline-work.js' */
/** @import { KeptPhoto } from '../outbox/outbox-entry.js' */
/** @import { Owner } from '../storage.js' */
import { LIMITS } from '../../../domain/limits.js';
import { readUnfinished } from '../draft-contents.js';
import { isFailure, isRefusal } from '../http/failure.js';
import { transmit } from '../outbox/deliver.js';
import { handInRequestOf } from '../outbox/kinds.js';
import { createOutbox } from '../outbox/outbox.js';
import { isOnlyHere } from '../outbox/outbox-entry.js';
import { readRow, removeRows, saveWork } from '../storage.js';
import { eraseWork } from './stored-work.js';

/** @typedef {Parameters<typeof transmit>[0]} Parts */

/**
 * False for a case's file, and for what the server refuses, such as a damaged photo.
 * @type {(parts: Parts, entry: Parameters<typeof handInRequestOf>[0] & {photo?: KeptPhoto}) => Promise<boolean>}
 */
async function handInEntry(parts, entry) {
  const request = handInRequestOf(entry);
  if (!request) return false;
  try {
    await transmit(parts, entry, request);
    return true;
  } catch (error) {
    if (isRefusal(error)) return false;
    throw error;
  }
}

/**
 * A draft's key is noted in its row before it is sent, so that a second try uses the same one.
 * @type {(device: Device, row: string) => Promise<string>}
 */
async function keyOfDraft({ storage, newKey }, row) {
  const draft = { handInKey: newKey(), ...(await readRow(storage, row)) };
  await saveWork(storage, [[row, JSON.stringify(draft)]]);
  return draft.handInKey;
}

/**
 * A visit or a note as far as it was typed, with its photos. A case's draft is no field work.
 * @type {(parts: Parts, draft: Unfinished) => Promise<boolean>}
 */
async function handInDraft(parts, draft) {
  if (draft.kind === 'case') return false;
  const { device } = parts;
  const { task, text, captured, keys, files } = draft;
  const key = await keyOfDraft(device, keys[0]);
  const body = {
    ...captured,
    note: text?.slice(0, LIMITS.note),
    ...(draft.kind === 'visit' && {
      outcome: draft.outcome,
      returnOn: (draft.outcome === 'nobody_there' && draft.returnOn) || undefined,
      amountTyped: draft.tender?.amount.slice(0, LIMITS.name),
      recipientName: draft.recipientName?.slice(0, LIMITS.name),
      recipientCapacity: draft.recipientCapacity?.slice(0, LIMITS.name),
    }),
  };
  const taken = [await handInEntry(parts, { kind: 'draft', key, task, body })];
  for (const photo of files) {
    const entry = { key: photo.id, photo, task, body: { visitKey: key } };
    taken.push(await handInEntry(parts, { ...entry, kind: 'photo' }));
  }
  if (taken.includes(false)) return false;
  await removeRows(device.storage, keys);
  for (const { id } of files) await device.photos.remove(id);
  return true;
}

/**
 * Leaves with a council's managers what its former member had not sent, and then deletes all that
 * the device has of her there. Cut short, it can start again: receipts drop what has arrived.
 * @param {Device} device
 * @param {{token: string, epoch: number}} signIn
 * @param {Owner} owner
 * @returns {Promise<{deleted: number} | null>} how many entries and drafts could not be handed in;
 *   null when the server takes no hand-in, and the work stays
 */
export async function handInWork(device, { token, epoch }, owner) {
  const http = device.connect({ token, councilId: owner.councilId });
  const parts = { http, device };
  const outbox = createOutbox({ device, owner, epoch, seesParties: () => true });
  await outbox.load();
  let deleted = 0;
  try {
    for (const entry of outbox.entries().filter(isOnlyHere)) {
      if (await handInEntry(parts, entry)) await outbox.markSent(entry);
      else deleted += 1;
    }
    for (const draft of await readUnfinished(device.storage, owner.userId, owner.councilId)) {
      if (!(await handInDraft(parts, draft))) deleted += 1;
    }
    const { hasLeft } = await http({ method: 'post', url: '/hand-in/finish', data: {} });
    if (!hasLeft) return null;
  } catch (error) {
    if (isFailure(error, 'unauthorized', 'forbidden')) return null;
    throw error;
  }
  await eraseWork(device, owner);
  return { deleted };
}
