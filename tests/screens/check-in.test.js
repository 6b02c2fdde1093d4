import { act } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { DOOR, metresFromDoor } from '../support/records.js';
import { office, phone, press, screen, type, waitFor } from '../support/screens/app';
import { gps } from '../support/screens/gps';
import {
  checkIn,
  onServer,
  openTask,
  serverHas,
  serverRecords,
  startedTask,
  statusShown,
} from '../support/screens/tasks';
import { watchTimers } from '../support/screens/timers';

const locationTask = (changes) => startedTask({ requiresLocation: true, ...changes });
const standAt = (metres, accuracyM = 20) => {
  phone.position = { ...metresFromDoor(metres), accuracyM };
};

async function taskWithoutPosition() {
  const address = { text: 'Ferme du Bois', unverifiedReason: 'No suggestion fits.' };
  return locationTask({ caseId: (await office.newCase({ address })).id });
}

test('Acceptance check 4: 500 m away, the check-in fails and Done is refused', async () => {
  const task = await openTask(await locationTask());
  standAt(500);
  await checkIn();
  await screen.findByText('Check-in failed');
  expect(screen.getByText('500 m from the address · accurate to 20 m')).toBeOnTheScreen();
  await press('Back to the task');
  await press('Done');
  await screen.findByText(/^Check in at the address first/);

  expect((await serverRecords(task, 'check_in')).check).toMatchObject({ passed: false });
  expect((await onServer(task)).status).toBe('in_progress');
});

test('Acceptance check 5: 50 m away at 20 m accuracy, the check-in passes and Done is recorded', async () => {
  const task = await openTask(await locationTask());
  standAt(50);
  await checkIn();
  await screen.findByText('Checked in 50 m from the address');
  await press('Done');
  await statusShown('Done');

  const { events } = await serverHas(task, { status: 'done' });
  expect(events.at(-1)).toMatchObject({ fromStatus: 'in_progress', toStatus: 'done' });
});

test.each([
  ['denied', /^Location is not allowed/],
  ['approximate', /only your approximate position/],
])('%s permission leads to the settings and changes nothing', async (answer, message) => {
  const task = await openTask(await locationTask());
  standAt(10);
  phone.locationPermission = answer;
  jest.clearAllMocks();
  await press('Check in');
  await screen.findByText('Confirm that you are at the address');
  expect(gps.permissionRequests).toBe(0);

  await press('Use my position');
  await screen.findByText(message);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(gps.starts).toBe(0);
  expect(await onServer(task)).toMatchObject({ version: task.version, events: { length: 2 } });
});

/** Starts a check-in, and answers what ends its 20 seconds. A request's timer can be as long. */
async function checkInUntilTimeout() {
  const timers = watchTimers();
  const ofFix = ([callback, delay]) =>
    delay === 20_000 && `${callback}`.includes('location_timeout');
  await checkIn();
  await waitFor(() => expect(timers.set.some(ofFix)).toBe(true));
  const [giveUp] = timers.set.findLast(ofFix);
  timers.stop();
  return giveUp;
}

test('a position that never comes is given up after 20 seconds, and can be tried again', async () => {
  await openTask(await locationTask());
  const giveUp = await checkInUntilTimeout();
  await screen.findByText('Finding your position…');
  await act(async () => giveUp());
  await screen.findByText(/^No position after 20 seconds/);
  expect(Boolean(screen.queryByText(/Google Play services/))).toBe(Platform.OS === 'android');

  standAt(30);
  await press('Try again');
  await screen.findByText('Checked in 30 m from the address');
});

test('a position that the phone remembers from earlier is not used', async () => {
  await openTask(await locationTask());
  phone.position = { ...DOOR, accuracyM: 5, timestamp: Date.now() - 60_000 };
  await checkIn();
  await waitFor(() => expect(gps.sent).toBe(1));
  gps.improve({ ...metresFromDoor(900), accuracyM: 20 });
  await screen.findByText('900 m from the address · accurate to 20 m');
});

test('a cold GPS is given the time to improve on its first guess, and is then turned off', async () => {
  const task = await openTask(await locationTask());
  standAt(700, 1400);
  await checkIn();
  await waitFor(() => expect(gps.sent).toBe(1));
  gps.improve({ ...metresFromDoor(200), accuracyM: 101 });
  gps.improve({ ...metresFromDoor(5), accuracyM: -1 });
  gps.improve({ ...metresFromDoor(40), accuracyM: 100 });
  await screen.findByText('Checked in 40 m from the address');
  expect((await serverRecords(task, 'check_in')).check).toMatchObject({ passed: true });
  expect(gps.watches.size).toBe(0);
});

test('when no fix is good enough after 20 seconds, the best one is recorded', async () => {
  await openTask(await locationTask());
  standAt(700, 1400);
  const giveUp = await checkInUntilTimeout();
  await waitFor(() => expect(gps.sent).toBe(1));
  gps.improve({ ...metresFromDoor(60), accuracyM: 150 });
  gps.improve({ ...metresFromDoor(300), accuracyM: 600 });
  await act(async () => giveUp());
  await screen.findByText('60 m from the address · accurate to 150 m');
  expect(gps.watches.size).toBe(0);
});

test('with location turned off, the check-in says so', async () => {
  await openTask(await locationTask());
  phone.isLocationOn = false;
  await checkIn();
  await screen.findByText(/^Location is turned off on this device/);
});

test('an address without a position blocks the check-in', async () => {
  await openTask(await taskWithoutPosition());
  await press('Check in');
  await screen.findByRole('button', { name: 'Back to the task' });
  expect(screen.getByText('Address not verified.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use my position' })).toBeNull();
});

describe('a manager’s remedies', () => {
  async function saveWithReason() {
    await type('Reason', 'The entrance is on the other street.');
    await press('Save');
    await screen.findByText('Position of the address corrected');
  }

  test('the position is taken from a failed check-in, but not from a vague one', async () => {
    const task = await locationTask();
    const send = (fix) =>
      office.as('agent').ok.post('/location-checks', { taskId: task.id, ...fix });
    await send({ ...metresFromDoor(500), accuracyM: 15 });
    await send({ ...metresFromDoor(900), accuracyM: 400 });
    await openTask(task, 'manager');
    await screen.findByText('The last check-in failed');
    await press(/^Correct the position/);
    await press(/^Failed check-in by/);
    await saveWithReason();
    expect((await onServer(task)).address.lat).toBeCloseTo(metresFromDoor(500).lat, 5);
  });

  test('pasted coordinates are checked, and need a reason', async () => {
    const task = await openTask(await locationTask(), 'manager');
    await press(/^Correct the position/);
    await type('Coordinates', 'behind the church');
    await press('Save');
    await screen.findByText(/^Give latitude then longitude/);
    await screen.findByText('Use at least 5 characters.');
    await type('Coordinates', '48,70° N, 6,19° E');
    await saveWithReason();
    await serverHas(task, { address: { lat: 48.7, lon: 6.19 } });
  });

  test('lifting the requirement lets the task be finished without a check-in', async () => {
    const task = await openTask(await locationTask(), 'manager');
    await press(/^Lift the check-in requirement/);
    await type('Reason', 'No signal in the basement.');
    await press('Lift');
    await screen.findByText('Check-in requirement lifted');
    await waitFor(() => expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen());
    await press('Done');
    await press('Finish it');
    await serverHas(task, { status: 'done', requiresLocation: false });
  });

  test('an agent is offered neither', async () => {
    await openTask(await taskWithoutPosition());
    expect(screen.queryByText('Correct the position')).toBeNull();
    expect(screen.queryByText('Lift the check-in requirement')).toBeNull();
  });
});
