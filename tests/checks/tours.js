// Usage: node tests/checks/tours.js FOLDER
// FOLDER has TSPLIB instances, and in shortest.csv the proven length of each one's shortest loop.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { orderRound } from '../../domain/rounds/order.js';
import { readCsv } from '../support/finance.js';

const read = (name) => readFileSync(join(process.argv[2], name), 'utf8');
const instances = readCsv(read('shortest.csv')).map(({ instance, shortest }) => ({
  name: instance,
  shortest: Number(shortest),
  cities: [...read(`${instance}.tsp`).matchAll(/^ *\d+ +(\S+) +(\S+)\s*$/gm)].map((line) =>
    line.slice(1).map(Number),
  ),
}));

/** How much longer than the shortest, in TSPLIB's own rounded distances. */
function excess({ cities, shortest }, { lat, widthKm, first }) {
  const turned = [...cities.slice(first), ...cities.slice(0, first)];
  const degrees = widthKm / 111 / Math.max(...cities.flat());
  const east = degrees / Math.cos((lat * Math.PI) / 180);
  const order = orderRound(turned.map(([x, y]) => ({ lat: lat + y * degrees, lon: 6 + x * east })));
  assert.deepEqual(
    order.toSorted((a, b) => a - b),
    [...cities.keys()],
  );
  const legs = order.map((stop, at) => [turned[stop], turned[order.at(at - 1)]]);
  const length = legs.reduce(
    (sum, [a, b]) => sum + Math.round(Math.hypot(a[0] - b[0], a[1] - b[1])),
    0,
  );
  return 100 * (length / shortest - 1);
}

for (const layout of [
  { lat: 48.7, widthKm: 5, first: 0 },
  { lat: 0, widthKm: 0.3, first: 13 },
  { lat: 33.6, widthKm: 100, first: 29 },
  { lat: -60, widthKm: 20, first: 41 },
]) {
  test(`${layout.widthKm} km wide at latitude ${layout.lat}, rounds average within 2% of the shortest`, (t) => {
    const excesses = instances.map((instance) => excess(instance, layout));
    const mean = excesses.reduce((sum, each) => sum + each) / excesses.length;
    const each = instances.map(({ name }, at) => `${name} ${excesses[at].toFixed(2)}`);
    t.diagnostic(`mean ${mean.toFixed(2)}%: ${each.join(', ')}`);
    assert.ok(mean <= 2);
  });
}
