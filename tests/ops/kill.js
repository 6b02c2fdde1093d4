// node tests/ops/kill.js [--rounds 200] [--postgres postgres://user@127.0.0.1/postgres]
import { parseArgs } from 'node:util';
import { killRounds } from '../support/ops/kill-rounds.js';
import { makeScratch } from '../support/scratch.js';

const { values } = parseArgs({
  options: {
    rounds: { type: 'string', default: '200' },
    postgres: { type: 'string', default: '' },
  },
});
const scratch = await makeScratch(values.postgres);
const load = await killRounds(scratch.env, Number(values.rounds)).finally(scratch.remove);
console.log(
  `${values.rounds} kills on ${values.postgres ? 'PostgreSQL' : 'SQLite'}: ` +
    `${load.acknowledged} writes answered, ${load.sentAgain} of them after being sent again. ` +
    'None lost, none doubled.',
);
