// The numbers of the receipts that one person gives on this device. A payment's own entry holds its
// number, so one write saves both, and a kill can neither skip a number nor give it twice. The last
// one is noted in a row of its own just before that entry leaves the outbox.
/** @import { Device } from '../offline-work.js' */
/** @import { Owner } from '../storage.js' */
/** @import { Entry, PaymentEntry } from './outbox-entry.js' */
import maxBy from 'lodash/maxBy.js';
import {
  newSeries,
  readReceiptNumber,
  receiptNumberOf,
} from '../../../domain/finance/receipt-numbers.js';
import { prefixOf, readRow, removeRows, rowsUnder, saveWork, tryToWrite } from '../storage.js';
import { hasPayment, readEntry } from './outbox-entry.js';

/** @typedef {{ series: string, counter: number }} Place */

/**
 * What a restore moved here from an account that it undid is of that account's series.
 * @type {(entry: Entry | null) => Place | null}
 */
const placeOf = (entry) =>
  entry && hasPayment(entry) && !entry.formerId
    ? readReceiptNumber(entry.body.payment.receiptNumber)
    : null;

/**
 * @param {Pick<Device, 'storage' | 'newKey' | 'exclusively'>} device
 * @param {Owner} owner
 */
export function openReceiptBook({ storage, newKey, exclusively }, owner) {
  const row = `${prefixOf('series', owner)}last`;

  /** It reads the disk, which another tab may have written to. */
  async function waitingPlaces() {
    const waiting = await rowsUnder(storage, prefixOf('outbox', owner));
    return waiting.flatMap(([, text]) => placeOf(readEntry(text)) ?? []);
  }

  async function lastGiven() {
    const waiting = await waitingPlaces();
    /** @type {Place | null} */
    const noted = await readRow(storage, row);
    const given = [noted, ...waiting];
    return maxBy(given, (place) => place?.counter) ?? { series: newSeries(newKey()), counter: 0 };
  }

  return {
    /**
     * The number is spent only if `save` puts it in the outbox.
     * @template Saved
     * @param {(receiptNumber: string) => Promise<Saved>} save
     */
    withNextNumber: (save) =>
      exclusively(async () => {
        const { series, counter } = await lastGiven();
        return save(receiptNumberOf(series, counter + 1));
      }),

    /** @param {PaymentEntry} entry which is about to leave the outbox */
    note: (entry) =>
      exclusively(async () => {
        const place = placeOf(entry);
        /** @type {Place | null} */
        const noted = await readRow(storage, row);
        if (!place || (noted && noted.counter >= place.counter)) return;
        const text = JSON.stringify(place);
        // The series would go on from an earlier number that still waits, so this one must be kept.
        if ((await waitingPlaces()).some(({ counter }) => counter < place.counter))
          return saveWork(storage, [[row, text]]);
        // On a full device a new series starts, rather than a number be given again.
        if (!(await tryToWrite(storage, [[row, text]]))) await removeRows(storage, [row]);
      }),
  };
}
