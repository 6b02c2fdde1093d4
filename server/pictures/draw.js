// The process that redraw.js starts. It ends when the server lets go of it.
/** @import { Metadata } from 'sharp' */
import sharp from 'sharp';

/**
 * @typedef {{ bytes: Buffer, kind: keyof typeof KINDS }} Order
 * @typedef {{ content: Buffer, thumbnail: Buffer | null }} Drawing
 * @typedef {{ drawing: Drawing | undefined, rss: number }} Answer
 */

/** Above the largest pictures that phones save by default, panoramas included. */
const MAX_PIXELS = 120_000_000;
const MAX_SIDE = 20_000;
/** Enough for a progressive JPEG of 64 megapixels. */
const MAX_DECODER_BYTES = 200_000_000;

const PHOTO_SIDE = 3200;
const THUMBNAIL_SIDE = 300;
const LOGO_SIDE = 512;

/**
 * Most pictures are decoded a strip at a time. These kinds are held whole, however small the file.
 * @param {Metadata} picture
 */
function bytesHeldPerPixel({ format, isProgressive, channels, depth, chromaSubsampling }) {
  if (format === 'webp') return 8;
  if (!isProgressive) return 0;
  if (format === 'png') return channels * (depth === 'ushort' ? 2 : 1);
  return chromaSubsampling === '4:2:0' ? 3 : 2 * channels;
}

/**
 * sharp writes no metadata unless asked to, so the position stays behind.
 * @param {Buffer} bytes @param {number} side
 */
async function upright(bytes, side) {
  // Many cameras write JPEGs that draw a warning and are perfectly good.
  const picture = sharp(bytes, { limitInputPixels: MAX_PIXELS, failOn: 'error' });
  const metadata = await picture.metadata();
  const { width, height } = metadata;
  const held = width * height * bytesHeldPerPixel(metadata);
  if (Math.max(width, height) > MAX_SIDE || held > MAX_DECODER_BYTES) throw new Error('Too large.');
  return picture.autoOrient().resize(side, side, { fit: 'inside', withoutEnlargement: true });
}

const KINDS = {
  /** @type {(bytes: Buffer) => Promise<Drawing>} */
  async photo(bytes) {
    const picture = await upright(bytes, PHOTO_SIDE);
    const content = await picture.flatten({ background: 'white' }).jpeg({ quality: 85 }).toBuffer();
    const thumbnail = await sharp(content).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg().toBuffer();
    return { content, thumbnail };
  },

  /** @type {(bytes: Buffer) => Promise<Drawing>} */
  async logo(bytes) {
    const picture = await upright(bytes, LOGO_SIDE);
    return { content: await picture.png().toBuffer(), thumbnail: null };
  },
};

// No picture is drawn twice, and each further thread would hold strips of its own.
sharp.cache(false);
sharp.concurrency(1);

// A signal reaches the whole service, and the server finishes its requests before it stops.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

process.on('message', async (/** @type {Order} */ { bytes, kind }) => {
  const drawing = await KINDS[kind](bytes).catch(() => undefined);
  process.send?.({ drawing, rss: process.memoryUsage.rss() });
});
