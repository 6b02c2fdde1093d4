import { sql } from 'kysely';
import { openOffice } from '../support/office.js';
import { SABOTAGE } from './sabotage.js';
import { runSchedule } from './schedule.js';

const COUNTED = [
  'schedules',
  'changes',
  'notApplied',
  'requests',
  'requestLost',
  'replyLost',
  'duplicated',
  'restarts',
  'expiries',
  'userSwitches',
];

/**
 * Runs the schedules of seeds `from`, `from + 1` and so on.
 * @param options.without the name of a safeguard to take away
 * @param options.until ends the run early once it answers true for the faults so far
 */
export async function simulate({ from = 1, count, without, until = () => false }) {
  const office = await openOffice({ startAt: '2027-03-01T08:00:00Z' });
  const { kind, writer } = office.context.database;
  // The server is never killed here, so waiting for its disk would only cost time.
  if (kind === 'sqlite') await sql`pragma synchronous = off`.execute(writer);
  const tally = Object.fromEntries(COUNTED.map((name) => [name, 0]));
  const faults = [];
  try {
    for (let seed = from; seed < from + count && !until(faults); seed += 1) {
      const found = await runSchedule(office, seed, tally, without && SABOTAGE[without]());
      faults.push(...found.map((fault) => `${fault} (seed ${seed})`));
      tally.schedules += 1;
      office.logs.length = 0;
    }
  } finally {
    await office.close();
  }
  return { faults, tally };
}
