import { test } from 'node:test';
import { HOUR, MINUTE } from '../../domain/time.js';
import { openApp, press, see, shown, startOffice } from '../support/browser.js';

const count = (page, name) => page.getByRole('button', { name, exact: true }).waitFor();
/** The first "Overdue" is the count's label. The server can give that count before the chip changes. */
const overdueChip = (page) => shown(page, 'Overdue').nth(1).waitFor();

/** At 22:00 in Paris, the agent has a task due at 22:30 and another tomorrow. */
async function eveningAtHome(dueAt = '2027-03-10T21:30:00Z') {
  const office = await startOffice({ startAt: '2027-03-10T21:00:00Z' });
  await office.newTask({ dueAt });
  await office.newTask({ dueAt: '2027-03-11T09:00:00Z' });
  const page = await openApp(office, 'agent');
  await page.clock.install({ time: office.clock.now() });
  await page.reload();
  await count(page, '1 Due today');
  async function wait(time) {
    office.clock.advance(time);
    await page.clock.setSystemTime(office.clock.now());
  }
  return { page, wait };
}

test('Home’s counts and chips follow a due time, and then midnight, with nobody touching it', async () => {
  const { page, wait } = await eveningAtHome();
  await count(page, '0 Overdue');

  await wait(31 * MINUTE);
  await count(page, '1 Overdue');
  await count(page, '0 Due today');
  await overdueChip(page);
  await see(page, 'Tomorrow, 10:00');

  await wait(1.5 * HOUR);
  await count(page, '1 Due today');
  await see(page, 'Today, 10:00');
  await see(page, 'Thursday 11 March');
});

test('a due time between two minutes does not wait for the next', async () => {
  const { page, wait } = await eveningAtHome('2027-03-10T21:30:10Z');

  await wait(30 * MINUTE + 16_000);

  await count(page, '1 Overdue');
  await overdueChip(page);
});

test('a task leaves an open list of those due today when its time has passed', async () => {
  const { page, wait } = await eveningAtHome();
  await press(page, '1 Due today');
  await page.getByTestId('task-row').waitFor();

  await wait(31 * MINUTE);

  await see(page, 'No task matches');
});
