// What happens at the office, beside the phones and their network.
import { DAY, toIso } from '../../domain/time.js';
import { endSignIns, startSession } from '../../server/auth/sessions.js';
import { transact } from '../../server/db/transact.js';
import { DOOR, metresFromDoor } from '../support/records.js';

export const NEWCOMER = 'newcomer@test.example';

export async function call({ office }, token, method, url, payload) {
  const headers = { authorization: `Bearer ${token}` };
  return office.app.inject({ method, url: `/api${url}`, headers, payload });
}

/** Calls from a desk, under a sign-in made for the call, since restores end the others. */
export async function ask(world, name, method, url, payload) {
  const { context, people } = world.office;
  const token = await transact(context, (work) => startSession(work, people[name].id));
  const reply = await call(world, token, method, url, payload);
  if (reply.statusCode >= 500) throw new Error(`${url}: ${reply.body}`);
  return reply.statusCode === 200 ? reply.json() : null;
}

export async function idOf({ office }, { email }) {
  const user = office.db.selectFrom('users').select('id').where('email', '=', email);
  return (await user.executeTakeFirst())?.id;
}

export async function assignTask(world, person, caseId = world.random.pick(world.cases).id) {
  const { office, random } = world;
  const task = await ask(world, 'manager', 'POST', '/tasks', {
    caseId,
    assigneeId: await idOf(world, person),
    type: 'service',
    dueAt: toIso(office.clock.now() + DAY),
    requiresLocation: random.chance(0.3),
  });
  if (!task) return;
  world.taskIds.push(task.id);
  world.caseOfTask.set(task.id, caseId);
  return task;
}

/** After a restore that undid it, the same person is added again, under a new id. */
export async function addNewcomer(world) {
  const roleId = world.office.councils.first.roleIds.agent;
  const person = { email: NEWCOMER, fullName: 'New Comer', gender: 'female', roleId };
  const added = await ask(world, 'admin', 'POST', '/users', person);
  if (added) world.emails.set(added.id, NEWCOMER);
  return added;
}

export async function hire(world, phone) {
  if (!(await addNewcomer(world))) return;
  world.tally.hires += 1;
  await assignTask(world, { email: NEWCOMER });
  phone.mustForget = null;
  await phone.signIn({ email: NEWCOMER });
}

export async function expireSignIns(world, { app }) {
  world.tally.expiries += 1;
  await transact(world.office.context, ({ db }) => endSignIns(db, app.person.id));
}

export async function moveAddress(world) {
  const { random, taskIds, tally } = world;
  const position = { ...random.pick([DOOR, metresFromDoor(2600)]), reason: 'Wrong door.' };
  const url = `/tasks/${random.pick(taskIds)}/position`;
  if (await ask(world, 'manager', 'POST', url, position)) tally.addressMoves += 1;
}

/** One agent a day at most. A phone that she is signed in on must end up with nothing of hers. */
export async function deactivate(world, { app }) {
  const { office, phones, tally } = world;
  if (world.leaver || app.person.id === office.people.manager.id) return;
  const { id } = app.person;
  for (const phone of phones) {
    const token = phone.app?.person.id === id && phone.app.person.token;
    const isSignedIn = token && (await call(world, token, 'GET', '/me')).statusCode === 200;
    if (isSignedIn && !phone.isSigningIn() && !phone.isDead()) phone.mustForget = id;
  }
  if (!(await ask(world, 'admin', 'PATCH', `/users/${id}`, { active: false }))) return;
  world.leaver = { id, email: app.email };
  tally.deactivations += 1;
}

export async function backUp(world) {
  await world.office.discardBackup(world.backup);
  world.backup = await world.office.backUp();
  world.booksInBackup = structuredClone(world.books);
}

export async function restore(world) {
  const { office, phones, taps, tally, sabotage } = world;
  await office.restore(world.backup, sabotage.startEpoch);
  world.books = structuredClone(world.booksInBackup);
  world.epoch = office.context.epoch;
  sabotage.afterRestore?.(office);
  tally.restores += 1;
  for (const tap of taps) {
    tap.predatesRestore = true;
    tap.isReleased ||= tap.email === world.leaver?.email;
  }
  for (const draft of world.drafts) draft.isReleased ||= draft.email === world.leaver?.email;
  for (const phone of phones) {
    phone.mustForget = null;
    const token = phone.secrets.get('token');
    if (token && (await call(world, token, 'GET', '/me')).statusCode === 200) {
      world.faults.push('revived: a sign-in outlived a restore');
    }
  }
}
