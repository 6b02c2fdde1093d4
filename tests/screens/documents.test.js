import { files, photoOnPhone } from '../support/screens/files';
import { act } from '@testing-library/react-native';
import axios from 'axios';
import { createStore } from 'zustand/vanilla';
import { PrivateImage } from '../../src/components/attachments/PrivateImage';
import { startFetchingDocuments } from '../../src/data/documents/fetch-ahead';
import { signOut } from '../../src/data/session/session';
import { currentWorkspace } from '../../src/data/session/session-store';
import {
  office,
  phone,
  press,
  renderApp,
  restartApp,
  savedOnPhone,
  screen,
  waitFor,
} from '../support/screens/app';

const ACT = '%PDF-1.4\n% the act\n%%EOF\n';
const onDisk = () => [...files.disk.values()].map(String);
const untilNothingIsKept = () => waitFor(() => expect(onDisk()).toEqual([]));

async function upload(by, path, name, content) {
  const head = `--cut\r\nContent-Disposition: form-data; name="file"; filename="${name}"\r\n\r\n`;
  const body = Buffer.concat([head, content, '\r\n--cut--\r\n'].map((part) => Buffer.from(part)));
  const headers = {
    Authorization: `Bearer ${await office.signIn(by)}`,
    'Content-Type': 'multipart/form-data; boundary=cut',
  };
  await axios.post(`${office.url}/api${path}`, body, { headers, proxy: false });
}

async function taskWithAct(terms) {
  const task = await office.newTask(terms);
  await upload('secretary', `/cases/${task.caseId}/attachments`, 'Act.pdf', ACT);
  return task;
}

async function openWithActReady(name = 'agent') {
  const task = await taskWithAct({ assignee: name });
  await renderApp(name, { path: `/tasks/${task.id}` });
  await screen.findByText('Ready');
  expect(onDisk()).toContain(ACT);
  return task;
}

test('the act is fetched ahead, and opens after a restart with no signal', async () => {
  const task = await taskWithAct();
  await renderApp('agent');
  await waitFor(() => expect(onDisk()).toContain(ACT));
  await savedOnPhone(task.id);
  phone.goOffline();
  await restartApp({ path: `/tasks/${task.id}` });
  await press('Open Act.pdf, Ready');
  await waitFor(() => expect(files.handedOver).toHaveLength(1));
  const [{ name, bytes }] = files.handedOver;
  expect([name, String(bytes)]).toEqual(['Act.pdf', ACT]);
});

test('a colleague’s photo of the door is there with no signal, as a small copy', async () => {
  const earlier = await office.newTask({ assignee: 'agent2' });
  await office.advance(earlier, ['in_progress'], 'agent2');
  const path = `/tasks/${earlier.id}`;
  const visit = await office.as('agent2').ok.post(`${path}/visits`, { outcome: 'refused' });
  const photo = files.disk.get(photoOnPhone('door.png').uri);
  await upload('agent2', `${path}/photos?visitKey=${visit.id}`, 'door.png', photo);
  const task = await office.newTask({ caseId: earlier.caseId });
  await renderApp('agent');
  await waitFor(() => expect(currentWorkspace().documents.store.getState().uris.size).toBe(1));
  await savedOnPhone(task.id);
  phone.goOffline();
  await restartApp({ path: `/tasks/${task.id}` });
  await press('Open door.jpg');
  const [{ uri }] = screen
    .UNSAFE_getAllByType(PrivateImage)
    .map(({ props }) => props.source)
    .slice(-1);
  expect(files.disk.get(uri).toString('hex', 0, 2)).toBe('ffd8');
});

test('the act goes, with the copy that she opened, when the task is given to a colleague', async () => {
  const { id, version } = await openWithActReady();
  await press('Open Act.pdf, Ready');
  await waitFor(() => expect(files.handedOver).toHaveLength(1));
  await office
    .as('manager')
    .ok.patch(`/tasks/${id}`, { version, assigneeId: office.as('agent2').id });
  await untilNothingIsKept();
});

test('it goes at sign-out', async () => {
  await openWithActReady();
  await act(signOut);
  await untilNothingIsKept();
});

test('it goes when the sign-in is refused', async () => {
  await openWithActReady();
  await office.clock.advance(31 * 86_400_000);
  await act(() =>
    currentWorkspace()
      .refreshUser()
      .catch(() => {}),
  );
  await untilNothingIsKept();
});

test('it goes when she is deactivated and hands in', async () => {
  await openWithActReady();
  await office.as('admin').ok.patch(`/users/${office.as('agent').id}`, { active: false });
  await untilNothingIsKept();
});

test('it goes when she may no longer see the parties', async () => {
  const runner = await office.addPerson('runner', []);
  await openWithActReady();
  const admin = office.as('admin').ok;
  const { items } = await admin.get('/users');
  const { roleId } = items.find(({ id }) => id === runner.id);
  await admin.patch(`/users/${office.as('agent').id}`, { roleId });
  await screen.findByText('1 restricted file');
  await untilNothingIsKept();
});

test('on a full phone the task says that the act is not kept', async () => {
  files.isFull = true;
  const task = await taskWithAct();
  await renderApp('agent', { path: `/tasks/${task.id}` });
  await screen.findByText('No room on this device');
  expect(onDisk()).toEqual([]);
});

test('a download gives way to unsent work, and is taken up again afterwards', async () => {
  const calls = [];
  const store = createStore(() => ({ isSending: false }));
  const fetching = startFetchingDocuments({
    store,
    loaded: Promise.resolve(),
    caches: { tasks: { store: createStore(() => ({})) } },
    documents: {
      settle: async () => {},
      fetchList: async () => {},
      fetchFiles(signal) {
        calls.push(signal);
        return new Promise((resolve) => signal.addEventListener('abort', resolve));
      },
    },
  });
  const aborted = (expected) =>
    waitFor(() => expect(calls.map((it) => it.aborted)).toEqual(expected));
  fetching.afterRefresh();
  await aborted([false]);
  store.setState({ isSending: true });
  await aborted([true]);
  store.setState({ isSending: false });
  await aborted([true, false]);
  fetching.beforeRefresh();
  await aborted([true, true]);
  fetching.stop();
});
