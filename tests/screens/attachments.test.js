import { fileOnPhone, files, photoOnPhone } from '../support/screens/files';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keepPhoto } from '../../src/data/outbox/photos';
import { currentWorkspace } from '../../src/data/session/session-store';
import { prefixOf } from '../../src/data/storage';
import { signOut } from '../../src/data/session/session';
import {
  office,
  phone,
  press,
  renderApp,
  restartApp,
  screen,
  waitFor,
} from '../support/screens/app';
import { testOnAndroid } from '../support/screens/native-modules';

const PDF = '%PDF-1.4\n%%EOF\n';
const pdfOnPhone = (name, content = PDF) => fileOnPhone(name, content, 'application/pdf');

const attached = async ({ id }) =>
  (await office.as('secretary').ok.get(`/cases/${id}/attachments`)).items.map(({ name }) => name);
const untilAttached = (record, names) =>
  waitFor(async () => expect(await attached(record)).toEqual(names));
const untilSent = () =>
  waitFor(() => expect(screen.queryByLabelText(/^Sending/)).not.toBeOnTheScreen());

async function openCase() {
  const record = await office.newCase();
  await renderApp('secretary', { path: `/cases/${record.id}` });
  await screen.findByText('No photos or documents yet.');
  return record;
}

async function add(origin, ...picked) {
  files.next = picked;
  await press(origin);
}

test('a secretary attaches photos, pages through them, and deletes the wrong one', async () => {
  const record = await openCase();
  await add('Gallery', photoOnPhone('door.png'), photoOnPhone('letterbox.png'));
  await untilAttached(record, ['door.jpg', 'letterbox.jpg']);
  await untilSent();

  await press('Open door.jpg');
  await press('Next photo');
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  await press('Close');

  await press('Remove door.jpg');
  await press('Delete');
  await waitFor(() => expect(screen.queryByText('door.jpg')).not.toBeOnTheScreen());
  expect(await attached(record)).toEqual(['letterbox.jpg']);
});

test('a file added offline outlasts a restart, and goes by itself', async () => {
  const record = await openCase();
  phone.goOffline();
  await add('PDF', pdfOnPhone('judgment.pdf'));
  await screen.findByText('Not sent yet');
  await restartApp({ path: '/unsent' });
  await screen.findByText('File: judgment.pdf');
  phone.goOnline();
  await untilAttached(record, ['judgment.pdf']);
});

test('a file that release 1.1.0 could not send arrives after the upgrade', async () => {
  const record = await openCase();
  const upload = { ...(await keepPhoto(pdfOnPhone('judgment.pdf'))), caseId: record.id };
  const row = `${prefixOf('draft', currentWorkspace().owner)}case-uploads/${upload.id}`;
  await AsyncStorage.setItem(row, JSON.stringify(upload));
  await restartApp();
  await untilAttached(record, ['judgment.pdf']);
  expect(await AsyncStorage.getItem(row)).toBeNull();
});

test('a refused file says why and holds up no other', async () => {
  const record = await openCase();
  await add('Gallery', fileOnPhone('page.png', '<html>', 'image/png'), photoOnPhone('door.png'));
  await screen.findByText('Only photos and PDF files can be attached.');
  await untilAttached(record, ['door.jpg']);
});

test('an empty or fake PDF is named before the case is saved, and the real one is kept', async () => {
  await renderApp('secretary', { path: '/case-form' });
  await screen.findByText(/^0 of 20/);
  const faulty = [pdfOnPhone('blank.pdf', ''), pdfOnPhone('page.pdf', '<html>')];
  await add('PDF', ...faulty, pdfOnPhone('judgment.pdf'));
  await screen.findByText('judgment.pdf');
  expect(screen.getByText(/^1 of 20/)).toBeOnTheScreen();
  expect(screen.getByText('blank.pdf was left out')).toBeOnTheScreen();
  expect(screen.getByText('The file is empty.')).toBeOnTheScreen();
  expect(screen.getByText('page.pdf was left out')).toBeOnTheScreen();
});

test('a PDF opens in another app, and no copy outlives the sign-in', async () => {
  const record = await openCase();
  await add('PDF', pdfOnPhone('judgment.pdf'));
  await untilAttached(record, ['judgment.pdf']);
  await untilSent();
  await press('Open judgment.pdf');
  await waitFor(() => expect(files.handedOver).toHaveLength(1));
  expect(String(files.handedOver[0].bytes)).toBe(PDF);

  await signOut();
  expect([...files.disk.keys()]).toEqual([]);
});

test('a refused camera leads to the settings', async () => {
  await openCase();
  files.cameraAllowed = false;
  await press('Camera');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

testOnAndroid(
  'a photo taken while the app was killed comes back to its own case, not another',
  async () => {
    const record = await openCase();
    const other = await office.newCase();
    files.cameraHangs = true;
    await press('Camera');
    files.recovered = [photoOnPhone('door.png')];

    await restartApp({ path: `/cases/${other.id}` });
    await screen.findByText('No photos or documents yet.');
    await restartApp({ path: `/cases/${record.id}` });
    await untilAttached(record, ['door.jpg']);
    expect(await attached(other)).toEqual([]);
  },
);
