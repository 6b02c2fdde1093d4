/** @import { Place } from '../cases/address-schemas.js' */
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { groupByDoor } from './doors.js';
import { flattenAround } from './flatten.js';

/** @typedef {{ x: number, y: number }} Spot */
/** @typedef {{ ids: string[], spot: Spot | null }} Door */
/** @typedef {Door & { spot: Spot }} PlacedDoor */

/** The directions in which a town is tried for a cut. */
const DIRECTIONS = [
  [1, 0],
  [2, 1],
  [1, 1],
  [1, 2],
  [0, 1],
  [-1, 2],
  [-1, 1],
  [-2, 1],
];

/** @param {Door[]} doors */
const loadOf = (doors) => sumBy(doors, ({ ids }) => ids.length);

/** @type {(door: Door) => door is PlacedDoor} */
const isPlaced = (door) => door.spot !== null;

/** @type {(doors: PlacedDoor[]) => Spot} */
const centreOf = (doors) => ({
  x: sumBy(doors, ({ spot }) => spot.x) / doors.length,
  y: sumBy(doors, ({ spot }) => spot.y) / doors.length,
});

/** @type {(a: Spot, b: Spot) => number} */
const squaredDistance = (a, b) => (a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y);

/** @param {PlacedDoor[]} doors */
function spreadOf(doors) {
  const centre = centreOf(doors);
  return sumBy(doors, ({ spot }) => squaredDistance(spot, centre));
}

/**
 * Cuts the doors in two by the straight line that leaves both sides most compact, then each side
 * again, until there is an area for each person.
 * @type {(doors: PlacedDoor[], count: number) => Door[][]}
 */
function cutInto(doors, count) {
  if (count === 1) return [doors];
  const fewer = Math.floor(count / 2);
  const target = (loadOf(doors) * fewer) / count;
  const cuts = DIRECTIONS.flatMap(([east, north]) => {
    const along = [...doors].sort(
      (a, b) => (a.spot.x - b.spot.x) * east + (a.spot.y - b.spot.y) * north,
    );
    return (count % 2 ? [along, [...along].reverse()] : [along]).map((line) => {
      let at = 0;
      for (let load = 0; at < line.length && load + line[at].ids.length / 2 < target; at++) {
        load += line[at].ids.length;
      }
      return [line.slice(0, at), line.slice(at)];
    });
  });
  const [near, far] = minBy(cuts, (sides) => sumBy(sides, spreadOf)) ?? cuts[0];
  return [...cutInto(near, fewer), ...cutInto(far, count - fewer)];
}

/**
 * For each number of cases at a door, the door that would be least out of place in the other area.
 * @type {(from: Door[], to: Door[]) => { door: Door, cost: number }[]}
 */
function offers(from, to) {
  const [here, there] = [from, to].map((doors) => centreOf(doors.filter(isPlaced)));
  /** @type {Map<number, { door: Door, cost: number }>} */
  const bySize = new Map();
  for (const door of from) {
    const { spot, ids } = door;
    // An area with no position has no centre, and takes any door at no cost.
    const cost = (spot && squaredDistance(spot, there) - squaredDistance(spot, here)) || 0;
    if (cost < (bySize.get(ids.length)?.cost ?? Infinity)) bySize.set(ids.length, { door, cost });
  }
  return [...bySize.values()];
}

/**
 * Hands one door over, or swaps two, if that brings two loads closer. Answers whether it did.
 * @param {Door[][]} areas
 */
function evenOut(areas) {
  const byLoad = sortBy(
    areas.map((doors) => ({ doors, load: loadOf(doors) })),
    'load',
  );
  for (const heavy of [...byLoad].reverse()) {
    const trades = byLoad
      .filter(({ load }) => heavy.load - load > 1)
      .flatMap(({ doors, load }) => {
        const returns = [{ door: null, cost: 0 }, ...offers(doors, heavy.doors)];
        return offers(heavy.doors, doors).flatMap((given) =>
          returns.flatMap((taken) => {
            const shift = given.door.ids.length - (taken.door?.ids.length ?? 0);
            const trade = { doors, given, taken, cost: given.cost + taken.cost };
            return shift > 0 && shift < heavy.load - load ? [trade] : [];
          }),
        );
      });
    const trade = minBy(trades, 'cost');
    if (!trade) continue;
    const { doors, given, taken } = trade;
    doors.push(...heavy.doors.splice(heavy.doors.indexOf(given.door), 1));
    if (taken.door) heavy.doors.push(...doors.splice(doors.indexOf(taken.door), 1));
    return true;
  }
  return false;
}

/**
 * Divides cases into compact areas with even loads, and never splits a door. The order in which
 * the cases are given makes no difference.
 * @param {{ id: string, address: Place }[]} cases
 * @param {number} count
 * @returns {string[][]} the ids in each area
 */
export function divideIntoDistricts(cases, count) {
  const grouped = groupByDoor(sortBy(cases, 'id'));
  const origin = grouped.find(({ position }) => position)?.position;
  const flatten = origin && flattenAround(origin);
  const doors = grouped.map(({ items, position }) => ({
    ids: items.map(({ id }) => id),
    spot: position && flatten ? flatten(position) : null,
  }));
  const areas = cutInto(doors.filter(isPlaced), count);
  const loads = areas.map(loadOf);
  const unplaced = doors.filter((door) => !isPlaced(door));
  for (const door of sortBy(unplaced, ({ ids }) => -ids.length)) {
    const lightest = loads.indexOf(Math.min(...loads));
    areas[lightest].push(door);
    loads[lightest] += door.ids.length;
  }
  while (evenOut(areas));
  return areas.map((area) => area.flatMap(({ ids }) => ids));
}
