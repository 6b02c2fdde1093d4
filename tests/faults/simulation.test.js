import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from './simulation.js';

test('through lost requests, kills and user switches, every change arrives once and as it was meant', async () => {
  const { faults, tally } = await simulate({ count: 40 });
  assert.deepEqual(faults, []);
  for (const [name, count] of Object.entries(tally)) assert.ok(count > 0, `no ${name} happened`);
});

for (const [without, expected, sentence] of [
  ['receipts', 'doubled', 'without receipts, the simulation finds a doubled change'],
  ['chains', 'overwrote', 'without chains, it finds a change applied over an unseen one'],
  ['owners', 'miscredited', 'with one outbox for all, it finds work credited to a colleague'],
]) {
  test(sentence, async () => {
    const isFound = (faults) => faults.some((fault) => fault.startsWith(expected));
    const { faults } = await simulate({ count: 200, without, until: isFound });
    assert.ok(isFound(faults), faults.join('\n'));
  });
}
