// Documents are set in a process of their own. Typst holds its thread until it has finished, and
// the memory that it takes goes back to the system only when the process ends.
/** @import { ChildProcess } from 'node:child_process' */
/** @import { Settings } from '../../settings.js' */
/** @import { Answer, Order } from './process.js' */
import { fork } from 'node:child_process';
import { EventEmitter, on } from 'node:events';
import { constants, setPriority } from 'node:os';
import { Refusal } from '../../http/refusal.js';

/** Orders under way at once. One more is asked to come back. */
const MAX_ORDERS = 8;

/** A process that keeps more than this ends with its last order. */
const MAX_IDLE_BYTES = 190 * 2 ** 20;

const STOPPED = 'The process that makes documents stopped.';

/** @type {{ child: ChildProcess, orders: Map<number, EventEmitter> } | undefined} */
let press;
let lastId = 0;

function startPress() {
  const program = new URL('process.js', import.meta.url);
  // Without these, glibc keeps what the decoder has freed: 170 MB after 450 photos.
  const env = { ...process.env, MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '131072' };
  const execArgv = ['--max-semi-space-size=2'];
  const child = fork(program, { serialization: 'advanced', execArgv, env });
  // When cores are short, requests come first. Set from here, so that all its threads inherit it.
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  /** @type {Map<number, EventEmitter>} */
  const orders = new Map();
  const fail = () => {
    for (const order of orders.values()) order.emit('answer', { failure: { message: STOPPED } });
  };
  child.on('error', fail).on('exit', fail);
  child.on('message', (/** @type {Answer} */ answer) =>
    orders.get(answer.id)?.emit('answer', answer),
  );
  // The request or job that waits keeps the server running; an idle press must not.
  child.unref();
  child.channel?.unref();
  return { child, orders };
}

/** Starts the process unless it runs. Called ahead, it gets ready while the order is put together. */
export function openPress() {
  if (!press?.child.connected) press = startPress();
  return press;
}

/**
 * Sets a document as PDF/A.
 * @param {Settings} settings
 * @param {Order} order
 * @param {(share: number) => Promise<unknown>} [onProgress] Told what share of the photos is ready.
 * @returns {Promise<Buffer>} Empty where the order has a `fileKey`.
 */
export async function print(settings, order, onProgress) {
  const { child, orders } = openPress();
  if (orders.size >= MAX_ORDERS && !order.fileKey) {
    const message = 'The server is making other documents. Try again in a few seconds.';
    throw new Refusal(429, 'documents_waiting', { message, retryAfterSeconds: 5 });
  }
  const id = (lastId += 1);
  const emitter = new EventEmitter();
  /** @type {AsyncIterable<Answer[]>} */
  const answers = on(emitter, 'answer');
  orders.set(id, emitter);
  let kept = 0;
  try {
    child.send({ id, settings, order });
    for await (const [{ pdf, failure, share = 0, rss = 0 }] of answers) {
      kept = rss;
      if (failure) throw Object.assign(new Error(), failure);
      if (pdf) return pdf;
      await onProgress?.(share);
    }
    throw new Error(STOPPED);
  } finally {
    orders.delete(id);
    if (orders.size === 0 && kept > MAX_IDLE_BYTES && child.connected) child.disconnect();
  }
}
