/** @import { FileStore } from '../../outside/file-store.js' */
/** @import { Order } from './process.js' */
import sharp from 'sharp';

/** @typedef {{ bytes: Buffer, width: number, height: number }} Picture */

/** In pixels: 620 dots an inch as printed. The most photos that a file may hold still get 210. */
const LARGEST_SIDE = 1280;
/** The squares of all photos' sides add up to this at most, which bounds the file and the memory. */
const PIXELS_PER_DOCUMENT = 450 * 576 ** 2;
const LOGO_SIDE = 256;
const AT_ONCE = 3;

// No picture is drawn twice, and several are drawn at once.
sharp.cache(false);
sharp.concurrency(1);

/** @type {(files: FileStore, key: string, side: number) => Promise<Picture | undefined>} */
async function shrink(files, key, side) {
  const stored = await files.read(key);
  if (!stored) return undefined;
  const { data, info } = await sharp(Buffer.concat(await stored.toArray()))
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    // A logo stays a PNG.
    .jpeg({ quality: 72, force: false })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, width: info.width, height: info.height };
}

/**
 * A document's pictures by key, at the size that it needs. One that the store has lost is left out.
 * @type {(files: FileStore, order: Order, onProgress: (share: number) => void) => Promise<Map<string, Picture>>}
 */
export async function readPictures(files, { logoKey, photoKeys }, onProgress) {
  const fitting = Math.floor(Math.sqrt(PIXELS_PER_DOCUMENT / photoKeys.length));
  const side = Math.min(fitting, LARGEST_SIDE);
  // The logo is quick, so no photo waits behind it.
  const keys = logoKey ? [...photoKeys, logoKey] : photoKeys;
  /** @type {Map<string, Picture>} */
  const pictures = new Map();
  const waiting = keys.values();
  async function work() {
    for (const key of waiting) {
      const picture = await shrink(files, key, key === logoKey ? LOGO_SIDE : side);
      if (picture) pictures.set(key, picture);
      onProgress(pictures.size / keys.length);
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return pictures;
}
