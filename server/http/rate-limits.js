/** @import { FastifyInstance, FastifyRequest } from 'fastify' */
import fastifyRateLimit from '@fastify/rate-limit';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../../domain/time.js';
import { hashToken } from '../auth/sessions.js';
import { Refusal } from './refusal.js';

/** Requests a minute, counted by each server process on its own. */
const RATE_LIMITS = {
  /** All of a person's devices together. A phone that drains 500 changes uses a twentieth. */
  person: 12_000,
  /** Everything else from one IP address, behind which a whole office may be loading the app. */
  address: 6000,
};

/** @typedef {typeof RATE_LIMITS} RateLimits */

const REMEMBERED_CALLERS = 50_000;

/**
 * A token counts against its address until it has been accepted once. A made-up token therefore
 * buys nothing, and a flood from an office's address does not stop the people at work there.
 * @param {FastifyInstance} app
 * @param {RateLimits} [limits]
 */
export async function limitRates(app, limits = RATE_LIMITS) {
  /** @type {LRUCache<string, string>} */
  const owners = new LRUCache({ max: REMEMBERED_CALLERS, ttl: 10 * MINUTE });
  /** @param {FastifyRequest} request */
  const credentialOf = ({ headers }) => hashToken(headers.authorization ?? '');
  /** @param {FastifyRequest} request */
  const ownerOf = (request) => owners.get(credentialOf(request)) ?? '';

  await app.register(fastifyRateLimit, { global: false });
  const window = { timeWindow: MINUTE, cache: REMEMBERED_CALLERS };
  const countAddress = app.createRateLimit({ ...window, max: limits.address });
  const countPerson = app.createRateLimit({
    ...window,
    max: limits.person,
    keyGenerator: ownerOf,
  });

  app.addHook('onRequest', async (request) => {
    const count = await (ownerOf(request) ? countPerson(request) : countAddress(request));
    if (!count.isAllowed && count.isExceeded) {
      throw new Refusal(429, 'too_many_requests', { retryAfterSeconds: count.ttlInSeconds });
    }
  });
  app.addHook('onResponse', (request, reply, done) => {
    if (request.signIn && request.headers.authorization) {
      owners.set(credentialOf(request), request.signIn.userId);
    } else if (reply.statusCode === 401) {
      owners.delete(credentialOf(request));
    }
    done();
  });
}
