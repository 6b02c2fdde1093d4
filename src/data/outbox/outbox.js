/** @import { Refusal } from '../http/failure.js' */
/** @import { Device } from '../offline-work.js' */
/** @import { PassedOver } from './next-entry.js' */
/** @import { Entry, NewEntry, PaymentEntry, PhotoEntry, Reading } from './outbox-entry.js' */
/** @import { Owner } from '../storage.js' */
import { Mutex } from 'async-mutex';
import differenceBy from 'lodash/differenceBy.js';
import intersectionBy from 'lodash/intersectionBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { createStore } from 'zustand/vanilla';
import { reportAs, reportError } from '../../device/report-error.js';
import { prefixOf, readRow, removeRows, rowsUnder, saveWork, tryToWrite } from '../storage.js';
import { moveOlderUploads } from './older-uploads.js';
import { FORMAT, hasPayment, inOrder, isOnlyHere, readEntry, readReading } from './outbox-entry.js';
import { openReceiptBook } from './receipt-book.js';
import { dropSent, hasExpired } from './sent-work.js';

/** @typedef {ReturnType<typeof createOutbox>} Outbox */

/**
 * One person's unsent work in one council. Memory changes only after the disk has, and each entry
 * is its own row, so two browser tabs never overwrite each other's entries.
 * @param {object} parts
 * @param {Device} parts.device
 * @param {Owner} parts.owner
 * @param {number} parts.epoch the server's, which cannot change during a sign-in
 * @param {() => boolean} parts.seesParties
 */
export function createOutbox({ device, owner, epoch, seesParties }) {
  const { storage, photos, now } = device;
  const prefix = prefixOf('outbox', owner);
  const sentPrefix = prefixOf('sent', owner);
  const store = createStore(() => ({ entries: /** @type {Entry[]} */ ([]) }));
  const readings = createStore(() => /** @type {Reading[]} */ ([]));
  const sentPayments = createStore(() => /** @type {PaymentEntry[]} */ ([]));
  const receiptBook = openReceiptBook(device, owner);
  const mutex = new Mutex();
  const entries = () => store.getState().entries;
  let lastPosition = 0;

  /** @param {string} under */
  const read = async (under) =>
    (await rowsUnder(storage, under)).flatMap(([, text]) => readEntry(text) ?? []);

  /** @type {(under: string, written: Entry[]) => [string, string][]} */
  const rowsOf = (under, written) =>
    written.map((entry) => [under + entry.key, JSON.stringify(entry)]);

  /** @param {Entry[]} written */
  const write = (written) => saveWork(storage, rowsOf(prefix, written));

  /** @param {string} key */
  const forget = (key) => store.setState({ entries: entries().filter((each) => each.key !== key) });

  /** @param {Entry} entry */
  const replace = (entry) =>
    store.setState({ entries: entries().map((each) => (each.key === entry.key ? entry : each)) });

  /** @param {string} key */
  async function remove(key) {
    await removeRows(storage, [prefix + key]);
    forget(key);
  }

  /** @type {(entry: Entry) => Entry} */
  const stamped = (entry) => ({ ...entry, sent: { epoch, at: now(), seesParties: seesParties() } });

  /** @param {Entry} entry */
  async function retire(entry) {
    if (hasPayment(entry)) {
      await receiptBook.note(entry);
      if (entry.sent) sentPayments.setState((sent) => [...sent, entry], true);
    }
    const isKept = entry.sent && (await tryToWrite(storage, rowsOf(sentPrefix, [entry])));
    await remove(entry.key);
    if (!isKept && 'photo' in entry) await photos.remove(entry.photo.id);
  }

  /**
   * Word that a visit's photo will not come takes the photo's place, in one write.
   * @param {PhotoEntry} entry
   */
  async function dropPhoto({ photo, refusal, ...entry }) {
    /** @type {Entry} */
    const dropped = { ...entry, kind: 'photo_dropped', dismissed: true };
    await write([dropped]);
    replace(dropped);
    await photos.remove(photo.id);
  }

  /** @param {Entry} entry */
  const isFromLostEpoch = ({ sent }) => sent !== undefined && sent.epoch !== epoch;

  /**
   * Puts back what was answered for before a restore. Receipts drop what the backup has.
   * @param {Entry[]} answered
   */
  async function sendAgain(answered) {
    const again = answered.map(({ sent, refusal, ...entry }) => entry);
    const sentRows = again.map(({ key }) => sentPrefix + key);
    // On a full disk they are sent from memory. Their old rows stay, for the next start to find.
    await write(again).then(() => removeRows(storage, sentRows), reportAs('outbox.sendAgain'));
    return again;
  }

  /** @param {NewEntry[]} newEntries */
  async function save(newEntries) {
    /** @type {Entry[]} */
    const added = newEntries.map((entry) => ({
      ...entry,
      format: FORMAT,
      position: ++lastPosition,
    }));
    try {
      // Work that exists nowhere else comes before work that the server has.
      await write(added).catch(async (error) => {
        reportError('outbox.add', error);
        await dropSent(device, sentPrefix, (entry) => !isFromLostEpoch(entry)).catch(
          reportAs('outbox.makeRoom'),
        );
        await write(added);
      });
    } catch (failure) {
      const halfWritten = added.map(({ key }) => prefix + key);
      await removeRows(storage, halfWritten).catch(reportAs('outbox.undoWrite'));
      throw failure;
    }
    store.setState({ entries: [...entries(), ...added] });
  }

  const tidy = () =>
    dropSent(device, sentPrefix, (entry) => {
      const hasLostNames = Boolean(entry.sent?.seesParties) && !seesParties();
      return !isFromLostEpoch(entry) && (hasLostNames || hasExpired(entry, now()));
    });

  return {
    prefix,
    store,
    entries,
    readings,
    /** The last days' payments that have left, so that their receipts stay readable offline. */
    sentPayments,
    /** The entries that the app or the server has failed on in this round of sending. */
    passedOver: /** @type {Map<string, PassedOver>} */ (new Map()),
    /** The file that is being sent, and how much of it has gone. */
    upload: createStore(() => ({ key: '', progress: 0 })),

    load: () =>
      mutex.runExclusive(async () => {
        // On a full device they stay where they are until the next start.
        await moveOlderUploads(storage, owner).catch(reportAs('outbox.olderUploads'));
        const [listed, sent] = await Promise.all([read(prefix), read(sentPrefix)]);
        const all = uniqBy([...listed, ...sent], 'key');
        // An app that was killed while moving an entry left it in both places.
        const twins = intersectionBy(sent, listed, 'key').map(({ key }) => sentPrefix + key);
        await removeRows(storage, twins);
        lastPosition = all.reduce((last, { position }) => Math.max(last, position), lastPosition);
        const again = await sendAgain(all.filter(isFromLostEpoch));
        store.setState({ entries: uniqBy([...again, ...listed], 'key').sort(inOrder) });
        sentPayments.setState(differenceBy(sent, entries(), 'key').filter(hasPayment), true);
        const rows = await rowsUnder(storage, prefix);
        readings.setState(
          rows.flatMap(([, text]) => readReading(text) ?? []),
          true,
        );
      }),

    /** @param {Reading} reading On a full device it is sent from memory alone. */
    addReading: (reading) =>
      mutex.runExclusive(async () => {
        const row = JSON.stringify({ ...reading, format: FORMAT });
        await tryToWrite(storage, [[prefix + reading.key, row]]);
        readings.setState((waiting) => [...waiting, reading], true);
      }),

    /** @param {Reading[]} sent */
    removeReadings: (sent) =>
      mutex.runExclusive(async () => {
        await removeRows(
          storage,
          sent.map(({ key }) => prefix + key),
        );
        readings.setState((waiting) => differenceBy(waiting, sent, 'key'), true);
      }),

    /** Deletes the sent work that may no longer be kept. */
    tidy: () => mutex.runExclusive(tidy),

    /**
     * Saves all of the entries or none.
     * @param {NewEntry[]} newEntries
     */
    add: (newEntries) => mutex.runExclusive(() => save(newEntries)),

    /**
     * The same, for entries of which one holds a payment.
     * @param {(receiptNumber: string) => NewEntry[]} entriesFor
     * @returns {Promise<string>} the receipt's number
     */
    addWithReceipt: (entriesFor) =>
      mutex.runExclusive(() =>
        receiptBook.withNextNumber((number) => save(entriesFor(number)).then(() => number)),
      ),

    /** @param {Entry} entry */
    markSent: (entry) => mutex.runExclusive(() => retire(stamped(entry))),

    /**
     * @param {string} key
     * @param {Refusal} refusal
     */
    markRefused: (key, { code, message, params }) =>
      mutex.runExclusive(async () => {
        // Another tab may have sent or dismissed it since.
        const entry = await readRow(storage, prefix + key);
        if (!entry) return forget(key);
        /** @type {Entry} */
        const marked = { ...entry, refusal: { code, message, params } };
        const refused = isOnlyHere(marked) ? marked : stamped(marked);
        if (refused.sent && refused.dismissed) return retire(refused);
        // With no room the row stays as it was, and the server repeats its refusal after a restart.
        await write([refused]).catch(reportAs('outbox.markRefused'));
        replace(refused);
      }),

    /**
     * Takes an entry off the list. One that the server does not have is gone for good.
     * @param {string} key
     */
    dismiss: (key) =>
      mutex.runExclusive(async () => {
        const entry = entries().find((each) => each.key === key);
        if (entry?.kind === 'photo' && isOnlyHere(entry)) await dropPhoto(entry);
        else if (entry) await retire({ ...entry, dismissed: true });
      }),

    /** @param {string} key of an entry whose photo another entry has taken over */
    remove: (key) => mutex.runExclusive(() => remove(key)),
  };
}
