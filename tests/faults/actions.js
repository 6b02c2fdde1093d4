import { randomUUID } from 'node:crypto';
import pick from 'lodash/pick.js';
import { offeredStatuses } from '../../domain/tasks/task-change.js';
import { fetchDetail } from '../../src/data/offline-copy/fetch-copy.js';
import { prefixOf } from '../../src/data/storage.js';
import { picture } from '../support/uploads.js';
import * as money from './money.js';
import * as office from './office-actions.js';
import { expectFailure } from './simulated-phone.js';
import { changesTheTask, markOf } from './verdict.js';

const JPEG = await picture('grey', 8, 8).jpeg().toBuffer();
const DEGREES_PER_METRE = 1 / 111_195;

function pickTask({ random, taskIds }, { app }) {
  return random.pick(taskIds.map(app.view).filter(Boolean));
}

/**
 * Records something on a task that the phone shows, and writes down who did it and what they saw.
 * Each change gets a number of its own, carried in its note or accuracy, so that the verdict can
 * find it on the server without trusting the keys that are under test.
 */
const tap = (record) => (world, phone) => {
  const { random, taps } = world;
  const { app } = phone;
  const task = pickTask(world, phone);
  if (!task) return phone.refresh();
  const made = {
    number: taps.length + 1,
    taskId: task.id,
    email: app.email,
    phone,
    seen: new Set(task.events.map(markOf)),
    seenChanges: task.events.filter(changesTheTask).map(markOf),
    photos: [],
  };
  const saving = record({ task, made, note: `change ${made.number}`, random, app, world });
  if (!saving) return;
  taps.push(made);
  saving.then((verdict) => {
    Object.assign(made, { isSaved: true, verdict });
    phone.send();
  }, expectFailure);
};

const changeStatus = tap(({ task, note, random, app }) => {
  const offered = offeredStatuses(task, app.person);
  // Mostly keep the task going, since a finished one can no longer be fought over.
  const ongoing = offered.filter((status) => status !== 'done' && status !== 'cancelled');
  const status = random.pick(random.chance(0.85) ? ongoing : offered);
  return status && app.record.changeStatus({ task, status, note });
});

const addNote = tap(({ task, note, app }) => app.record.addNote({ task, note }));

function takePhoto(world, { files }) {
  const photo = { id: randomUUID(), name: `${++world.tally.photos}.jpg`, mimeType: 'image/jpeg' };
  files.set(photo.id, JPEG);
  return photo;
}

/** Written as the visit form writes it. The session must keep it, and hand it to nobody else. */
function leaveDraft(world, phone) {
  const { owner, email } = phone.app;
  const task = pickTask(world, phone);
  if (!task) return;
  const draft = { name: `visit/${++world.tally.drafts}`, email, phone };
  const values = { note: draft.name, photos: [takePhoto(world, phone)] };
  draft.photo = values.photos[0];
  const outline = pick(task, 'id', 'caseReference', 'type');
  const row = prefixOf('draft', owner) + draft.name;
  phone.disk.rows.set(row, JSON.stringify({ values, task: outline }));
  world.drafts.add(draft);
}

/** Finishes a draft, if the person has one on this phone. */
const recordVisit = tap(({ task, made, note, random, app, world }) => {
  const { phone } = made;
  const rowOf = ({ name }) => prefixOf('draft', app.owner) + name;
  const draft = [...world.drafts].find((each) => phone.disk.rows.has(rowOf(each)));
  if (draft) {
    made.photos = [draft.photo];
    phone.disk.rows.delete(rowOf(draft));
    world.drafts.delete(draft);
  } else if (random.chance(0.3)) made.photos = [takePhoto(world, phone)];
  const visit = { outcome: 'nobody_there', note };
  if (random.chance(0.6)) made.tender = money.tenderOf(made, random);
  return app.record.recordVisit({ task, visit, tender: made.tender, photos: made.photos });
});

const checkIn = tap(({ task, made, random, app }) => {
  const { lat, lon } = task.address;
  const metres = random.pick([20, 20, 500]);
  made.door = lat;
  const fix = { lat: lat + metres * DEGREES_PER_METRE, lon, accuracyM: made.number };
  return app.record.checkIn({ task, fix });
});

function reassign(world, phone) {
  const { agent, agent2, manager } = world.office.people;
  const task = pickTask(world, phone);
  if (!task || phone.app.person.id !== manager.id) return;
  const assignee = task.assigneeId === agent.id ? agent2 : agent;
  const data = { version: task.version, assigneeId: assignee.id };
  phone.app.http({ method: 'patch', url: `/tasks/${task.id}`, data }).catch(expectFailure);
}

function openTask({ random, taskIds }, { app }) {
  fetchDetail(app.http, app.caches.tasks, 'tasks', random.pick(taskIds)).catch(expectFailure);
}

function restart({ tally }, phone) {
  tally.restarts += 1;
  phone.restart();
}

function switchUser({ random, people, taps, tally }, phone) {
  tally.userSwitches += 1;
  if (phone.app) {
    const own = taps.filter((each) => each.phone === phone && each.email === phone.app.email);
    for (const each of own) each.isReleased = true;
    // Someone who signs out before her phone has heard that she left keeps her work on it.
    phone.mustForget = null;
    phone.signOut();
  }
  return phone.signIn(random.pick(people));
}

const WEIGHTED_ACTIONS = [
  [60, changeStatus],
  [12, addNote],
  [24, recordVisit],
  [10, checkIn],
  [2, leaveDraft],
  [20, reassign],
  [16, openTask],
  [4, (_, phone) => phone.refresh()],
  [20, (_, phone) => phone.send()],
  [14, (_, phone) => void (phone.hasSignal = !phone.hasSignal)],
  [8, restart],
  [8, ({ random }, phone) => phone.killAfterWrites(1 + random.below(4))],
  [4, switchUser],
  [3, office.expireSignIns],
  [4, office.moveAddress],
  [2, (world) => office.assignTask(world, world.random.pick(world.people))],
  [2, office.hire],
  [2, office.deactivate],
  [6, money.confirmHandOver],
  [2, money.reversePayment],
  [3, money.changeRightToCollect],
  [2, office.backUp],
  [4, office.restore],
];

/** Someone picks up a phone and does one thing. */
export async function act(world, phone) {
  const { random } = world;
  if (phone.isDead()) return restart(world, phone);
  if (phone.app) return random.weighted(WEIGHTED_ACTIONS)(world, phone);
  // People sign in where there is a signal.
  phone.hasSignal = true;
  return random.chance(0.2) ? switchUser(world, phone) : phone.signIn(phone.person);
}
