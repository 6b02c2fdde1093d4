import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from './simulation.js';

test('through lost requests, kills, user switches, restores and departures, every change arrives once and as it was meant', async () => {
  const { faults, tally } = await simulate({ count: 40 });
  assert.deepEqual(faults, []);
  for (const [name, count] of Object.entries(tally)) assert.ok(count > 0, `no ${name} happened`);
});

// A rare fault's search starts at a seed that is known to show it.
for (const [without, expected, sentence, from] of [
  ['receipts', 'doubled', 'without receipts, the simulation finds a doubled change'],
  ['chains', 'overwrote', 'without chains, it finds a change applied over an unseen one'],
  ['owners', 'miscredited', 'with one outbox for all, it finds work credited to a colleague'],
  ['resending', 'lost', 'if phones keep no sent work, it finds what a restore lost'],
  ['new-versions', 'overwrote', 'if versions repeat after a restore, it finds an overwrite', 115],
  ['ended-sign-ins', 'revived', 'if a restore keeps sign-ins, it finds one'],
  ['follows', 'refused for no reason', 'without `follows`, it finds a resent change refused'],
  ['holding', 'lost', 'without held records, it finds work that had no place lost'],
  ['former-ids', 'undrained', 'if phones forget whose work they hold, a newcomer’s is stranded'],
  ['hand-ins', 'kept', 'without hand-ins, it finds work left on a leaver’s phone'],
  ['receipts', 'overbooked', 'without receipts, it finds a payment booked twice'],
  ['counters', 'misnumbered', 'if phones forget their last receipt, it finds a number given twice'],
  ['held-payments', 'unbooked', 'if held visits lose their payments, it finds money missing'],
  ['references', 'misfiled', 'if held work names another case, it finds money on the wrong one'],
  ['doors', 'misjudged', 'without the door that the phone held, it finds a check-in misjudged'],
]) {
  test(sentence, async () => {
    const isFound = (faults) => faults.some((fault) => fault.startsWith(expected));
    const { faults } = await simulate({ from, count: 400, without, until: isFound });
    assert.ok(isFound(faults), faults.join('\n'));
  });
}
