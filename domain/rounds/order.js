/** @import { Point } from '../tasks/check-in.js' */
import groupBy from 'lodash/groupBy.js';
import { createLoop } from './loop.js';

const NEAREST = 5;
const FEWEST_SHAKES = 100;
const STOPS_PER_STEP = 50;

/**
 * Work that pauses often, so that a screen can draw in between.
 * @template Result
 * @typedef {Generator<void, Result>} Steps
 */

/** @type {<Result>(steps: Steps<Result>) => Result} */
export function finish(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** The same numbers on every call and every engine (Park and Miller's generator). */
function seededRandom() {
  let state = 1;
  return (/** @type {number} */ below) => (state = (state * 48271) % 2147483647) % below;
}

/**
 * Great-circle distances in radians, from the chords between points on a unit sphere.
 * @param {Point[]} points
 * @returns {Steps<Float32Array[]>}
 */
function* measure(points) {
  const { sin, cos, asin, sqrt, PI } = Math;
  const angles = points.map(({ lat, lon }) => [(lat * PI) / 180, (lon * PI) / 180]);
  const xs = angles.map(([lat, lon]) => cos(lat) * cos(lon));
  const ys = angles.map(([lat, lon]) => cos(lat) * sin(lon));
  const zs = angles.map(([lat]) => sin(lat));
  const distances = points.map(() => new Float32Array(points.length));
  for (let a = 0; a < points.length; a++) {
    for (let b = 0; b < a; b++) {
      const x = xs[a] - xs[b];
      const y = ys[a] - ys[b];
      const z = zs[a] - zs[b];
      const half = sqrt(x * x + y * y + z * z) / 2;
      distances[a][b] = distances[b][a] = 2 * asin(half < 1 ? half : 1);
    }
    yield;
  }
  return distances;
}

/**
 * The nearest few, and the nearest in each quarter of the compass: without those, no leg would
 * ever be tried from one village to the next.
 * @type {(stop: number, points: Point[], distances: Float32Array) => number[]}
 */
function neighboursOf(stop, points, distances) {
  const { lat, lon } = points[stop];
  /** @type {number[]} */
  const nearest = [];
  const byQuarter = [-1, -1, -1, -1];
  let reach = Infinity;
  for (let other = 0; other < points.length; other++) {
    if (other === stop) continue;
    const distance = distances[other];
    const quarter = (points[other].lat > lat ? 2 : 0) + (points[other].lon > lon ? 1 : 0);
    const rival = byQuarter[quarter];
    if (rival < 0 || distance < distances[rival]) byQuarter[quarter] = other;
    if (distance >= reach) continue;
    let at = Math.min(nearest.length, NEAREST - 1);
    for (; at > 0 && distances[nearest[at - 1]] > distance; at--) nearest[at] = nearest[at - 1];
    nearest[at] = other;
    if (nearest.length === NEAREST) reach = distances[nearest[NEAREST - 1]];
  }
  const further = byQuarter.filter((other) => other >= 0 && !nearest.includes(other));
  return [...nearest, ...further.sort((a, b) => distances[a] - distances[b] || a - b)];
}

/**
 * @param {Float32Array[]} distances
 * @returns {Steps<number[]>}
 */
function* goToNearestNext(distances) {
  const order = distances.map((_, stop) => stop);
  for (let at = 1; at < order.length; at++) {
    const from = distances[order[at - 1]];
    let best = at;
    for (let other = at + 1; other < order.length; other++) {
      if (from[order[other]] < from[order[best]]) best = other;
    }
    [order[at], order[best]] = [order[best], order[at]];
    yield;
  }
  return order;
}

/**
 * Iterated 3-opt: shorten the loop until no move gains, shake it, and keep the shorter of the two.
 * @param {Point[]} points all different
 * @returns {Steps<number[]>}
 */
function* searchLoop(points) {
  if (points.length < 4) return points.map((_, stop) => stop);
  const distances = yield* measure(points);
  const neighbours = [];
  for (let stop = 0; stop < points.length; stop++) {
    neighbours.push(neighboursOf(stop, points, distances[stop]));
    yield;
  }
  const loop = createLoop(yield* goToNearestNext(distances), distances, neighbours);
  while (loop.settle(STOPS_PER_STEP)) yield;
  const random = seededRandom();
  for (let left = Math.max(FEWEST_SHAKES, points.length); left > 0; left--) {
    loop.shake(random);
    do yield;
    while (loop.settle(STOPS_PER_STEP));
    loop.keepShorter();
  }
  const stops = [...loop.stops];
  const start = stops.indexOf(0);
  return [...stops.slice(start), ...stops.slice(0, start)];
}

/**
 * `orderRound`, a little at a time.
 * @param {Point[]} points
 * @returns {Steps<number[]>}
 */
export function* orderInSteps(points) {
  const indexes = points.map((_, index) => index);
  const spots = Object.values(groupBy(indexes, (at) => `${points[at].lat} ${points[at].lon}`));
  const order = yield* searchLoop(spots.map(([index]) => points[index]));
  return order.flatMap((spot) => spots[spot]);
}

/**
 * The indexes of the points in visiting order: a short closed loop that starts at 0. The work done
 * depends on the points alone, so the order is the same every time.
 * @param {Point[]} points
 */
export const orderRound = (points) => finish(orderInSteps(points));
