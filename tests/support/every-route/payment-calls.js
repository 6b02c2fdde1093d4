import { pay } from '../payments.js';
import { allOf, seesCase } from './markers.js';

const readsMoneyOf = (side) => allOf('finance.view', seesCase(side));

/** The colleague takes the side's marked amount, on a case whose balance no other call reads. */
async function newPayment({ colleague, newCase, newTask, textsOf }, side) {
  const task = await newTask(side, await newCase(side));
  const { amountPaid } = textsOf(side);
  return pay(colleague, task, { amount: amountPaid });
}

const bySide = (call) => ['own', 'foreign'].map((side) => ({ side, ...call(side) }));

export const PAYMENT_CALLS = {
  'GET /payments': {
    async build(scene) {
      for (const side of ['own', 'foreign']) await newPayment(scene, side);
      return { query: { agentId: scene.colleague.id, withAgent: 'true', limit: 50 } };
    },
  },
  'GET /payments/:id': bySide((side) => ({
    sees: readsMoneyOf(side),
    build: async (scene) => ({ params: { id: (await newPayment(scene, side)).id } }),
  })),
  'GET /finance/cash': { needs: allOf('finance.view') },
  'POST /finance/hand-overs': bySide((side) => ({
    needs: allOf('finance.view', 'finance.edit'),
    sees: seesCase(side),
    build: async (scene) => ({ body: { paymentIds: [(await newPayment(scene, side)).id] } }),
  })),
};
