import { offeredStatuses } from '../../domain/tasks/task-change.js';
import { endSignIns } from '../../server/auth/sessions.js';
import { transact } from '../../server/db/transact.js';
import { fetchRecord } from '../../src/data/offline-copy/fetch-records.js';
import { metresFromDoor } from '../support/records.js';
import { expectFailure } from './simulated-phone.js';
import { markOf } from './verdict.js';

/**
 * Records something on a task that the phone shows, and writes down who did it and what they saw.
 * Each change gets a number of its own, carried in its note or accuracy, so that the verdict can
 * find it on the server without trusting the keys that are under test.
 */
const tap = (record) => (world, phone) => {
  const { random, taps } = world;
  const task = phone.app.view(random.pick(world.taskIds));
  if (!task) return phone.refresh();
  const number = taps.length + 1;
  const seen = new Set(task.events.map(markOf));
  const made = { number, taskId: task.id, authorId: phone.person.id, phone, seen, isSaved: false };
  const saving = record({ task, number, random, person: phone.person, app: phone.app });
  if (!saving) return;
  taps.push(made);
  saving.then(() => {
    made.isSaved = true;
    phone.send();
  }, expectFailure);
};

const changeStatus = tap(({ task, number, random, person, app }) => {
  const offered = offeredStatuses(task, person);
  // Mostly keep the task going, since a finished one can no longer be fought over.
  const ongoing = offered.filter((status) => status !== 'done' && status !== 'cancelled');
  const status = random.pick(random.chance(0.85) ? ongoing : offered);
  return status && app.record.changeStatus({ task, status, note: `change ${number}` });
});

const addNote = tap(({ task, number, app }) =>
  app.record.addNote({ task, note: `change ${number}` }),
);

const recordVisit = tap(({ task, number, app }) =>
  app.record.recordVisit({ task, visit: { outcome: 'nobody_there', note: `change ${number}` } }),
);

const checkIn = tap(({ task, number, random, app }) => {
  const fix = { ...metresFromDoor(random.pick([20, 20, 500])), accuracyM: number };
  return app.record.checkIn({ task, fix });
});

function reassign({ random, taskIds, people }, phone) {
  const task = phone.app.view(random.pick(taskIds));
  if (!task || phone.person.id !== people.manager.id) return;
  const assignee = task.assigneeId === people.agent.id ? people.agent2 : people.agent;
  const data = { version: task.version, assigneeId: assignee.id };
  phone.app.http({ method: 'patch', url: `/tasks/${task.id}`, data }).catch(expectFailure);
}

function openTask({ random, taskIds }, { app }) {
  fetchRecord(app.http, app.caches.tasks, 'tasks', random.pick(taskIds)).catch(expectFailure);
}

function restart({ tally }, phone) {
  tally.restarts += 1;
  return phone.restart();
}

async function switchUser({ random, people, tally }, phone) {
  tally.userSwitches += 1;
  await phone.signIn(random.pick(Object.values(people)));
  phone.refresh();
}

function expireSignIns({ office, tally }, { person }) {
  tally.expiries += 1;
  return transact(office.context, ({ db }) => endSignIns(db, person.id));
}

const WEIGHTED_ACTIONS = [
  [30, changeStatus],
  [6, addNote],
  [4, recordVisit],
  [5, checkIn],
  [10, reassign],
  [8, openTask],
  [2, (_, phone) => phone.refresh()],
  [10, (_, phone) => phone.send()],
  [8, (_, phone) => void (phone.hasSignal = !phone.hasSignal)],
  [4, restart],
  [4, ({ random }, phone) => phone.killAfterWrites(1 + random.below(3))],
  [3, switchUser],
  [2, expireSignIns],
];

/** Someone picks up a phone and does one thing. */
export async function act(world, phone) {
  if (phone.isDead()) return restart(world, phone);
  if (!phone.isDenied()) return world.random.weighted(WEIGHTED_ACTIONS)(world, phone);
  if (world.random.chance(0.4)) return switchUser(world, phone);
  await phone.signIn(phone.person);
  phone.refresh();
}
