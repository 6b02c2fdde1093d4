// The phone's files, pickers and camera. Import this before './app'.
import { randomUUID } from 'node:crypto';

const mockFiles = {
  /** Bytes by address. */
  disk: new Map(),
  /** What the next picker or camera gives; nothing means that it is cancelled. */
  next: [],
  /** What the camera took while Android had killed the app. */
  recovered: [],
  isFull: false,
  cameraAllowed: true,
  /** The camera never comes back, as when the app is killed behind it. */
  cameraHangs: false,
};
export { mockFiles as files };

/** Puts a file on the phone, as a picker's asset. */
export function fileOnPhone(name, content, mimeType) {
  const uri = `file:///cache/DocumentPicker/${randomUUID()}`;
  mockFiles.disk.set(uri, Buffer.from(content));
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
  mockFiles.disk.clear();
  mockFiles.isFull = false;
  Object.assign(mockFiles, { next: [], recovered: [], cameraAllowed: true, cameraHangs: false });
});

function mockPick(from = 'next') {
  const assets = mockFiles[from].splice(0);
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

jest.mock('expo-document-picker', () => ({ getDocumentAsync: async () => mockPick() }));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: mockFiles.cameraAllowed }),
  launchCameraAsync: async () => (mockFiles.cameraHangs ? new Promise(() => {}) : mockPick()),
  launchImageLibraryAsync: async () => mockPick(),
  getPendingResultAsync: async () => mockPick('recovered'),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      release() {},
      renderAsync: async () => ({
        width: 1,
        height: 1,
        release() {},
        saveAsync: async () => ({ uri }),
      }),
    }),
  },
}));

jest.mock('expo-file-system', () => {
  const { disk } = mockFiles;
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get held() {
      return [...disk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.held.length > 0;
    }
    get name() {
      return this.uri.split('/').pop();
    }
    create() {}
    list() {
      return this.held.map((uri) => new Entry(uri));
    }
    write(bytes) {
      if (mockFiles.isFull) throw new Error('No space left on device');
      disk.set(this.uri, Buffer.from(bytes));
    }
    rename(name) {
      disk.set(this.uri.replace(/[^/]+$/, name), disk.get(this.uri));
      disk.delete(this.uri);
    }
    async text() {
      return disk.get(this.uri).toString();
    }
    delete() {
      this.held.forEach((uri) => disk.delete(uri));
    }
    async arrayBuffer() {
      return Uint8Array.from(disk.get(this.uri)).buffer;
    }
    async copy(target) {
      disk.set(target.uri, disk.get(this.uri));
    }
    static async downloadFileAsync(url, target, { headers }) {
      const options = { headers, proxy: false, responseType: 'arraybuffer' };
      disk.set(target.uri, (await require('axios').get(url, options)).data);
      return target;
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { cache: 'file:///cache', document: 'file:///documents' },
  };
});
