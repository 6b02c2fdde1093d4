/** @import { FastifyInstance, RouteOptions } from 'fastify' */
import { validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { errorSchema } from './errors.js';

/** The answer of a call that has no record to show. */
export const OK = /** @type {const} */ ({ ok: true });

/** The response schema of a route that answers with a stream or a buffer. */
export const fileAnswer = z.unknown().describe('The bytes of the file.');

/**
 * Validates requests, and strips from each answer whatever its schema does not declare.
 * @param {FastifyInstance} api
 * @param {RouteOptions[]} routes Receives every route that is added.
 */
export function enforceSchemas(api, routes) {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(
    ({ schema }) =>
      (answer) =>
        JSON.stringify(/** @type {z.ZodType} */ (schema).parse(answer)),
  );
  api.addHook('onRoute', (route) => {
    if (!route.schema?.response) throw new Error(`${route.url} has no response schema.`);
    route.schema.response = { ...route.schema.response, '4xx': errorSchema };
    routes.push(route);
  });
}
