// An entry on which the app's or the server's code fails keeps waiting and is tried again in each
// round. Meanwhile it holds up only what rests on it.
/** @import { Outbox } from './outbox.js' */
/** @import { Entry, FieldWorkEntry } from './outbox-entry.js' */
import { isWaitingFieldWork } from './outbox-entry.js';

/** @typedef {{entry: Entry, failedIn: 'app' | 'server'}} PassedOver */

/**
 * A photo rests on its visit. A status change rests on all before it on its task: it may be chained
 * to one, or need its check-in. The server's fault may be gone in a second, so for that the whole
 * task keeps its order; the app's lasts until an update.
 * @type {(entry: Entry, passedOver: PassedOver) => boolean}
 */
function restsOn(entry, { entry: earlier, failedIn }) {
  const followsOnTask = entry.position > earlier.position && entry.task?.id === earlier.task?.id;
  if (failedIn === 'server') return followsOnTask;
  if ('visitKey' in entry.body) return entry.body.visitKey === earlier.key;
  return entry.kind === 'status' && followsOnTask;
}

/** @type {(outbox: Outbox, entry: Entry) => boolean} */
export const isHeldUp = ({ passedOver }, entry) =>
  passedOver.has(entry.key) || [...passedOver.values()].some((faulty) => restsOn(entry, faulty));

/** @type {(outbox: Outbox) => FieldWorkEntry | undefined} */
export const nextFieldWork = (outbox) =>
  outbox
    .entries()
    .filter(isWaitingFieldWork)
    .find((entry) => !isHeldUp(outbox, entry));
