import { act } from '@testing-library/react-native';
import { TAP_PAUSE_MS } from '../../src/components/layout/TapGuard';
import { metresFromDoor } from '../support/records.js';
import { fireEvent, office, phone, press, screen, type } from '../support/screens/app';
import {
  checkIn,
  onServer,
  openTask,
  serverHas,
  serverRecords,
  startedTask,
  statusShown,
} from '../support/screens/tasks';

// The pause ends when a test says so, however slow the machine is.
let endPause;
const realTimeout = setTimeout;
beforeEach(() => {
  global.setTimeout = (callback, delay, ...rest) => {
    if (delay !== TAP_PAUSE_MS) return realTimeout(callback, delay, ...rest);
    endPause = callback;
  };
});
afterEach(() => void (global.setTimeout = realTimeout));

/** Lands on whatever has just appeared under the thumb. */
async function secondTap(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => void fireEvent.press(buttons.at(-1)));
}

/** Work is sent in order, so once a later note is in, a stray Done would be too. */
async function statusAfterAllIsSent(task) {
  await press('Add note');
  await type('Note', 'Still here.');
  await press('Save');
  await serverRecords(task, 'note');
  return (await onServer(task)).status;
}

test('a second tap on Save visit does not finish the task, and a later tap does', async () => {
  const task = await openTask(await startedTask());
  await press('Record visit');
  await press('Nobody there', 'radio');
  await press('Save visit');
  await secondTap('Done');
  expect(await statusAfterAllIsSent(task)).toBe('in_progress');

  act(endPause);
  await secondTap('Done');
  await serverHas(task, { status: 'done' });
});

test('nor does a second tap on Use my position', async () => {
  const task = await openTask(await startedTask({ requiresLocation: true }));
  phone.position = metresFromDoor(40);
  await checkIn();
  await screen.findByText(/^Checked in/);
  await secondTap('Done');
  expect(await statusAfterAllIsSent(task)).toBe('in_progress');
});

test('nor one on Start, whose place Done takes', async () => {
  const task = await openTask(await office.newTask());
  await press('Start');
  await statusShown('In progress');
  await secondTap('Done');
  expect(await statusAfterAllIsSent(task)).toBe('in_progress');
});

test('a dialog ignores the tap that opened it, and the page the one that closed it', async () => {
  const task = await openTask(await startedTask());
  await press('Add note');
  await secondTap('Cancel');
  expect(screen.getByTestId('dialog')).toBeOnTheScreen();
  await press('Cancel');
  await secondTap('Done');
  expect(await statusAfterAllIsSent(task)).toBe('in_progress');
});
