import {
  office,
  phone,
  press,
  renderApp,
  restartApp,
  savedOnPhone,
  screen,
  tap,
  type,
  waitFor,
  within,
} from '../support/screens/app';

const SEARCH = 'Reference, name or address';
const seeRows = (count) =>
  waitFor(() => expect(screen.queryAllByTestId('case-row')).toHaveLength(count));

test('a secretary finds French and Arabic names however she types them, with or without signal', async () => {
  await office.newCase({ debtorName: 'Lefèvre Hélène' });
  const ahmed = await office.newCase({ debtorName: 'أحمد بن صالح' });
  await renderApp('secretary', { path: '/records' });
  await seeRows(2);
  await type(SEARCH, 'helene lefevre');
  await seeRows(1);
  expect(screen.getByText('Lefèvre Hélène')).toBeOnTheScreen();

  await savedOnPhone(ahmed.id);
  phone.goOffline();
  await restartApp({ path: '/records' });
  await type(SEARCH, 'احمد');
  await screen.findByText('Only the cases saved on this device are searched.');
  await seeRows(1);
  await press(/أحمد/);
  expect(await screen.findByText('Case opened')).toBeOnTheScreen();
});

test('an administrator sees "Restricted", gets no hit from a name, and has no New case', async () => {
  await office.newCase();
  await renderApp('admin', { path: '/records' });
  await screen.findByText('Restricted');
  expect(screen.queryByText('New case')).toBeNull();
  await type('Reference or address', 'lefevre');
  await screen.findByText('No case matches');
  await press('Clear the filters');
  await seeRows(1);
});

test('a manager selects every case without a task, beyond the first page', async () => {
  await office.newTask();
  await Promise.all(Array.from({ length: 55 }, () => office.newCase()));
  await renderApp('manager', { path: '/records' });
  await press('No task yet');
  await press('Select');
  await press('Select every match');
  await screen.findByText('55 selected');
  await press('Create tasks');
  expect(await screen.findByText(/^Create 55 tasks/)).toBeOnTheScreen();
});

/** Presses the dialog's button, which has the same name as the one that opened it. */
async function confirm(name) {
  const button = await within(screen.getByTestId('dialog')).findByRole('button', { name });
  await tap(button);
}

test('a manager closes a case over an unfinished task, archives it and reopens it', async () => {
  const task = await office.advance(await office.newTask(), ['in_progress']);
  await office.as('agent').ok.post(`/tasks/${task.id}/visits`, { outcome: 'nobody_there' });
  await renderApp('manager', { path: `/cases/${task.caseId}` });
  await screen.findByTestId('task-event');

  await press('Close case');
  await screen.findByText(/One task is unfinished/);
  await confirm('Close case');
  await screen.findByText('Use at least 5 characters.');
  await type('Reason', 'Paid in full');
  await confirm('Close case');
  await screen.findByText('Paid in full');
  expect(screen.queryByText('New task')).toBeNull();

  await press('Archive');
  await confirm('Archive');
  await waitFor(() => expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen());
  expect(screen.queryByLabelText('Edit case')).toBeNull();
  await press('Reopen');
  await confirm('Reopen');
  await screen.findByText('New task');
});
