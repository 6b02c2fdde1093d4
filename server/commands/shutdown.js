/** @import { FastifyInstance } from 'fastify' */
/** @import { Context } from '../context.js' */

const SIGNALS = ['SIGINT', 'SIGTERM'];
const PATIENCE_SECONDS = 30;

/**
 * Finishes the jobs and requests that have begun. What is cut off at the time limit loses nothing:
 * an unanswered write is sent again by the app, and an unfinished job runs again.
 * @type {(app: FastifyInstance, context: Context) => void}
 */
export function closeOnSignal(app, { jobs }) {
  let isClosing = false;

  async function close() {
    // npm passes on a Ctrl+C that the terminal has already sent here.
    if (isClosing) return;
    isClosing = true;
    app.log.info('stopping');
    setTimeout(() => {
      app.log.error(`still busy after ${PATIENCE_SECONDS} s: stopping anyway`);
      process.exit(1);
    }, PATIENCE_SECONDS * 1000).unref();
    // Jobs first, since closing the app ends the workers that they use.
    await jobs.stop();
    await app.close();
    app.log.info('stopped');
  }

  for (const signal of SIGNALS) process.on(signal, close);
}
