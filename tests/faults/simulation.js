import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { openOffice } from '../support/office.js';
import { ON_SQLITE } from '../support/restore.js';
import { SABOTAGE } from './sabotage.js';
import { runSchedule } from './schedule.js';

const COUNTED = [
  'schedules',
  'changes',
  'notApplied',
  'held',
  'photos',
  'drafts',
  'payments',
  'paymentsFiled',
  'handOvers',
  'reversals',
  'requests',
  'requestLost',
  'replyLost',
  'duplicated',
  'serverErrors',
  'restarts',
  'expiries',
  'userSwitches',
  'addressMoves',
  'hires',
  'deactivations',
  'restores',
];

const START = '2027-03-01T08:00:00Z';
/** Days pass here in a minute. */
const NO_RATE_LIMITS = { person: 1e9, address: 1e9 };

const filesInMemory = (files) => ({
  put: async (key, content) => void files.set(key, content),
  read: async (key) => files.has(key) && Readable.from(files.get(key)),
  remove: async (key) => void files.delete(key),
});

/**
 * Runs the schedules of seeds `from`, `from + 1` and so on.
 * @param options.without the name of a safeguard to take away
 * @param options.until ends the run early once it answers true for the faults so far
 */
export async function simulate({ from = 1, count, without, until = () => false }) {
  const office = await openOffice({
    startAt: START,
    env: { ...ON_SQLITE, LOG_LEVEL: 'error' },
    rateLimits: NO_RATE_LIMITS,
  });
  // The server is never killed here, so waiting for its disk would only cost time.
  await sql`pragma synchronous = off`.execute(office.context.database.writer);
  const empty = await office.backUp();
  const tally = Object.fromEntries(COUNTED.map((name) => [name, 0]));
  const faults = [];
  try {
    for (let seed = from; seed < from + count && !until(faults); seed += 1) {
      // Each schedule starts from the same office, so it runs alone as it does among thousands.
      await office.rewind(empty);
      office.clock.set(START);
      Object.assign(office.context, { epoch: 0, files: filesInMemory(new Map()) });
      const found = await runSchedule(office, seed, tally, without && SABOTAGE[without]());
      faults.push(...found.map((fault) => `${fault} (seed ${seed})`));
      tally.schedules += 1;
      office.logs.length = 0;
      office.mails.length = 0;
    }
  } finally {
    await office.close();
  }
  return { faults, tally };
}
