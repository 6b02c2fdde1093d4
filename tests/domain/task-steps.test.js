import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readCoordinates } from '../../domain/cases/coordinates.js';
import { shareOut } from '../../domain/tasks/share-out.js';
import { applyChange } from '../../domain/tasks/task-change.js';
import { statusesAfterVisit, stepsOf } from '../../domain/tasks/task-steps.js';
import { HOUR } from '../../domain/time.js';
import { DOOR } from '../support/records.js';

const NOON = Date.parse('2027-03-01T12:00:00Z');
const agent = { id: 'agent', fullName: 'Test agent', permissions: [] };
const manager = { id: 'manager', permissions: ['task.assign', 'task.view_all'] };

const start = { kind: 'status', status: 'in_progress' };
const checkIn = { kind: 'check_in', ...DOOR, accuracyM: 10 };
const visit = (outcome) => ({ kind: 'visit', outcome });

function taskAfter(changes, facts = {}) {
  const assigned = {
    id: 'task',
    assigneeId: agent.id,
    status: 'assigned',
    caseStatus: 'open',
    requiresLocation: true,
    address: DOOR,
    events: [],
  };
  const stamp = { id: 'event', key: null, at: NOON };
  const task = changes.reduce(
    (now, change) => applyChange(now, change, agent, stamp).task,
    assigned,
  );
  return { ...task, ...facts };
}

const mainStep = (task, time = NOON) => stepsOf(task, agent, time).next[0];

test('the main step leads an agent from the start, by check-in and visit, to Done', () => {
  const day = [start, checkIn, visit('handed_to_person')];
  const steps = [0, 1, 2, 3].map((taken) => mainStep(taskAfter(day.slice(0, taken))));
  assert.deepEqual(steps, ['in_progress', 'check_in', 'visit', 'done']);
});

test('when nobody was there, the next step is another visit, with a new check-in after 24 hours', () => {
  const task = taskAfter([start, checkIn, visit('nobody_there')]);
  assert.equal(mainStep(task), 'visit');
  assert.equal(mainStep(task, NOON + 25 * HOUR), 'check_in');
});

test('a manager is led to reassign, and an onlooker or a closed case gets no field step', () => {
  assert.deepEqual(stepsOf(taskAfter([]), manager, NOON).next, ['reassign']);
  const nothing = { next: [], others: [] };
  const onlooker = { id: 'onlooker', permissions: ['task.view_all'] };
  assert.deepEqual(stepsOf(taskAfter([start]), onlooker, NOON), nothing);
  assert.deepEqual(stepsOf(taskAfter([start], { caseStatus: 'closed' }), agent, NOON), nothing);
});

test('a visit offers Done only once the check-in has passed', () => {
  assert.deepEqual(statusesAfterVisit(taskAfter([start]), agent, NOON), ['blocked']);
  const checkedIn = taskAfter([start, checkIn]);
  assert.deepEqual(statusesAfterVisit(checkedIn, agent, NOON), ['blocked', 'done']);
});

test('cases are shared out evenly, each once, and nobody gets an empty share', () => {
  const shares = (cases, people) =>
    shareOut([...cases], [...people]).map(
      (share) => `${share.assigneeId}:${share.caseIds.join('')}`,
    );
  assert.deepEqual(shares('1234567', 'abc'), ['a:123', 'b:45', 'c:67']);
  assert.deepEqual(shares('1122', 'abbc'), ['a:1', 'b:2']);
});

test('coordinates are read as maps apps copy them, and never guessed', () => {
  for (const pasted of [
    '33.5731, -7.5898',
    ' (33.5731,-7.5898) ',
    '33,5731; -7,5898',
    '33,5731 -7,5898',
    '33.5731° N, 7.5898° W',
    '33,5731° N, 7,5898° O',
    '٣٣.٥٧٣١, -٧.٥٨٩٨',
  ]) {
    assert.deepEqual(readCoordinates(pasted), { lat: 33.5731, lon: -7.5898 }, pasted);
  }
  for (const pasted of ['48,6921', '48, 6', '91.0, 6.1', '48.6, 181.0', '6.1 E, 48.6 N', 'Nancy']) {
    assert.equal(readCoordinates(pasted), null, pasted);
  }
});
