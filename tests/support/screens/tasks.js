import { office, press, renderApp, screen, tap, waitFor, within } from './app';

export const onServer = (task) => office.as('manager').ok.get(`/tasks/${task.id}`);

/** Waits until the server's copy of the task matches, and answers it. */
export const serverHas = (task, expected) =>
  waitFor(async () => {
    const saved = await onServer(task);
    expect(saved).toMatchObject(expected);
    return saved;
  });

/** Waits until the server holds an event of this kind on the task, and answers the latest. */
export const serverRecords = (task, kind) =>
  waitFor(async () => {
    const event = (await onServer(task)).events.findLast((saved) => saved.kind === kind);
    expect(event).toBeDefined();
    return event;
  });

export async function openTask(task, name = 'agent') {
  await renderApp(name, { path: `/tasks/${task.id}` });
  // The timeline is drawn last.
  await screen.findAllByTestId('task-event');
  return task;
}

export const startedTask = async (changes) =>
  office.advance(await office.newTask(changes), ['in_progress']);

export const statusShown = (word) =>
  waitFor(() => within(screen.getByTestId('task-status')).getByText(word));

/** The dialog's button has the name of the one that opened it. */
export function confirmReassignment() {
  const button = within(screen.getByTestId('dialog')).getByRole('button', { name: 'Reassign' });
  return tap(button);
}

export async function checkIn() {
  await press('Check in');
  await press('Use my position');
}
