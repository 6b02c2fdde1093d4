/** @import { FastifyRequest } from 'fastify' */
/** @import { Member } from '../auth/identify.js' */
/** @import { Context } from '../context.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Transaction } from '../db/transact.js' */
import { createHash } from 'node:crypto';
import { id as idField } from '../../domain/fields.js';
import { isUnavailable } from '../db/dialect.js';
import { transact } from '../db/transact.js';
import { Refusal, refuse } from './refusal.js';

/** @typedef {Transaction & { actor: Member, key: string | null }} Work */

const CONFLICTS = ['conflict', 'earlier_change_refused'];

/** @param {Db} db @param {Member} actor @param {string} key */
export const findReceipt = (db, actor, key) =>
  db
    .selectFrom('receipts')
    .select(['fingerprint', 'recordId', 'version', 'refusal'])
    .where('userId', '=', actor.id)
    .where('councilId', '=', actor.councilId)
    .where('key', '=', key)
    .executeTakeFirst();

/** @param {FastifyRequest} request */
export function keyOf({ headers }) {
  if (headers['idempotency-key'] === undefined) return null;
  const { data } = idField.safeParse(headers['idempotency-key']);
  if (!data) throw refuse('invalid', 'Idempotency-Key', 'Give a UUID.');
  return data;
}

/** @param {string} code */
const keptRefusal = (code) => new Refusal(CONFLICTS.includes(code) ? 409 : 422, code);

/**
 * Runs a member's write in one transaction, and only once for each Idempotency-Key.
 * @template Answer
 * @param {Context} context
 * @param {FastifyRequest} request
 * @param {object} steps
 * @param {(work: Work) => Promise<{ id: string, version?: number, refusal?: string, answer?: Answer }>} steps.apply
 *   Gives the record's id. A `refusal` that is returned, not thrown, is committed and then answered.
 * @param {(id: string) => Answer | Promise<Answer>} steps.answer Reads the record under today's
 *   rights: for a replay, and when `apply` gives no answer of its own.
 * @param {Buffer} [steps.upload] A multipart request's file, which stands in for its body.
 * @returns {Promise<Answer>}
 */
export async function write(context, request, { apply, answer, upload }) {
  const { actor } = request;
  const key = keyOf(request);
  // A route without a schema for its body ignores it, however it is made.
  const body = request.routeOptions.schema?.body ? request.body : null;
  const fingerprint = createHash('sha256')
    .update(`${request.method} ${request.url} `)
    .update(upload ?? JSON.stringify(body))
    .digest('base64url')
    .slice(0, 22);

  async function earlierOutcome() {
    const receipt = key && (await findReceipt(context.database.db, actor, key));
    if (!receipt) return undefined;
    if (receipt.refusal === 'held') throw refuse('held', undefined, 'It is held for a manager.');
    if (receipt.fingerprint !== fingerprint) throw refuse('key_reused', 'Idempotency-Key');
    return { id: receipt.recordId, refusal: receipt.refusal, answer: undefined };
  }

  const applyWithReceipt = () =>
    transact(context, async (transaction) => {
      const outcome = await apply({ ...transaction, actor, key });
      if (key) {
        const { id: recordId, version = null, refusal = null } = outcome;
        const owner = { councilId: actor.councilId, userId: actor.id };
        const receipt = { ...owner, key, fingerprint, recordId, version, refusal };
        transaction.beforeCommit(transaction.db.insertInto('receipts').values(receipt));
      }
      return outcome;
    });

  // A repeat cannot save its receipt, so whatever it did or met is undone, and the first one's
  // outcome stands. That also holds for two that run at once.
  const outcome = await applyWithReceipt().catch(async (error) => {
    const earlier = !isUnavailable(error) && (await earlierOutcome());
    if (!earlier) throw error;
    return earlier;
  });
  if (outcome.refusal) throw keptRefusal(outcome.refusal);
  return outcome.answer ?? answer(outcome.id);
}
