/** @import { FastifyRequest } from 'fastify' */
/** @import { Context } from '../context.js' */
/** @import { HandIn } from './hand-ins.js' */
import { appVersionOf, identify, memberOf } from '../auth/identify.js';
import { Refusal } from '../http/refusal.js';
import { findHandIns } from './hand-ins.js';

/**
 * Whoever sends field work: a member, or a leaver, who has `handIns`.
 * @typedef {{ id: string, councilId: string, handIns: HandIn[] }} Sender
 */

/**
 * Sets `request.sender`. A leaver's `request.signIn` names her and no council.
 * @type {(context: Context, request: FastifyRequest, token: string | undefined) => Promise<void>}
 */
export async function identifySender(context, request, token) {
  const named = request.headers['x-council-id'];
  try {
    request.signIn = await identify(context, token, appVersionOf(request));
    const { id, councilId } = memberOf(request.signIn, named);
    request.sender = { id, councilId, handIns: [] };
  } catch (error) {
    if (!token || !(error instanceof Refusal) || ![401, 403].includes(error.status)) throw error;
    const handIns = (await findHandIns(context, token, request.signIn)).filter(
      ({ councilId }) => councilId === named,
    );
    // The call that spends a hand-in can be repeated, since its answer may be lost.
    const isOpen = request.routeOptions.config.spendsHandIn || handIns.some(({ spent }) => !spent);
    if (handIns.length === 0 || !isOpen) throw error;
    const [{ userId, councilId }] = handIns;
    request.sender = { id: userId, councilId, handIns };
    request.signIn ??= { sessionId: '', userId, members: [] };
  }
}
