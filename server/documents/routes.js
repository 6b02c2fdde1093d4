/** @import { FastifyReply } from 'fastify' */
/** @import { Language } from '../../domain/fields.js' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Order } from './press/process.js' */
import { PDF } from '../../domain/cases/attachment-schemas.js';
import {
  canHaveDocuments,
  canHaveStatements,
  DOCUMENT_LIMITS,
  documentFileName,
  documentQuery,
  reportsInput,
} from '../../domain/documents/document-rules.js';
import { exportSchema } from '../../domain/exports/export-schemas.js';
import { idParams } from '../../domain/fields.js';
import { statementQuery } from '../../domain/finance/creditor-schemas.js';
import { can } from '../../domain/permissions.js';
import { audit } from '../audit/record.js';
import { transact } from '../db/transact.js';
import { readExport } from '../exports/read.js';
import { readStatement } from '../finance/statement.js';
import { downloadHeaders } from '../http/download-headers.js';
import { forbidden } from '../http/refusal.js';
import { fileAnswer } from '../http/schemas.js';
import { write } from '../http/write.js';
import { languageOf } from '../people/active-member.js';
import { openPaper } from './paper.js';
import { openPress, print } from './press/press.js';
import { readReported } from './read-reports.js';
import { composeReceipt, readReceipt } from './receipt.js';
import { composeReports } from './report.js';
import { requestReports } from './reports-job.js';
import { composeStatement } from './statement.js';

/** @type {import('../app.js').Routes} */
export function documentRoutes(api, context) {
  const { db } = context.database;
  const response = { 200: fileAnswer };

  /** @param {Member} actor @param {{ language?: Language }} query */
  async function paperFor(actor, { language }) {
    openPress();
    return openPaper(db, actor, {
      language: language ?? (await languageOf(db, actor)),
      now: context.now(),
    });
  }

  /**
   * No document leaves without its entry in the audit log.
   * @param {FastifyReply} reply
   * @param {{ order: Order, name: string, entry: Parameters<typeof audit>[2] }} document
   */
  async function issue(reply, { order, name, entry }) {
    const pdf = await print(context.settings, order);
    const { actor } = reply.request;
    await transact(context, (work) =>
      audit({ ...work, actor }, `document.${order.template}`, entry),
    );
    return reply.type(PDF).headers(downloadHeaders(name)).send(pdf);
  }

  api.get(
    '/tasks/:id/report',
    {
      config: { flags: ['data.export'] },
      schema: {
        summary: 'A task’s visit report, as PDF. It also needs `case.view_parties`',
        params: idParams,
        querystring: documentQuery,
        response,
      },
    },
    async ({ actor, params, query }, reply) => {
      if (!canHaveDocuments(actor)) throw forbidden();
      const paper = await paperFor(actor, query);
      const { order, references } = await composeReports(
        paper,
        readReported(db, actor, [params.id]),
      );
      const [reference] = references;
      const name = documentFileName('report', paper.language, reference);
      return issue(reply, { order, name, entry: { targetId: params.id, details: { reference } } });
    },
  );

  api.get(
    '/payments/:id/receipt',
    {
      schema: {
        summary: 'A payment’s receipt, as PDF: yours, or any that you may read and export',
        params: idParams,
        querystring: documentQuery,
        response,
      },
    },
    async ({ actor, params, query }, reply) => {
      const receipt = await readReceipt(db, actor, params.id);
      const paper = await paperFor(actor, query);
      return issue(reply, {
        order: composeReceipt(paper, receipt),
        name: documentFileName('receipt', paper.language, receipt.receiptNumber),
        entry: { targetId: params.id, details: { reference: receipt.caseReference } },
      });
    },
  );

  api.get(
    '/finance/statement',
    {
      config: { flags: ['data.export'] },
      schema: {
        summary:
          'A creditor’s statement, as PDF. It also needs `finance.view` and `case.view_parties`',
        querystring: statementQuery.safeExtend(documentQuery.shape),
        response,
      },
    },
    async ({ actor, query }, reply) => {
      if (!canHaveStatements(actor)) throw forbidden();
      const maxFiles = DOCUMENT_LIMITS.statementFiles;
      const statement = await readStatement(db, actor, query, { maxFiles });
      const paper = await paperFor(actor, query);
      const { creditorName, from, to, files } = statement;
      return issue(reply, {
        order: composeStatement(paper, statement, { ownOnly: !can(actor, 'case.view_all') }),
        name: documentFileName('statement', paper.language, creditorName, from, to),
        // A note is as restricted as the name that it holds.
        entry: { details: { from, to, rows: files.length }, note: creditorName },
      });
    },
  );

  api.post(
    '/exports/reports',
    {
      config: { flags: ['data.export'] },
      schema: {
        summary:
          'Ask for the visit reports of these tasks in one PDF. It also needs `case.view_parties`',
        body: reportsInput,
        response: { 200: exportSchema },
      },
    },
    (request) =>
      write(context, request, {
        apply: async (work) => ({ id: await requestReports(work, request.body) }),
        answer: (id) => readExport(context, request.actor, id),
      }),
  );
}
