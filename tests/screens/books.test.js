import { files } from '../support/screens/files';
import { shareAsync } from 'expo-sharing';
import { PERIOD_PRESETS } from '../../domain/finance/periods.js';
import { dateAt } from '../../domain/time.js';
import {
  office,
  openTab,
  press,
  renderApp,
  screen,
  tap,
  type,
  waitFor,
  within,
} from '../support/screens/app';

// The charts library starts a half-second animation that it never cancels.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 700)));

const today = () => dateAt(Date.now(), 'Europe/Paris');
const accountant = () => office.as('accountant').ok;
const linesOf = async ({ id }) => (await accountant().get(`/finance/lines?caseId=${id}`)).items;
const confirm = async (name) =>
  tap(await within(await screen.findByTestId('dialog')).findByRole('button', { name }));

async function billedCase(creditorName, amount, reference) {
  const theCase = await office.newCase({ creditorName, ...(reference && { reference }) });
  await accountant().post('/finance/lines', {
    caseId: theCase.id,
    kind: 'fee',
    amount,
    date: today(),
  });
  return theCase;
}

async function exportedText() {
  shareAsync.mockClear();
  await press('Export');
  await press(/For Excel in English/, 'radio');
  await press('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 30_000 });
  return Buffer.from(files.disk.get(shareAsync.mock.calls[0][0])).toString();
}

test('an accountant adds one fee to the cases that she selects, and is offered no tasks', async () => {
  const cases = [await office.newCase(), await office.newCase()];
  await renderApp('accountant', { path: '/records' });
  await press('Select');
  await press(/^Select .*2/, 'checkbox');
  expect(screen.queryByRole('button', { name: 'Create tasks' })).toBeNull();
  await press('Add a fee or cost');
  await type('Amount for each case', '25,50');
  await screen.findByText('€51.00 in all');
  await type('Label (optional)', 'Service of the order');
  await press('Save');

  await screen.findByText('€25.50 added to each of 2 cases.');
  for (const theCase of cases) {
    expect(await linesOf(theCase)).toMatchObject([
      { amount: '25.50', label: 'Service of the order' },
    ]);
  }
  expect(screen.queryByText('2 selected')).toBeNull();
});

test('a collection shows its method and label, and a fee keeps no method that was picked before', async () => {
  const theCase = await office.newCase();
  await renderApp('accountant', { path: `/cases/${theCase.id}` });
  for (const kind of ['Collection', 'Fee']) {
    await press('Add a line');
    await press('Collection', 'radio');
    await type('Amount', '40');
    await press(/^Method,/);
    await press('Cheque', 'radio');
    await type('Label (optional)', 'No. 1234');
    await press(kind, 'radio');
    await press('Save');
    await screen.findByText(`${kind} of €40.00 added.`);
  }
  await waitFor(() => expect(screen.queryAllByTestId('finance-line').length).toBe(2));
  const [fee, collection] = screen.getAllByTestId('finance-line');
  expect(collection).toHaveTextContent(/Cheque.*No\. 1234/);
  expect(fee).not.toHaveTextContent(/Cheque/);
});

test('By creditor leads from the largest clients to any other, its lines and their file', async () => {
  for (const amount of ['60', '50', '40', '30', '20']) await billedCase(`Client ${amount}`, amount);
  await billedCase('Régie Exemple', '3', 'REG-1');
  await billedCase('EXEMPLE regie', '4', 'REG-2');
  await renderApp('accountant', { path: '/finance' });

  await press('Other creditors, Billed €7.00, Collected €0.00, Costs €0.00');
  await type('Search creditors', 'regie');
  await waitFor(() => expect(screen.queryAllByText('Client 60').length).toBe(0));
  await press(/^Régie Exemple, Billed €7\.00/);
  expect(await screen.findAllByTestId('finance-line')).toHaveLength(2);

  const text = await exportedText();
  expect(text).toMatch(/REG-1[^]*REG-2/);
  expect(text).not.toContain('Client');
});

test('the list of creditors is exported with a row for each', async () => {
  await billedCase('Régie Exemple', '3');
  await billedCase('EXEMPLE regie', '4');
  await renderApp('accountant', { path: '/finance/creditors' });
  expect(await exportedText()).toMatch(/Collected"\r\n"Régie Exemple",7\.00,0\.00,0\.00\r\n$/);
});

test('without party names there is no By creditor, even by link', async () => {
  await billedCase('Régie Exemple', '3');
  await office.addPerson('auditor', ['finance.view', 'case.view_all']);
  await renderApp('auditor', { path: '/finance/creditors' });
  await screen.findByText('This page is not available');
  await press('Back');
  await openTab('Finance');
  await screen.findByText('By agent');
  await screen.findByText('No day is closed');
  expect(screen.queryByText('By creditor')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Close the books' })).toBeNull();
});

test('an accountant closes last month in two taps, and reopens it with a reason', async () => {
  const lastMonth = PERIOD_PRESETS.lastMonth(today());
  const closedThrough = async () => (await accountant().get('/finance/books')).closedThrough;
  await renderApp('accountant', { path: '/finance' });
  await press('Close the books');
  await confirm('Close the books');
  await screen.findByText(/^Closed through/);
  expect(await closedThrough()).toBe(lastMonth.to);

  await press('Reopen');
  await type('Reason', 'A fee was forgotten');
  await confirm('Reopen');
  await screen.findByText('The books are reopened.');
  expect(await closedThrough()).toBe(PERIOD_PRESETS.lastMonth(lastMonth.to).to);
});
