/** @import { FastifyContextConfig } from 'fastify' */
import {
  userFilter,
  userInput,
  userPatch,
  userSchema,
} from '../../domain/accounts/admin-schemas.js';
import { idParams, pageOf, pageQuery } from '../../domain/fields.js';
import { administer, administratorIn } from './administer.js';
import { readInvited, sendInvitations } from './invitations.js';
import { listUsers, readUser } from './read-users.js';
import { changeUser, createUser, inviteAgain } from './users.js';

/** @type {FastifyContextConfig} */
const config = { flags: ['admin.users'] };
const response = { 200: userSchema };

/** @type {import('../app.js').Routes} */
export function userRoutes(api, context) {
  const { db } = context.database;
  sendInvitations(context, api.log);

  api.get(
    '/users',
    {
      // The audit log is filtered by person.
      config: { flags: ['admin.users', 'admin.roles'] },
      schema: {
        summary: "The council's people, deactivated ones last",
        querystring: userFilter.extend(pageQuery.shape),
        response: { 200: pageOf(userSchema) },
      },
    },
    ({ actor, query }) => listUsers(db, actor.councilId, query),
  );

  api.get(
    '/users/:id',
    { config, schema: { summary: 'One person', params: idParams, response } },
    ({ actor, params }) => readUser(db, actor.councilId, params.id),
  );

  api.post(
    '/users',
    { config, schema: { summary: 'Add a person and invite them', body: userInput, response } },
    (request) => {
      request.actor = administratorIn(request, request.body.councilId);
      return administer(context, request, {
        apply: (work) => createUser(work, request.body),
        answer: (id) => readInvited(db, request.actor.councilId, id),
      });
    },
  );

  api.patch(
    '/users/:id',
    {
      config,
      schema: {
        summary: 'Edit, deactivate or reactivate a person, and hand their unfinished tasks over',
        params: idParams,
        body: userPatch,
        response,
      },
    },
    (request) =>
      administer(context, request, {
        apply: (work) => changeUser(work, request.params.id, request.body),
        answer: (id) => readInvited(db, request.actor.councilId, id),
      }),
  );

  api.post(
    '/users/:id/invitation',
    { config, schema: { summary: 'Send the invitation again', params: idParams, response } },
    (request) =>
      administer(context, request, {
        apply: (work) => inviteAgain(work, request.params.id),
        answer: (id) => readInvited(db, request.actor.councilId, id),
      }),
  );
}
