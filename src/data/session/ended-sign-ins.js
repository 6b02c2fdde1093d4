import { Mutex } from 'async-mutex';
import { onNetworkChange } from '../../device/network-changes';
import { reportAs, reportError } from '../../device/report-error.js';
import { readEndedTokens, saveEndedTokens } from '../../device/token-store';
import { connect } from '../http/connection';
import { retrying } from '../http/retrying.js';
import { isFailure } from '../http/failure';

/** Some keychains refuse a value of 2 KB. Only sign-outs with no connection in between add up. */
const MOST_KEPT = 20;

const inOrder = new Mutex();

/** @type {ReturnType<typeof retrying> | undefined} */
let telling;

/** @param {(tokens: string[]) => string[]} change */
const update = (change) =>
  inOrder.runExclusive(async () => saveEndedTokens(change(await readEndedTokens())));

/** @param {string} token */
async function tell(token) {
  try {
    await connect({ token })({ method: 'post', url: '/auth/sign-out', data: {} });
  } catch (error) {
    if (!isFailure(error, 'unauthorized', 'forbidden')) throw error;
  }
}

async function tellAll() {
  for (const token of await readEndedTokens()) {
    await tell(token);
    await update((tokens) => tokens.filter((each) => each !== token));
  }
}

/**
 * Has the server end a sign-in, and so its pushes, as soon as it can be reached.
 * @param {string} token
 */
export async function endOnServer(token) {
  await update((tokens) => [...tokens, token].slice(-MOST_KEPT)).catch((error) => {
    reportError('session.noteEnded', error);
    tell(token).catch(reportAs('session.endOnServer'));
  });
  telling?.run();
}

/** For as long as the app is open, whoever is signed in. */
export function startEndingOnServer() {
  const job = retrying(tellAll);
  const stopWatching = onNetworkChange(job.run);
  telling = job;
  job.run();
  return () => {
    stopWatching();
    job.stop();
  };
}
