import * as z from 'zod';
import { idParams, pageOf } from '../../domain/fields.js';
import { creditorsQuery, creditorTotalsSchema } from '../../domain/finance/creditor-schemas.js';
import {
  balanceSchema,
  booksSchema,
  bulkLineInput,
  closingInput,
  lineInput,
  lineSchema,
  linesQuery,
  reopeningInput,
  reportQuery,
  reportSchema,
  reversalInput,
} from '../../domain/finance/finance-schemas.js';
import { transact } from '../db/transact.js';
import { write } from '../http/write.js';
import { followFutureLines, RECOUNT_JOB } from './balances.js';
import { readBooks } from './books.js';
import { closeBooks, reopenBooks } from './closing.js';
import { listCreditors } from './creditors.js';
import { addLine, addLineToEach, reverseLine } from './lines.js';
import { listLines, readBalance, readLine } from './read-lines.js';
import { readReport } from './report.js';

/** @type {import('../app.js').Routes} */
export function financeRoutes(api, context) {
  const { db } = context.database;
  context.jobs.handle(RECOUNT_JOB, (caseId) =>
    transact(context, (transaction) => followFutureLines(transaction, String(caseId))),
  );

  api.get(
    '/finance',
    {
      config: { flags: ['finance.view'] },
      schema: {
        summary: 'The totals of a period, by month and by agent',
        querystring: reportQuery,
        response: { 200: reportSchema },
      },
    },
    ({ actor, query }) => readReport(db, actor, query),
  );

  api.get(
    '/finance/creditors',
    {
      config: { flags: ['finance.view'] },
      schema: {
        summary: 'The totals of a period by creditor. Also needs `case.view_parties`',
        querystring: creditorsQuery,
        response: { 200: pageOf(creditorTotalsSchema) },
      },
    },
    ({ actor, query }) => listCreditors(db, actor, query),
  );

  api.get(
    '/finance/lines',
    {
      config: { flags: ['finance.view'] },
      schema: {
        summary: 'Finance lines, the latest date first',
        querystring: linesQuery,
        response: { 200: pageOf(lineSchema) },
      },
    },
    ({ actor, query }) => listLines(db, actor, query),
  );

  api.get(
    '/cases/:id/balance',
    {
      config: { flags: ['finance.view'] },
      schema: {
        summary: 'What a case still owes, or has overpaid',
        params: idParams,
        response: { 200: balanceSchema },
      },
    },
    ({ actor, params }) => readBalance(db, actor, params.id, context.now()),
  );

  api.post(
    '/finance/lines',
    {
      config: { flags: ['finance.edit'] },
      schema: {
        summary: 'Add a fee, a cost or a collection to a case',
        body: lineInput,
        response: { 200: lineSchema },
      },
    },
    (request) =>
      write(context, request, {
        apply: async (work) => ({ id: await addLine(work, request.body) }),
        answer: (id) => readLine(db, request.actor, id),
      }),
  );

  api.post(
    '/finance/lines/:id/reversal',
    {
      config: { flags: ['finance.edit'] },
      schema: {
        summary: 'Cancel a line with a dated line of the opposite amount',
        params: idParams,
        body: reversalInput,
        response: { 200: lineSchema },
      },
    },
    (request) =>
      write(context, request, {
        apply: async (work) => ({ id: await reverseLine(work, request.params.id, request.body) }),
        answer: (id) => readLine(db, request.actor, id),
      }),
  );

  api.post(
    '/finance/lines/bulk',
    {
      config: { flags: ['finance.edit'] },
      schema: {
        summary: 'Add the same fee or cost to each case, all or none',
        body: bulkLineInput,
        response: { 200: z.object({ count: z.number() }) },
      },
    },
    (request) =>
      write(context, request, {
        apply: async (work) => ({ id: await addLineToEach(work, request.body) }),
        answer: () => ({ count: new Set(request.body.caseIds).size }),
      }),
  );

  api.get(
    '/finance/books',
    {
      config: { flags: ['finance.view', 'finance.edit'] },
      schema: { summary: 'The last closed day', response: { 200: booksSchema } },
    },
    ({ actor }) => readBooks(db, actor.councilId),
  );

  api.post(
    '/finance/close',
    {
      config: { flags: ['finance.edit'] },
      schema: {
        summary: 'Close the books through a day that has ended. Also needs `case.view_all`',
        body: closingInput,
        response: { 200: booksSchema },
      },
    },
    (request) =>
      write(context, request, {
        apply: async (work) => ({ id: await closeBooks(work, request.body.through) }),
        answer: (councilId) => readBooks(db, councilId),
      }),
  );

  api.post(
    '/finance/reopen',
    {
      config: { flags: ['finance.edit'] },
      schema: {
        summary: 'Reopen closed days, with a reason. Also needs `case.view_all`',
        body: reopeningInput,
        response: { 200: booksSchema },
      },
    },
    (request) =>
      write(context, request, {
        apply: async (work) => ({ id: await reopenBooks(work, request.body) }),
        answer: (councilId) => readBooks(db, councilId),
      }),
  );
}
