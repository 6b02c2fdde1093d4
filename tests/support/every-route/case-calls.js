import { randomUUID } from 'node:crypto';
import { builtExport, lineBody } from '../finance.js';
import { caseBody, DOOR } from '../records.js';
import { fileForm, PDF_BYTES } from '../uploads.js';
import { allOf, always, never, seesCase } from './markers.js';
import { newSheet, YEAR } from './scene.js';

const edits = allOf('case.create');
const readsMoney = allOf('finance.view');
const exportsData = allOf('data.export');
const PARTIES = 'case.view_parties';
const COLUMNS = ['reference', 'court', 'debtorName', 'creditorName', 'address', 'amountDue'];

const onEachCase = ({ needs, alsoSees = always }, build) =>
  ['own', 'foreign'].map((side) => ({ side, needs, sees: allOf(seesCase(side), alsoSees), build }));
const ofCase = (scene, side) => ({ params: { id: scene[side].record.id } });

/** A call on something that is one person's alone: once on the reader's, once on the colleague's. */
const personal = (needs, make, build) => [
  { needs, build: async (scene) => build(await make(scene, scene.reader())) },
  {
    needs,
    colleagues: true,
    sees: never,
    build: async (scene) => build(await make(scene, scene.colleague)),
  },
];

const previewOf = (scene, person) => person.ok.post('/imports', fileForm(newSheet()));

/** The group of the notification that the reader got about the colleague's import. */
async function importedGroup(scene) {
  const { id } = await previewOf(scene, scene.colleague);
  await scene.colleague.ok.post(`/imports/${id}/commit`);
  return (await scene.reader().ok.get('/notifications?limit=1')).items[0].groupId;
}

function exportOf(scene, person) {
  scene.exports ??= {};
  scene.exports[person.id] ??= builtExport(scene.office, person, { scope: 'finance', ...YEAR });
  return scene.exports[person.id];
}

const exportCall = (scope, needs, variesWith, list = () => YEAR) => ({
  needs,
  variesWith,
  build: (scene) => ({ body: { scope, ...list(scene), language: 'en', dialect: 'comma' } }),
  async download(office, client, { id }) {
    await office.context.jobs.catchUp();
    return (await fetch((await client.ok.get(`/exports/${id}`)).fileUrl)).text();
  },
});

export const CASE_CALLS = {
  'GET /cases': [
    { build: () => ({ query: { limit: 20, ...YEAR } }) },
    { build: () => ({ query: { status: 'open', addressToVerify: true, withoutTask: true } }) },
    {
      build: ({ foreign }) => ({
        query: { q: foreign.record.reference, court: foreign.record.court },
      }),
    },
    ...['reference', 'opened', 'lastVisit'].map((sort) => ({
      build: () => ({ query: { sort, order: 'desc', total: true, limit: 2 } }),
    })),
    {
      build: ({ textsOf }) => ({
        query: { creditor: textsOf('foreign').creditor, lastOutcome: 'unserved', total: true },
      }),
    },
    { build: async (scene) => ({ query: { groupId: await importedGroup(scene), total: true } }) },
    { build: ({ own, foreign }) => ({ query: { ids: `${own.record.id},${foreign.record.id}` } }) },
  ],
  'GET /cases/courts': {},
  'GET /cases/creditors': [undefined, 'a'].map((q) => ({
    needs: allOf(PARTIES),
    build: () => ({ query: q && { q } }),
  })),
  'GET /cases/:id/same-address': onEachCase({}, ofCase),
  'GET /cases/:id': onEachCase({}, ofCase),
  'GET /offline/cases': [false, true].map((missing) => ({
    build: () => ({ query: { limit: 6, missing } }),
  })),
  'GET /offline/attachments': {},
  'GET /geocoder': { needs: edits },
  'POST /cases': { needs: edits, build: () => ({ body: caseBody() }) },
  'PATCH /cases/:id': [
    ...onEachCase({ needs: edits }, async (scene, side) => {
      const { id, version } = await scene.newCase(side);
      const address = { text: '2 rue des Essais', ...DOOR, verified: true, verifyConfidence: 1 };
      return { params: { id }, body: { version, court: 'Metz', amountDue: '12.00', address } };
    }),
    ...onEachCase({ needs: allOf('task.assign') }, async (scene, side) => {
      const { id, version } = await scene.newCase(side);
      return { params: { id }, body: { version, status: 'closed', reason: 'Paid in full.' } };
    }),
  ],

  'GET /cases/:id/attachments': onEachCase({}, ofCase),
  'GET /attachments/:id/file': onEachCase({ alsoSees: PARTIES }, (scene, side) => ({
    params: { id: scene[side].file.id },
  })),
  'GET /attachments/:id/thumbnail': onEachCase({ alsoSees: PARTIES }, (scene, side) => ({
    params: { id: scene[side].photo.id },
  })),
  'POST /cases/:id/attachments': onEachCase({ needs: edits }, async (scene, side) => ({
    params: { id: (await scene.newCase(side)).id },
    file: PDF_BYTES,
  })),
  // An upload belongs to its sender, who chooses its id, and to no council.
  'GET /uploads/:id': {
    access: 'sender',
    inBothCouncils: true,
    build: () => ({ params: { id: randomUUID() } }),
  },
  'PUT /uploads/:id': {
    access: 'sender',
    inBothCouncils: true,
    build: () => ({
      params: { id: randomUUID() },
      query: { offset: 0 },
      payload: PDF_BYTES,
      headers: { 'content-type': 'application/octet-stream' },
    }),
  },
  'DELETE /attachments/:id': onEachCase(
    { needs: edits, alsoSees: PARTIES },
    async (scene, side) => {
      const path = `/cases/${scene[side].workCase.id}/attachments`;
      const { id } = await scene.colleague.ok.post(path, fileForm(PDF_BYTES));
      return { params: { id } };
    },
  ),

  'POST /imports': {
    needs: edits,
    build: () => ({ query: { limit: 5 }, file: Buffer.from(newSheet()) }),
  },
  'PATCH /imports/:id': personal(
    edits,
    (scene, person) => (person === scene.colleague ? scene.preview : previewOf(scene, person)),
    ({ id }) => ({ params: { id }, query: { limit: 5 }, body: { columns: COLUMNS } }),
  ),
  'GET /imports/:id/left-out': personal(edits, previewOf, ({ id }) => ({
    params: { id },
    query: { language: 'fr' },
  })),
  'POST /imports/:id/commit': personal(edits, previewOf, ({ id }) => ({ params: { id } })),

  'GET /finance': { needs: readsMoney, build: () => ({ query: YEAR }) },
  'GET /finance/lines': [
    { needs: readsMoney, build: () => ({ query: { limit: 20, ...YEAR } }) },
    ...['own', 'foreign'].map((side) => ({
      needs: readsMoney,
      build: (scene) => ({
        query: { caseId: scene[side].record.id, agentId: scene.colleague.id, kind: 'fee' },
      }),
    })),
    {
      needs: readsMoney,
      build: ({ textsOf }) => ({ query: { creditor: textsOf('foreign').creditor, limit: 20 } }),
    },
  ],
  'GET /cases/:id/balance': onEachCase({ needs: readsMoney }, ofCase),
  'POST /finance/lines': onEachCase({ needs: allOf('finance.edit') }, (scene, side) => ({
    body: lineBody(scene[side].workCase, { agentId: scene.colleague.id }),
  })),
  // A reversal tells its line's amount.
  'POST /finance/lines/:id/reversal': onEachCase(
    { needs: allOf('finance.edit', readsMoney) },
    async (scene, side) => {
      const line = lineBody(scene[side].workCase, { amount: scene.textsOf(side).lineAmount });
      const { id, date } = await scene.colleague.ok.post('/finance/lines', line);
      return { params: { id }, body: { reason: 'Entered twice.', date } };
    },
  ),

  'POST /exports': [
    exportCall('cases', exportsData, ['case.view_all', PARTIES, 'finance.view']),
    exportCall('tasks', exportsData, ['task.view_all', PARTIES, 'finance.view']),
    exportCall('cases', exportsData, ['case.view_all', PARTIES], ({ foreign }) => ({
      filter: { creditor: foreign.record.creditorName, sort: 'lastVisit' },
    })),
    exportCall('tasks', exportsData, ['task.view_all', PARTIES], ({ foreign }) => ({
      filter: { scope: 'office', q: foreign.record.debtorName },
    })),
    exportCall('finance', allOf(exportsData, readsMoney), ['case.view_all', PARTIES]),
    exportCall('creditors', allOf(exportsData, readsMoney, PARTIES), ['case.view_all']),
  ],
  'GET /exports': { needs: exportsData },
  'GET /exports/:id': personal(exportsData, exportOf, ({ id }) => ({ params: { id } })),
  // The file was built for the reader with every flag, and its link stands in for their sign-in.
  'GET /exports/:id/file': {
    access: 'link',
    needs: allOf(exportsData, readsMoney, 'case.view_all', PARTIES),
    async build(scene) {
      const { id, fileUrl } = await exportOf(scene, scene.reader());
      return { params: { id }, query: { token: new URL(fileUrl).searchParams.get('token') } };
    },
  },
};
