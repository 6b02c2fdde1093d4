import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, toIso } from '../../domain/time.js';
import { openOffice } from '../support/office.js';
import { phoneOf } from '../support/phone.js';
import { metresFromDoor } from '../support/records.js';

const office = await openOffice({ startAt: '2027-03-05T09:00:00Z' });
after(() => office.close());
const manager = office.as('manager');
const { clock } = office;

const latestEvent = async ({ id }) => (await manager.ok.get(`/tasks/${id}`)).events.at(-1);

test('a phone that missed a move checks in at the door it held', async () => {
  const task = await office.newTask({ requiresLocation: true });
  const phone = await phoneOf(office, 'agent');
  await manager.ok.post(`/tasks/${task.id}/position`, { ...metresFromDoor(2600), reason: 'Moved' });
  clock.advance(HOUR);
  const fix = { ...metresFromDoor(50), accuracyM: 15 };
  await phone.record.checkIn({ task: phone.view(task.id), fix });
  await phone.sendFieldWork();

  const { passed, distanceM, voided } = (await latestEvent(task)).check;
  assert.deepEqual([passed, Math.round(distanceM), voided], [true, 50, true]);
});

test('a phone that is three hours slow, and is set right before sending, keeps the true time', async () => {
  const task = await office.newTask();
  const phone = await phoneOf(office, 'agent');
  phone.clockError = -3 * HOUR;
  await phone.fetchAhead();
  clock.advance(4 * HOUR);
  const tappedAt = toIso(clock.now());
  await phone.record.addNote({ task: phone.view(task.id), note: 'Shutters closed.' });
  phone.clockError = 0;
  clock.advance(HOUR);
  await phone.sendFieldWork();

  const { at, timeUnconfirmed } = await latestEvent(task);
  assert.deepEqual([at, timeUnconfirmed], [tappedAt, true]);
});

test('slow requests and slow answers do not shift a tap', async () => {
  const task = await office.newTask();
  const phone = await phoneOf(office, 'agent');
  phone.intercept = async (_request, pass) => {
    clock.advance(6_000);
    const answer = await pass();
    clock.advance(7_000);
    return answer;
  };
  await phone.fetchAhead();
  const tappedAt = toIso(clock.now());
  await phone.record.addNote({ task: phone.view(task.id), note: 'Shutters closed.' });
  await phone.sendFieldWork();

  const { at, timeUnconfirmed } = await latestEvent(task);
  assert.deepEqual([at, timeUnconfirmed], [tappedAt, false]);
});
