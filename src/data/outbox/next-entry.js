// An entry that the app itself fails on, as with a TypeError, keeps waiting and is tried again in
// each round. Meanwhile it holds up only what rests on it.
/** @import { Outbox } from './outbox.js' */
/** @import { Entry, FieldWorkEntry } from './outbox-entry.js' */
import { isWaitingFieldWork } from './outbox-entry.js';

/**
 * A photo rests on its visit. A status change rests on all before it on its task: it may be chained
 * to one, or need its check-in.
 * @type {(entry: Entry, earlier: Entry) => boolean}
 */
function restsOn(entry, earlier) {
  if ('visitKey' in entry.body) return entry.body.visitKey === earlier.key;
  const isLater = entry.position > earlier.position;
  return entry.kind === 'status' && isLater && entry.task.id === earlier.task?.id;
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
