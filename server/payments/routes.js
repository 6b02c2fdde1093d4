import uniq from 'lodash/uniq.js';
import * as z from 'zod';
import { idParams } from '../../domain/fields.js';
import { keepsTheBooks } from '../../domain/finance/payment-rules.js';
import {
  cashReportSchema,
  handOverInput,
  paymentPage,
  paymentSchema,
  paymentsQuery,
} from '../../domain/finance/payment-schemas.js';
import { forbidden } from '../http/refusal.js';
import { write } from '../http/write.js';
import { confirmHandOver } from './hand-over.js';
import { listPayments, readCashReport, readPayment } from './read.js';

/** @type {import('../app.js').Routes} */
export function paymentRoutes(api, context) {
  const { db } = context.database;

  api.get(
    '/payments',
    {
      schema: {
        summary: 'The payments that one agent took at the door, and what she holds',
        querystring: paymentsQuery,
        response: { 200: paymentPage },
      },
    },
    ({ actor, query }) => listPayments(db, actor, query),
  );

  api.get(
    '/payments/:id',
    { schema: { summary: 'A payment', params: idParams, response: { 200: paymentSchema } } },
    ({ actor, params }) => readPayment(db, actor, params.id),
  );

  api.get(
    '/finance/cash',
    {
      config: { flags: ['finance.view'] },
      schema: {
        summary: 'Cash and cheques held by each agent, and gaps in the series of receipts',
        response: { 200: cashReportSchema },
      },
    },
    ({ actor }) => readCashReport(db, actor),
  );

  api.post(
    '/finance/hand-overs',
    {
      async onRequest({ actor }) {
        if (!keepsTheBooks(actor)) throw forbidden();
      },
      schema: {
        summary: 'Confirm that the cash and cheques of these payments were handed over',
        body: handOverInput,
        response: { 200: z.object({ count: z.number() }) },
      },
    },
    (request) => {
      const ids = uniq(request.body.paymentIds);
      return write(context, request, {
        apply: (work) => confirmHandOver(work, ids).then(() => ({ id: ids[0] })),
        answer: () => ({ count: ids.length }),
      });
    },
  );
}
