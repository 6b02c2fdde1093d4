import { act, renderHook } from '@testing-library/react-native';
import { api } from '../../src/data/http/api';
import { useDraft } from '../../src/data/drafts';
import { ApiFailure } from '../../src/data/http/failure';
import { serverUrl } from '../../src/data/http/server-address';
import { restoreSession, signOut } from '../../src/data/session/session';
import { writeSession } from '../../src/data/session/stored-session';
import { device } from '../../src/data/session/this-device';
import { WorkspaceProvider } from '../../src/data/session/WorkspaceProvider';
import { useWrite } from '../../src/data/queries/write';
import { office, waitFor } from '../support/screens/app';

async function renderAs(name, hook) {
  const token = await office.signIn(name);
  await writeSession(device, { token, user: await office.as(name).ok.get('/me'), councilId: null });
  await act(restoreSession);
  return renderHook(hook, { wrapper: WorkspaceProvider }).result;
}

async function noteWriter(afterSending = (answer) => answer) {
  const task = await office.newTask();
  const send = (note, options) =>
    api.post(`/tasks/${task.id}/notes`, { note }, options).then(afterSending);
  const write = await renderAs('manager', () => useWrite(send));
  async function notes() {
    const { events } = await office.as('manager').ok.get(`/tasks/${task.id}`);
    return events.flatMap(({ note }) => note ?? []);
  }
  return { submit: (note) => write.current.mutateAsync(note), notes };
}

test('a double tap saves once, and something else is saved separately', async () => {
  const { submit, notes } = await noteWriter();
  await Promise.all([submit('First'), submit('First')]);
  await submit('Second');
  expect(await notes()).toEqual(['First', 'Second']);
});

test('saving again after a lost answer saves once', async () => {
  const loseOnce = jest.fn().mockRejectedValueOnce(new ApiFailure('offline'));
  const { submit, notes } = await noteWriter(loseOnce);
  await expect(submit('First')).rejects.toMatchObject({ kind: 'offline' });
  await submit('First');
  expect(loseOnce).toHaveBeenCalledTimes(2);
  expect(await notes()).toEqual(['First']);
});

test('a draft outlives signing out, and only its author finds it', async () => {
  async function draftOf(name) {
    await act(signOut);
    const stored = await renderAs(name, () => useDraft('visit'));
    await waitFor(() => expect(stored.current.ready).toBe(true));
    return stored.current;
  }
  await (await draftOf('agent')).save({ note: 'Half written' });
  expect((await draftOf('agent2')).draft).toBeNull();
  expect((await draftOf('agent')).draft).toEqual({ note: 'Half written' });
});

test('a release build refuses a server on plain http', () => {
  const development = jest.replaceProperty(globalThis, '__DEV__', false);
  try {
    expect(() => serverUrl('/api')).toThrow('only talks to an https server');
  } finally {
    development.restore();
  }
});
