import { HOUR } from '../../domain/time.js';
import {
  office,
  phone,
  press,
  renderApp,
  restartApp,
  savedOnPhone,
  screen,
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
