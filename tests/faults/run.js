import { Option, program } from 'commander';
import { SABOTAGE } from './sabotage.js';
import { simulate } from './simulation.js';

const { schedules, seed, without } = program
  .description('Drives the real outbox against the real server through seeded random schedules.')
  .option('--schedules <count>', 'how many to run', Number, 200)
  .option('--seed <number>', "the first schedule's seed", Number, 1)
  .addOption(new Option('--without <safeguard>', 'take one away').choices(Object.keys(SABOTAGE)))
  .parse()
  .opts();

const { faults, tally } = await simulate({ from: seed, count: schedules, without });
console.table(tally);
for (const fault of faults.slice(0, 20)) console.log(fault);
console.log(`${faults.length} faults in ${tally.schedules} schedules.`);
process.exitCode = faults.length === 0 && tally.schedules > 0 ? 0 : 1;
