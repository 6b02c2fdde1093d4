/** @import { FastifyError, FastifyReply, FastifyRequest } from 'fastify' */
import * as z from 'zod';
import { isDiskFull, isUnavailable } from '../db/dialect.js';
import { notFound, Refusal, refuse } from './refusal.js';

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  params: z.record(z.string(), z.string()).optional(),
});

/** @type {Record<number, string | undefined>} */
const CODES = { 404: 'not_found', 413: 'too_large', 429: 'too_many_requests' };

/** @param {FastifyError} error */
function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    if (error.validationContext === 'params') return notFound();
    const [{ instancePath, message = 'invalid' }] = error.validation;
    return refuse(message, instancePath.slice(1).replaceAll('/', '.') || error.validationContext);
  }
  const { statusCode = 500, message } = error;
  if (statusCode < 500) {
    return new Refusal(statusCode, CODES[statusCode] ?? 'bad_request', { message });
  }
  if (isDiskFull(error)) return new Refusal(507, 'storage_full');
  return isUnavailable(error) ? new Refusal(503, 'unavailable') : new Refusal(500, 'server_error');
}

/** @type {(error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void} */
export function sendError(error, request, reply) {
  const { status, code, message, field, params, retryAfterSeconds } = toRefusal(error);
  if (status >= 500 && !(error instanceof Refusal))
    request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply
    .status(status)
    .type('application/json')
    .send({ code, message, field, params: Object.keys(params).length > 0 ? params : undefined });
}
