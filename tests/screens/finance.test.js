import { files } from '../support/screens/files';
import { shareAsync } from 'expo-sharing';
import { dateAt, DAY } from '../../domain/time.js';
import {
  office,
  openTab,
  phone,
  press,
  renderApp,
  screen,
  type,
  waitFor,
  within,
} from '../support/screens/app';

// The charts library starts a half-second animation that it never cancels.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 700)));

const today = () => new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/Paris' });
const figure = async (label) => within(await screen.findByTestId(`figure-${label}`));

async function caseWithLines() {
  const record = await office.newCase({ reference: 'PAY-1', amountDue: '1000.00' });
  for (const [kind, amount, agentId] of [
    ['fee', '120.50', office.people.agent.id],
    ['fee', '79.60', null],
    ['cost', '15.05', null],
    ['collection', '300.00', office.people.agent.id],
  ]) {
    const line = { caseId: record.id, kind, amount, date: today(), agentId };
    await office.as('accountant').ok.post('/finance/lines', line);
  }
  return record;
}

test('Acceptance check 7: without data.export, Finance shows the totals and no Export button', async () => {
  await caseWithLines();
  await office.addPerson('auditor', ['finance.view', 'case.view_all']);
  await renderApp('auditor');
  await openTab('Finance');

  expect((await figure('Billed')).getByText('€200.10')).toBeTruthy();
  expect((await figure('Outstanding')).getByText('€915.15')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Export/ })).toBeNull();
});

test('Outstanding names its day only once the period is over', async () => {
  await renderApp('accountant', { path: '/finance?from=2020-03-01&to=2020-03-31' });
  await screen.findByText(/^Outstanding is what was still owed on 31 Mar 2020,/);
  await press(/^Period,/);
  await press(/This year/, 'radio');
  await screen.findByText(/^Outstanding is what is still owed,/);
});

test('Acceptance check 8: an accountant exports a month, and the file has the same totals', async () => {
  await caseWithLines();
  await renderApp('accountant', { path: '/finance' });
  await press(/^Period,/);
  await press(/This month/, 'radio');
  const shown = { Billed: '200.10', Costs: '15.05', Collected: '300.00' };
  for (const [label, amount] of Object.entries(shown)) {
    expect((await figure(label)).getByText(`€${amount}`)).toBeTruthy();
  }

  await press('Export');
  await press('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1), { timeout: 30_000 });

  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect(mimeType).toBe('text/csv');
  expect(uri).toContain(`finance_${today().slice(0, 7)}-01_`);
  const [headings, ...rows] = Buffer.from(files.disk.get(uri))
    .toString()
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  for (const [label, amount] of Object.entries(shown)) {
    const column = headings.indexOf(`"${label}"`);
    expect(rows.reduce((sum, row) => sum + Number(row[column]), 0).toFixed(2)).toBe(amount);
  }
  expect(await screen.findByText(/^4 rows · ready until/)).toBeTruthy();
});

test('a bar lists its lines, and the table has the same figures', async () => {
  await caseWithLines();
  await renderApp('accountant', { path: '/finance' });
  const months = await screen.findByTestId('chart-by-month');
  expect(within(months).getAllByRole('button')).toHaveLength(12);
  expect(screen.getByRole('button', { name: 'No agent, Billed €79.60' })).toBeTruthy();

  await press('Table');
  await press('No agent, Billed €79.60, Collected €0.00, Costs €15.05');
  expect(await screen.findAllByTestId('finance-line')).toHaveLength(2);
  await press('Back');
  await press('Chart');
  await press(`${office.people.agent.fullName}, Billed €120.50`);

  const [line, ...others] = await screen.findAllByTestId('finance-line');
  expect(others).toEqual([]);
  expect(line).toHaveTextContent(/PAY-1.*€120\.50/);
});

test('a line that was stored with a future date says that it does not count yet', async () => {
  const { id } = await office.newCase({ amountDue: '1000.00' });
  const now = await office.clock.now();
  await office.clock.advance(3 * DAY);
  const date = dateAt(now + 3 * DAY, 'Europe/Paris');
  const line = { caseId: id, kind: 'collection', amount: '300.00', date };
  await office.as('accountant').ok.post('/finance/lines', line);
  await office.clock.advance(-3 * DAY);

  await renderApp('accountant', { path: `/cases/${id}` });

  expect(await screen.findByTestId('finance-line')).toHaveTextContent(/Counts only from its date/);
  expect((await figure('Balance')).getByText('€1,000.00')).toBeTruthy();
});

test('a payment entered on a case shows as an overpayment until it is reversed', async () => {
  const record = await office.newCase({ amountDue: '1000.00' });
  await renderApp('accountant', { path: `/cases/${record.id}` });
  await screen.findByText('History');
  const order = screen
    .getAllByText(/^(Finance|Tasks|Add a line)$/)
    .map(({ children }) => children[0]);
  expect(order.slice(-3)).toEqual(['Finance', 'Tasks', 'Add a line']);
  await press('Add a line');
  await press('Collection', 'radio');
  await type('Amount', '1.005');
  await press('Save');
  expect(await screen.findByText(/at most two decimals/)).toBeTruthy();

  await type('Amount', '1 250,50');
  await press('Agent, No agent');
  await press(new RegExp(office.people.agent.fullName), 'radio');
  await press('Save');
  expect((await figure('Overpaid')).getByText('€250.50')).toBeTruthy();
  expect(await screen.findByTestId('finance-line')).toHaveTextContent(
    new RegExp(office.people.agent.fullName),
  );

  await press('Reverse: Collection, €1,250.50');
  await type('Reason', 'The cheque bounced');
  await press('Reverse');
  await screen.findByText('The line is reversed.');
  expect((await figure('Balance')).getByText('€1,000.00')).toBeTruthy();
  expect(await screen.findByText('Collection reversal')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /^Reverse: / })).toBeNull();
});

test('without a connection Finance says so, and shows no old figures', async () => {
  await caseWithLines();
  await renderApp('accountant', { path: '/finance' });
  await figure('Billed');

  await phone.goOffline();
  await press(/^Period,/);
  await press(/Last year/, 'radio');
  expect(await screen.findByText('Connection needed.')).toBeTruthy();
  await press(/^Period,/);
  await press(/Last 12 months/, 'radio');
  expect(screen.queryByTestId('figure-Billed')).toBeNull();

  await phone.goOnline();
  expect((await figure('Billed')).getByText('€200.10')).toBeTruthy();
});

test('someone who may export but not see money is offered cases and tasks, for 366 days at most', async () => {
  await office.addPerson('clerk', ['data.export']);
  await renderApp('clerk', { path: '/export?scope=finance&from=2026-01-01&to=2027-01-02' });

  expect(await screen.findByRole('radio', { name: 'Cases', checked: true })).toBeTruthy();
  expect(screen.queryByRole('radio', { name: 'Finance' })).toBeNull();
  expect(screen.getByText(/at most 366 days/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();

  await press(/^Period,/);
  await press('Other dates…', 'radio');
  const calendar = within(await screen.findByTestId('dialog'));
  expect(calendar.getByText('1 Jan 2026 – 2 Jan 2027')).toBeTruthy();
});

test('a late collection can be given to an agent who has left', async () => {
  const record = await office.newCase();
  const { id, fullName } = office.people.agent2;
  await office.as('admin').ok.patch(`/users/${id}`, { active: false });
  await renderApp('accountant', { path: `/cases/${record.id}` });
  await press('Add a line');
  await type('Amount', '50');
  await press('Agent, No agent');
  expect(await screen.findByRole('radio', { name: fullName })).toHaveTextContent(/Has left/);
  await press(fullName, 'radio');
  await press('Save');

  expect(await screen.findByTestId('finance-line')).toHaveTextContent(new RegExp(fullName));
});

test('an export says whose work it covers, before and after it is made', async () => {
  await office.newTask();
  await office.addPerson('clerk', ['data.export', 'case.view_all', 'case.view_parties']);
  await renderApp('clerk', { path: '/export?scope=cases' });
  await screen.findByText(/^The file covers the whole office/);

  await press('Tasks', 'radio');
  await screen.findByText(/only the tasks assigned to you: your role does not see/);
  await press('Export CSV');

  expect(await screen.findByTestId('export-row')).toHaveTextContent(/Your tasks only/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 30_000 });
});
