import { caseInput, caseSchema } from '../../domain/case-schemas.js';
import { idParams } from '../../domain/fields.js';
import { write } from '../http/write.js';
import { insertCases } from './create.js';
import { readCase } from './read.js';

/** @type {import('../app.js').Routes} */
export function caseRoutes(api, context) {
  const { db } = context.database;

  api.get(
    '/cases/:id',
    { schema: { summary: 'One case', params: idParams, response: { 200: caseSchema } } },
    ({ actor, params }) => readCase(db, actor, params.id),
  );

  api.post(
    '/cases',
    {
      config: { flags: ['case.create'] },
      schema: { summary: 'Open a case', body: caseInput, response: { 200: caseSchema } },
    },
    (request) =>
      write(context, request, {
        apply: async (work) => ({ id: (await insertCases(work, [request.body]))[0] }),
        answer: (id) => readCase(db, request.actor, id),
      }),
  );
}
