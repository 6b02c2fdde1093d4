/** @import { FastifyError, FastifyInstance, FastifyServerOptions } from 'fastify' */
/** @import { Writable } from 'node:stream' */

/** @type {(level: string, stream?: Writable) => FastifyServerOptions['logger']} */
export const loggerOptions = (level, stream) => ({
  level,
  stream,
  serializers: {
    // A driver's error carries the row's values in its other fields, and a URL carries search text.
    /** @param {FastifyError} error */
    err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    req: ({ method, routeOptions }) => ({ method, url: routeOptions?.url }),
  },
});

/**
 * One line for each request, naming the route's pattern and never its address.
 * @param {FastifyInstance} api
 */
export function logRequests(api) {
  api.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      client: request.ip,
    });
    done();
  });
}
