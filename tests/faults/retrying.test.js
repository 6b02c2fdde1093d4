import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { onBackOnline, reportReachable } from '../../src/data/http/reachability.js';
import { retrying } from '../../src/data/http/retrying.js';

test('a failing send is tried less and less often, but at least twice a minute for ever', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  let second = 0;
  const tries = [];
  await retrying(async () => {
    tries.push(second);
    throw new Error('no signal');
  }).run();
  while (second++ < 3600) {
    t.mock.timers.tick(1000);
    await settle();
  }
  const waits = tries.slice(1).map((at, index) => at - tries[index]);
  assert.equal(waits[0], 1);
  assert.ok(waits.slice(5).every((wait) => wait >= 15 && wait <= 30));
  assert.ok(tries.at(-1) >= 3570);
});

test('a call that always fails while the server answers others is not repeated without a pause', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  let tries = 0;
  function failAndComeBack() {
    tries += 1;
    reportReachable(false);
    reportReachable(true);
  }
  t.after(onBackOnline(failAndComeBack));
  failAndComeBack();
  for (let tenth = 0; tenth < 600; tenth += 1) t.mock.timers.tick(100);
  assert.ok(tries > 6 && tries <= 10, `${tries} tries in a minute`);
});

test('taps made during a send cause one more send after it, and none beside it', async () => {
  const log = [];
  const { run } = retrying(async () => {
    log.push('start');
    await settle();
    log.push('end');
  });
  await Promise.all([run(), run(), run()]);
  assert.deepEqual(log, ['start', 'end', 'start', 'end']);
});
