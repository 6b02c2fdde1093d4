// The process that press.js starts. It ends when the server lets go of it.
/** @import { DocumentKind } from '../../../domain/documents/document-rules.js' */
/** @import { Settings } from '../../settings.js' */
import throttle from 'lodash/throttle.js';
import { openFileStore } from '../../outside/files.js';
import { readPictures } from './pictures.js';

/**
 * @typedef {object} Order
 * @property {DocumentKind} template
 * @property {object} content What the template reads: finished text, and the keys of pictures.
 * @property {string | null} logoKey
 * @property {string[]} photoKeys
 * @property {number} madeAt
 * @property {string} [fileKey] Stores the document there, instead of answering with it.
 *
 * @typedef {{ id: number, share?: number, pdf?: Buffer, rss?: number,
 *   failure?: { message: string, code?: string } }} Answer
 */

const PROGRESS_EVERY = 500;

// A signal reaches the whole service, and the server finishes its requests before it stops.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());

/**
 * Node never tries a failed module again, so a new process must.
 * @type {(error: unknown) => never}
 */
function giveWay(error) {
  console.error(error);
  process.exit(1);
}

/** @type {(settings: Settings, order: Order, onProgress: (share: number) => void) => Promise<Buffer>} */
async function fulfil(settings, order, onProgress) {
  const files = await openFileStore(settings);
  // A new process loads Typst and its fonts while other threads shrink the first pictures.
  const [pictures, { typeset }] = await Promise.all([
    readPictures(files, order, onProgress),
    import('./typeset.js').catch(giveWay),
  ]);
  const pdf = typeset(order, pictures);
  if (!order.fileKey) return pdf;
  await files.put(order.fileKey, pdf);
  return Buffer.alloc(0);
}

process.on(
  'message',
  async (/** @type {{ id: number, settings: Settings, order: Order }} */ call) => {
    /** @param {Omit<Answer, 'id'>} answer */
    const tell = (answer) => process.send?.({ id: call.id, ...answer });
    const onProgress = throttle((share) => tell({ share }), PROGRESS_EVERY, { trailing: false });
    const outcome = await fulfil(call.settings, call.order, onProgress).then(
      (pdf) => ({ pdf }),
      ({ message, code }) => ({ failure: { message, code } }),
    );
    tell({ ...outcome, rss: process.memoryUsage.rss() });
  },
);
