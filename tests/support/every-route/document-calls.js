import { pay } from '../payments.js';
import { readPdf } from '../pdf.js';
import { allOf, seesCase, seesTask } from './markers.js';
import { YEAR } from './scene.js';

const hasDocuments = allOf('data.export', 'case.view_parties');

/** Amounts lose the commas that group them, and so read as the API writes them. */
export async function textOfDocument(bytes) {
  const { text, title, bookmarks } = await readPdf(bytes);
  return [text.replace(/(?<=\d),(?=\d)/g, ''), title, ...bookmarks].join('\n');
}

const onEachTask = (call) =>
  ['own', 'beside', 'foreign', 'former'].map((side) => ({
    side,
    needs: hasDocuments,
    sees: allOf(seesTask(side), seesCase(side)),
    ...call,
  }));

export const DOCUMENT_CALLS = {
  'GET /tasks/:id/report': onEachTask({
    isDocument: true,
    build: (scene, side) => ({ params: { id: scene[side].task.id }, query: { language: 'en' } }),
  }),
  // The colleague took these payments.
  'GET /payments/:id/receipt': ['own', 'foreign'].map((side) => ({
    side,
    isDocument: true,
    sees: allOf(hasDocuments, 'finance.view', seesCase(side)),
    async build({ colleague, newCase, newTask, textsOf }) {
      const task = await newTask(side, await newCase(side));
      const { id } = await pay(colleague, task, { amount: textsOf(side).amountPaid });
      return { params: { id }, query: { language: 'en' } };
    },
  })),
  'GET /finance/statement': ['own', 'foreign'].map((side) => ({
    side,
    isDocument: true,
    byName: true,
    needs: allOf(hasDocuments, 'finance.view'),
    sees: seesCase(side),
    build: (scene) => ({
      query: { creditor: scene.textsOf(side).creditor, ...YEAR, language: 'en' },
    }),
  })),
  'POST /exports/reports': onEachTask({
    build: (scene, side) => ({ body: { taskIds: [scene[side].task.id], language: 'fr' } }),
    async download(office, client, { id }) {
      await office.context.jobs.catchUp();
      const response = await fetch((await client.ok.get(`/exports/${id}`)).fileUrl);
      return textOfDocument(Buffer.from(await response.arrayBuffer()));
    },
  }),
};
