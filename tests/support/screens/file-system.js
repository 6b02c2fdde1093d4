// After expo-file-system's FileSystemPath.kt, JavaFile.kt and FileSystemDownload.kt or .swift.
import axios from 'axios';
import { Platform } from 'react-native';
import { standInFor } from './native-modules';

const isAndroid = Platform.OS === 'android';
const ROOTS = ['file:///cache', 'file:///documents'];

/** Bytes by address. */
export const disk = new Map();
export const space = { isFull: false };
const folders = new Set();

beforeEach(() => {
  disk.clear();
  folders.clear();
});

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const inside = (uri) => [...disk.keys(), ...folders].filter((each) => each.startsWith(`${uri}/`));
const isFolder = (uri) => ROOTS.includes(uri) || folders.has(uri) || inside(uri).length > 0;

function read(uri) {
  if (!disk.has(uri)) throw new Error('No such file');
  return disk.get(uri);
}

function write(uri, bytes) {
  if (!isFolder(parentOf(uri))) throw new Error('No such directory');
  if (Buffer.byteLength(decodeURIComponent(uri.split('/').pop())) > 255)
    throw new Error('File name too long');
  if (space.isFull) throw new Error('No space left on device');
  disk.set(uri, Buffer.from(bytes));
}

class FileSystemPath {
  constructor(uri) {
    this.given = uri.replace(/\/$/, '');
  }
  validatePath() {}
  get path() {
    // What java.net.URI refuses.
    if (isAndroid && /[[\]|^{}`"<>\\ ]/.test(this.given)) throw new Error('Illegal character');
    return this.given;
  }
  delete() {
    if (!this.exists) throw new Error('It does not exist');
    for (const uri of [this.path, ...inside(this.path)]) disk.delete(uri) || folders.delete(uri);
  }
}

class FileSystemFile extends FileSystemPath {
  get uri() {
    return this.path;
  }
  get contentUri() {
    return isAndroid
      ? this.path.replace('file://', 'content://app.FileSystemFileProvider')
      : undefined;
  }
  get exists() {
    return disk.has(this.path);
  }
  get size() {
    return disk.get(this.path)?.length ?? 0;
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('It already exists');
    write(this.path, '');
  }
  write(content) {
    write(this.path, content);
  }
  async text() {
    return read(this.path).toString();
  }
  async bytes() {
    return Uint8Array.from(read(this.path));
  }
  async copy(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error('The destination already exists');
    write(target.path, read(this.path));
  }
  rename(name) {
    const target = `${parentOf(this.path)}/${encodeURIComponent(name)}`;
    if (disk.has(target)) throw new Error('The destination already exists');
    disk.set(target, read(this.path));
    disk.delete(this.path);
    this.given = target;
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return `${this.path}/`;
  }
  get exists() {
    return isFolder(this.path);
  }
  create({ idempotent, intermediates } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    if (!isFolder(parentOf(this.path)) && !intermediates) throw new Error('No such directory');
    folders.add(this.path);
  }
  listAsRecords() {
    if (!this.exists) throw new Error('No such directory');
    const names = inside(this.path).map((uri) => uri.slice(this.uri.length).split('/')[0]);
    return [...new Set(names)]
      .map((name) => this.uri + name)
      .map((uri) => ({ uri, isDirectory: !disk.has(uri) }));
  }
}

standInFor('FileSystem', {
  cacheDirectory: `${ROOTS[0]}/`,
  documentDirectory: `${ROOTS[1]}/`,
  FileSystemFile,
  FileSystemDirectory,
  FileSystemUploadTask: class {},
  FileSystemDownloadTask: class {},
  async downloadFileAsync(url, target, { headers, idempotent } = {}) {
    const options = { headers, proxy: false, responseType: 'arraybuffer', validateStatus: null };
    const { status, data } = await axios.get(url, options);
    if (status >= 300) throw new Error(`response has status${isAndroid ? ':' : ''} ${status}`);
    if (target.exists && !idempotent) throw new Error('The destination already exists');
    write(target.path, data);
    return target.uri;
  },
});
