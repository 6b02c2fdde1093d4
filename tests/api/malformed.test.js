import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { callsTo } from '../support/every-route/calls.js';
import { DEEP_JSON, dense, mutationsOf } from '../support/every-route/mutations.js';
import { openStage, plantScene } from '../support/every-route/scene.js';
import { send } from '../support/every-route/send.js';
import { changedBetween, stateReader } from '../support/every-route/state.js';

const SEED = Number(process.env.MALFORMED_SEED ?? 1);
const RUNS = Number(process.env.MALFORMED_RUNS ?? 12);
const READER = { person: 'reader', council: 'first' };
/** A refused sign-in is counted. */
const THROTTLE = ['sign_in_attempts', 'sign_in_codes'];

const office = await openStage();
after(() => office.close());
const scene = await plantScene(office, 'first');
const readState = await stateReader(office);

const queryKeysOf = ({ method, url }) => {
  const route = office.routes.find((it) => it.method === method && it.url === url);
  return Object.keys(route.schema.querystring?.shape ?? {});
};

// The reader holds every flag, so their own side of each call reaches all of its code.
const calls = callsTo(office.routes).filter(
  ({ side = 'own', colleagues, inBothCouncils }) =>
    side === 'own' && !colleagues && !inBothCouncils,
);

for (const [index, call] of calls.entries()) {
  test(`${call.name} answers a malformed request with a refusal that changes nothing`, async () => {
    const isWrite = call.method !== 'GET';
    const look = () => isWrite && readState();
    let request;
    let before;
    async function renew() {
      request = await call.build(scene);
      await office.context.jobs.catchUp();
      before = await look();
    }

    await renew();
    const mutations = mutationsOf(call, request, queryKeysOf(call));
    const drawn = fc.sample(mutations, { seed: SEED * 1000 + index, numRuns: RUNS });
    const faults = [];
    for (const { what, apply } of drawn) {
      const spoilt = { ...request, ...apply(request) };
      const { status, json, body } = await send(office, call, spoilt, READER);
      if (status === 200) {
        if (isWrite) await renew();
        continue;
      }
      const { code, message } = json();
      const isWorded = /^[a-z_]+$/.test(code) && typeof message === 'string';
      if (status < 400 || status >= 500 || !isWorded) faults.push(`${what}: ${status} ${body}`);
      const changed = changedBetween(before, await look(), call);
      const unexpected = changed.filter((name) => !THROTTLE.includes(name));
      if (unexpected.length > 0) faults.push(`${what}: ${status}, but changed ${unexpected}`);
    }
    assert.deepEqual(faults, []);
  });
}

test('a body that its route ignores, and a token too long for an index, give no 500', async () => {
  async function answerTo(route, request) {
    const call = calls.find((candidate) => candidate.route === route);
    return (await send(office, call, request, READER)).status;
  }
  const nested = { payload: DEEP_JSON, headers: { 'content-type': 'application/json' } };
  assert.equal(await answerTo('DELETE /council/logo', nested), 200);
  assert.equal(await answerTo('PUT /me/device', { body: { pushToken: dense(1024) } }), 422);
});

test('whatever was accepted can be read again, and failed no background work', async () => {
  for (const call of calls.filter(({ method }) => method === 'GET')) {
    const { status } = await send(office, call, await call.build(scene), READER);
    assert.equal(status, 200, call.name);
  }
  assert.deepEqual(
    office.logs.filter((line) => line.includes('"err":')),
    [],
  );
});
