import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shareByDistrict } from '../../domain/tasks/share-out.js';
import { seededRandom } from '../faults/random.js';

/** `count` cases at one door. Without `north`, the door has no position. */
const door = (name, count, north, east = 0) =>
  Array.from({ length: count }, (_, index) => ({
    id: `${name}/${index}`,
    address: {
      text: `${name} rue des Essais`,
      lat: north === undefined ? null : 48 + north / 1000,
      lon: north === undefined ? null : 6 + east / 1000,
    },
  }));
const people = (count) => Array.from({ length: count }, (_, index) => `agent${index}`);
const doorsOf = ({ caseIds }) => new Set(caseIds.map((id) => id.split('/')[0]));
const loadsOf = (shares) => shares.map(({ caseIds }) => caseIds.length).sort((a, b) => a - b);

test('three villages go to three agents, one each', () => {
  const villages = { a: [0, 0], b: [90, 20], c: [30, 100] };
  const cases = Object.entries(villages).flatMap(([name, [north, east]]) =>
    [0, 1, 2, 3, 4, 5].flatMap((at) => door(name + at, 1, north + at, east + (at % 2))),
  );
  const shares = shareByDistrict(cases, people(3));
  const held = shares.map(({ caseIds }) => [...new Set(caseIds.map((id) => id[0]))].join());
  assert.deepEqual(held.sort(), ['a', 'b', 'c']);
});

test('loads are as even as whole doors allow', () => {
  const loads = (sizes, count) =>
    loadsOf(
      shareByDistrict(
        sizes.flatMap((size, at) => door(at, size, at)),
        people(count),
      ),
    );
  assert.deepEqual(loads([1, 1, 5, 1, 1, 1], 2), [5, 5]);
  assert.deepEqual(loads([3, 3, 2, 2], 2), [5, 5]);
  assert.deepEqual(loads([1, 9, 1, 1, 1], 3), [2, 2, 9]);
  assert.deepEqual(loads([4], 3), [4]);
});

test('every case goes to one person, no door is split, and the order of the list is of no account', () => {
  const random = seededRandom(1);
  for (let trial = 0; trial < 30; trial++) {
    const count = 2 + random.below(6);
    const cases = Array.from({ length: 20 + random.below(60) }, (_, at) => {
      const north = random.chance(trial === 0 ? 1 : 0.1) ? undefined : at;
      return door(at, random.chance(0.15) ? 2 + random.below(2) : 1, north, random.below(90));
    }).flat();
    const shares = shareByDistrict(cases, people(count));
    assert.deepEqual(
      shares.flatMap(({ caseIds }) => caseIds).sort(),
      cases.map(({ id }) => id).sort(),
    );
    const doors = shares.flatMap((share) => [...doorsOf(share)]);
    assert.equal(new Set(doors).size, doors.length);
    const loads = loadsOf(shares);
    assert.ok(loads.length === count && loads.at(-1) - loads[0] <= 1, `${loads}`);
    assert.deepEqual(shareByDistrict(cases.toReversed(), people(count)), shares);
  }
});
