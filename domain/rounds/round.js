/** @import { Point } from '../tasks/check-in.js' */
/** @import { TaskDetail } from '../tasks/task-schemas.js' */
/** @import { Steps } from './order.js' */
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { isWorked } from '../tasks/arrival.js';
import { distanceM } from '../tasks/check-in.js';
import { isOpen } from '../tasks/task-filter.js';
import { endOfDay, MINUTE, startOfDay } from '../time.js';
import { groupByDoor, isSameDoor, loopLength } from './doors.js';
import { orderInSteps } from './order.js';

/**
 * What is remembered of one day's round. It holds only the ids of tasks.
 * @typedef {{ order: string[], added: string[], start: string | null }} Plan
 *
 * @typedef {object} Stop One door of a round.
 * @property {string} id
 * @property {TaskDetail[]} tasks
 * @property {TaskDetail[]} left the tasks still to do there
 * @property {Point | null} position
 * @property {number | null} time the earliest set time of its tasks on that day
 * @property {number} place in the plan, or Infinity if the plan lacks it
 *
 * @typedef {Stop & { position: Point }} PlacedStop
 */

/** @type {Plan} */
export const NO_PLAN = { order: [], added: [], start: null };

/** @type {(stop: Stop) => stop is PlacedStop} */
export const hasPosition = (stop) => stop.position !== null;

/** @param {Stop} stop */
export const isDone = (stop) => stop.left.length === 0;

/** @param {Stop[]} stops */
export const positionsOf = (stops) => stops.flatMap(({ position }) => position ?? []);

/** @param {Stop[]} stops */
export const lengthOf = (stops) => loopLength(positionsOf(stops));

/**
 * The doors of one person's round, in the plan's order. A door stays once she has worked there.
 * @param {TaskDetail[]} tasks all hers
 * @param {{ day: string, zone: string, plan: Plan }} round
 * @returns {Stop[]}
 */
export function stopsOf(tasks, { day, zone, plan }) {
  const [from, to] = [startOfDay(day, zone), endOfDay(day, zone)];
  const places = new Map(plan.order.map((id, place) => [id, place]));
  const added = new Set(plan.added);
  /** @param {TaskDetail} task */
  const isCalledFor = ({ id, dueAt, returnOn }) =>
    Date.parse(dueAt) <= to || Boolean(returnOn && returnOn <= day) || added.has(id);
  /** @param {TaskDetail} task */
  const isWorkedThatDay = (task) => isWorked(task, from, to);
  /** A day's last minute stands for a date that was given without a time. @param {number} due */
  const isSetTime = (due) => due >= from && due <= to - MINUTE;

  const members = tasks.filter(
    (task) => (isOpen(task) && isCalledFor(task)) || (places.has(task.id) && isWorkedThatDay(task)),
  );
  const stops = groupByDoor(sortBy(members, ['dueAt', 'id'])).map(({ items, position }) => ({
    id: items[0].id,
    tasks: items,
    left: items.filter((task) => isOpen(task) && !isWorkedThatDay(task)),
    position,
    time: items.map(({ dueAt }) => Date.parse(dueAt)).find(isSetTime) ?? null,
    place: Math.min(...items.map(({ id }) => places.get(id) ?? Infinity)),
  }));
  return sortBy(stops, [(stop) => !hasPosition(stop), 'place']);
}

/**
 * Puts a door where it lengthens the loop least, after the doors with an earlier set time and
 * before those with a later one.
 * @param {PlacedStop[]} loop
 * @param {PlacedStop} stop
 * @param {number} fixed how many of the first doors must stay first
 */
function insert(loop, stop, fixed) {
  const { time, position } = stop;
  let best = { at: fixed, detour: Infinity };
  const earlier = loop.findLastIndex((it) => time !== null && it.time !== null && it.time < time);
  for (let at = Math.max(fixed, earlier + 1); at <= loop.length; at++) {
    const [before, after] = [loop[at - 1].position, loop[at % loop.length].position];
    const detour =
      distanceM(before, position) + distanceM(position, after) - distanceM(before, after);
    if (detour < best.detour) best = { at, detour };
    if (time !== null && (loop[at]?.time ?? time) > time) break;
  }
  loop.splice(best.at, 0, stop);
}

/**
 * Moves the doors that have a set time into their order, unless they are in it already.
 * @param {PlacedStop[]} loop
 * @returns {Steps<PlacedStop[]>}
 */
function* keepSetTimes(loop) {
  const timed = loop.slice(1).filter(({ time }) => time !== null);
  const inOrder = sortBy(timed, 'time');
  if (inOrder.every((stop, at) => stop === timed[at])) return loop;
  // Doors that share a time may come in any order, so the largest such group need not move.
  const staying = new Set(maxBy(Object.values(groupBy(timed, 'time')), 'length'));
  const moving = new Set(inOrder.filter((stop) => !staying.has(stop)));
  const result = loop.filter((stop) => !moving.has(stop));
  for (const stop of moving) {
    insert(result, stop, 1);
    yield;
  }
  return result;
}

/**
 * @param {PlacedStop[]} stops the most urgent first
 * @param {string | null} startId a task at the door where she starts
 * @returns {Steps<PlacedStop[]>}
 */
function* shortestLoop(stops, startId) {
  const start =
    stops.find(({ tasks }) => tasks.some(({ id }) => id === startId)) ??
    minBy(stops, ({ time }) => time ?? Infinity);
  if (!start) return [];
  const doors = [start, ...stops.filter((stop) => stop !== start)];
  const order = yield* orderInSteps(doors.map(({ position }) => position));
  const rest = order.slice(1).map((at) => doors[at]);
  const oneWay = yield* keepSetTimes([start, ...rest]);
  const otherWay = yield* keepSetTimes([start, ...rest.reverse()]);
  return lengthOf(otherWay) < lengthOf(oneWay) - 1 ? otherWay : oneWay;
}

/**
 * Gives every task of the round its place. Once she has begun, a new door is slipped in and the
 * others keep their order, unless she has just chosen where to start.
 * @param {Stop[]} stops
 * @param {Plan} plan
 * @returns {Steps<Plan>}
 */
export function* planRound(stops, plan) {
  const placed = stops.filter(hasPosition);
  const done = placed.filter(isDone);
  const loop = placed.filter(({ place }) => place < Infinity);
  const isNew = placed.length > loop.length;
  if (isNew && (done.length === 0 || loop.every(isDone))) {
    const toDo = sortBy(
      placed.filter((stop) => !isDone(stop)),
      [({ left }) => left[0].status === 'blocked', ({ tasks }) => tasks[0].dueAt, 'id'],
    );
    loop.splice(0, Infinity, ...done, ...(yield* shortestLoop(toDo, plan.start)));
  } else {
    const fixed = Math.max(1, loop.findLastIndex(isDone) + 1);
    for (const stop of placed.filter(({ place }) => place === Infinity)) {
      insert(loop, stop, fixed);
      yield;
    }
  }
  const unplaced = sortBy(
    stops.filter((stop) => !hasPosition(stop)),
    ({ time }) => time ?? Infinity,
  );
  return { ...plan, order: taskIdsAt([...loop, ...unplaced]) };
}

/** @param {Stop[]} stops */
export const taskIdsAt = (stops) => stops.flatMap(({ tasks }) => tasks.map(({ id }) => id));

/**
 * The plan with only the doors that are done, so that the rest is ordered afresh from this one.
 * @type {(stops: Stop[], plan: Plan, start: Stop) => Plan}
 */
export const startingAt = (stops, plan, start) => ({
  ...plan,
  order: taskIdsAt(stops.filter(isDone)),
  start: start.id,
});

/**
 * The first door still to do after a task's own, going round; without a task, the first of all.
 * @param {Stop[]} stops
 * @param {Pick<TaskDetail, 'id' | 'address'>} [task]
 */
export function nextStop(stops, task) {
  let here = stops.findIndex(({ tasks }) => tasks.some(({ id }) => id === task?.id));
  if (task && here < 0) {
    here = stops.findIndex(({ tasks }) => isSameDoor(tasks[0].address, task.address));
  }
  const others = [...stops.slice(here + 1), ...stops.slice(0, Math.max(here, 0))];
  return others.find((stop) => !isDone(stop));
}
