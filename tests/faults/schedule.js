import { setImmediate as settle } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { DAY } from '../../domain/time.js';
import { issueCode } from '../../server/auth/codes.js';
import { transact } from '../../server/db/transact.js';
import { isWaiting, readEntry } from '../../src/data/outbox/outbox-entry.js';
import { caseBody } from '../support/records.js';
import { act } from './actions.js';
import { judgeMoney } from './money.js';
import { createNetwork } from './network.js';
import { addNewcomer, ask, assignTask, call, idOf, NEWCOMER } from './office-actions.js';
import { seededRandom } from './random.js';
import { simulatedPhone } from './simulated-phone.js';
import { judgeDrafts, judgeTaps } from './verdict.js';

const ACTIONS = 40;
const REFERENCES = ['R-001', 'R-002', 'R-003'];

async function runNetworkDry({ network }) {
  for (await settle(); network.isBusy(); await settle()) await network.step();
}

/** The e-mail addresses of those whose work on this phone has yet to reach today's server. */
function authorsWaitingOn({ epoch = 0, emails }, { disk }) {
  const rows = [...disk.rows].filter(([row, text]) => {
    const entry = /^(?:outbox|sent)\//.test(row) && readEntry(text);
    if (!entry) return false;
    return entry.sent ? entry.sent.epoch !== epoch : isWaiting(entry);
  });
  return new Set(rows.map(([row]) => emails.get(row.split('/')[1])));
}

async function beginDay(office, seed, tally, sabotage) {
  const { tamper = (request) => request, wrapDevice = (device) => device } = sabotage;
  const random = seededRandom(seed);
  const people = ['agent', 'agent2', 'manager'].map((name) => office.people[name]);
  const world = {
    ...{ office, random, tally, sabotage, people },
    network: createNetwork({ app: office.app, random, tally, tamper }),
    emails: new Map(people.map(({ id, email }) => [id, email])),
    ...{ phones: [], taskIds: [], taps: [], faults: [], drafts: new Set() },
    ...{ cases: [], caseOfTask: new Map() },
    books: { handedOver: [], reversed: [] },
  };
  for (const reference of REFERENCES) {
    world.cases.push(await ask(world, 'manager', 'POST', '/cases', caseBody({ reference })));
  }
  for (const index of [0, 1]) await assignTask(world, people[index], world.cases[index].id);
  world.backup = await office.backUp();
  world.booksInBackup = structuredClone(world.books);

  async function codeFor(person) {
    const id = await idOf(world, person);
    return id && transact(office.context, (work) => issueCode(work, id));
  }
  for (const person of people) {
    const skew = random.pick([0, 0, 90_000, -2 * DAY]);
    const now = () => office.clock.now() + skew;
    const phone = simulatedPhone({ network: world.network, now, codeFor, wrapDevice });
    world.phones.push(phone);
    await phone.signIn(person);
  }
  await runNetworkDry(world);
  return world;
}

/** The network mends, the leaver hands in, and everyone comes back to each phone with work of theirs. */
async function endDay(world) {
  const { phones, faults } = world;
  world.network.heal();
  await runNetworkDry(world);
  for (const phone of phones) {
    phone.hasSignal = true;
    phone.restart();
    await runNetworkDry(world);
    const rows = [...phone.disk.rows.keys()];
    if (rows.some((row) => row.includes(phone.mustForget ?? '\0'))) {
      faults.push("kept: a leaver's work is still on her phone");
    }
  }

  if (world.leaver)
    await ask(world, 'admin', 'PATCH', `/users/${world.leaver.id}`, { active: true });
  if ([...world.emails.values()].includes(NEWCOMER)) await addNewcomer(world);
  for (const phone of phones) {
    for (const email of authorsWaitingOn(world, phone)) {
      if (!email) continue;
      await phone.signIn({ email });
      await runNetworkDry(world);
    }
    if (authorsWaitingOn(world, phone).size > 0) faults.push('undrained: a change still waits');
  }
}

async function readServer(world) {
  const { db } = world.office;
  const tasks = [];
  for (const id of world.taskIds) tasks.push(await ask(world, 'manager', 'GET', `/tasks/${id}`));
  const heldRows = await db
    .selectFrom('held_entries as e')
    .innerJoin('held_records as r', 'r.id', 'e.recordId')
    .select(['e.body', 'r.userId'])
    .execute();
  const held = heldRows.map(({ body, userId }) => ({ userId, body: JSON.parse(body) }));
  const attached = await db.selectFrom('attachments').select('name').execute();
  const photoNames = [...attached, ...held.map(({ body }) => body)].map(({ name }) => name);
  return { tasks: tasks.filter(Boolean), held, photoNames };
}

/** After a refresh and a restart without a signal, a phone's copy must be the server's. */
async function judgeCopy(world, phone) {
  phone.refresh();
  await runNetworkDry(world);
  phone.hasSignal = false;
  phone.restart();
  await runNetworkDry(world);
  for (const [resource, cache] of Object.entries(phone.app?.caches ?? {})) {
    const url = `/offline/${resource}?missing=true`;
    const { items } = (await call(world, phone.app.person.token, 'GET', url)).json();
    const served = new Map(items.map((item) => [item.id, item]));
    const kept = new Map([...cache.items()].map(([id, { digest, ...record }]) => [id, record]));
    if (!isDeepStrictEqual(kept, served)) world.faults.push(`stale: cached ${resource}`);
  }
}

/** A day of three phones, two agents and a manager. Answers what went wrong, if anything. */
export async function runSchedule(office, seed, tally, sabotage = {}) {
  const world = await beginDay(office, seed, tally, sabotage);
  const { network, random, phones } = world;
  for (let done = 0; done < ACTIONS; await settle()) {
    office.clock.advance(2_000);
    if (network.isBusy() && random.chance(0.7)) await network.step();
    else await act(world, random.pick(phones)).then(() => (done += 1));
  }
  await endDay(world);

  const stored = await readServer(world);
  tally.changes += world.taps.filter(({ isSaved }) => isSaved).length;
  tally.notApplied += stored.tasks.flatMap(({ events }) => events).filter((e) => e.refusal).length;
  tally.held += stored.held.length;
  await judgeCopy(world, random.pick(phones));
  world.faults.push(...(await judgeMoney(world)));
  await office.discardBackup(world.backup);
  return [...world.faults, ...judgeTaps(world, stored), ...judgeDrafts(world, stored)];
}
