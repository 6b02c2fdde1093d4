import { randomUUID } from 'node:crypto';
import { allOf } from './markers.js';
import { PHOTO, TODAY } from './scene.js';

const reviews = allOf('task.assign', 'task.view_all');

const origin = () => ({
  key: randomUUID(),
  taskId: randomUUID(),
  caseReference: 'Lost in a restore',
  taskType: 'service',
});

const entry = (note) => ({ ...origin(), kind: 'note', body: { note, capturedAt: TODAY } });

/** The colleague's note on a task that does not exist. */
async function newHeldRecord({ colleague, textsOf }) {
  await colleague.ok.post('/hand-in/entries', entry(textsOf('foreign').note));
  const { items } = await colleague.ok.get('/held-records?limit=1');
  return { id: items[0].id };
}

export const HELD_CALLS = {
  'POST /hand-in/entries': {
    access: 'sender',
    build: () => ({ body: entry('Rang twice.') }),
    madeUpIds: true,
  },
  'POST /hand-in/photos': {
    access: 'sender',
    build: () => ({ query: { ...origin(), visitKey: randomUUID() }, file: PHOTO }),
    madeUpIds: true,
  },
  'POST /hand-in/finish': { access: 'sender' },
  'GET /held-records': {
    needs: reviews,
    build: (scene) => newHeldRecord(scene).then(() => ({ query: { status: 'held', limit: 50 } })),
  },
  'POST /held-records/:id/file': {
    needs: reviews,
    build: async (scene) => ({
      params: await newHeldRecord(scene),
      body: { entryCount: 1, taskId: (await scene.newTask('foreign', scene.foreign.workCase)).id },
    }),
  },
  'POST /held-records/:id/dismiss': {
    needs: reviews,
    build: async (scene) => ({
      params: await newHeldRecord(scene),
      body: { entryCount: 1, reason: 'Served again since.' },
    }),
  },
};
