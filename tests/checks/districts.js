// Usage: node tests/checks/districts.js FILE
// FILE is an extract of the Base Adresse Nationale. It gives one case for each address.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import { loopLength } from '../../domain/rounds/doors.js';
import { orderRound } from '../../domain/rounds/order.js';
import { shareByDistrict, shareOut } from '../../domain/tasks/share-out.js';

const AGENTS = ['a', 'b', 'c'];
const cases = Papa.parse(readFileSync(process.argv[2], 'utf8'), {
  header: true,
  skipEmptyLines: true,
}).data.map((row) => ({
  id: row.id,
  address: {
    text: `${row.numero}${row.rep} ${row.nom_voie}, ${row.code_post} ${row.nom_commune}`,
    lat: Number(row.lat),
    lon: Number(row.lon),
  },
}));
const addresses = new Map(cases.map(({ id, address }) => [id, address]));

/** Each agent takes her own shortest loop. */
function kilometres(shares) {
  const loops = shares.map(({ caseIds }) => {
    const points = caseIds.map((id) => addresses.get(id));
    return loopLength(orderRound(points).map((index) => points[index]));
  });
  return loops.reduce((sum, metres) => sum + metres) / 1000;
}

test('three agents walk less by district than in list order, with even loads', (t) => {
  const districts = shareByDistrict(cases, AGENTS);
  const loads = districts.map(({ caseIds }) => caseIds.length);
  const ids = [...addresses.keys()];
  const byDistrict = kilometres(districts);
  const inListOrder = kilometres(shareOut(ids, AGENTS));
  // The file lists whole streets together, which a client's list of debtors does not.
  const mixed = ids.map((_, at) => ids[(at * 7919) % ids.length]);
  t.diagnostic(`by district: ${byDistrict.toFixed(2)} km, with ${loads.join(', ')} cases`);
  t.diagnostic(`in list order: ${inListOrder.toFixed(2)} km`);
  t.diagnostic(
    `in the order of a mixed list: ${kilometres(shareOut(mixed, AGENTS)).toFixed(2)} km`,
  );
  assert.ok(byDistrict < inListOrder);
  assert.ok(Math.max(...loads) - Math.min(...loads) <= 1);
});
