import { dateAt, HOUR } from '../../domain/time.js';
import {
  office,
  phone,
  press,
  renderApp,
  restartApp,
  savedOnPhone,
  screen,
  waitFor,
} from '../support/screens/app';

test('Acceptance check 10: a female agent sees the female title on Home', async () => {
  await renderApp('agent');
  expect(await screen.findByText('Bailiffe')).toBeOnTheScreen();
  expect(screen.queryByText('Bailiff')).toBeNull();
});

test('a male agent sees the male title, and the council name stands in for a missing logo', async () => {
  await renderApp('agent2');
  expect(await screen.findByText('Bailiff')).toBeOnTheScreen();
  expect(screen.queryByTestId('council-logo')).toBeNull();
  expect(screen.getByText('Val-Exemple Bailiffs')).toBeOnTheScreen();
});

test("Home counts the agent's own open and overdue tasks, with or without signal", async () => {
  await office.clock.advance(-2 * HOUR);
  const late = await office.newTask({ dueAt: new Date(Date.now() - HOUR).toISOString() });
  await office.clock.advance(2 * HOUR);
  await office.newTask();
  await office.newTask({ assignee: 'agent2' });
  await office.advance(await office.newTask(), ['in_progress', 'done']);

  await renderApp('agent');
  await screen.findByLabelText('2 Open');
  expect(screen.getByLabelText('1 Overdue')).toBeOnTheScreen();
  await screen.findByText(`Service · ${late.caseReference}`);

  await savedOnPhone(late.id);
  phone.goOffline();
  await restartApp();
  await screen.findByLabelText('2 Open');
  expect(await screen.findByText(`Service · ${late.caseReference}`)).toBeOnTheScreen();
});

test("a manager's Home starts with the office's tasks, and can show their own", async () => {
  await office.newTask();
  await renderApp('manager');
  await screen.findByLabelText('1 Open');
  await press('Mine', 'radio');
  await screen.findByLabelText('0 Open');
  expect(await screen.findByText('No open tasks')).toBeOnTheScreen();
});

const expectRows = (count) =>
  waitFor(() => expect(screen.getByTestId('paged-list').props.data).toHaveLength(count));

test('a manager’s figures open their lists, with or without signal', async () => {
  const { fullName } = office.people.agent;
  const blocked = await office.advance(await office.newTask(), ['in_progress', 'blocked']);
  const done = await office.advance(await office.newTask(), ['in_progress', 'done']);
  await office.newTask();
  await office.newTask({ assignee: 'agent2' });
  const unassigned = await office.newCase();

  await renderApp('manager');
  await screen.findByLabelText(`${fullName}, 2 Open`);
  await press(`${fullName}, 1 Done this week`);
  await screen.findByLabelText('Remove the filter: Done this week');
  await expectRows(1);
  expect(screen.getByTestId('paged-list').props.data[0].id).toBe(done.id);

  await savedOnPhone(unassigned.id);
  await savedOnPhone(blocked.id);
  phone.goOffline();
  await restartApp();
  await screen.findByLabelText('Cases without a task: 1');
  await screen.findByText(/count only the tasks and cases that this device keeps/);
  expect(screen.getByLabelText('Held records: –')).toBeOnTheScreen();
  await press(`${fullName}, 1 Blocked`);
  await expectRows(1);
  expect(screen.getByTestId('paged-list').props.data[0].id).toBe(blocked.id);
});

test('a secretary’s Home leads with addresses and visits, and follows the agents by itself', async () => {
  const task = await office.newTask();
  await renderApp('secretary');
  await screen.findByText('No visit has been recorded yet.');
  expect(screen.getByLabelText('0 Open')).toBeOnTheScreen();
  expect(screen.queryByText('Next tasks')).toBeNull();

  await office.as('agent').ok.post(`/tasks/${task.id}/visits`, { outcome: 'nobody_there' });
  await screen.findByText(/^Nobody there · /);
  const address = { text: '3 impasse Inconnue', verified: false, unverifiedReason: 'Not found.' };
  await office.newCase({ address });
  await press('Addresses to verify: 1');
  await screen.findByText('3 impasse Inconnue');
  await expectRows(1);
});

test('an accountant’s Home has the month’s totals, which need a connection', async () => {
  const { id: caseId } = await office.newCase();
  await renderApp('accountant');
  await screen.findByLabelText(/Billed: .*0\.00/);
  const date = dateAt(Date.now(), 'Europe/Paris');
  await office.as('manager').ok.post('/finance/lines', { caseId, kind: 'fee', amount: '85', date });
  await screen.findByLabelText(/Billed: .*85\.00/);

  phone.goOffline();
  await screen.findByText('Connection needed.');
  expect(screen.queryByLabelText(/Billed/)).toBeNull();
  phone.goOnline();
  await press(/Billed: .*85\.00/);
  await expectRows(1);
});

test('a secretary who is given a task sees it on Home', async () => {
  const task = await office.newTask({ assignee: 'secretary' });
  await renderApp('secretary');
  expect(await screen.findByRole('heading', { name: 'Next tasks' })).toBeOnTheScreen();
  expect(screen.getByText(`Service · ${task.caseReference}`)).toBeOnTheScreen();
});
