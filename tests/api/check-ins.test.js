import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, toIso } from '../../domain/time.js';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { DOOR, metresFromDoor } from '../support/records.js';

const office = await openOffice({ startAt: '2027-03-01T08:00:00Z' });
after(office.close);
const [agent, manager] = [office.as('agent'), office.as('manager')];
const { clock } = office;

const startedTask = async (changes) =>
  office.advance(await office.newTask({ requiresLocation: true, ...changes }), ['in_progress']);
const checkIn = (task, fix, who = agent) =>
  who.ok.post('/location-checks', { taskId: task.id, ...DOOR, accuracyM: 20, ...fix });
const finish = (task, body) =>
  agent.patch(`/tasks/${task.id}`, { version: task.version, status: 'done', ...body });

test('a check passes up to 200 m and 100 m of accuracy, and every check is kept', async () => {
  const task = await startedTask();
  const fixes = [
    [metresFromDoor(200), null],
    [metresFromDoor(200.02), 'too_far'],
    [{ accuracyM: 100 }, null],
    [{ accuracyM: 100.01 }, 'inaccurate'],
    [{ accuracyM: 0 }, null],
    [{ accuracyM: null }, 'inaccurate'],
    [{ accuracyM: undefined }, 'inaccurate'],
    [{ accuracyM: -1 }, 'inaccurate'],
    [{ mocked: true }, 'mocked'],
    [{ ...metresFromDoor(500), passed: true, distanceM: 1 }, 'too_far'],
  ];
  for (const [fix, failure] of fixes) {
    const check = await checkIn(task, fix);
    assert.deepEqual(
      [check.passed, check.failure],
      [failure === null, failure],
      JSON.stringify(fix),
    );
  }
  const { events } = await manager.ok.get(`/tasks/${task.id}`);
  assert.deepEqual(
    events.slice(2).map(({ check }) => check.failure),
    fixes.map(([, failure]) => failure),
  );
});

test("Done needs a pass, and it must be the finishing person's own", async () => {
  const task = await startedTask();
  await checkIn(task, metresFromDoor(500));
  await checkIn(task, {}, manager);
  assertRefused(await finish(task), 422, 'check_in_required');
  await checkIn(task, metresFromDoor(50));
  assert.equal((await finish(task)).body.status, 'done');
});

test('a pass lasts 24 hours to the millisecond', async () => {
  const [inTime, late] = [await startedTask(), await startedTask()];
  await Promise.all([checkIn(inTime), checkIn(late)]);
  clock.advance(24 * HOUR);
  assert.equal((await finish(inTime)).status, 200);
  clock.advance(1);
  assertRefused(await finish(late), 422, 'check_in_required');
});

test('the 24 hours run to the tap on Done, not to its arrival', async () => {
  const task = await startedTask();
  const visited = clock.now() + HOUR;
  clock.advance(3 * DAY);
  await checkIn(task, { capturedAt: toIso(visited) });
  assertRefused(
    await finish(task, { capturedAt: toIso(visited + 25 * HOUR) }),
    422,
    'check_in_required',
  );
  assertRefused(
    await finish(task, { capturedAt: toIso(visited - HOUR / 2) }),
    422,
    'check_in_required',
  );
  assert.equal((await finish(task, { capturedAt: toIso(visited + HOUR) })).status, 200);
});

test('no check passes at an address that has no position, until a manager gives it one', async () => {
  const address = { text: 'Somewhere', verified: false, unverifiedReason: 'New estate' };
  const task = await startedTask({ caseId: (await office.newCase({ address })).id });
  assert.equal((await checkIn(task)).failure, 'no_position');
  await manager.ok.post(`/tasks/${task.id}/position`, {
    ...DOOR,
    reason: 'Seen on the land register',
  });
  assert.equal((await checkIn(task)).passed, true);
  assert.equal((await finish(task)).status, 200);
});

test('moving an address voids its passes, and finished tasks keep the address they had', async () => {
  const finished = await startedTask();
  const open = await startedTask({ caseId: finished.caseId });
  await Promise.all([checkIn(finished), checkIn(open)]);
  await finish(finished);
  const moved = metresFromDoor(100);
  await manager.ok.post(`/tasks/${open.id}/position`, {
    ...moved,
    reason: 'The door is at the back',
  });

  assertRefused(await finish(open), 422, 'check_in_required');
  assert.equal((await manager.ok.get(`/tasks/${open.id}`)).address.lat, moved.lat);
  assert.equal((await manager.ok.get(`/cases/${open.caseId}`)).address.lat, moved.lat);
  const kept = await manager.ok.get(`/tasks/${finished.id}`);
  assert.deepEqual([kept.address.lat, kept.events[2].check.voided], [DOOR.lat, false]);
});

test('a check that arrives after its address moved is judged where it stood, and is void', async () => {
  const task = await startedTask();
  const moveBy = (metres) =>
    manager.ok.post(`/tasks/${task.id}/position`, { ...metresFromDoor(metres), reason: 'Moved' });
  clock.advance(HOUR);
  const capturedAt = toIso(clock.now());
  for (const metres of [2600, 5000]) {
    clock.advance(HOUR);
    await moveBy(metres);
  }
  const verdictOf = async (fix) => {
    const { passed, distanceM, voided } = await checkIn(task, fix);
    return [passed, Math.round(distanceM), voided];
  };
  assert.deepEqual(await verdictOf({ ...metresFromDoor(50), door: DOOR }), [true, 50, true]);
  assert.deepEqual(await verdictOf({ ...metresFromDoor(50), capturedAt }), [true, 50, true]);
  assert.deepEqual(await verdictOf({ ...metresFromDoor(300), door: DOOR }), [false, 300, true]);
  assertRefused(await finish(task), 422, 'check_in_required');

  const door = metresFromDoor(5000);
  assert.deepEqual(await verdictOf({ ...door, door }), [true, 0, false]);
  assert.equal((await finish(task)).status, 200);
});

test('a manager lifts the requirement with a reason, which is audited, and a waiting Done applies', async () => {
  const task = await startedTask();
  const path = `/tasks/${task.id}/lift-location`;
  assertRefused(await agent.post(path, { reason: 'No signal inside' }), 403, 'forbidden');
  assertRefused(await manager.post(path, {}), 422, 'required');
  await manager.ok.post(path, { reason: 'No signal inside' });
  assert.equal((await finish(task)).status, 200);
  const entries = await office.db
    .selectFrom('audit_log')
    .select(['action', 'note'])
    .where('targetId', '=', task.id)
    .execute();
  assert.deepEqual(entries, [{ action: 'task.location_lifted', note: 'No signal inside' }]);
});

test('where an agent stood is shown to them and to managers only', async () => {
  const task = await startedTask();
  await checkIn(task);
  const observer = await office.addPerson('observer', ['task.view_all']);
  const latitudeFor = async (who) =>
    (await who.ok.get(`/tasks/${task.id}`)).events.at(-1).check.lat;
  assert.deepEqual(await Promise.all([agent, manager, observer].map(latitudeFor)), [
    DOOR.lat,
    DOOR.lat,
    null,
  ]);
});
