import { Linking } from 'react-native';
import { addDays, dateAt } from '../../domain/time.js';
import { DOOR } from '../support/records.js';
import {
  office,
  openTab,
  phone,
  press,
  renderApp,
  restartApp,
  savedOnPhone,
  screen,
  tap,
  waitFor,
  within,
} from '../support/screens/app';
import { gps } from '../support/screens/gps';

const day = async (days) => addDays(dateAt(await office.clock.now(), 'Europe/Paris'), days);
const address = (text, north, east) => ({
  text,
  lat: DOOR.lat + north / 200,
  lon: DOOR.lon + east / 130,
  verified: true,
});

async function taskAt(place, days = 0) {
  const { id } = await office.newCase({ address: place });
  return office.newTask({ caseId: id, dueAt: await day(days) });
}

const doors = () =>
  screen
    .getAllByTestId('round-door')
    .map((row) => within(row).getByText(/^rue /).props.children[4]);
const untilDoors = (pattern) => waitFor(() => expect(doors().join('')).toMatch(pattern));

/** The corners of a square, listed crosswise, with two files at C and one door without a position. */
async function morning() {
  const tasks = [];
  for (const place of [
    address('rue A', 0, 0),
    { text: 'rue Z', unverifiedReason: 'Not on the map.' },
    address('rue C', 1, 1),
    address('rue B', 0, 1),
    address('rue D', 1, 0),
    address('rue C', 1, 1),
  ]) {
    tasks.push(await taskAt(place));
  }
  return tasks;
}

test('her round goes round the doors, and holds offline as they are done and after a restart', async () => {
  const tasks = await morning();
  await renderApp('agent', { path: '/tasks' });
  await press('Round', 'radio');
  await screen.findByText(/^5 doors · 2\.2.km$/);
  await untilDoors(/^A(BCD|DCB)Z$/);
  const order = doors().join('');
  expect(screen.getByText(/In straight lines/)).toBeOnTheScreen();

  await office
    .as('agent')
    .ok.post(`/tasks/${(await office.advance(tasks[0], ['in_progress'])).id}/visits`, {
      outcome: 'nobody_there',
    });
  await screen.findByText('1 of 5 done');
  for (const { id } of tasks) await savedOnPhone(id);
  phone.goOffline();
  await restartApp({ path: '/tasks?view=round' });
  await screen.findByText('1 of 5 done');
  expect(doors().join('')).toBe(order);

  Linking.openURL.mockResolvedValue(true);
  await press('Navigate');
  expect(decodeURIComponent(Linking.openURL.mock.lastCall[0])).toContain(`rue ${order[1]}`);
  expect(gps.starts).toBe(0);
  await press('Next door');
  await screen.findByTestId('task-status');
  expect(screen.getByText(`rue ${order[1]}`)).toBeOnTheScreen();
});

test('she adds a later task and chooses where to start, and Home still opens the list', async () => {
  await morning();
  await taskAt(address('rue E', 1.2, 0.5), 5);
  await renderApp('agent', { path: '/tasks?view=round' });
  await untilDoors(/^A...Z$/);
  await press('Add tasks');
  await press(/rue E/, 'checkbox');
  await press('Update the round');
  await untilDoors(/^A(BCED|DECB)Z$/);
  await press('Starting door');
  await press('rue C', 'radio');
  await untilDoors(/^C(EDAB|BADE)Z$/);

  await tap(screen.getAllByTestId('round-door')[0]);
  expect(within(screen.getByTestId('dialog')).getAllByText('rue C')).toHaveLength(2);
  await press('Cancel');
  await openTab('Home');
  await press('See all tasks');
  await screen.findAllByTestId('task-row');
});

test('cases with positions are shared by district unless the manager says otherwise', async () => {
  const cases = [];
  for (const north of [0, 9, 0.1, 9.1]) {
    cases.push(await office.newCase({ address: address(`rue ${north}`, north, 0) }));
  }
  await renderApp('manager', { path: `/tasks/new?caseIds=${cases.map(({ id }) => id)}` });
  for (const name of ['agent', 'agent2']) {
    const { memberships } = await office.as(name).ok.get('/me');
    await press(new RegExp(memberships[0].fullName), 'checkbox');
  }
  expect(screen.getByRole('radio', { name: 'By district' })).toBeChecked();
  expect(screen.getAllByLabelText(/^Sketch of the share/)).toHaveLength(2);
  await press('Create 4 tasks');
  await waitFor(async () => {
    const { items } = await office.as('agent').ok.get('/tasks');
    expect(items.map((task) => task.address.text).sort()).toEqual(['rue 0', 'rue 0.1']);
  });
});
