import axios from 'axios';
import { MINUTE } from '../../domain/time';
import {
  fireEvent,
  office,
  phone,
  press,
  renderApp,
  screen,
  waitFor,
} from '../support/screens/app';
import { files } from '../support/screens/files';
import { openTask } from '../support/screens/tasks';

const REPORT = 'Visit report (PDF)';
const transport = axios.defaults.adapter;
const { setTimeout: startTimer } = globalThis;
afterEach(() => {
  axios.defaults.adapter = transport;
  globalThis.setTimeout = startTimer;
});

async function visitedTask(reference) {
  const task = await office.newTask({ caseId: (await office.newCase({ reference })).id });
  await office.as('agent').ok.post(`/tasks/${task.id}/visits`, { outcome: 'handed_to_person' });
  return task;
}

async function expectHandedOver(name) {
  await waitFor(() => expect(files.handedOver).toHaveLength(1));
  const [{ bytes, ...file }] = files.handedOver;
  expect(file).toMatchObject({ name: expect.stringMatching(name), mimeType: 'application/pdf' });
  expect(Buffer.from(bytes).toString('latin1', 0, 5)).toBe('%PDF-');
}

test('a manager opens a task’s report with one tap, and is told when that needs a connection', async () => {
  await openTask(await visitedTask('2027/0042'), 'manager');
  await press(REPORT);
  await expectHandedOver(/^visit-report_2027-0042\.pdf$/);

  phone.goOffline();
  await screen.findByText(/^Offline/);
  await press(REPORT);
  await screen.findByText('Connection needed.');
  expect(files.handedOver).toHaveLength(1);
});

test('a report is waited for while the server sets other documents first', async () => {
  await openTask(await visitedTask('2027/0042'), 'manager');
  // Testing Library would take a jest spy for fake timers.
  let lastDelay;
  globalThis.setTimeout = (work, delay, ...rest) => startTimer(work, (lastDelay = delay), ...rest);
  const limits = [];
  axios.defaults.adapter = (request) => {
    // A call starts its stall timer just before it leaves.
    if (request.url.includes('/report')) limits.push(lastDelay);
    return axios.getAdapter(transport)(request);
  };
  await press(REPORT);
  await expectHandedOver(/^visit-report/);
  expect(limits).toEqual([2 * MINUTE]);
});

test('an agent, who may not export, is offered no report', async () => {
  await openTask(await visitedTask('2027/0042'));
  await screen.findAllByText(/Handed to the person/);
  expect(screen.queryByRole('button', { name: REPORT })).toBeNull();
});

test('the reports of finished tasks come as one file', async () => {
  for (const reference of ['A-1', 'A-2']) {
    await office.advance(await visitedTask(reference), ['in_progress', 'done']);
  }
  await renderApp('manager', { path: '/tasks' });
  fireEvent((await screen.findAllByTestId('task-row'))[0], 'longPress');
  await press('Select all 2 shown', 'checkbox');
  await press('Visit reports (PDF)');
  await screen.findByText('The 2 reports are ready, in one file.');
  await expectHandedOver(/^visit-reports_[\d-]+\.pdf$/);
});
