import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openOffice } from '../support/office.js';

const RATE_LIMITS = { address: 20, person: 40 };

async function start(t, env) {
  const office = await openOffice({ env: { LOG_LEVEL: 'error', ...env }, rateLimits: RATE_LIMITS });
  t.after(office.close);
  return office;
}

test('on plain HTTP the policy allows no other origin, no inline script, and forces no HTTPS', async (t) => {
  const office = await start(t);
  for (const path of ['/', '/api/health', '/api/tasks']) {
    const { headers } = await fetch(office.url + path);
    const policy = headers.get('content-security-policy');
    assert.match(policy, /^default-src 'none';script-src 'self';.*frame-ancestors 'none'/);
    assert.doesNotMatch(policy, /http|upgrade-insecure|\*/);
    assert.equal(headers.get('strict-transport-security'), null);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
    assert.equal(headers.get('referrer-policy'), 'no-referrer');
  }
});

test('behind HTTPS the policy insists on it, and admits the geocoder once it has a key', async (t) => {
  const office = await start(t, { PUBLIC_URL: 'https://office.example', STADIA_API_KEY: 'key' });
  const { headers } = await office.nobody.get('/health');
  const policy = headers.get('content-security-policy').split(';');
  const origins = 'wss://office.example https://api.stadiamaps.com';
  assert.ok(policy.includes(`connect-src 'self' blob: ${origins}`));
  assert.ok(policy.includes('upgrade-insecure-requests'));
  assert.match(headers.get('strict-transport-security'), /^max-age=\d{8}$/);
});

/** The limits' minute stands still, however long the calls take. */
async function startCounting(t) {
  const office = await start(t);
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const call = (url, token, remoteAddress) =>
    office.app.inject({ url, remoteAddress, headers: { authorization: `Bearer ${token}` } });
  const status = async (...request) => (await call(...request)).statusCode;
  return { office, call, status };
}

test('made-up tokens share their address’s allowance, and do not stop the people at work there', async (t) => {
  const { office, call, status } = await startCounting(t);
  const { token } = office.people.agent;
  assert.equal(await status('/api/me', token), 200);
  for (let used = 1; used < RATE_LIMITS.address; used += 1) {
    assert.equal(await status('/api/me', `made-up-${used}`), 401);
  }
  const refused = await call('/api/me', 'one-more');
  assert.deepEqual([refused.statusCode, refused.json().code], [429, 'too_many_requests']);
  assert.equal(refused.headers['retry-after'], '60');
  assert.equal(await status('/api/me', token), 200);
  assert.equal(await status('/api/me', 'one-more', '127.0.0.2'), 401);
  t.mock.timers.tick(60_000);
  assert.equal(await status('/api/me', 'one-more'), 401);
});

test('a person’s devices share one allowance, which is theirs alone', async (t) => {
  const { office, status } = await startCounting(t);
  const tokens = [office.people.agent.token, await office.signIn('agent')];
  for (const token of tokens) assert.equal(await status('/api/me', token), 200);
  for (let used = 0; used < RATE_LIMITS.person; used += 1) {
    assert.equal(await status('/api/nowhere', tokens[used % 2]), 404);
  }
  for (const token of tokens) assert.equal(await status('/api/me', token), 429);
  assert.equal(await status('/api/me', office.people.agent2.token), 200);
});
