/** @import { FastifyContextConfig } from 'fastify' */
import {
  roleInput,
  rolePatch,
  roleSchema,
  userInput,
} from '../../domain/accounts/admin-schemas.js';
import { acknowledged, idParams, pageOf } from '../../domain/fields.js';
import { OK } from '../http/schemas.js';
import { administer, administratorIn } from './administer.js';
import { changeRole, createRole, deleteRole, readRole, readRoles } from './roles.js';

/** @type {FastifyContextConfig} */
const config = { flags: ['admin.roles'] };
const response = { 200: roleSchema };

/** @type {import('../app.js').Routes} */
export function roleRoutes(api, context) {
  const { db } = context.database;

  api.get(
    '/roles',
    {
      config: { flags: ['admin.users', 'admin.roles'] },
      schema: {
        summary: 'The roles of this council, or of another in which the caller manages users',
        querystring: userInput.pick({ councilId: true }),
        response: { 200: pageOf(roleSchema) },
      },
    },
    async (request) => {
      const { councilId } = administratorIn(request, request.query.councilId);
      return { items: await readRoles(db, councilId), next: null };
    },
  );

  api.get(
    '/roles/:id',
    { config, schema: { summary: 'One role', params: idParams, response } },
    ({ actor, params }) => readRole(db, actor.councilId, params.id),
  );

  api.post(
    '/roles',
    { config, schema: { summary: 'Create a role', body: roleInput, response } },
    (request) =>
      administer(context, request, {
        apply: (work) => createRole(work, request.body),
        answer: (id) => readRole(db, request.actor.councilId, id),
      }),
  );

  api.patch(
    '/roles/:id',
    {
      config,
      schema: {
        summary: "Change a role's name, permissions or titles",
        params: idParams,
        body: rolePatch,
        response,
      },
    },
    (request) =>
      administer(context, request, {
        apply: (work) => changeRole(work, request.params.id, request.body),
        answer: (id) => readRole(db, request.actor.councilId, id),
      }),
  );

  api.delete(
    '/roles/:id',
    {
      config,
      schema: {
        summary: 'Delete a role that nobody has',
        params: idParams,
        response: { 200: acknowledged },
      },
    },
    (request) =>
      administer(context, request, {
        apply: (work) => deleteRole(work, request.params.id),
        answer: () => OK,
      }),
  );
}
