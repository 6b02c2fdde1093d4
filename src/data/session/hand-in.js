/** @import { Device } from '../offline-work.js' */
/** @import { Owner } from '../storage.js' */
import { isFailure, isRefusal } from '../http/failure.js';
import { transmit } from '../outbox/deliver.js';
import { handInRequestOf } from '../outbox/kinds.js';
import { createOutbox } from '../outbox/outbox.js';
import { isOnlyHere } from '../outbox/outbox-entry.js';
import { eraseWork } from './stored-work.js';

/**
 * Leaves with a council's managers what its former member had not sent, and then deletes all that
 * the device has of her there. Cut short, it can start again: receipts drop what has arrived.
 * @param {Device} device
 * @param {{token: string, epoch: number}} signIn
 * @param {Owner} owner
 * @returns {Promise<boolean>} false when the server takes no hand-in, and the work stays
 */
export async function handInWork(device, { token, epoch }, owner) {
  const http = device.connect({ token, councilId: owner.councilId });
  const outbox = createOutbox({ device, owner, epoch, seesParties: () => true });
  await outbox.load();
  try {
    for (const entry of outbox.entries().filter(isOnlyHere)) {
      const request = handInRequestOf(entry);
      if (!request) continue;
      await transmit({ http, device }, entry, request).catch((error) => {
        // Such as a damaged photo, which no second try would mend.
        if (!isRefusal(error)) throw error;
      });
      await outbox.markSent(entry);
    }
    const { hasLeft } = await http({ method: 'post', url: '/hand-in/finish', data: {} });
    if (!hasLeft) return false;
  } catch (error) {
    if (isFailure(error, 'unauthorized', 'forbidden')) return false;
    throw error;
  }
  await eraseWork(device, owner);
  return true;
}
