import { allOf, anyOf, seesCase } from './markers.js';
import { YEAR } from './scene.js';

const readsCreditors = allOf('finance.view', 'case.view_parties');
const closes = allOf('finance.edit', 'case.view_all');

async function reopenAll({ colleague }) {
  const { closedThrough } = await colleague.ok.get('/finance/books');
  if (closedThrough) await colleague.ok.post('/finance/reopen', { reason: 'Starting again.' });
}

export const BOOKS_CALLS = {
  'POST /finance/lines/bulk': ['own', 'foreign'].map((side) => ({
    side,
    needs: allOf('finance.edit'),
    sees: seesCase(side),
    build: (scene) => ({
      body: {
        caseIds: [scene.own.workCase.id, scene[side].workCase.id],
        ...{ kind: 'cost', amount: '12.00', date: '2027-03-10', label: 'Postage' },
      },
    }),
  })),
  'GET /finance/creditors': [
    { needs: readsCreditors, build: () => ({ query: { limit: 200, ...YEAR } }) },
    ...['own', 'foreign'].map((side) => ({
      needs: readsCreditors,
      build(scene) {
        const { creditor } = scene.textsOf(side);
        return { query: { creditor, q: creditor, ...YEAR } };
      },
    })),
  ],
  'GET /finance/books': { needs: anyOf('finance.view', 'finance.edit') },
  'POST /finance/close': {
    needs: closes,
    async build(scene) {
      await reopenAll(scene);
      return { body: { through: '2026-01-31' } };
    },
  },
  'POST /finance/reopen': {
    needs: closes,
    async build(scene) {
      await reopenAll(scene);
      await scene.colleague.ok.post('/finance/close', { through: '2026-01-15' });
      return { body: { from: '2026-01-01', reason: 'A fee was forgotten.' } };
    },
  },
};
