import {
  fireEvent,
  office,
  phone,
  press,
  renderApp,
  savedOnPhone,
  screen,
  type,
  waitFor,
} from '../support/screens/app';
import {
  confirmReassignment,
  onServer,
  openTask,
  serverHas,
  startedTask,
} from '../support/screens/tasks';

const reason = 'The client asked for it.';
const withdraw = (task) =>
  office.as('manager').ok.post('/tasks/withdraw', { taskIds: [task.id], reason });
const button = (name) => screen.queryByRole('button', { name });
const tasksOfOffice = async () => (await office.as('manager').ok.get('/tasks?scope=office')).items;

test('a manager withdraws started work with a reason, and undoes that', async () => {
  const task = await openTask(await startedTask(), 'manager');
  await press('Withdraw');
  await type('Reason', reason);
  await press('Withdraw');
  await screen.findByText('This task has been withdrawn');
  await screen.findByText(reason);
  expect([button('Done'), button('Move due date')]).toEqual([null, null]);

  await office.newTask({ caseId: task.caseId, assignee: 'agent2' });
  await press('Undo withdrawal');
  await screen.findByText(/^1 case has been given another open task of the same type\./);
  await type('Reason', 'It was the wrong file.');
  await press('Undo');
  await screen.findByText('Withdrawal undone');
  await serverHas(task, { status: 'in_progress', withdrawn: false });
});

test('a manager who reassigns a withdrawn task is told first that it stays withdrawn', async () => {
  const task = await startedTask();
  await withdraw(task);
  await openTask(task, 'manager');
  await press('Reassign');
  await screen.findByText(/^1 task is withdrawn or on a closed case, and stays so/);
  await press(/Bruno Fictif/, 'radio');
  await confirmReassignment();
  await screen.findByText('Reassigned to Bruno Fictif.');
  await screen.findByText('This task has been withdrawn');
});

test('a selection is cancelled or withdrawn, and the dialog says which of the two', async () => {
  const [unstarted, started] = [await office.newTask(), await startedTask()];
  await withdraw(await startedTask());
  await renderApp('manager', { path: '/tasks' });
  await screen.findByText('Withdrawn');
  fireEvent(screen.getAllByTestId('task-row')[0], 'longPress');
  await press('Select all 3 shown', 'checkbox');
  await press('More');
  await press('Cancel or withdraw');
  await screen.findByText(
    /^1 task has not been started: it is cancelled.* 1 started task leaves.* 1 other selected task stays/,
  );
  await type('Reason', reason);
  await press('Withdraw');
  await screen.findByText('2 tasks cancelled or withdrawn.');
  await serverHas(unstarted, { status: 'cancelled' });
  await serverHas(started, { status: 'in_progress', withdrawn: true });
});

test('the withdrawn tasks are one choice of Status, in place of any other', async () => {
  const [calledOff, kept] = [await startedTask(), await office.newTask()];
  await withdraw(calledOff);
  await renderApp('manager', { path: '/tasks?status=assigned' });
  const listsOnly = async ({ caseReference }) => {
    await screen.findByText(`Service · ${caseReference}`);
    expect(screen.getAllByTestId('task-row')).toHaveLength(1);
  };
  await listsOnly(kept);
  await press('Status, Assigned');
  await press('Withdrawn', 'radio');
  await listsOnly(calledOff);
  await press('Status, Withdrawn');
  await press('Assigned', 'radio');
  await listsOnly(kept);
});

test('an agent’s withdrawn task leaves her counts and her open list, also without a connection', async () => {
  const dueAt = new Date(Date.now() + 60_000).toISOString();
  const [calledOff, kept] = [await startedTask({ dueAt }), await office.newTask({ dueAt })];
  await withdraw(calledOff);
  await renderApp('agent');
  for (const { id } of [calledOff, kept]) await savedOnPhone(id);
  phone.goOffline();
  await press('1 Open');
  await screen.findByText(`Service · ${kept.caseReference}`);
  expect(screen.getAllByTestId('task-row')).toHaveLength(1);
});

test('an agent is told that her task is withdrawn, and can only add a note', async () => {
  const task = await startedTask();
  await withdraw(task);
  await openTask(task);
  await screen.findByText('This task has been withdrawn');
  const offered = ['I’m here', 'Record visit', 'Done', 'Undo withdrawal', 'Add note'];
  expect(offered.filter(button)).toEqual(['Add note']);
});

test('a manager is asked before starting a colleague’s task, and not before her own', async () => {
  const task = await openTask(await office.newTask(), 'manager');
  await press('Start');
  await screen.findByText(`Start ${office.people.agent.fullName}’s task?`);
  await press('Cancel');
  expect(await onServer(task)).toMatchObject({ status: 'assigned' });
  await press('Start');
  await press('Start it');
  await serverHas(task, { status: 'in_progress' });

  screen.unmount();
  const own = await openTask(await office.newTask({ assignee: 'manager' }), 'manager');
  await press('Start');
  await serverHas(own, { status: 'in_progress' });
});

test('swapped coordinates are not saved unasked, but a far move can be confirmed', async () => {
  const task = await openTask(await office.newTask({ requiresLocation: true }), 'manager');
  await press(/^Correct the position/);
  await type('Coordinates', '6.1850, 48.6925');
  await type('Reason', 'The door is at the back.');
  await press('Save');
  await screen.findByText(/^The latitude and the longitude look swapped/);
  await press('Check again');
  expect((await onServer(task)).address).toEqual(task.address);

  await type('Coordinates', '48.7400, 6.1844');
  await press('Save');
  await screen.findByText(/^Move the address by 5\.3.km\?$/);
  await press('Move it');
  await serverHas(task, { address: { lat: 48.74 } });
  await waitFor(() => expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen());
});

describe('the task form', () => {
  async function openForm() {
    const cases = [await office.newCase(), await office.newCase(), await office.newCase()];
    await office.newTask({ caseId: cases[0].id, assignee: 'agent2' });
    await renderApp('manager', { path: `/tasks/new?caseIds=${cases.map(({ id }) => id)}` });
    await screen.findByText(`Left out: ${cases[0].reference}`);
    await press(new RegExp(office.people.agent.fullName), 'checkbox');
    return cases;
  }

  test('leaves out a case that has an open task of that type', async () => {
    const cases = await openForm();
    await press('Create 2 tasks');
    await screen.findByText('2 tasks created.');
    const caseIds = (await tasksOfOffice()).map(({ caseId }) => caseId);
    expect(caseIds.sort()).toEqual(cases.map(({ id }) => id).sort());
  });

  test('includes it when told to', async () => {
    await openForm();
    await press('Create a second task anyway', 'switch');
    await press('Create 3 tasks');
    await screen.findByText('3 tasks created.');
    expect(await tasksOfOffice()).toHaveLength(4);
  });

  test('creates nothing once a colleague has given each case its task', async () => {
    const cases = await openForm();
    for (const { id } of cases.slice(1)) await office.newTask({ caseId: id });
    await screen.findByText('3 cases already have an open “Service” task.');
    await press('Create task');
    await screen.findByText(/^Nothing to create/);
    expect(await tasksOfOffice()).toHaveLength(3);
  });
});
