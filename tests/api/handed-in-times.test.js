import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DEFAULT_ROLES } from '../../domain/accounts/default-roles.js';
import { openOffice } from '../support/office.js';
import { paidVisit } from '../support/payments.js';

const office = await openOffice({ startAt: '2027-03-10T09:00:00Z' });
after(() => office.close());
const [manager, admin] = [office.as('manager'), office.as('admin')];

/** Her task is made on 23 March. She hands in a paid visit on the 24th, which is filed on the 25th. */
async function handInAndFile(capturedAt, { isTaskLost }) {
  office.clock.set('2027-03-23T09:00:00Z');
  const name = `agent-${randomUUID().slice(0, 8)}`;
  const agent = await office.addPerson(name, DEFAULT_ROLES.agent.permissions);
  const task = await office.newTask({ assignee: name });

  office.clock.set('2027-03-24T09:00:00Z');
  await admin.ok.patch(`/users/${agent.id}`, { active: false });
  await agent.ok.post('/hand-in/entries', {
    key: randomUUID(),
    taskId: isTaskLost ? randomUUID() : task.id,
    caseReference: task.caseReference,
    taskType: task.type,
    kind: 'visit',
    body: paidVisit({}, { capturedAt, clockOffsetMs: 0 }),
  });

  office.clock.set('2027-03-25T09:00:00Z');
  const [record] = (await manager.ok.get('/held-records')).items;
  await manager.ok.post(`/held-records/${record.id}/file`, { taskId: task.id, entryCount: 1 });
  const [line] = (await manager.ok.get(`/finance/lines?caseId=${task.caseId}`)).items;
  return { timeUnconfirmed: record.entries[0].timeUnconfirmed, bookedOn: line.date };
}

test('a leaver’s visit that is older than its task is unconfirmed, and its payment is booked on the day of arrival', async () => {
  assert.deepEqual(await handInAndFile('2027-03-22T09:00:00Z', { isTaskLost: false }), {
    timeUnconfirmed: true,
    bookedOn: '2027-03-24',
  });
});

test('so is one for a task that the server has lost, if it is older than the council', async () => {
  assert.deepEqual(await handInAndFile('2001-01-01T00:05:00Z', { isTaskLost: true }), {
    timeUnconfirmed: true,
    bookedOn: '2027-03-24',
  });
});

test('a visit keeps its day when its lost task has been made again since', async () => {
  assert.deepEqual(await handInAndFile('2027-03-22T09:00:00Z', { isTaskLost: true }), {
    timeUnconfirmed: false,
    bookedOn: '2027-03-22',
  });
});
