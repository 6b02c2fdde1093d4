// A caller names what it holds by digests, so that only what has changed travels.
/** @import { FastifyInstance } from 'fastify' */
import { hash } from 'node:crypto';
import { DIGEST_LENGTH } from '../../domain/limits.js';

const EACH_DIGEST = new RegExp(`.{${DIGEST_LENGTH}}`, 'g');

/** @param {string} json Exactly what the caller would be sent, so a digest tells nothing more. */
export const digestOf = (json) => hash('sha256', json, 'base64url').slice(0, DIGEST_LENGTH);

/** @param {string} [joined] */
export const readDigests = (joined = '') => new Set(joined.match(EACH_DIGEST));

/**
 * @template T
 * @param {T[]} items As their response schema lets them out.
 * @param {Set<string>} known
 */
export function withoutKnown(items, known) {
  const digests = items.map((item) => digestOf(JSON.stringify(item)));
  return { items: items.filter((_, index) => !known.has(digests[index])), digests };
}

/**
 * Lets any list be asked with `X-Held`. Its page then has the digest of every row in `digests`,
 * and in `items` only the rows that the caller lacks.
 * @param {FastifyInstance} api
 */
export function leaveOutKnownRows(api) {
  api.addHook('onSend', async ({ method, headers }, reply, payload) => {
    const known = headers['x-held'];
    if (method !== 'GET' || typeof known !== 'string' || typeof payload !== 'string')
      return payload;
    if (!String(reply.getHeader('content-type')).includes('json')) return payload;
    const page = JSON.parse(payload);
    if (!Array.isArray(page?.items) || page.digests) return payload;
    return JSON.stringify({ ...page, ...withoutKnown(page.items, readDigests(known)) });
  });
}
