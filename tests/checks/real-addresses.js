// Usage: node tests/checks/real-addresses.js FILE
// FILE is an extract of the Base Adresse Nationale. Its x and y, in Lambert-93 metres, give each
// distance a second time without any of our code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { readCsv } from '../support/finance.js';
import { openOffice } from '../support/office.js';

const doors = readCsv(readFileSync(process.argv[2]), ';').map((row) => ({
  text: `${row.numero}${row.rep} ${row.nom_voie}, ${row.code_post} ${row.nom_commune}`,
  position: { lat: Number(row.lat), lon: Number(row.lon) },
  x: Number(row.x),
  y: Number(row.y),
}));
const office = await openOffice();
after(office.close);
const [agent, manager] = [office.as('agent'), office.as('manager')];

test("from one door to each of the others, the whole flow agrees with the file's own metres", async (t) => {
  const [standing, ...others] = doors;
  const tally = { passed: 0, failed: 0, onTheLimit: 0 };
  for (const door of others) {
    const record = await office.newCase({
      address: { text: door.text, ...door.position, verified: true },
    });
    await office.newTask({ caseId: record.id, requiresLocation: true });
    const { items } = await agent.ok.get(`/tasks?q=${record.reference}`);
    const task = await office.advance(items[0], ['in_progress']);
    const check = await agent.ok.post('/location-checks', {
      taskId: task.id,
      ...standing.position,
      accuracyM: 10,
    });
    const done = await agent.patch(`/tasks/${task.id}`, { version: task.version, status: 'done' });

    const metres = Math.hypot(door.x - standing.x, door.y - standing.y);
    if (Math.abs(metres - 200) <= 2) {
      tally.onTheLimit += 1;
      continue;
    }
    const near = metres < 200;
    assert.equal(check.passed, near, `${door.text}: ${metres} m, measured ${check.distanceM} m`);
    if (!near) assertRefused(done, 422, 'check_in_required');
    const { status, events } = await manager.ok.get(`/tasks/${task.id}`);
    assert.deepEqual(
      [status, events.at(-1).kind],
      near ? ['done', 'status'] : ['in_progress', 'not_applied'],
    );
    tally[near ? 'passed' : 'failed'] += 1;
  }
  t.diagnostic(JSON.stringify(tally));
  assert.ok(tally.passed > 0 && tally.failed > 0);
});
