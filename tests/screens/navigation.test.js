import { HOUR } from '../../domain/time.js';
import { office, openLink, press, renderApp, screen } from '../support/screens/app';

const tabs = () => screen.getAllByTestId(/^tab-/).map(({ props }) => props.accessibilityLabel);

test.each([
  ['agent', ['Home', 'Tasks', 'Records']],
  ['accountant', ['Home', 'Tasks', 'Records', 'Finance']],
  ['admin', ['Home', 'Tasks', 'Records', 'Admin']],
])("the %s's tabs follow from the role's flags", async (name, expected) => {
  await renderApp(name);
  expect(tabs()).toEqual(expected);
});

test("a link to a screen beyond one's flags finds nothing, and signs nobody out", async () => {
  await renderApp('agent');
  await openLink('/finance');
  await screen.findByText('This page is not available');
  await press('Back');
  expect(await screen.findByText('Amina Démo')).toBeOnTheScreen();
});

test('a count on Home opens exactly the tasks that it counts', async () => {
  await office.clock.advance(-2 * HOUR);
  const late = await office.newTask({ dueAt: new Date(Date.now() - HOUR).toISOString() });
  await office.clock.advance(2 * HOUR);
  const later = await office.newTask();
  await renderApp('agent');
  await press('1 Overdue');
  await screen.findByRole('heading', { name: 'Tasks' });
  await screen.findByText(`Service · ${late.caseReference}`);
  expect(screen.queryByText(`Service · ${later.caseReference}`)).toBeNull();
});
