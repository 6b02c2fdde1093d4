// Users' pictures are decoded one at a time, in a process of their own. The decoder's memory is
// not given back to the system: inside the server, a few large photos in a row would pass 512 MB.
/** @import { ChildProcess } from 'node:child_process' */
/** @import { Answer, Drawing, Order } from './draw.js' */
import { fork } from 'node:child_process';
import { Mutex } from 'async-mutex';
import { Refusal } from '../http/refusal.js';

export const PICTURE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

/** A process that keeps more than this is replaced, which leaves room for the largest picture. */
const MAX_IDLE_BYTES = 160 * 2 ** 20;

const turns = new Mutex();
/** @type {ChildProcess | undefined} */
let drawer;

/** @type {(child: ChildProcess, order: Order) => Promise<Answer>} */
const ask = (child, order) =>
  new Promise((resolve, reject) => {
    // Not the picture's fault, so the sender tries again.
    const fail = () => reject(new Refusal(503, 'unavailable'));
    child.on('error', fail).on('exit', fail);
    child.once('message', (/** @type {Answer} */ answer) => {
      child.off('error', fail).off('exit', fail);
      resolve(answer);
    });
    child.send(order);
  });

function startDrawer() {
  const program = new URL('draw.js', import.meta.url);
  const child = fork(program, { serialization: 'advanced', execArgv: [], env: {} });
  // The request that waits for a picture keeps the server running; an idle drawer must not.
  child.unref();
  child.channel?.unref();
  return child;
}

/**
 * Answers nothing for a picture that is damaged or has too many pixels.
 * @type {(kind: Order['kind'], bytes: Buffer) => Promise<Drawing | undefined>}
 */
export const redraw = (kind, bytes) =>
  turns.runExclusive(async () => {
    if (!drawer?.connected) drawer = startDrawer();
    const { drawing, rss } = await ask(drawer, { kind, bytes });
    if (rss > MAX_IDLE_BYTES) drawer.disconnect();
    return drawing;
  });
