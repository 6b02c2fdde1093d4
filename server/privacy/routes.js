/** @import { FastifyContextConfig } from 'fastify' */
import { idParams, pageOf, pageQuery } from '../../domain/fields.js';
import {
  deletionAnswer,
  deletionFilter,
  deletionRequestSchema,
} from '../../domain/accounts/privacy-schemas.js';
import { administer } from '../admin/administer.js';
import { announceAccess } from '../notifications/announce.js';
import { sweepAfterDeletions } from './erase.js';
import {
  answerRequest,
  listRequests,
  readRequest,
  requestDeletion,
  requestOnBehalf,
} from './requests.js';

/** @type {FastifyContextConfig} */
const config = { flags: ['admin.users'] };
const response = { 200: deletionRequestSchema };
const page = { 200: pageOf(deletionRequestSchema) };

/** @type {import('../app.js').Routes} */
export function deletionRoutes(api, context) {
  const { db } = context.database;
  sweepAfterDeletions(context);

  api.post(
    '/deletion-requests',
    { schema: { summary: "Ask for the caller's data in this council to be deleted", response } },
    (request) =>
      administer(context, request, {
        apply: (work) => requestDeletion(work, request.actor.id),
        answer: (id) => readRequest(db, request.actor.councilId, id),
      }),
  );

  api.get(
    '/me/deletion-requests',
    {
      schema: {
        summary: "The caller's own deletion requests, latest first",
        querystring: pageQuery,
        response: page,
      },
    },
    ({ actor, query }) => listRequests(db, actor.councilId, { ...query, userId: actor.id }),
  );

  api.post(
    '/users/:id/deletion-request',
    {
      config: { flags: ['admin.roles'] },
      schema: { summary: "Record a deactivated person's request", params: idParams, response },
    },
    (request) =>
      administer(context, request, {
        apply: (work) => requestOnBehalf(work, request.params.id),
        answer: (id) => readRequest(db, request.actor.councilId, id),
      }),
  );

  api.get(
    '/deletion-requests',
    {
      config,
      schema: {
        summary: "The council's deletion requests, latest first",
        querystring: deletionFilter.extend(pageQuery.shape),
        response: page,
      },
    },
    ({ actor, query }) => listRequests(db, actor.councilId, query),
  );

  api.get(
    '/deletion-requests/:id',
    { config, schema: { summary: 'One deletion request', params: idParams, response } },
    ({ actor, params }) => readRequest(db, actor.councilId, params.id),
  );

  api.patch(
    '/deletion-requests/:id',
    {
      config,
      schema: {
        summary: "Delete the person's data, or reject the request with a reason",
        params: idParams,
        body: deletionAnswer,
        response,
      },
    },
    (request) =>
      administer(context, request, {
        apply(work) {
          // Every colleague's app reads its account again, and so learns of a deletion.
          if (request.body.status === 'done')
            announceAccess(work, { councilId: work.actor.councilId });
          return answerRequest(work, request.params.id, request.body);
        },
        answer: (id) => readRequest(db, request.actor.councilId, id),
      }),
  );
}
