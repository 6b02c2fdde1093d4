import { act } from '@testing-library/react-native';
import {
  office,
  openLink,
  phone,
  press,
  renderApp,
  restartApp,
  screen,
  type,
  waitFor,
} from '../support/screens/app';
import { pressAndLoseAnswer } from '../support/screens/lost-answer';

const MAY_BE_SAVED = /so it may have been saved/;
const WENT_THROUGH = /^Your save .* did go through/;
const NOT_SENT = /Your earlier save did go through, so this one was not sent/;
const reconnect = () => act(async () => phone.goOnline());

async function typeLine() {
  const { id } = await office.newCase();
  await renderApp('accountant', { path: `/cases/${id}` });
  await press('Add a line');
  await type('Amount', '80');
  return async () => {
    const { items } = await office.as('accountant').ok.get(`/finance/lines?caseId=${id}`);
    return items.map(({ amount }) => amount);
  };
}

async function correctLineThatNeverArrived() {
  const booked = await typeLine();
  phone.goOffline();
  await press('Save');
  await screen.findByText(MAY_BE_SAVED);
  await type('Amount', '90');
  await reconnect();
  await screen.findByText(/has not gone through/);
  return booked;
}

test('a line whose answer was lost is not booked again with other details', async () => {
  const booked = await typeLine();
  await pressAndLoseAnswer('Save');
  await screen.findByText(MAY_BE_SAVED);
  await type('Amount', '90');
  await reconnect();
  await screen.findByText(WENT_THROUGH);
  await press('Save');
  await screen.findByText(NOT_SENT);
  expect(await booked()).toEqual(['80.00']);

  await press('Understood');
  await press('Save');
  await waitFor(async () => expect((await booked()).sort()).toEqual(['80.00', '90.00']));
});

test('a line that never reached the server is booked as it was corrected', async () => {
  const booked = await correctLineThatNeverArrived();
  await press('Save');
  await waitFor(async () => expect(await booked()).toEqual(['90.00']));
  await waitFor(() => expect(screen.queryAllByText(/^Your save/).length).toBe(0));
});

test('a corrected line whose answer was lost too is booked once, however often it is saved', async () => {
  const booked = await correctLineThatNeverArrived();
  expect(screen.queryByText('Understood')).toBeNull();
  await pressAndLoseAnswer('Save');
  await reconnect();
  await screen.findByText(WENT_THROUGH);
  await press('Understood');
  await press('Save');
  await waitFor(() => expect(screen.queryAllByLabelText('Amount').length).toBe(0));
  expect(await booked()).toEqual(['90.00']);
});

test('a second line like one whose answer was lost is not passed off as booked', async () => {
  const booked = await typeLine();
  await pressAndLoseAnswer('Save');
  await press('Cancel');
  await press('Discard');
  await reconnect();

  await press('Add a line');
  await type('Amount', '80');
  await press('Save');
  await screen.findByText(NOT_SENT);
  await press('Understood');
  await press('Save');
  await waitFor(async () => expect(await booked()).toEqual(['80.00', '80.00']));
});

test('Cancel waits for a save, does not call a lost one unsaved, and the screen then tells', async () => {
  await typeLine();
  phone.answersWrites = false;
  await press('Save');
  await waitFor(() => expect(phone.withheldAnswers).toBeGreaterThan(0));
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  await act(async () => phone.goOffline());

  await press('Cancel');
  await screen.findByText(/what you entered may have been saved/);
  await press('Discard');
  await reconnect();
  await screen.findByText(WENT_THROUGH);
  await press('Understood');
  await waitFor(() => expect(screen.queryAllByText(WENT_THROUGH).length).toBe(0));
});

test('tasks created just before the app closed are not created again', async () => {
  const ids = [(await office.newCase()).id, (await office.newCase()).id];
  async function fillForm() {
    await openLink(`/tasks/new?caseIds=${ids}`);
    await press(new RegExp(office.people.agent.fullName), 'checkbox');
  }
  await renderApp('manager');
  await fillForm();
  phone.answersWrites = false;
  await press('Create 2 tasks');
  await waitFor(() => expect(phone.withheldAnswers).toBeGreaterThan(0));
  phone.answersWrites = true;

  await restartApp();
  await screen.findByText(WENT_THROUGH);
  await fillForm();
  await press('Create second tasks anyway', 'switch');
  await press('Create 2 tasks');
  await screen.findByText(NOT_SENT);
  expect((await office.as('manager').ok.get('/tasks?scope=office')).items).toHaveLength(2);
});
