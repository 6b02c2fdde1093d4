import { DOOR } from '../records.js';
import { allOf, always, never, picksPeople, seesCase, seesTask } from './markers.js';
import { PHOTO, TODAY, YEAR } from './scene.js';

const SIDES = ['own', 'beside', 'foreign', 'former'];
const CASE_SIDES = ['own', 'foreign'];
const assigns = allOf('task.assign');
const hasHeld = (side) => side === 'own' || side === 'former';
const captured = { capturedAt: TODAY, clockOffsetMs: 0 };
const terms = {
  type: 'seizure',
  dueAt: '2027-04-01',
  requiresLocation: true,
  instructions: 'Ring twice.',
};

const ofTask = (scene, side) => ({ id: scene[side].task.id });
const newTask = (scene, side) => scene.newTask(side, scene[side].workCase);

/** Whoever once held a task may always add to it. Otherwise it takes `othersNeed`. */
const fieldRecord = (othersNeed, build) =>
  SIDES.map((side) => ({
    side,
    sees: hasHeld(side) ? always : seesTask(side),
    allows: hasHeld(side) ? always : othersNeed,
    build,
  }));

const managed = (sees, build) =>
  CASE_SIDES.map((side) => ({ side, needs: assigns, sees: sees(side), build }));

const statusChange = (side, status, allows) => ({
  side,
  sees: hasHeld(side) ? always : seesTask(side),
  allows,
  keepsRefusal: hasHeld(side),
  async build(scene) {
    const { id, version } = await newTask(scene, side);
    return { params: { id }, body: { version, status, note: 'As agreed.', ...captured } };
  },
});

async function ownVisit(scene) {
  const { id } = await scene.newTask('own', await scene.newCase('own'));
  return scene.reader().ok.post(`/tasks/${id}/visits`, { outcome: 'nobody_there' });
}

const droppedPhotoOf = (visit) => ({ params: { id: visit.taskId }, body: { visitKey: visit.id } });

const photoOf = (visit) => ({
  params: { id: visit.taskId },
  query: { visitKey: visit.id },
  file: PHOTO,
});

/** The group of a notification that the colleague got, about tasks on cases of her own. */
async function groupOf({ colleague, reader, foreign }) {
  await reader().ok.post('/tasks/bulk', {
    caseIds: [foreign.workCase.id, foreign.movedTask.caseId],
    assigneeIds: [colleague.id],
    type: 'service',
    dueAt: '2027-03-20',
  });
  return (await colleague.ok.get('/notifications?limit=1')).items[0].groupId;
}

const reason = 'The client asked for it.';

async function withdrawnTask(scene, side) {
  const { id, version } = await newTask(scene, side);
  await scene.colleague.ok.patch(`/tasks/${id}`, { version, status: 'in_progress' });
  await scene.colleague.ok.post('/tasks/withdraw', { taskIds: [id], reason });
  return { id };
}

const changeOfPlan = (makeTask, terms) =>
  managed(seesTask, async (scene, side) => ({
    body: { taskIds: [(await makeTask(scene, side)).id], reason, ...terms },
  }));

export const TASK_CALLS = {
  'GET /people': { needs: picksPeople },
  'GET /tasks': [
    { build: () => ({ query: { scope: 'mine', due: 'open', limit: 20 } }) },
    { build: () => ({ query: { scope: 'office', done: 'week', counts: true } }) },
    { build: (scene) => ({ query: { ids: SIDES.map((side) => scene[side].task.id).join() } }) },
    { build: () => ({ query: { scope: 'office', withdrawn: true, total: true } }) },
    ...['reference', 'due', 'lastVisit'].map((sort) => ({
      build: () => ({ query: { scope: 'office', sort, order: 'desc', total: true, limit: 2 } }),
    })),
    { build: async (scene) => ({ query: { scope: 'office', groupId: await groupOf(scene) } }) },
    { build: () => ({ query: { scope: 'office', dueFrom: YEAR.from, dueTo: YEAR.to } }) },
    {
      build: ({ foreign, colleague, textsOf }) => ({
        query: {
          scope: 'office',
          q: textsOf('foreign').reference,
          caseId: foreign.record.id,
          assigneeId: colleague.id,
          status: 'blocked',
          type: 'service',
        },
      }),
    },
  ],
  'GET /home': ['mine', 'office'].map((scope) => ({ build: () => ({ query: { scope } }) })),
  'GET /tasks/counts': { build: () => ({ query: { scope: 'office' } }) },
  'GET /tasks/:id': SIDES.map((side) => ({
    side,
    sees: seesTask(side),
    build: (scene) => ({ params: ofTask(scene, side) }),
  })),
  'GET /tasks/:id/events': SIDES.map((side) => ({
    side,
    sees: seesTask(side),
    build: (scene) => ({ params: ofTask(scene, side) }),
  })),
  'GET /offline/tasks': [false, true].map((missing) => ({
    build: () => ({ query: { limit: 12, missing } }),
  })),
  'GET /tasks/:id/attachments': SIDES.map((side) => ({
    side,
    sees: seesTask(side),
    build: (scene) => ({ params: ofTask(scene, side) }),
  })),

  'POST /tasks': managed(seesCase, (scene, side) => ({
    body: { ...terms, caseId: scene[side].workCase.id, assigneeId: scene.colleague.id },
  })),
  'POST /tasks/bulk': managed(seesCase, (scene, side) => ({
    body: {
      ...terms,
      caseIds: [scene.own.workCase.id, scene[side].workCase.id],
      assigneeIds: [scene.colleague.id],
      doubles: [scene.own.workCase.id, scene[side].workCase.id],
    },
  })),
  'POST /tasks/reassign': managed(seesTask, async (scene, side) => {
    const { id, version } = await newTask(scene, side);
    return { body: { assigneeId: scene.office.people.agent.id, tasks: [{ id, version }] } };
  }),
  'POST /tasks/reschedule': changeOfPlan(newTask, { dueAt: '2027-04-02' }),
  'POST /tasks/withdraw': changeOfPlan(newTask),
  'POST /tasks/reinstate': changeOfPlan(withdrawnTask),
  'GET /tasks/open-types': {
    needs: assigns,
    build: ({ own, foreign }) => ({ query: { caseIds: `${own.record.id},${foreign.record.id}` } }),
  },
  'PATCH /tasks/:id': [
    statusChange('own', 'in_progress', always),
    statusChange('own', 'cancelled', assigns),
    statusChange('foreign', 'in_progress', assigns),
    statusChange('former', 'in_progress', allOf(assigns, 'task.view_all')),
    ...managed(seesTask, async (scene, side) => {
      const { id, version } = await newTask(scene, side);
      return { params: { id }, body: { version, assigneeId: scene.office.people.agent.id } };
    }),
    ...managed(seesTask, async (scene, side) => ({
      params: { id: (await newTask(scene, side)).id },
      body: { instructions: 'Ask the caretaker.' },
    })).map((call) => ({ ...call, allows: allOf('case.view_parties') })),
  ],
  'POST /tasks/:id/position': managed(seesTask, (scene, side) => ({
    params: { id: scene[side].movedTask.id },
    body: { ...DOOR, reason: 'The door is at the back.' },
  })),
  'POST /tasks/:id/lift-location': managed(seesTask, async (scene, side) => ({
    params: { id: (await newTask(scene, side)).id },
    body: { reason: 'No signal there.' },
  })),
  'POST /tasks/:id/notes': fieldRecord(always, (scene, side) => ({
    params: ofTask(scene, side),
    body: { note: 'Rang twice.', ...captured },
  })),
  'POST /tasks/:id/visits': fieldRecord(assigns, (scene, side) => ({
    params: ofTask(scene, side),
    body: {
      outcome: 'handed_to_other',
      recipientName: 'A neighbour',
      recipientCapacity: 'Neighbour',
      returnOn: '2027-03-12',
      note: 'Rang twice.',
      ...captured,
    },
  })),
  'POST /location-checks': fieldRecord(assigns, (scene, side) => ({
    body: { taskId: scene[side].task.id, ...DOOR, accuracyM: 10, mocked: false, ...captured },
  })),
  'POST /tasks/:id/dropped-photos': [
    { build: async (scene) => droppedPhotoOf(await ownVisit(scene)) },
    { colleagues: true, allows: never, build: ({ own }) => droppedPhotoOf(own.visit) },
  ],
  'POST /tasks/:id/photos': [
    { build: async (scene) => photoOf(await ownVisit(scene)) },
    { colleagues: true, allows: never, build: ({ own }) => photoOf(own.visit) },
  ],
};
