import { files, photoOnPhone } from '../support/screens/files';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { metresFromDoor } from '../support/records.js';
import {
  fireEvent,
  office,
  phone,
  press,
  restartApp,
  screen,
  type,
  waitFor,
  within,
} from '../support/screens/app';
import { testOnAndroid } from '../support/screens/native-modules';
import {
  onServer,
  openTask,
  serverHas,
  serverRecords,
  startedTask,
  statusShown,
} from '../support/screens/tasks';

const drafts = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/visit/'));

const photosReachServer = (task, count) =>
  waitFor(async () => {
    const { items } = await office.as('manager').ok.get(`/tasks/${task.id}/attachments`);
    expect(items).toHaveLength(count);
    return items;
  });

test('from an unstarted task to a finished visit with check-in takes at most six taps', async () => {
  const task = await openTask(await office.newTask({ requiresLocation: true }));
  phone.position = metresFromDoor(40);
  const taps = jest.spyOn(fireEvent, 'press');
  await press('Start');
  await statusShown('In progress');
  await press('Check in');
  await press('Use my position');
  await press('Record visit');
  await press('Handed to the person', 'radio');
  await press('Save and finish');

  const { events } = await serverHas(task, { status: 'done' });
  const { check } = events.find(({ kind }) => kind === 'check_in');
  const { visit } = events.find(({ kind }) => kind === 'visit');
  expect(visit).toMatchObject({ outcome: 'handed_to_person', checkId: check.id });
  expect(taps).toHaveBeenCalledTimes(6);
  taps.mockRestore();
  await screen.findByText(/^Linked to the check-in of/);
  expect(await drafts()).toEqual([]);
});

test('a visit needs its outcome, a recipient’s name and capacity, and a note to block', async () => {
  const task = await openTask(await startedTask());
  await press('Record visit');
  await press('Save visit');
  await screen.findByText('Choose the outcome of the visit.');
  await press('Handed to someone else', 'radio');
  await press('Save and finish');
  await waitFor(() => expect(screen.getAllByText('This field is required.')).toHaveLength(2));

  await press('Not at this address', 'radio');
  await press('Save and block');
  await screen.findByText('Add a note of at least 5 characters.');
  expect((await onServer(task)).events).toHaveLength(2);
  await type('Note', 'Moved away in June.');
  await press('Save and block');
  const { events } = await serverHas(task, { status: 'blocked' });
  expect(events.filter(({ visit }) => visit)).toMatchObject([{ note: 'Moved away in June.' }]);
});

test('a visit with a photo, recorded offline, shows as not sent and then reaches the server', async () => {
  const task = await openTask(await startedTask());
  await act(async () => phone.goOffline());
  await press('Record visit');
  await press('Nobody there', 'radio');
  files.next = [photoOnPhone('door.png'), photoOnPhone('blurred.png')];
  await press('Gallery');
  await press(/^Remove blurred/);
  await press('Save visit');

  await screen.findByText('Visit: Nobody there');
  expect(within(screen.getByTestId('file-tile')).getByText('Not sent yet')).toBeOnTheScreen();
  await act(async () => phone.goOnline());
  const [photo] = await photosReachServer(task, 1);
  expect(photo.visitId).toBe((await serverRecords(task, 'visit')).id);
  // Counted, since jest's diff of elements reads their keys, which React logs as an error.
  await waitFor(() => expect(screen.queryAllByText('Not sent yet').length).toBe(0));
  await screen.findByTestId('file-tile');
  expect((await onServer(task)).status).toBe('in_progress');
});

testOnAndroid(
  'a half-written visit and its photo survive the app being killed behind the camera',
  async () => {
    const task = await openTask(await startedTask());
    await press('Record visit');
    await press('Handed to someone else', 'radio');
    await type('Name of the recipient', 'Paul Lefèvre');
    await type('Capacity', 'Spouse');
    files.cameraHangs = true;
    await press('Camera');
    await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('picker'));

    files.recovered = [photoOnPhone('door.png')];
    await restartApp({ path: `/tasks/${task.id}` });
    await press('Continue it');
    await screen.findByDisplayValue('Paul Lefèvre');
    await screen.findByTestId('file-tile');
    await press('Save and finish');

    const { visit } = await serverRecords(task, 'visit');
    expect(visit).toMatchObject({ recipientName: 'Paul Lefèvre', recipientCapacity: 'Spouse' });
    await photosReachServer(task, 1);
  },
);

test('leaving keeps the draft, and discarding it asks first', async () => {
  await openTask(await startedTask());
  await press('Record visit');
  await type('Note', 'Shutters closed.');
  await press('Back');
  await press('Continue it');
  await press('Discard the draft');
  expect(await drafts()).toHaveLength(1);
  await press('Discard');
  await waitFor(async () => expect(await drafts()).toEqual([]));
  expect(screen.queryByDisplayValue('Shutters closed.')).toBeNull();
});

const reassign = ({ id, version }) =>
  office.as('manager').ok.patch(`/tasks/${id}`, { version, assigneeId: office.people.agent2.id });

test('a visit saved offline on a task that was reassigned is kept, and its Done is not applied', async () => {
  const task = await openTask(await startedTask());
  await act(async () => phone.goOffline());
  await reassign(task);
  await press('Record visit');
  await press('Handed to the person', 'radio');
  await press('Save and finish');
  await statusShown('Done');
  await act(async () => phone.goOnline());

  await screen.findByText('This task is no longer visible');
  await screen.findByText('Changed by someone else.');
  await serverRecords(task, 'visit');
  expect((await onServer(task)).status).toBe('in_progress');
});

test('a draft can still be saved after its task was reassigned, and holds no party’s name', async () => {
  const task = await openTask(await startedTask());
  await press('Record visit');
  await press('Handed to the person', 'radio');
  await waitFor(async () => expect(await drafts()).toHaveLength(1));
  expect(await AsyncStorage.getItem((await drafts())[0])).not.toContain(task.debtorName);
  await reassign(task);

  await restartApp({ path: `/tasks/${task.id}` });
  await screen.findByText('This task is no longer visible');
  await press('Continue it');
  await press('Save visit');
  expect((await serverRecords(task, 'visit')).visit.outcome).toBe('handed_to_person');
});

test('a recipient that is too long does not hold up another outcome', async () => {
  const task = await openTask(await startedTask());
  await press('Record visit');
  await press('Handed to someone else', 'radio');
  await type('Name of the recipient', 'x'.repeat(250));
  await press('Nobody there', 'radio');
  await press('Save visit');
  const { visit } = await serverRecords(task, 'visit');
  expect(visit).toMatchObject({ outcome: 'nobody_there', recipientName: null });
});

test('the timeline tells a manager that a visit’s photos are still to come', async () => {
  const task = await startedTask();
  const visit = { outcome: 'nobody_there', photoCount: 3 };
  await office.as('agent').ok.post(`/tasks/${task.id}/visits`, visit);
  await openTask(task, 'manager');
  expect(await screen.findByText('3 photos still to come')).toBeOnTheScreen();
});
