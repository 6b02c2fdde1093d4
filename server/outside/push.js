/** @import { Credential } from 'firebase-admin/app' */
/** @import { TokenMessage } from 'firebase-admin/messaging' */
/** @import { ClientRequest, IncomingMessage } from 'node:http' */
/** @import { Context } from '../context.js' */
import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { readFile } from 'node:fs/promises';
import { MINUTE } from '../../domain/time.js';

/**
 * @typedef {{ outcome: 'sent' | 'dead_token' | 'refused' | 'retry', code?: string, notBefore?: number }} Delivery
 *   `refused` needs the operator: sending again would fail again.
 */

/** firebase-admin 13 keeps an answer's headers to itself, so Retry-After is read from Node. */
const ANSWERS = 'http.client.response.finish';

const DEAD = ['registration-token-not-registered', 'invalid-registration-token'];
const REFUSED = ['mismatched-credential', 'third-party-auth-error', 'invalid-argument'];

/** @type {(error: unknown, retryAt: number, now: number) => Delivery} */
function judge(error, retryAt, now) {
  const failure = error instanceof Error ? error : new Error();
  const code = 'code' in failure ? String(failure.code).replace('messaging/', '') : failure.name;
  // The same code is given for a bad payload, which is no reason to forget a phone.
  const blamesToken = code === 'invalid-argument' && /registration token/i.test(failure.message);
  if (DEAD.includes(code) || blamesToken) return { outcome: 'dead_token', code };
  if (REFUSED.includes(code)) return { outcome: 'refused', code };
  const overQuota = code === 'message-rate-exceeded' && retryAt <= now;
  return { outcome: 'retry', code, notBefore: overQuota ? now + MINUTE : retryAt };
}

/**
 * Firebase Cloud Messaging, for the project that a service-account file names.
 * @param {Context & { pushCredential?: Credential }} context
 * @param {string} serviceAccountFile
 */
export async function openFirebase(context, serviceAccountFile) {
  const { cert, deleteApp, initializeApp } = await import('firebase-admin/app');
  const { getMessaging } = await import('firebase-admin/messaging');
  const projectId = JSON.parse(await readFile(serviceAccountFile, 'utf8')).project_id;
  const credential = context.pushCredential ?? cert(serviceAccountFile);
  const app = initializeApp({ projectId, credential, httpAgent: context.pushAgent }, randomUUID());
  let retryAt = 0;

  /** @param {unknown} exchange */
  function noteRetryAfter(exchange) {
    const { request, response } =
      /** @type {{ request: ClientRequest, response: IncomingMessage }} */ (exchange);
    const asked = response.headers['retry-after'];
    if (!asked || request.path !== `/v1/projects/${projectId}/messages:send`) return;
    const time = /^\d+$/.test(asked) ? context.now() + Number(asked) * 1000 : Date.parse(asked);
    if (time > retryAt) retryAt = time;
  }
  subscribe(ANSWERS, noteRetryAfter);

  return {
    /** @type {(message: TokenMessage) => Promise<Delivery>} */
    async send(message) {
      if (retryAt > context.now()) return { outcome: 'retry', notBefore: retryAt };
      try {
        await getMessaging(app).send(message);
        return { outcome: 'sent' };
      } catch (error) {
        return judge(error, retryAt, context.now());
      }
    },
    async close() {
      unsubscribe(ANSWERS, noteRetryAfter);
      await deleteApp(app);
    },
  };
}
