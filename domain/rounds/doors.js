/** @import { Place } from '../cases/address-schemas.js' */
/** @import { Point } from '../tasks/check-in.js' */
import groupBy from 'lodash/groupBy.js';
import { distanceM, positionOf } from '../tasks/check-in.js';
import { fold } from '../text.js';

/** Two pins for one written address are the same door up to this far apart. */
const SAME_ADDRESS_M = 50;
const METRES_PER_DEGREE = 111_000;

/**
 * @template Item
 * @typedef {{ items: Item[], position: Point | null }} Door
 */

/** @param {Place} address */
const wordsOf = ({ text }) =>
  fold(text)
    .replace(/[\s,.;'-]+/g, ' ')
    .trim();

/**
 * To about a metre. An approximate position is a street's, which many doors share.
 * @param {Place} address
 */
const pinOf = ({ lat, lon, approximate }) =>
  lat === null || lon === null || approximate ? null : `${lat.toFixed(5)} ${lon.toFixed(5)}`;

/** @type {(a: Point, b: Point) => boolean} */
const isNear = (a, b) =>
  Math.abs(a.lat - b.lat) * METRES_PER_DEGREE <= SAME_ADDRESS_M &&
  distanceM(a, b) <= SAME_ADDRESS_M;

/**
 * Addresses are one door when they have the same exact position, or read the same and are not
 * pinned in different places. Doors, and the items at each, keep the order given.
 * @template {{ address: Place }} Item
 * @param {Item[]} items tasks or cases
 * @returns {Door<Item>[]}
 */
export function groupByDoor(items) {
  const places = items.map(({ address }, index) => ({
    index,
    words: wordsOf(address),
    pin: pinOf(address),
    position: positionOf(address),
  }));
  const leaders = items.map((_, index) => index);
  /** @param {number} index */
  function leaderOf(index) {
    while (leaders[index] !== index) index = leaders[index] = leaders[leaders[index]];
    return index;
  }
  /** @type {(a: { index: number }, b: { index: number }) => void} */
  function join(a, b) {
    const both = [leaderOf(a.index), leaderOf(b.index)];
    leaders[Math.max(...both)] = Math.min(...both);
  }

  const pinned = places.filter(({ pin }) => pin);
  for (const same of Object.values(groupBy(pinned, 'pin'))) {
    for (const place of same) join(same[0], place);
  }
  for (const same of Object.values(groupBy(places, 'words'))) {
    const anchor = same.find(({ pin }) => pin) ?? same.find(({ position }) => position) ?? same[0];
    /** @type {{ index: number, position: Point }[]} */
    const apart = [];
    for (const { index, position } of same) {
      const twin = position ? apart.find((other) => isNear(other.position, position)) : anchor;
      if (twin) join(twin, { index });
      else if (position) apart.push({ index, position });
    }
  }

  return Object.values(groupBy(places, ({ index }) => leaderOf(index))).map((same) => ({
    items: same.map(({ index }) => items[index]),
    position: (same.find(({ pin }) => pin) ?? same.find((it) => it.position))?.position ?? null,
  }));
}

/** @type {(a: Place, b: Place) => boolean} */
export const isSameDoor = (a, b) => groupByDoor([{ address: a }, { address: b }]).length === 1;

/**
 * The length in metres of the closed loop through these points, by straight lines.
 * @param {Point[]} points
 */
export const loopLength = (points) =>
  points.reduce((sum, point, at) => sum + distanceM(point, points[(at + 1) % points.length]), 0);
