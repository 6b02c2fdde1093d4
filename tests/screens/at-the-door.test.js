import { act } from '@testing-library/react-native';
import { addDays, dateAt } from '../../domain/time.js';
import { metresFromDoor } from '../support/records.js';
import {
  fireEvent,
  office,
  phone,
  press,
  renderApp,
  restartApp,
  savedOnPhone,
  screen,
  type,
  waitFor,
} from '../support/screens/app';
import { gps } from '../support/screens/gps';
import {
  onServer,
  openTask,
  serverHas,
  serverRecords,
  statusShown,
} from '../support/screens/tasks';

const HERE = 'I’m here';
const today = () => dateAt(Date.now(), 'Europe/Paris');
const kindsOn = async (task) => (await onServer(task)).events.map(({ kind }) => kind);
const standAt = (metres) => void (phone.position = metresFromDoor(metres));

/** A task due today at a door this many metres up the street. */
async function taskAt(metres, changes) {
  const address = { text: `${metres} rue des Essais`, ...metresFromDoor(metres), verified: true };
  const { id: caseId } = await office.newCase({ address });
  return office.newTask({ caseId, dueAt: today(), requiresLocation: true, ...changes });
}

async function openOffline(task, others = []) {
  await openTask(task);
  for (const { id } of others) await savedOnPhone(id);
  await act(async () => phone.goOffline());
}

const goOnline = () => act(async () => phone.goOnline());

test('fifteen doors with no signal take four taps each, and the server holds each record once', async () => {
  const tasks = [];
  for (let door = 0; door < 15; door += 1) tasks.push(await taskAt(door * 300));
  await openOffline(tasks[0], tasks);
  Object.assign(gps, { permissionRequests: 0, starts: 0 });
  const taps = jest.spyOn(fireEvent, 'press');

  const seen = new Set();
  while (seen.size < tasks.length) {
    if (seen.size > 0) await press('Next door');
    await screen.findByRole('button', { name: HERE });
    const metres = parseInt(screen.getByText(/^\d+ rue des Essais$/).props.children, 10);
    expect(seen.has(metres)).toBe(false);
    standAt(metres + 10);
    await press(HERE);
    if (seen.size === 0) {
      await screen.findByText('Confirm that you are at the address');
      expect(gps.permissionRequests).toBe(0);
      await press('Use my position');
    }
    await press('Handed to the person', 'radio');
    await press('Save and finish');
    await statusShown('Done');
    seen.add(metres);
  }
  expect(taps).toHaveBeenCalledTimes(60);
  taps.mockRestore();
  expect(screen.queryByRole('button', { name: 'Next door' })).toBeNull();

  await goOnline();
  for (const task of tasks) {
    await serverHas(task, { status: 'done' });
    expect(await kindsOn(task)).toEqual(['assigned', 'status', 'check_in', 'visit', 'status']);
  }
}, 240_000);

test('with no signal, a task shows its instructions, phone, access, balance and a colleague’s visit', async () => {
  const reaching = { debtorPhone: '06 39 98 00 01', accessNotes: 'Code 47A12' };
  const { id: caseId } = await office.newCase({ ...reaching, amountDue: '1000' });
  const task = await office.newTask({ caseId, instructions: 'Serve the order.' });
  const theirs = await office.newTask({ caseId, assignee: 'agent2' });
  await openTask(task);
  await screen.findByText('€1,000.00');
  const payment = { caseId, kind: 'collection', amount: '200', date: today() };
  await office.as('manager').ok.post('/finance/lines', payment);
  await office.as('agent2').ok.post(`/tasks/${theirs.id}/visits`, { outcome: 'refused' });
  await screen.findByText('€800.00');
  await screen.findByText(/ · Refused$/);

  await act(async () => phone.goOffline());
  await restartApp({ path: `/tasks/${task.id}` });
  for (const fact of ['Serve the order.', ...Object.values(reaching), '€800.00', / · Refused$/]) {
    expect(await screen.findByText(fact)).toBeOnTheScreen();
  }
  await restartApp({ path: '/records' });
  expect(await screen.findByText('€800.00')).toBeOnTheScreen();
});

test('a task that asks for no check-in is started, and reads no position', async () => {
  const task = await openTask(await taskAt(0, { requiresLocation: false }));
  Object.assign(gps, { permissionRequests: 0, starts: 0 });
  await press(HERE);
  await press('Handed to the person', 'radio');
  await press('Save and finish');
  await serverHas(task, { status: 'done' });
  expect(gps.permissionRequests).toBe(0);
});

test('a failed check-in shows its distance and what to do, and the visit is still recorded', async () => {
  const task = await openTask(await taskAt(0));
  standAt(500);
  await press(HERE);
  await press('Use my position');
  await screen.findByText('500 m from the address · accurate to 10 m');
  expect(screen.getByText(/ask a manager to correct/)).toBeOnTheScreen();
  await press('Record visit');
  await press('Handed to the person', 'radio');
  await press('Save visit');
  await serverRecords(task, 'visit');
  expect((await onServer(task)).status).toBe('in_progress');
});

test('once permission is withdrawn, the explanation comes again and the task stays as it is', async () => {
  const [first, second] = [await taskAt(0), await taskAt(300)];
  await openTask(first);
  standAt(0);
  await press(HERE);
  await press('Use my position');
  await screen.findByRole('radio', { name: 'Refused' });

  phone.locationPermission = 'denied';
  Object.assign(gps, { permissionRequests: 0, starts: 0 });
  await restartApp({ path: `/tasks/${second.id}` });
  await press(HERE);
  await screen.findByText('Confirm that you are at the address');
  expect(gps.permissionRequests).toBe(0);
  await press('Use my position');
  await screen.findByRole('button', { name: 'Open settings' });
  expect(await kindsOn(second)).toEqual(['assigned']);

  phone.locationPermission = 'granted';
  await restartApp({ path: `/tasks/${second.id}/check-in?arrives=true` });
  await screen.findByText('Confirm that you are at the address');
  expect(gps.starts).toBe(0);
});

test('one fix and one save serve the tasks that she ticks at a door, and no other', async () => {
  const [task, ticked, unticked] = [await taskAt(0), await taskAt(0), await taskAt(0)];
  const unlocated = await taskAt(0, { requiresLocation: false, dueAt: addDays(today(), 5) });
  const [elsewhere, colleagues] = [await taskAt(300), await taskAt(0, { assignee: 'agent2' })];
  await openOffline(task, [ticked, unticked, unlocated, elsewhere]);
  standAt(20);
  Object.assign(gps, { permissionRequests: 0, starts: 0 });
  await press(HERE);
  await press('Use my position');
  await press(new RegExp(ticked.caseReference), 'checkbox');
  await press(new RegExp(unlocated.caseReference), 'checkbox');
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  await press('Handed to the person', 'radio');
  await press('Save and finish');
  await screen.findByText('Visit saved on 3 tasks.');
  await press('Next task here');
  await screen.findByRole('button', { name: HERE });
  expect(screen.getAllByText(unticked.caseReference).length).toBeGreaterThan(0);

  await goOnline();
  for (const each of [task, ticked, unlocated]) await serverHas(each, { status: 'done' });
  expect(gps.starts).toBe(1);
  const [own, shared] = [
    await serverRecords(task, 'check_in'),
    await serverRecords(ticked, 'check_in'),
  ];
  expect(shared).toMatchObject({
    at: own.at,
    timeUnconfirmed: false,
    check: { lat: own.check.lat },
  });
  expect((await serverRecords(ticked, 'visit')).visit.checkId).toBe(shared.id);
  expect(await kindsOn(unlocated)).toEqual(['assigned', 'status', 'visit', 'status']);
  for (const each of [unticked, elsewhere, colleagues]) {
    expect(await kindsOn(each)).toEqual(['assigned']);
  }
});

test('an act handed to one debtor is not recorded as handed to her neighbour', async () => {
  const task = await taskAt(0, { requiresLocation: false });
  const address = { text: '0 rue des Essais', ...metresFromDoor(0), verified: true };
  async function taskOf(debtorName) {
    const { id: caseId } = await office.newCase({ address, debtorName });
    return office.newTask({ caseId, dueAt: today() });
  }
  const [hers, neighbours] = [await taskOf('LEFEVRE Helene'), await taskOf('Paul Exemple')];
  await openOffline(task, [hers, neighbours]);
  await press(HERE);
  for (const each of [hers, neighbours]) await press(new RegExp(each.caseReference), 'checkbox');
  expect(screen.getAllByText('Another debtor')).toHaveLength(1);
  await press('Nobody there', 'radio');
  expect(screen.getByRole('button', { name: 'Save visit' })).toBeEnabled();
  await press('Handed to the person', 'radio');
  await screen.findByText(new RegExp(`${neighbours.caseReference} needs a visit of its own`));
  expect(screen.getByRole('button', { name: 'Save and finish' })).toBeDisabled();
  await press('Untick');
  await press('Save and finish');
  await screen.findByText('Visit saved on 2 tasks.');
  await goOnline();
  await serverHas(hers, { status: 'done' });
  expect(await kindsOn(neighbours)).toEqual(['assigned']);
});

test('a second save at a door does not repeat the failed check-in of the first', async () => {
  const [task, ...others] = [await taskAt(0), await taskAt(0), await taskAt(0)];
  await openOffline(task, others);
  standAt(500);
  await press(HERE);
  await press('Use my position');
  await screen.findByText('500 m from the address · accurate to 10 m');
  for (const outcome of ['Nobody there', 'Refused']) {
    await press('Record visit');
    for (const each of others) await press(new RegExp(each.caseReference), 'checkbox');
    await press(outcome, 'radio');
    await press('Save visit');
    await screen.findByText(`Visit: ${outcome}`);
  }
  await goOnline();
  const expected = ['assigned', 'status', 'check_in', 'visit', 'visit'];
  for (const each of others) {
    await waitFor(async () => expect(await kindsOn(each)).toEqual(expected));
  }
});

test('a ticked task that alone needs a check-in asks for it', async () => {
  const [task, other] = [await taskAt(0, { requiresLocation: false }), await taskAt(0)];
  await openTask(task);
  standAt(20);
  await press(HERE);
  await press(new RegExp(other.caseReference), 'checkbox');
  await screen.findByText(`Check in to be able to finish ${other.caseReference}.`);
  await press('Check in');
  await press('Use my position');
  await press('Handed to the person', 'radio');
  await press('Save and finish');
  await serverHas(other, { status: 'done' });
  expect(await kindsOn(task)).not.toContain('check_in');
});

test('nobody there: a day to return is kept, and one past the deadline is warned of', async () => {
  const task = await taskAt(0, { requiresLocation: false });
  await openOffline(task);
  await press(HERE);
  await press('Nobody there', 'radio');
  expect(screen.queryByText(/^That is after the deadline/)).toBeNull();
  await press('Tomorrow', 'radio');
  await screen.findByText(/^That is after the deadline/);
  await press('Save visit');
  await waitFor(() => expect(screen.getAllByText(/^Return on /)).toHaveLength(2));
  await goOnline();
  await serverHas(task, { returnOn: addDays(today(), 1), dueAt: task.dueAt });
});

test('a read that keeps failing while the server answers others is not repeated without a pause', async () => {
  const task = await taskAt(0);
  phone.cutsAt = new RegExp(`^GET /api/cases/${task.caseId}/attachments`);
  await openTask(task);
  await waitFor(() => expect(phone.cuts).toBeGreaterThan(4));
  // Without a pause, the app would try again about as often as a colleague gets an answer.
  for (let call = 0; call < 150; call += 1) await act(() => onServer(task));
  expect(phone.cuts).toBeLessThan(15);
});

test('a manager gives instructions with the task, and chooses when a colleague has changed them', async () => {
  const { id: caseId } = await office.newCase();
  await renderApp('manager', { path: `/tasks/new?caseId=${caseId}` });
  await type('Instructions', 'Ring twice.');
  await press(new RegExp(office.people.agent.fullName), 'radio');
  await press('Create task');
  await screen.findByText('Task created.');
  const [task] = (await office.as('manager').ok.get(`/cases/${caseId}`)).tasks;

  await restartApp({ path: `/tasks/${task.id}` });
  await press('Edit instructions: Ring twice.');
  await type('Instructions', 'Knock.');
  await office.as('manager').ok.patch(`/tasks/${task.id}`, { instructions: 'Call first.' });
  await press('Keep mine');
  await press('Save');
  await serverHas(task, { instructions: 'Knock.' });
});
