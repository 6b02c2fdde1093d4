/** @import { Work } from '../http/write.js' */
import countBy from 'lodash/countBy.js';
import { isWithAgent, mayConfirmHandOver } from '../../domain/finance/payment-rules.js';
import { lockCouncil } from '../admin/administer.js';
import { audit } from '../audit/record.js';
import { conflict, notFound, refuse } from '../http/refusal.js';
import { readPayments } from './read.js';
import { announcePayments } from './rows.js';

/**
 * Confirms that these payments, and no others, have reached the office. All or none: the sum that
 * was counted no longer stands once one of them has been reversed, or taken in by a colleague.
 * @type {(work: Work, ids: string[]) => Promise<void>}
 */
export async function confirmHandOver(work, ids) {
  const { db, actor, now } = work;
  await lockCouncil(work, actor.councilId);
  const payments = await readPayments(db, actor, ids);
  if (payments.length < ids.length) throw notFound();
  if (!payments.every(({ agent }) => mayConfirmHandOver(actor, agent.id))) {
    throw refuse('own_hand_over', undefined, 'Someone else must confirm what you hand over.');
  }
  if (!payments.every(isWithAgent)) throw conflict();
  const handedOver = await db
    .updateTable('payments')
    .set({ handedOverAt: now, handedOverTo: actor.id })
    .where('id', 'in', ids)
    .returning(['councilId', 'agentId'])
    .execute();
  for (const [agentId, count] of Object.entries(countBy(handedOver, 'agentId'))) {
    await audit(work, 'finance.handed_over', { targetId: agentId, details: { payments: count } });
  }
  announcePayments(work, handedOver);
}
