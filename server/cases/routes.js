import * as z from 'zod';
import { caseDetailSchema } from '../../domain/cases/case-detail.js';
import { caseInput, casePatch, caseQuery, caseSchema } from '../../domain/cases/case-schemas.js';
import { CREDITORS_OFFERED } from '../../domain/cases/creditors.js';
import { neighbourSchema } from '../../domain/cases/same-address.js';
import { idParams, pageOf, search } from '../../domain/fields.js';
import { geocoderSchema } from '../../domain/cases/geocoder.js';
import { write } from '../http/write.js';
import { listCourts } from './courts.js';
import { insertCases } from './create.js';
import { listCreditorNames } from './creditors.js';
import { readCase } from './detail.js';
import { listCases } from './list.js';
import { readVisibleCases } from './read.js';
import { listAtSameAddress } from './same-address.js';
import { updateCase } from './update.js';

const detail = { 200: caseDetailSchema };

/** @type {import('../app.js').Routes} */
export function caseRoutes(api, context) {
  const { database, settings } = context;
  const { db } = database;

  api.get(
    '/cases',
    {
      schema: {
        summary: 'Cases: unless sorted, newest first',
        querystring: caseQuery,
        response: { 200: pageOf(caseSchema).extend({ total: z.number().optional() }) },
      },
    },
    async ({ actor, query }) =>
      query.ids
        ? { items: await readVisibleCases(db, actor, query.ids), next: null }
        : listCases(database, actor, query),
  );

  api.get(
    '/cases/courts',
    {
      schema: {
        summary: 'The courts that the visible cases name',
        response: { 200: z.object({ items: z.array(z.string()) }) },
      },
    },
    async ({ actor }) => ({ items: await listCourts(db, actor) }),
  );

  api.get(
    '/cases/creditors',
    {
      config: { flags: ['case.view_parties'] },
      schema: {
        summary: 'The creditors that the visible cases name, each in one spelling',
        description: `The first ${CREDITORS_OFFERED} whose names hold every word of \`q\`.`,
        querystring: z.object({ q: search }),
        response: { 200: z.object({ items: z.array(z.string()) }) },
      },
    },
    async ({ actor, query }) => ({ items: await listCreditorNames(db, actor, query.q) }),
  );

  api.get(
    '/cases/:id/same-address',
    {
      schema: {
        summary: 'The other visible cases at a case’s address, newest first',
        params: idParams,
        response: { 200: z.object({ items: z.array(neighbourSchema) }) },
      },
    },
    async ({ actor, params }) => ({ items: await listAtSameAddress(database, actor, params.id) }),
  );

  api.get(
    '/cases/:id',
    {
      schema: {
        summary: 'One case with its tasks and history',
        params: idParams,
        response: detail,
      },
    },
    ({ actor, params }) => readCase(db, actor, params.id),
  );

  api.post(
    '/cases',
    {
      config: { flags: ['case.create'] },
      schema: { summary: 'Open a case', body: caseInput, response: detail },
    },
    (request) =>
      write(context, request, {
        apply: async (work) => ({ id: (await insertCases(work, [request.body]))[0] }),
        answer: (id) => readCase(db, request.actor, id),
      }),
  );

  api.patch(
    '/cases/:id',
    {
      config: { flags: ['case.create', 'task.assign'] },
      schema: {
        summary: 'Edit a case, or close, archive or reopen it',
        description: 'Editing needs `case.create`, and changing `status` needs `task.assign`.',
        params: idParams,
        body: casePatch,
        response: detail,
      },
    },
    (request) =>
      write(context, request, {
        apply: (work) =>
          updateCase(work, request.params.id, request.body).then(() => request.params),
        answer: (id) => readCase(db, request.actor, id),
      }),
  );

  api.get(
    '/geocoder',
    {
      config: { flags: ['case.create'] },
      schema: {
        summary: 'Where the app asks for address suggestions',
        response: { 200: geocoderSchema },
      },
    },
    () => ({ url: settings.geocoderUrl, apiKey: settings.stadiaApiKey || null }),
  );
}
