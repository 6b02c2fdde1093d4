// The phone's files, its pickers and camera, and the apps that it hands files to.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { disk, space } from './file-system';
import { nativeError, standInFor } from './native-modules';

export const files = Object.assign(space, { disk });

/** Puts a file on the phone, as a picker's asset. */
export function fileOnPhone(name, content, mimeType) {
  const uri = `file:///cache/DocumentPicker/${randomUUID()}`;
  disk.set(uri, Buffer.from(content));
  return { uri, name, fileName: name, mimeType, size: content.length };
}

/** A real PNG of one pixel. */
export const photoOnPhone = (name) =>
  fileOnPhone(
    name,
    Buffer.from(
      'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4z8AAAAMBAQCc479ZAAAAAElFTkSuQmCC',
      'base64',
    ),
    'image/png',
  );

beforeEach(() => {
  Object.assign(files, {
    /** What the next picker or camera gives; nothing means that it is cancelled. */
    next: [],
    /** What the camera took while Android had killed the app. */
    recovered: [],
    isFull: false,
    cameraAllowed: true,
    /** The camera never comes back, as when the app is killed behind it. */
    cameraHangs: false,
    hasPdfViewer: true,
    /** `{to: 'share sheet' | 'viewer', name, mimeType, bytes}` for each file given to another app. */
    handedOver: [],
  });
});

function pick(from = 'next') {
  const assets = files[from].splice(0);
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

standInFor('ExpoDocumentPicker', { getDocumentAsync: async () => pick() });

standInFor('ExponentImagePicker', {
  requestCameraPermissionsAsync: async () => ({ granted: files.cameraAllowed }),
  launchCameraAsync: async () => (files.cameraHangs ? new Promise(() => {}) : pick()),
  launchImageLibraryAsync: async () => pick(),
  ...(Platform.OS === 'android' && {
    getPendingResultAsync: async () => (files.recovered.length > 0 ? pick('recovered') : null),
  }),
});

/** It cannot draw, so the copy that it saves has the bytes of the original. */
async function render(source) {
  if (!disk.has(source)) throw nativeError('ERR_IMAGE_LOADING_FAILED', 'Could not load the image');
  async function saveAsync() {
    const uri = `file:///cache/ImageManipulator/${randomUUID()}.jpg`;
    disk.set(uri, disk.get(source));
    return { uri };
  }
  return { width: 1, height: 1, release() {}, saveAsync };
}

standInFor('ExpoImageManipulator', {
  manipulate: (uri) => ({ release() {}, renderAsync: () => render(uri) }),
});

function handOver(to, uri, mimeType) {
  if (!disk.has(uri)) throw nativeError('ERR_FILE_PERMISSION', 'The file cannot be read');
  const name = decodeURIComponent(uri.split('/').pop());
  files.handedOver.push({ to, name, mimeType, bytes: disk.get(uri) });
}

standInFor('ExpoSharing', {
  shareAsync: async (uri, { mimeType }) => handOver('share sheet', uri, mimeType),
});

jest.mock('expo-sharing', () => {
  const sharing = jest.requireActual('expo-sharing');
  return { ...sharing, shareAsync: jest.fn(sharing.shareAsync) };
});

const GRANT_READ = 1;

standInFor('ExpoIntentLauncher', {
  async startActivity(action, { data, type, flags }) {
    const isTaken = action === 'android.intent.action.VIEW' && type === 'application/pdf';
    if (!isTaken || !files.hasPdfViewer) throw nativeError('ERR_UNEXPECTED', 'No Activity found');
    // Another app can read only a content address, and only with leave.
    const uri = flags & GRANT_READ && data.match(/^content:\/\/[^/]+(.*)/)?.[1];
    handOver('viewer', `file://${uri}`, type);
    return { resultCode: 0 };
  },
});
