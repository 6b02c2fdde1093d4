/** @import { Piscina } from 'piscina' */
/** @import * as tasks from './worker.js' */
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { Mutex } from 'async-mutex';
import { readImportProblem } from '../../domain/imports/import-problems.js';
import { MINUTE } from '../../domain/time.js';
import { Refusal, refuse } from '../http/refusal.js';

/** @typedef {ReturnType<typeof createReader>} Reader */

const MAX_WAITING = 16;
/** When the process is larger than this after a task, the thread is ended to free its memory. */
const CROWDED_BYTES = 300 * 2 ** 20;

/** Left to itself, V8 keeps over 100 MB of an earlier import's rows beside the next thread. */
function collectGarbage() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}

async function startPool() {
  collectGarbage();
  const { Piscina } = await import('piscina');
  return new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: MINUTE,
    resourceLimits: { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 160 },
  });
}

/** @param {ReturnType<typeof readImportProblem>} problem */
export const fileRefusal = ({ code, message, params }) =>
  Object.assign(refuse(code, 'file', message), { params });

/**
 * Reads and checks sheets on a worker thread, with a ceiling on its time and memory.
 * @param {(error: Error) => void} onError Told of a thread that dies between two tasks.
 */
export function createReader(onError) {
  const turn = new Mutex();
  let waiting = 0;
  /** @type {Piscina | undefined} */
  let pool;

  async function close() {
    const ending = pool;
    pool = undefined;
    await ending?.destroy();
  }

  /** @param {keyof typeof tasks} name @param {unknown} input */
  async function run(name, input) {
    // An error event that nobody listens to would end the process.
    pool ??= (await startPool()).on('error', onError);
    const signal = AbortSignal.timeout(MINUTE);
    try {
      return await pool.run(input, { name, signal });
    } catch (error) {
      const { code } = /** @type {NodeJS.ErrnoException} */ (error);
      if (!signal.aborted && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw fileRefusal(readImportProblem('import_too_complex'));
    } finally {
      if (process.memoryUsage.rss() > CROWDED_BYTES) await close();
    }
  }

  return {
    /**
     * A request holds its whole sheet in memory, so requests take turns, before they load it.
     * @type {<T>(work: () => Promise<T>) => Promise<T>}
     */
    async inTurn(work) {
      if (waiting >= MAX_WAITING) {
        throw new Refusal(429, 'too_many_requests', { retryAfterSeconds: 10 });
      }
      waiting += 1;
      return turn.runExclusive(work).finally(() => (waiting -= 1));
    },

    /** @param {Buffer} bytes */
    async read(bytes) {
      /** @type {Awaited<ReturnType<typeof tasks.read>>} */
      const result = await run('read', bytes);
      if (result.problem) throw fileRefusal(result.problem);
      return result;
    },

    /** @param {Parameters<typeof tasks.check>[0]} input */
    async check(input) {
      /** @type {ReturnType<typeof tasks.check>} */
      const result = await run('check', input);
      if (result.problem) throw fileRefusal(result.problem);
      return result;
    },

    /** @param {Parameters<typeof tasks.leftOut>[0]} input */
    leftOut: async (input) => Buffer.from(await run('leftOut', input)),

    close,
  };
}
