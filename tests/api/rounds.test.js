import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { filesToKeep } from '../../domain/cases/attachment-rules.js';
import { shareByDistrict } from '../../domain/tasks/share-out.js';
import { openOffice } from '../support/office.js';
import { metresFromDoor } from '../support/records.js';
import { fileForm, PDF_BYTES } from '../support/uploads.js';

const office = await openOffice();
after(() => office.close());
const [manager, secretary] = [office.as('manager'), office.as('secretary')];

async function shareOutSix(more) {
  const cases = [];
  for (const metres of [0, 5000, 40, 5040, 0, 5080]) {
    const address = { text: `${metres} rue des Essais`, ...metresFromDoor(metres), verified: true };
    cases.push(await office.newCase({ address }));
  }
  const assigneeIds = [office.as('agent2').id, office.as('both').id];
  const caseIds = cases.map(({ id }) => id);
  const terms = { type: 'service', dueAt: '2199-01-01', ...more };
  await manager.ok.post('/tasks/bulk', { caseIds, assigneeIds, ...terms });
  const { items } = await manager.ok.get('/tasks?scope=office');
  const holders = caseIds.map((id) => items.find(({ caseId }) => caseId === id).assigneeId);
  return { cases, assigneeIds, holders };
}

test('by district, each agent gets one end of town, as the form’s preview says', async () => {
  const { cases, assigneeIds, holders } = await shareOutSix({ share: 'district' });
  const [south, north] = holders;
  assert.notEqual(south, north);
  assert.deepEqual(holders, [south, north, south, north, south, north]);
  const preview = shareByDistrict(cases, assigneeIds);
  assert.deepEqual(
    cases.map(({ id }) => preview.find(({ caseIds }) => caseIds.includes(id)).assigneeId),
    holders,
  );
});

test('a caller that names no rule shares in list order', async () => {
  const { assigneeIds, holders } = await shareOutSix();
  const [first, second] = assigneeIds;
  assert.deepEqual(holders, [first, first, first, second, second, second]);
});

async function taskWithAct(name, terms) {
  const task = await office.newTask(terms);
  await secretary.ok.post(`/cases/${task.caseId}/attachments`, fileForm(PDF_BYTES, name));
  return task;
}
const toKeep = async (name) =>
  (await office.as(name).ok.get('/offline/attachments')).items.map((file) => file.name);

test('a phone is told the files of its owner’s open tasks, the most urgent first, and only once', async () => {
  const later = await taskWithAct('later.pdf', { dueAt: '2199-02-01' });
  const sooner = await taskWithAct('sooner.pdf', { dueAt: '2199-01-01' });
  await taskWithAct('colleague.pdf', { assignee: 'agent2' });
  assert.deepEqual(await toKeep('agent'), ['sooner.pdf', 'later.pdf']);
  assert.deepEqual(await toKeep('manager'), []);

  const agent = office.as('agent');
  const { digest } = await agent.ok.get('/offline/attachments');
  assert.deepEqual(await agent.ok.get(`/offline/attachments?have=${digest}`), { digest });

  await office.advance(sooner, ['in_progress', 'done']);
  assert.equal((await agent.ok.get(`/offline/attachments?have=${digest}`)).items.length, 1);
  await manager.ok.patch(`/tasks/${later.id}`, { version: later.version, assigneeId: manager.id });
  assert.deepEqual(await toKeep('agent'), []);
});

test('someone who may not see the parties is told of no colleague’s file', async () => {
  await office.addPerson('runner', []);
  await taskWithAct('act.pdf', { assignee: 'runner' });
  assert.deepEqual(await toKeep('runner'), []);
});

test('files are kept in order until the room is used, and a photo counts as its small copy', () => {
  const file = (id, size, visitId = null) => ({ id, size: size * 2 ** 20, visitId });
  const files = [
    file('a', 9),
    file('b', 9),
    file('c', 9),
    file('d', 9, randomUUID()),
    file('e', 1),
  ];
  assert.deepEqual(
    filesToKeep(files, 20 * 2 ** 20).map(({ id }) => id),
    ['a', 'b', 'd', 'e'],
  );
});
