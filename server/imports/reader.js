/** @import * as tasks from './worker.js' */
import once from 'lodash/once.js';
import { readImportProblem } from '../../domain/imports/import-problems.js';
import { MINUTE } from '../../domain/time.js';
import { Refusal, refuse } from '../http/refusal.js';

/** @typedef {ReturnType<typeof createReader>} Reader */

/** @param {ReturnType<typeof readImportProblem>} problem */
export const fileRefusal = ({ code, message, params }) =>
  Object.assign(refuse(code, 'file', message), { params });

/**
 * Reads and checks sheets on a worker thread, with a ceiling on its time and memory.
 * @param {(error: Error) => void} onError Told of a thread that dies between two tasks.
 */
export function createReader(onError) {
  let started = false;
  const startPool = once(async () => {
    started = true;
    const { Piscina } = await import('piscina');
    const pool = new Piscina({
      filename: new URL('worker.js', import.meta.url).href,
      minThreads: 0,
      maxThreads: 2,
      maxQueue: 16,
      idleTimeout: MINUTE,
      resourceLimits: { maxYoungGenerationSizeMb: 16, maxOldGenerationSizeMb: 384 },
    });
    // An error event that nobody listens to would end the process.
    return pool.on('error', onError);
  });

  /** @param {keyof typeof tasks} name @param {unknown} input */
  async function run(name, input) {
    const pool = await startPool();
    if (pool.queueSize >= pool.options.maxQueue) {
      throw new Refusal(429, 'too_many_requests', { retryAfterSeconds: 10 });
    }
    const signal = AbortSignal.timeout(MINUTE);
    try {
      return await pool.run(input, { name, signal });
    } catch (error) {
      const { code } = /** @type {NodeJS.ErrnoException} */ (error);
      if (!signal.aborted && code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw fileRefusal(readImportProblem('import_too_complex'));
    }
  }

  return {
    /** @param {Buffer} bytes */
    async read(bytes) {
      /** @type {Awaited<ReturnType<typeof tasks.read>>} */
      const result = await run('read', bytes);
      if (result.problem) throw fileRefusal(result.problem);
      return result;
    },

    /** @type {(input: Parameters<typeof tasks.check>[0]) => Promise<ReturnType<typeof tasks.check>>} */
    check: (input) => run('check', input),

    /** @param {Parameters<typeof tasks.leftOut>[0]} input */
    leftOut: async (input) => Buffer.from(await run('leftOut', input)),

    async close() {
      if (started) await (await startPool()).destroy();
    },
  };
}
