import { act } from '@testing-library/react-native';
import {
  fireEvent,
  office,
  openLink,
  openTab,
  press,
  renderApp,
  screen,
  type,
  waitFor,
} from '../support/screens/app';
import { confirmReassignment, serverHas } from '../support/screens/tasks';

const listed = () => screen.getByTestId('paged-list').props.data.map(({ id }) => id);
const listBecomes = (tasks) =>
  waitFor(() => expect(listed().sort()).toEqual(tasks.map(({ id }) => id).sort()));

test('Acceptance check 2: an agent with three tasks, in an office of five, sees exactly three', async () => {
  const own = [await office.newTask(), await office.newTask(), await office.newTask()];
  await office.newTask({ assignee: 'agent2' });
  await office.newTask({ assignee: 'agent2' });
  await renderApp('agent');
  await openTab('Tasks');
  await listBecomes(own);
  expect(screen.getAllByTestId('task-row')).toHaveLength(3);
  expect(screen.queryByRole('radio', { name: 'Office' })).toBeNull();
});

test('an empty list says so, and pulling it down brings a new task', async () => {
  await renderApp('agent', { path: '/tasks' });
  await screen.findByText('No tasks assigned.');
  const task = await office.newTask();
  await act(() => screen.getByTestId('paged-list').props.onRefresh());
  await listBecomes([task]);
});

test('search and filters narrow the list, and a count on Home replaces them', async () => {
  const { id: caseId, reference } = await office.newCase({ debtorName: 'Zoé Benali' });
  const seizure = await office.newTask({ caseId, type: 'seizure' });
  const started = await office.advance(await office.newTask(), ['in_progress']);
  const done = await office.advance(await office.newTask(), ['in_progress', 'done']);
  await renderApp('agent', { path: '/tasks?status=in_progress&type=nonsense&scope=office' });
  await listBecomes([started]);

  await press('Type');
  await press('Seizure', 'radio');
  await screen.findByText('No task matches');
  await press('Clear the filters');
  await listBecomes([seizure, started, done]);

  await press('Case');
  await press(new RegExp(`^${reference}`));
  await listBecomes([seizure]);
  await press(`Remove the filter: ${reference}`);
  await type('Reference, name or address', 'benali zoe');
  await waitFor(() => expect(screen.getByTestId('paged-list').props.data).toHaveLength(1));
  await screen.findByLabelText('Clear the search');

  await openTab('Home');
  await press('2 Open');
  await listBecomes([seizure, started]);
});

test('a range of due dates includes finished tasks, and a closed case is marked', async () => {
  const inRange = await office.newTask({ dueAt: '2099-03-10' });
  await office.newTask({ dueAt: '2099-03-11' });
  const { ok } = office.as('manager');
  const { version } = await ok.get(`/cases/${inRange.caseId}`);
  await ok.patch(`/cases/${inRange.caseId}`, {
    version,
    status: 'closed',
    reason: 'Paid in full.',
  });
  await renderApp('agent', { path: '/tasks?dueFrom=2099-03-01&dueTo=2099-03-10' });
  await listBecomes([inRange]);
  expect(screen.getByText('Case closed')).toBeOnTheScreen();
  await press('Due, 1 Mar 2099 – 10 Mar 2099');
  await press('Due today', 'radio');
  await screen.findByText('No task matches');
});

test('a manager switches between Mine and Office, and reassigns the unfinished tasks of a selection', async () => {
  const open = [await office.newTask(), await office.newTask()];
  const done = await office.advance(await office.newTask(), ['in_progress', 'done']);
  await renderApp('manager', { path: '/tasks?scope=mine' });
  await screen.findByText('No tasks assigned.');
  await press('Office', 'radio');
  await listBecomes([...open, done]);

  fireEvent(screen.getAllByTestId('task-row')[0], 'longPress');
  await press('Select all 3 shown', 'checkbox');
  await screen.findByText('1 selected task is over and stays as it is.');
  await press('Reassign');
  const { id, fullName } = office.people.agent2;
  await press(fullName, 'radio');
  expect(screen.getByRole('radio', { checked: true, name: fullName })).toHaveTextContent(
    /0 open tasks/,
  );
  await confirmReassignment();
  await screen.findByText(`2 tasks reassigned to ${fullName}.`);
  for (const task of open) await serverHas(task, { assigneeId: id });
  await serverHas(done, { assigneeId: office.people.agent.id });
});

test('the task form shares cases out, and warns of addresses where a check-in may not pass', async () => {
  const unverified = { text: 'Ferme du Bois', unverifiedReason: 'No suggestion fits.' };
  const street = { text: 'Rue des Essais', lat: 48.7, lon: 6.2, verified: true, approximate: true };
  const cases = [
    await office.newCase({ address: unverified }),
    await office.newCase({ address: street }),
    await office.newCase(),
  ];
  await renderApp('manager');
  await openLink(`/tasks/new?caseIds=${cases.map(({ id }) => id)}`);
  await press('Create 3 tasks');
  await screen.findByText('Choose who does the work.');
  expect(screen.queryByText(/One address/)).toBeNull();

  await press('Check-in required', 'switch');
  await screen.findByText(/One address is not verified/);
  await screen.findByText(/One address is approximate/);
  const { agent, agent2 } = office.people;
  await press(new RegExp(agent.fullName), 'checkbox');
  await press(new RegExp(agent2.fullName), 'checkbox');
  await press('In list order', 'radio');
  await press('Create 3 tasks');
  await screen.findByText('3 tasks created.');

  const { items } = await office.as('manager').ok.get('/tasks?scope=office');
  const made = cases.map(({ id }) => items.find(({ caseId }) => caseId === id));
  expect(made.map(({ assigneeId }) => assigneeId)).toEqual([agent.id, agent.id, agent2.id]);
  expect(made.every(({ requiresLocation }) => requiresLocation)).toBe(true);
  await listBecomes(made);
});

test('a search that is too broad to be counted says that there are more than it shows', async () => {
  const cases = await office.call('newCases', 2001, 'M', { debtorName: 'Jean Martin' });
  await office.as('manager').ok.post('/tasks/bulk', {
    caseIds: cases.slice(0, 51),
    assigneeIds: [office.people.agent.id],
    type: 'service',
    dueAt: '2099-01-01',
  });
  await renderApp('agent', { path: '/tasks' });
  await type('Reference, name or address', 'martin');
  await screen.findByText('50+ tasks');
  await type('Reference, name or address', 'martin M-50');
  await screen.findByText('1 task');
});
