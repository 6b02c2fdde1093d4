import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupByDoor, isSameDoor, loopLength } from '../../domain/rounds/doors.js';
import { finish, orderInSteps, orderRound } from '../../domain/rounds/order.js';
import * as round from '../../domain/rounds/round.js';
import { seededRandom } from '../faults/random.js';

const DAY = '2027-03-10';
const END = '2027-03-10T22:59:59.999Z';
const at = (north, east) => ({ lat: 48 + north / 1000, lon: 6 + east / 1000 });
const place = (text, position = { lat: null, lon: null }, approximate = false) => ({
  text,
  ...position,
  approximate,
});
const scatter = (random, count, span = 1000) =>
  Array.from({ length: count }, () => at(random.below(span) / 100, random.below(span) / 100));
const lengthIn = (points, order) => loopLength(order.map((index) => points[index]));

test('a door is one exact position, or one written address that is not pinned in two places', () => {
  const door = place('3 rue de l’Église, Nancy', at(0, 0));
  assert.ok(isSameDoor(door, place('Bât. B, 3 rue de l’Église', at(0, 0))));
  assert.ok(isSameDoor(door, place("3, RUE DE L'EGLISE  NANCY")));
  assert.ok(isSameDoor(door, place(door.text, at(0.2, 0))));
  assert.ok(!isSameDoor(door, place(door.text, at(5, 0))));
  assert.ok(!isSameDoor(door, place('5 rue de l’Église, Nancy', at(0.1, 0))));
  assert.ok(!isSameDoor(place('3 rue A', at(0, 0), true), place('5 rue A', at(0, 0), true)));
  assert.ok(!isSameDoor(place('3 rue A'), place('5 rue A')));
  const addresses = [place('Bât. B'), door, place('Bât. B', at(0, 0))];
  assert.deepEqual(
    groupByDoor(addresses.map((address) => ({ address }))).map(({ position }) => position),
    [at(0, 0)],
  );
});

test('any points, repeated or not, are each visited once, from the first, the same way every time', () => {
  const random = seededRandom(1);
  for (const count of [0, 1, 2, 3, 4, 5, 6, 7, 20, 120]) {
    for (const span of [1, 3, 1000]) {
      const points = scatter(random, count, span);
      const order = orderRound(points);
      assert.deepEqual(
        order.toSorted((a, b) => a - b),
        [...points.keys()],
      );
      assert.equal(order[0] ?? 0, 0);
      assert.deepEqual(orderRound(points), order);
    }
  }
});

test('a small round is the shortest there is', () => {
  const orders = (left) =>
    left.length === 0
      ? [[]]
      : left.flatMap((next) => orders(left.filter((it) => it !== next)).map((o) => [next, ...o]));
  const random = seededRandom(2);
  for (let trial = 0; trial < 20; trial++) {
    const points = scatter(random, 4 + (trial % 5));
    const all = orders([...points.keys()].slice(1)).map((order) => lengthIn(points, [0, ...order]));
    assert.ok(lengthIn(points, orderRound(points)) < Math.min(...all) + 0.01);
  }
});

test('doors on a ring are gone round, in a courtyard, over a country or across the date line', () => {
  for (const [lon, radius] of [
    [6, 0.0001],
    [6, 4],
    [180, 0.5],
  ]) {
    const ring = Array.from({ length: 60 }, (_, step) => ({
      lat: -17 + radius * Math.sin((step * Math.PI) / 30),
      lon: ((lon + radius * Math.cos((step * Math.PI) / 30) + 180) % 360) - 180,
    }));
    const mixed = Array.from({ length: 90 }, (_, step) => ring[(step * 23) % 60]);
    assert.ok(lengthIn(mixed, orderRound(mixed)) < loopLength(ring) * 1.0001);
  }
});

test('five hundred doors are ordered in thousands of small steps', () => {
  assert.ok([...orderInSteps(scatter(seededRandom(3), 500))].length > 2000);
});

const task = (id, position, more) => ({
  id,
  address: place(`door ${id}`, position),
  status: 'assigned',
  caseStatus: 'open',
  dueAt: END,
  events: [],
  ...more,
});
const visited = (it) => ({ ...it, events: [{ kind: 'visit', at: `${DAY}T09:00:00Z` }] });
const stopsOf = (tasks, plan) => round.stopsOf(tasks, { day: DAY, zone: 'Europe/Paris', plan });
const planned = (tasks, plan = round.NO_PLAN) =>
  finish(round.planRound(stopsOf(tasks, plan), plan));
const square = [task('a', at(0, 0)), task('b', at(9, 9)), task('c', at(0, 9)), task('d', at(9, 0))];

test('a round has what is overdue, due, to be returned to or added, and unplaced doors come last', () => {
  const later = { dueAt: '2027-03-20T10:00:00Z' };
  const tasks = [
    task('unplaced', undefined, { dueAt: '2027-03-01T10:00:00Z' }),
    task('overdue', at(0, 0), { dueAt: '2027-03-02T10:00:00Z' }),
    task('due', at(0, 1)),
    task('return', at(0, 2), { ...later, returnOn: DAY }),
    task('added', at(0, 3), later),
    task('later', at(0, 4), { ...later, returnOn: '2027-03-11' }),
    task('finished', at(0, 5), { status: 'done' }),
    task('closed', at(0, 6), { caseStatus: 'closed' }),
  ];
  const { order } = planned(tasks, { ...round.NO_PLAN, added: ['added'] });
  assert.deepEqual(order.toSorted(), ['added', 'due', 'overdue', 'return', 'unplaced']);
  assert.deepEqual([order[0], order.at(-1)], ['overdue', 'unplaced']);
});

test('tasks with a set time keep their order', () => {
  const random = seededRandom(4);
  for (let trial = 0; trial < 20; trial++) {
    const tasks = scatter(random, 15).map((position, index) =>
      task(`t${index}`, position, index < 7 && { dueAt: `${DAY}T1${random.below(5)}:00:00Z` }),
    );
    const stops = stopsOf(tasks, planned(tasks));
    const times = stops.flatMap(({ time }) => time ?? []);
    assert.equal(times.length, 7);
    assert.deepEqual(times, times.toSorted());
  }
});

test('the order holds as doors are done, and a new door is slipped in after them', () => {
  const plan = planned(square);
  const [first, second, third, fourth] = plan.order;
  assert.deepEqual([first, third], ['a', 'b']);
  const begun = square.map((it) => ([first, second].includes(it.id) ? visited(it) : it));
  begun[0].status = 'done';
  const stops = stopsOf(begun, plan);
  assert.deepEqual(round.taskIdsAt(stops), plan.order);
  assert.equal(round.nextStop(stops).id, third);
  assert.equal(round.nextStop(stops, stops[3].tasks[0]).id, third);
  const { order } = planned([...begun, task('new', at(0.1, 0.1))], plan);
  assert.deepEqual(order, [first, second, third, fourth, 'new']);
});

test('she chooses the door where she starts, also after some are done', () => {
  const tasks = [visited(square[0]), ...square.slice(1)];
  const plan = planned(square);
  const stops = stopsOf(tasks, plan);
  const { order } = planned(tasks, round.startingAt(stops, plan, stops[2]));
  assert.deepEqual(order.slice(0, 2), ['a', 'b']);
});
