import { act } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import {
  office,
  openLink,
  phone,
  press,
  renderApp,
  restartApp,
  savedOnPhone,
  screen,
  type,
  waitFor,
  within,
} from '../support/screens/app';
import { openTask, startedTask } from '../support/screens/tasks';

const SEARCH = 'Reference, name or address';
const DAY_AND_MONTH = String.raw`\d{1,2} \w{3}`;
const stands = (text) => new RegExp(`^${text} · ${DAY_AND_MONTH}$`);

const visit = (task, outcome, more) =>
  office.as('agent').ok.post(`/tasks/${task.id}/visits`, { outcome, ...more });

const recordsShow = (references) =>
  waitFor(() => {
    const { data } = screen.getByTestId('paged-list').props;
    expect(data.map(({ reference }) => reference).sort()).toEqual(references);
  });

test('a task’s row gives its attempts, its day of return and why it is blocked', async () => {
  const task = await startedTask();
  await visit(task, 'refused');
  await visit(task, 'nobody_there', { returnOn: task.dueAt.slice(0, 10) });
  await office.advance(task, ['blocked']);
  await renderApp('manager', { path: '/tasks' });
  const row = within(await screen.findByTestId('task-row'));
  expect(row.getByText(stands('2 attempts · Nobody there'))).toBeOnTheScreen();
  expect(row.getByText(/^Return on \d.* · Blocked: The gate is locked\.$/)).toBeOnTheScreen();
});

test('the secretary reads where a case stands, though none of its tasks is hers', async () => {
  const task = await startedTask();
  await visit(task, 'not_at_address', { returnOn: '2099-03-12' });
  await renderApp('secretary', { path: '/records' });
  await within(await screen.findByTestId('case-row')).findByText(/^Return on .*12 Mar/);
  await press(/1 attempt · Not at this address/);
  await screen.findByText('Only colleagues have tasks on this case.');
  expect(screen.getByText(stands('1 attempt · Not at this address'))).toBeOnTheScreen();
  expect(screen.getByText(/^Return on .*12 Mar/)).toBeOnTheScreen();
});

test('a visit that is not sent yet counts at once in both lists, and only once after it is', async () => {
  const task = await startedTask();
  await visit(task, 'nobody_there');
  await openTask(task);
  await savedOnPhone(task.caseId);
  phone.goOffline();
  await press('Record visit');
  await press('Refused', 'radio');
  await press(/^Save/);
  await screen.findByTestId('task-status');

  const twice = stands('2 attempts · Refused');
  await restartApp({ path: '/tasks' });
  await screen.findByText(twice);
  await restartApp({ path: '/records?lastOutcome=refused' });
  await within(await screen.findByTestId('case-row')).findByText(twice);
  await screen.findByText('Not sent yet');

  phone.goOnline();
  await screen.findByText('1 case');
  await waitFor(() => expect(screen.queryByText('Not sent yet')).toBeNull());
  await screen.findByText(twice);
});

test('Records filters by creditor and by last outcome, with or without signal', async () => {
  const files = [
    ['A-1', 'Énergie Démo', 'handed_to_person'],
    ['A-2', 'ENERGIE DEMO', 'nobody_there'],
    ['A-3', 'Énergie Démo'],
    ['B-1', 'Banque Exemple', 'nobody_there'],
  ];
  const ids = [];
  for (const [reference, creditorName, outcome] of files) {
    const { id } = await office.newCase({ reference, creditorName });
    if (outcome) await visit(await office.newTask({ caseId: id }), outcome);
    ids.push(id);
  }

  async function ask(counted) {
    await press('Creditor');
    await type('Search for a creditor', 'energ');
    await waitFor(() => expect(screen.queryByText('Banque Exemple')).toBeNull());
    expect(screen.queryByText('ENERGIE DEMO')).toBeNull();
    await press('Énergie Démo');
    await recordsShow(['A-1', 'A-2', 'A-3']);
    await press('Last outcome');
    await press(/^Unserved/, 'radio');
    await recordsShow(['A-2', 'A-3']);
    await screen.findByText(counted);
    await press('Last outcome, Unserved');
    await press('Nobody there', 'radio');
    await press('Remove the filter: Énergie Démo');
    await recordsShow(['A-2', 'B-1']);
  }

  await renderApp('secretary', { path: '/records' });
  await ask('2 cases');
  for (const id of ids) await savedOnPhone(id);
  phone.goOffline();
  await restartApp({ path: '/records' });
  await ask('2 cases on this device');
});

test('someone who may not read names has no creditor to choose', async () => {
  await office.newCase();
  await renderApp('admin', { path: '/records' });
  await screen.findByText('Last outcome');
  expect(screen.queryByText('Creditor')).toBeNull();
});

test('a list opened with filters drops the search and the filters that it was left with', async () => {
  await office.newCase({ reference: 'A-1' });
  await renderApp('manager', { path: '/records?status=closed' });
  await type(SEARCH, 'nobody');
  await waitFor(() => expect(navigationRef.getCurrentRoute().params.q).toBe('nobody'));
  await screen.findByText('No case matches');

  await act(async () => navigationRef.navigate('Records', { withoutTask: true }));
  await recordsShow(['A-1']);
  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('');
});

test('the case form offers the spelling that a creditor already has', async () => {
  await office.newCase({ creditorName: 'Énergie Démo' });
  await renderApp('secretary', { path: '/case-form' });
  await type('Creditor', 'demo energie');
  await press('Énergie Démo');
  expect(screen.getByLabelText('Creditor')).toHaveDisplayValue('Énergie Démo');
  expect(screen.queryByRole('button', { name: 'Énergie Démo' })).toBeNull();
});

test('a case links to the others at its address, with or without signal', async () => {
  const first = await office.newCase({ reference: 'A-1' });
  const second = await office.newCase({ reference: 'A-2', debtorName: 'Paul Prototype' });
  await office.newCase({ address: { text: '11 rue des Essais', unverifiedReason: 'New house.' } });
  await renderApp('secretary', { path: `/cases/${first.id}` });
  await press('A-2 · Paul Prototype');
  await screen.findByRole('heading', { name: 'A-2' });

  for (const { id } of [first, second]) await savedOnPhone(id);
  phone.goOffline();
  await restartApp();
  await openLink(`/cases/${second.id}`);
  expect(await screen.findByTestId('same-address')).toHaveTextContent(/^A-1 · Hélène Lefèvre/);
});
