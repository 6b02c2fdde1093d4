import { setImmediate as settle } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_ROLES } from '../../domain/accounts/default-roles.js';
import { DAY, toIso } from '../../domain/time.js';
import { startSession } from '../../server/auth/sessions.js';
import { createCouncil } from '../../server/councils/councils.js';
import { transact } from '../../server/db/transact.js';
import { DEMO_COUNCILS, DEMO_PEOPLE } from '../../server/demo/people.js';
import { addMember } from '../../server/people/members.js';
import { isWaiting, readEntry } from '../../src/data/outbox/outbox-entry.js';
import { caseBody } from '../support/records.js';
import { act } from './actions.js';
import { createNetwork } from './network.js';
import { seededRandom } from './random.js';
import { simulatedPhone } from './simulated-phone.js';
import { judgeTaps } from './verdict.js';

const ACTIONS = 45;

/** Each schedule has a council of its own, so that it runs the same alone as among thousands. */
async function foundCouncil(work, seed) {
  const { id: councilId, roleIds } = await createCouncil(work, DEMO_COUNCILS.first);
  const people = {};
  for (const name of ['agent', 'agent2', 'manager']) {
    const { fullName, gender, role } = DEMO_PEOPLE[name];
    const email = `${name}.${seed}@test.example`;
    const id = await addMember(work, { councilId, email, fullName, gender, roleId: roleIds[role] });
    people[name] = { id, councilId, fullName, permissions: DEFAULT_ROLES[role].permissions };
  }
  return people;
}

const hasWaitingRows = ({ disk }, prefix) =>
  [...disk.rows].some(([key, text]) => key.startsWith(prefix) && isWaiting(readEntry(text)));

/** Three phones, two agents and a manager work on two tasks. Answers what went wrong, if anything. */
export async function runSchedule(office, seed, tally, sabotage = {}) {
  const { tamper = (request) => request, wrapDisk = (disk) => disk } = sabotage;
  const random = seededRandom(seed);
  const people = await transact(office.context, (work) => foundCouncil(work, seed));
  // Days pass here in a minute, so one address for all would meet the server's rate limit.
  const remoteAddress = `127.1.${(seed >> 8) % 256}.${seed % 256}`;
  const app = { inject: (request) => office.app.inject({ ...request, remoteAddress }) };
  const network = createNetwork({ app, random, tally, tamper });
  const newToken = ({ id }) => transact(office.context, (work) => startSession(work, id));

  /** A call that bypasses the phones and their network. */
  async function ask(token, url, payload) {
    const headers = { authorization: `Bearer ${token}` };
    const method = payload ? 'POST' : 'GET';
    const reply = await app.inject({ method, url: `/api${url}`, headers, payload });
    if (reply.statusCode !== 200) throw new Error(`${url}: ${reply.body}`);
    return reply.json();
  }

  async function runNetworkDry() {
    for (await settle(); network.isBusy(); await settle()) await network.step();
  }

  const token = await newToken(people.manager);
  const { id: caseId } = await ask(token, '/cases', caseBody());
  const tasks = [];
  for (const { id: assigneeId } of [people.agent, people.agent2]) {
    const dueAt = toIso(office.clock.now() + DAY);
    const task = {
      caseId,
      assigneeId,
      type: 'service',
      dueAt,
      requiresLocation: random.chance(0.5),
    };
    tasks.push(await ask(token, '/tasks', task));
  }

  const phones = [];
  for (const person of Object.values(people)) {
    const skew = random.pick([0, 0, 90_000, -2 * DAY]);
    const now = () => office.clock.now() + skew;
    const phone = simulatedPhone({ network, now, startSession: newToken, wrapDisk });
    await phone.signIn(person);
    phone.refresh();
    phones.push(phone);
  }
  await runNetworkDry();

  const world = { office, random, tally, people, taskIds: tasks.map(({ id }) => id), taps: [] };
  for (let done = 0; done < ACTIONS; await settle()) {
    office.clock.advance(2_000);
    if (network.isBusy() && random.chance(0.6)) await network.step();
    else await act(world, random.pick(phones)).then(() => (done += 1));
  }

  // The day ends: the network mends, and everyone comes back to each phone that holds work of theirs.
  network.heal();
  await runNetworkDry();
  for (const phone of phones) {
    phone.hasSignal = true;
    phone.person.token = await newToken(phone.person);
    await phone.restart();
    phone.send();
    await runNetworkDry();
    for (const person of Object.values(people)) {
      if (!hasWaitingRows(phone, `outbox/${person.id}/`)) continue;
      await phone.signIn(person);
      phone.send();
      await runNetworkDry();
    }
  }

  const judgeToken = await newToken(people.manager);
  const timelines = await Promise.all(tasks.map(({ id }) => ask(judgeToken, `/tasks/${id}`)));
  const faults = judgeTaps(world.taps, timelines);
  tally.changes += world.taps.filter(({ isSaved }) => isSaved).length;
  tally.notApplied += timelines.flatMap(({ events }) => events).filter((e) => e.refusal).length;

  for (const phone of phones) {
    if (hasWaitingRows(phone, 'outbox/')) faults.push('undrained: a change still waits');
    phone.refresh();
    await runNetworkDry();
    await phone.restart();
    for (const [resource, cache] of Object.entries(phone.app.caches)) {
      const { items } = await ask(phone.person.token, `/offline/${resource}?missing=true`);
      const served = new Map(items.map((item) => [item.id, item]));
      const kept = new Map([...cache.records()].map(([id, { digest, ...record }]) => [id, record]));
      if (!isDeepStrictEqual(kept, served)) faults.push(`stale: cached ${resource}`);
    }
  }
  return faults;
}
