import { reportAs } from '../../device/report-error.js';

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 30_000;

/**
 * Runs a job on demand, never twice at once, and after a failure again and again with growing
 * waits until it succeeds. The waits are jittered so that an office's phones do not return as one.
 * @param {() => Promise<unknown>} job
 * @param {(error: unknown) => void} [onFailure]
 */
export function retrying(job, onFailure = reportAs('retrying')) {
  let isRunning = false;
  let isWantedAgain = false;
  let isStopped = false;
  let waitMs = FIRST_WAIT_MS;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  async function run() {
    if (isStopped) return;
    isWantedAgain = isRunning;
    if (isRunning) return;
    clearTimeout(timer);
    isRunning = true;
    try {
      await job();
      waitMs = FIRST_WAIT_MS;
    } catch (error) {
      onFailure(error);
      if (!isStopped) timer = setTimeout(run, waitMs * (0.5 + Math.random() / 2));
      waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS);
    }
    isRunning = false;
    if (isWantedAgain) await run();
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
  }

  return { run, stop };
}
