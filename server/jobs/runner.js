/** @import { FastifyBaseLogger } from 'fastify' */
/** @import { Context } from '../context.js' */
/** @import { Tables } from '../db/tables.js' */
import { HOUR } from '../../domain/time.js';
import { claimJobs, finishJob, LEASE, postponeJob } from './queue.js';

const POLL = 1000;

/**
 * A handler that returns is done, unless it asks to run again. One that throws is retried without end.
 * @typedef {(payload: unknown, job: { attempts: number }) => Promise<{ retryIn: number } | void>} Handler
 * @typedef {ReturnType<typeof createJobs>} Jobs
 */

/** @param {number} attempts */
export const backOff = (attempts) =>
  Math.round(Math.min(HOUR, 1000 * 2 ** attempts) * (1 + Math.random() / 2));

export function createJobs() {
  /** @type {Map<string, { handler: Handler, free: number }>} */
  const kinds = new Map();
  /** @type {{ period: number, chore: () => Promise<unknown> }[]} */
  const chores = [];
  /** @type {Set<Promise<unknown>>} */
  const running = new Set();
  /** @type {NodeJS.Timeout[]} */
  const timers = [];
  /** @type {{ context: Context, log: FastifyBaseLogger } | undefined} */
  let started;
  /** @type {Promise<unknown> | undefined} */
  let claiming;
  let wanted = false;

  /** @param {Promise<unknown>} work */
  function track(work) {
    const log = started?.log;
    const tracked = work
      .catch((error) => log?.error({ err: error }, 'background work failed'))
      .finally(() => running.delete(tracked));
    running.add(tracked);
    return tracked;
  }

  /** @type {(context: Context, job: Tables['jobs'], handler: Handler) => Promise<void>} */
  async function run(context, { id, payload, attempts }, handler) {
    const heartbeat = setInterval(() => track(postponeJob(context, id, LEASE)), LEASE / 3);
    try {
      const again = await handler(JSON.parse(payload), { attempts }).finally(() =>
        clearInterval(heartbeat),
      );
      await (again ? postponeJob(context, id, again.retryIn) : finishJob(context, id));
    } catch (error) {
      await postponeJob(context, id, backOff(attempts));
      throw error;
    }
  }

  async function claim() {
    while (wanted && started) {
      wanted = false;
      const { context } = started;
      for (const [kind, slots] of kinds) {
        if (slots.free === 0) continue;
        for (const job of await claimJobs(context, kind, slots.free)) {
          slots.free -= 1;
          track(
            run(context, job, slots.handler).finally(() => {
              slots.free += 1;
              wake();
            }),
          );
        }
      }
    }
  }

  function wake() {
    wanted = true;
    claiming ??= track(claim()).finally(() => (claiming = undefined));
  }

  async function idle() {
    while (running.size > 0) await Promise.all(running);
  }

  return {
    wake,

    /** @type {(kind: string, handler: Handler, concurrency?: number) => void} */
    handle(kind, handler, concurrency = 1) {
      kinds.set(kind, { handler, free: concurrency });
    },

    /**
     * A chore runs on every server process, so it must be safe to run twice at once.
     * @type {(period: number, chore: () => Promise<unknown>) => void}
     */
    every(period, chore) {
      chores.push({ period, chore });
    },

    /** @type {(context: Context, log: FastifyBaseLogger) => void} */
    start(context, log) {
      started = { context, log };
      timers.push(setInterval(wake, POLL));
      for (const { period, chore } of chores)
        timers.push(setInterval(() => track(chore()), period));
      wake();
    },

    /** Runs every chore, and every job that is due, to its end. */
    async catchUp() {
      await Promise.all(chores.map(({ chore }) => chore()));
      await idle();
      await claiming;
      wake();
      await idle();
    },

    async stop() {
      started = undefined;
      for (const timer of timers) clearInterval(timer);
      await idle();
    },
  };
}
