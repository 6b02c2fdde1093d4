import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { sweepOrphanPhotos } from '../../src/data/outbox/orphan-photos';
import { keepPhoto } from '../../src/data/outbox/photos';
import { handOverDownload } from '../../src/device/downloads';
import { handOverKeptFile, keepFile } from '../../src/device/kept-files';
import { listPhotoFiles } from '../../src/device/photo-files';
import {
  office,
  phone,
  press,
  renderApp,
  restartApp,
  screen,
  waitFor,
} from '../support/screens/app';
import { fileOnPhone, files, photoOnPhone } from '../support/screens/files';

const PDF = '%PDF-1.4\n%%EOF\n';
const AS_PDF = { mimeType: 'application/pdf' };
const DAY_MS = 24 * 60 * 60 * 1000;

const lastHandedOver = () => files.handedOver.at(-1);

test('a PDF keeps its accents and brackets on the server, and opens in a viewer on Android', async () => {
  const name = 'Procès-verbal [copie] محضر.pdf';
  const record = await office.newCase();
  await renderApp('secretary', { path: `/cases/${record.id}` });
  files.next = [fileOnPhone(name, PDF, 'application/pdf')];
  await press('PDF');
  await waitFor(async () => {
    const { items } = await office.as('secretary').ok.get(`/cases/${record.id}/attachments`);
    expect(items).toMatchObject([{ name }]);
  });
  await waitFor(() => expect(screen.queryByLabelText(/^Sending/)).toBeNull());

  await press(/^Open .?Procès-verbal/);
  await waitFor(() => expect(files.handedOver).toHaveLength(1));
  expect(lastHandedOver()).toMatchObject({
    to: Platform.OS === 'android' ? 'viewer' : 'share sheet',
    name: 'Procès-verbal _copie_ محضر.pdf',
    bytes: Buffer.from(PDF),
  });
});

test('without a viewer, a PDF goes to the share sheet', async () => {
  files.hasPdfViewer = false;
  await keepFile('act', Buffer.from(PDF), 'application/pdf');
  await handOverKeptFile('act', { name: 'Act.pdf', ...AS_PDF });
  expect(lastHandedOver()).toMatchObject({ to: 'share sheet', name: 'Act.pdf' });
});

test('a file opens whatever its name', async () => {
  const everySign = String.fromCharCode(...Array.from({ length: 128 }, (_, code) => code));
  await keepFile('act', Buffer.from(PDF), 'application/pdf');
  for (const stem of [everySign, 'م'.repeat(200), '📄'.repeat(100), '../../act', '']) {
    await handOverKeptFile('act', { name: `${stem}.pdf`, ...AS_PDF });
    expect(lastHandedOver().name).toMatch(/pdf$/);
  }
  expect(files.handedOver).toHaveLength(5);
});

test('a download that the server refuses tells its status, and nothing is handed over', async () => {
  const download = { url: `${phone.serverUrl}/api/me`, name: 'me.pdf', ...AS_PDF };
  await expect(handOverDownload(download)).rejects.toThrow(/status:? 401/);
  expect(files.handedOver).toEqual([]);
});

describe('kept photos', () => {
  test('one that nothing names goes after a day, while an unsent one stays', async () => {
    const record = await office.newCase();
    await renderApp('secretary', { path: `/cases/${record.id}` });
    await screen.findByText('No photos or documents yet.');
    await act(async () => phone.goOffline());
    files.next = [photoOnPhone('door.png')];
    await press('Gallery');
    await screen.findByTestId('file-tile');
    const unsent = await listPhotoFiles();
    const orphan = await keepPhoto(photoOnPhone('left.png'));

    await restartApp();
    await waitFor(async () => expect(await AsyncStorage.getItem('orphan-photos')).not.toBeNull());
    expect(await listPhotoFiles()).toEqual([...unsent, orphan.id]);
    await sweepOrphanPhotos(Date.now() + DAY_MS);
    expect(await listPhotoFiles()).toEqual(unsent);
    expect(unsent).toHaveLength(1);
  });

  test('one that is named by the second look stays, in whoever’s row and whatever format', async () => {
    const { id } = await keepPhoto(photoOnPhone('door.png'));
    await sweepOrphanPhotos(0);
    await AsyncStorage.setItem('outbox/colleague/council/entry', `format 99: ${id}`);
    await sweepOrphanPhotos(9 * DAY_MS);
    expect(await listPhotoFiles()).toEqual([id]);
  });
});
