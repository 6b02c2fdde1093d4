import AsyncStorage from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';
import { pay } from '../support/payments.js';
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
} from '../support/screens/app';
import { openTask, serverRecords, startedTask } from '../support/screens/tasks';

const collections = async ({ caseId }) =>
  (await office.as('accountant').ok.get(`/finance/lines?caseId=${caseId}`)).items;
const heldByAgent = async () => (await office.as('agent').ok.get('/payments')).holding;

async function typePayment(amount) {
  await press('Record visit');
  await press('Refused', 'radio');
  await press('Take a payment');
  await type('Amount received', amount);
}

test('with no signal, a payment gives its receipt at once, counts as paid and held, and is booked once later', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const task = await openTask(await startedTask());
  await savedOnPhone(task.id);
  phone.goOffline();
  await typePayment('250,5');
  await screen.findByText('Left to pay: €1,250.50');
  await press('Save visit');

  const title = (await screen.findByRole('heading', { name: /^Receipt \w{6}-0001$/ })).props
    .children;
  await press('Share');
  const { message } = share.mock.lastCall[0];
  const notice = 'Private product. Not a government service.';
  for (const part of [title, '€250.50', 'Cash', task.caseReference, 'Hélène Lefèvre', notice]) {
    expect(message).toContain(part);
  }

  await restartApp({ path: `/tasks/${task.id}` });
  await typePayment('100');
  await screen.findByText('Left to pay: €1,000.00');
  await press('Cheque', 'radio');
  await press('Save visit');
  await screen.findByRole('heading', { name: title.replace(/1$/, '2') });
  await restartApp({ path: '/' });
  await screen.findByText('Cash €250.50 · Cheques €100.00');

  phone.goOnline();
  await waitFor(async () => expect(await collections(task)).toHaveLength(2));
  await press(/2 payments to hand over/);
  await waitFor(() => expect(screen.queryByText('Not sent yet')).toBeNull());
  expect(screen.getAllByTestId('payment-row')).toHaveLength(2);
  expect(screen.getByTestId('figure-Cash')).toHaveTextContent('Cash€250.50');
});

test('she is asked before taking more than is left, and an amount of nothing is refused', async () => {
  const task = await openTask(await startedTask());
  await typePayment('0');
  await press('Save visit');
  await screen.findByText('Enter an amount above zero.');
  await type('Amount received', '1300');
  await press('Save visit');
  await screen.findByText(/^€1,300.00 is €49.50 more than the €1,250.50 left to pay/);
  await press('Correct it');
  expect(await collections(task)).toEqual([]);

  await press('Save visit');
  await press('Take €1,300.00');
  expect((await serverRecords(task, 'visit')).visit.payment.amount).toBe('1300.00');
});

test('a typed amount outlives a restart as a draft, and "No payment" saves the visit without it', async () => {
  const task = await openTask(await startedTask());
  await typePayment('40');
  await restartApp({ path: `/tasks/${task.id}/visit` });
  expect(await screen.findByLabelText('Amount received')).toHaveDisplayValue('40');
  await press('No payment');
  await press('Save visit');
  expect((await serverRecords(task, 'visit')).visit.payment).toBeUndefined();
});

test('a draft that a kill leaves behind a saved payment does not offer to take it again', async () => {
  const task = await openTask(await startedTask());
  await typePayment('40');
  const remove = AsyncStorage.multiRemove.getMockImplementation();
  AsyncStorage.multiRemove.mockImplementation((keys) =>
    remove(keys.filter((key) => !key.startsWith('draft/'))),
  );
  await press('Save visit');
  await serverRecords(task, 'visit');
  AsyncStorage.multiRemove.mockImplementation(remove);
  await restartApp({ path: `/tasks/${task.id}/visit` });
  expect(await screen.findByRole('radio', { name: 'Refused' })).toBeChecked();
  expect(screen.queryByLabelText('Amount received')).toBeNull();
});

test('without the permission, the form offers no payment', async () => {
  await office.addPerson('clerk', ['case.view_parties']);
  await openTask(await office.newTask({ assignee: 'clerk' }), 'clerk');
  await openLink(`/tasks/${(await office.as('clerk').ok.get('/tasks')).items[0].id}/visit`);
  await press('Refused', 'radio');
  expect(screen.queryByText('Take a payment')).toBeNull();
});

test('the accountant sees who holds what and which receipts are missing, and confirms only what she counted', async () => {
  const task = await office.newTask();
  const agent = office.as('agent');
  await pay(agent, task, { receiptNumber: 'K7M2QX-0001' });
  await pay(agent, task, { receiptNumber: 'K7M2QX-0003', amount: '30', method: 'cheque' });
  await renderApp('accountant', { path: '/finance' });
  await screen.findByText(/: K7M2QX-0002$/);
  await press(/Cash €50.00 · Cheques €30.00/);
  await screen.findByRole('button', { name: 'Confirm €80.00 received', disabled: false });

  await pay(agent, task, { receiptNumber: 'K7M2QX-0004', amount: '7' });
  expect(await screen.findByRole('checkbox', { name: /K7M2QX-0004/ })).not.toBeChecked();
  await press('Confirm €80.00 received');
  await screen.findByText('Hand-over of €80.00 confirmed.');
  expect(await heldByAgent()).toEqual({ cash: '7.00', cheque: '0.00', count: 1 });
});

test('a line opens its receipt, which says that it is void once the line is reversed', async () => {
  const task = await office.newTask();
  await pay(office.as('agent'), task, { receiptNumber: 'K7M2QX-0001', method: 'cheque' });
  await renderApp('accountant', { path: `/cases/${task.caseId}` });
  await press('Receipt K7M2QX-0001');
  await screen.findByText('To hand over');
  await screen.findByText(/^Subject to the payment clearing/);
  const [line] = await collections(task);
  await office.as('manager').ok.post(`/finance/lines/${line.id}/reversal`, { reason: 'A mistake' });
  await screen.findByText('VOID: this payment was cancelled.');
  expect(screen.queryByText(/^Subject to the payment clearing/)).toBeNull();
});

test('a manager reads a held payment, and filing it books it', async () => {
  const clerk = await office.addPerson('clerk', ['case.view_parties']);
  const task = await office.newTask({ assignee: 'clerk' });
  await pay(clerk, task, { receiptNumber: 'K7M2QX-0001' });
  await renderApp('manager', { path: '/held-records' });
  await screen.findByText('Payment: €50.00 · Cash · K7M2QX-0001');
  await press('File on a task');
  await press(new RegExp(task.caseReference));
  await screen.findByText(/Its payment is booked on that task’s case\.$/);
  await press('File');
  await waitFor(async () => expect(await collections(task)).toHaveLength(1));
});

test('a manager is not offered to reverse the cash that she holds, and is warned of an agent’s', async () => {
  const task = await office.newTask();
  await pay(office.as('manager'), task, { amount: '70' });
  await pay(office.as('agent'), task, { amount: '500' });
  await renderApp('manager', { path: `/cases/${task.caseId}` });
  await screen.findByRole('button', { name: 'Reverse: Collection, €500.00' });
  expect(screen.getAllByTestId('finance-line')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Reverse: Collection, €70.00' })).toBeNull();
  await press('Reverse: Collection, €500.00');
  await screen.findByText(/has not handed this payment over, and will no longer be asked for it/);
});

test('a manager may file her own held cash, but not dismiss it', async () => {
  const rights = ['task.assign', 'task.view_all', 'finance.view', 'finance.edit'];
  await pay(await office.addPerson('keeper', rights), await office.newTask({ assignee: 'keeper' }));
  await renderApp('keeper', { path: '/held-records' });
  await screen.findByRole('button', { name: 'File on a task' });
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
});
