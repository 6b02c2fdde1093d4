import { act } from '@testing-library/react-native';
import { HOUR, MINUTE } from '../../domain/time.js';
import { metresFromDoor } from '../support/records.js';
import { office, phone, press, savedOnPhone, screen, type } from '../support/screens/app';
import { checkIn, openTask, serverRecords, startedTask } from '../support/screens/tasks';

async function openAndLoseSignal(task) {
  await openTask(task);
  await savedOnPhone(task.id);
  await act(async () => phone.goOffline());
}

test('a check-in made offline at 50 m stays true when the office moves the address, and no longer counts', async () => {
  const task = await startedTask({ requiresLocation: true });
  await openAndLoseSignal(task);
  phone.position = { ...metresFromDoor(50), accuracyM: 15 };
  await checkIn();
  await screen.findByText('Checked in 50 m from the address');
  const moved = { ...metresFromDoor(2600), reason: 'Wrong door.' };
  await office.as('manager').ok.post(`/tasks/${task.id}/position`, moved);
  await act(async () => phone.goOnline());

  const { check } = await serverRecords(task, 'check_in');
  expect([check.passed, Math.round(check.distanceM), check.voided]).toEqual([true, 50, true]);
});

describe('a phone that is three hours slow', () => {
  const trueNow = Date.now;
  afterEach(() => void (Date.now = trueNow));

  test('keeps a note’s true time, though it is set right before sending', async () => {
    const task = await startedTask();
    Date.now = () => trueNow() - 3 * HOUR;
    await openAndLoseSignal(task);
    await press('Add note');
    await type('Note', 'Shutters closed.');
    await press('Save');
    await screen.findByText('Offline · 1 change waiting');
    Date.now = trueNow;
    await act(async () => phone.goOnline());

    const { at, receivedAt } = await serverRecords(task, 'note');
    expect(Math.abs(Date.parse(receivedAt) - Date.parse(at))).toBeLessThan(10 * MINUTE);
  });
});
