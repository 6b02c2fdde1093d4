import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openOffice } from '../support/office.js';
import { caseBody, DOOR, metresFromDoor } from '../support/records.js';

let office;
before(async () => (office = await openOffice({ env: { STADIA_API_KEY: 'made-up-key' } })));
after(() => office.close());

const read = (name, { id }) => office.as(name).ok.get(`/cases/${id}`);
const patch = (name, { id, version }, changes) =>
  office.as(name).patch(`/cases/${id}`, { version, ...changes });

async function change(name, record, changes) {
  const { status, body } = await patch(name, record, changes);
  assert.equal(status, 200, body.message);
  return body;
}

test('Two secretaries who race for one reference leave one case and one clear error', async () => {
  const answers = await Promise.all(
    ['Race-1', ' rACE-1 '].map((reference) =>
      office.as('secretary').post('/cases', caseBody({ reference })),
    ),
  );
  const [winner, loser] = answers.sort((a, b) => a.status - b.status);
  assert.equal(winner.status, 200);
  assertRefused(loser, 422, 'reference_taken');
  assert.equal(loser.body.field, 'reference');
  const renamed = await patch('secretary', await office.newCase(), { reference: 'RACE-1' });
  assertRefused(renamed, 422, 'reference_taken');
  await office.newCase({ reference: 'Race-1' }, 'other');
});

test('A mistake in a case is refused with its field and cause', async () => {
  const record = await office.newCase();
  for (const [mistake, field, code] of [
    [{ reference: 'AB' }, 'reference', 'too_short'],
    [{ reference: 'A'.repeat(31) }, 'reference', 'too_long'],
    [{ debtorName: ' ' }, 'debtorName', 'required'],
    [{ amountDue: '-1' }, 'amountDue', 'amount_negative'],
    [{ amountDue: '1.005' }, 'amountDue', 'amount_decimals'],
    [{ address: { text: 'Somewhere' } }, 'address.unverifiedReason', 'unverified_reason_required'],
    [{ address: { text: 'Somewhere', verified: true } }, 'address.lat', 'coordinates_required'],
  ]) {
    const created = await office.as('secretary').post('/cases', caseBody(mistake));
    for (const { status, body } of [created, await patch('secretary', record, mistake)])
      assert.deepEqual([status, body.field, body.code], [422, field, code]);
  }
});

test('An edit changes what it names, and the history says who changed what', async () => {
  const record = await office.newCase();
  const edited = await change('secretary', record, { debtorName: 'Nora Petit', amountDue: '9,5' });
  assert.deepEqual([edited.court, edited.version], [record.court, 2]);
  assert.equal(edited.history[0].user.id, office.people.secretary.id);
  assert.deepEqual(edited.history[0].changes, [
    { field: 'debtorName', from: 'Hélène Lefèvre', to: 'Nora Petit', restricted: false },
    { field: 'amountDue', from: '1250.50', to: '9.50', restricted: false },
  ]);
  assert.doesNotMatch(JSON.stringify(await read('admin', record)), /Lefèvre|Petit|1250\.50|"9\.50/);
});

test('Of two edits to one version, the second is a conflict', async () => {
  const record = await office.newCase();
  const answers = await Promise.all(
    ['secretary', 'manager'].map((name) => patch(name, record, { court: `Court of ${name}` })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('An editor who may not see parties can neither change nor guess them', async () => {
  await office.addPerson('typist', ['case.create', 'case.view_all']);
  const address = { text: '2 rue Neuve', verified: false, unverifiedReason: 'Ask Mrs Lefèvre' };
  const record = await office.newCase({ address });
  const shown = await read('typist', record);
  for (const guess of ['Hélène Lefèvre', 'Someone Else'])
    assert.deepEqual(await change('typist', shown, { debtorName: guess, amountDue: '1' }), shown);

  await change('typist', shown, { ...shown, court: 'Tribunal de Metz' });
  const saved = await read('secretary', record);
  assert.deepEqual(
    [saved.court, saved.debtorName, saved.amountDue, saved.address],
    ['Tribunal de Metz', 'Hélène Lefèvre', '1250.50', record.address],
  );
});

test('A passed check-in survives a save with the same address, but not a move', async () => {
  const record = await office.newCase();
  const task = await office.newTask({ caseId: record.id, requiresLocation: true });
  await office.as('agent').ok.post('/location-checks', { taskId: task.id, ...DOOR, accuracyM: 9 });
  const isVoided = async () =>
    (await office.as('agent').ok.get(`/tasks/${task.id}`)).events.at(-1).check.voided;

  const edited = await change('secretary', record, { address: record.address, court: 'Metz' });
  assert.equal(await isVoided(), false);
  const address = { text: '8 rue Lointaine', ...metresFromDoor(900), verified: true };
  const moved = await change('secretary', edited, { address });
  assert.equal(await isVoided(), true);
  assert.equal(moved.history[0].changes[0].to, '8 rue Lointaine');
});

test('A case shows each reader the tasks that they may see, with their visits', async () => {
  const record = await office.newCase();
  const task = await office.advance(await office.newTask({ caseId: record.id }), ['in_progress']);
  await office.newTask({ caseId: record.id, assignee: 'agent2' });
  const visit = { outcome: 'handed_to_other', recipientName: 'Léo', recipientCapacity: 'Son' };
  await office.as('agent').ok.post(`/tasks/${task.id}/visits`, visit);

  const recipients = async (name) =>
    (await read(name, record)).tasks.map(({ visits }) => visits.map((v) => v.visit.recipientName));
  assert.deepEqual(await recipients('manager'), [['Léo'], []]);
  assert.deepEqual(await recipients('agent'), [['Léo']]);
  assert.deepEqual(await recipients('admin'), [[null], []]);
  assert.deepEqual(await recipients('secretary'), []);
  for (const stranger of ['both', 'other']) {
    assertRefused(await office.as(stranger).get(`/cases/${record.id}`), 404, 'not_found');
    assert.deepEqual((await office.as(stranger).ok.get(`/cases?ids=${record.id}`)).items, []);
  }
  const chosen = await office.as('manager').ok.get(`/cases?ids=${record.id},${randomUUID()}`);
  assert.deepEqual(
    chosen.items.map(({ id }) => id),
    [record.id],
  );
});

test('Closing over unfinished tasks needs a reason, and takes them off the open lists until it reopens', async () => {
  const task = await office.advance(await office.newTask(), ['in_progress']);
  const record = await read('manager', { id: task.caseId });
  const openTasks = async () =>
    (await office.as('agent').ok.get(`/tasks?due=open&caseId=${record.id}`)).items.length;

  assertRefused(
    await patch('manager', record, { status: 'closed' }),
    422,
    'closing_needs_a_reason',
  );
  const closed = await change('manager', record, { status: 'closed', reason: 'Paid by Lefèvre' });
  assert.deepEqual([closed.tasks[0].status, await openTasks()], ['in_progress', 0]);
  const [entry] = (await read('admin', record)).history;
  assert.deepEqual([entry.toStatus, entry.note, entry.restricted], ['closed', null, true]);

  const reopened = await change('manager', closed, { status: 'open' });
  assert.deepEqual([reopened.status, await openTasks()], ['in_progress', 1]);
});

test('An archived case is read-only until it is reopened', async () => {
  const closed = await change('manager', await office.newCase(), { status: 'closed' });
  const archived = await change('manager', closed, { status: 'archived' });
  assertRefused(await patch('secretary', archived, { court: 'Metz' }), 422, 'case_archived');
  assertRefused(await patch('manager', archived, { status: 'closed' }), 422, 'case_archived');
  const reopened = await change('manager', archived, { status: 'open' });
  assert.equal((await change('secretary', reopened, { court: 'Metz' })).status, 'open');
});

test('Editing and closing each need their own permission', async () => {
  const record = await office.newCase();
  assertRefused(await patch('secretary', record, { status: 'closed' }), 403, 'forbidden');
  assertRefused(await patch('admin', record, { court: 'Metz' }), 403, 'forbidden');
  assertRefused(await patch('other', record, { court: 'Metz' }), 404, 'not_found');
});

test("Only case editors are given the geocoder's key", async () => {
  assert.equal((await office.as('secretary').ok.get('/geocoder')).apiKey, 'made-up-key');
  assertRefused(await office.as('agent').get('/geocoder'), 403, 'forbidden');
  assert.equal((await office.nobody.get('/geocoder')).status, 401);
});
