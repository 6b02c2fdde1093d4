/** @import { CashReport, Holding, Payment, PaymentStatus } from '../../../domain/finance/payment-schemas.js' */
/** @import { Author } from '../../../domain/tasks/task-change.js' */
/** @import { TaskDetail } from '../../../domain/tasks/task-schemas.js' */
/** @import { PaymentEntry } from '../outbox/outbox-entry.js' */
import { useQuery } from '@tanstack/react-query';
import get from 'lodash/get.js';
import max from 'lodash/max.js';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { addToHolding, isWithAgent, NO_HOLDING } from '../../../domain/finance/payment-rules.js';
import { LIMITS } from '../../../domain/limits.js';
import { toIso } from '../../../domain/time.js';
import { useStoreInBackground } from '../background-store';
import { api } from '../http/api';
import { hasPayment, isHeld, recordedAt } from '../outbox/outbox-entry.js';
import { useActor } from '../session/actor';
import { useWorkspace } from '../session/WorkspaceProvider';
import { financeKey, useFigures } from './finance';
import { usePagedQuery } from './queries';
import { useWrite } from './write';

/**
 * A payment as far as this device knows it. Until the server has listed it, its `id` is its visit's
 * key, and its status says how far it has got.
 * @typedef {Omit<Payment, 'status'> & { status: PaymentStatus | 'unsent' | 'sent', taskId?: string }} Receipt
 */

const ownKey = [...financeKey, 'own-payments'];

/** @type {(entry: PaymentEntry, agent: Author) => Receipt} */
const receiptOf = (entry, { id, fullName }) => ({
  ...entry.body.payment,
  id: entry.key,
  key: entry.key,
  at: toIso(recordedAt(entry)),
  status: isHeld(entry) ? 'held' : entry.sent ? 'sent' : 'unsent',
  agent: { id, fullName },
  taskId: entry.task.id,
  caseId: null,
  caseReference: entry.task.caseReference,
  creditorName: null,
  debtorName: null,
  lineId: null,
  handedOverAt: null,
});

/**
 * The offline copy tells of the payments that she took on another device. Ids rise with time.
 * @type {(tasks: Iterable<TaskDetail>, agentId: string) => string}
 */
function latestPaymentIn(tasks, agentId) {
  const own = [...tasks].flatMap(({ events }) => events).filter(({ userId }) => userId === agentId);
  return max(own.map(({ visit }) => visit?.payment?.id)) ?? '';
}

/**
 * The person's own payments, latest first, and what she holds: the server's last word, which is
 * kept for reading offline, and what this device has taken since.
 * @param {{ onlyIfNeeded?: boolean }} [options] The server is then asked only while she has money
 *   to hand over, or a payment that its last word lacks.
 */
export function useOwnPayments({ onlyIfNeeded } = {}) {
  const { outbox, caches, queryClient } = useWorkspace();
  const actor = useActor();
  const waiting = useStore(outbox.store, (state) => state.entries).filter(hasPayment);
  const sent = useStore(outbox.sentPayments);
  const here = uniqBy([...sent, ...waiting], 'key').map((entry) => receiptOf(entry, actor));
  const [fetches, setFetches] = useState(!onlyIfNeeded);
  /** @type {ReturnType<typeof usePagedQuery<Payment>>} */
  const list = usePagedQuery({
    queryKey: ownKey,
    path: '/payments',
    persist: true,
    fetches,
  });
  useEffect(
    () => outbox.sentPayments.subscribe(() => queryClient.invalidateQueries({ queryKey: ownKey })),
    [outbox, queryClient],
  );

  const listed = new Set(list.items.map(({ key }) => key));
  const laterPagesEnd = list.hasMore ? (list.items.at(-1)?.at ?? '') : '';
  const unlisted = here.filter(
    ({ key, status, at }) => !listed.has(key) && (status === 'unsent' || at > laterPagesEnd),
  );
  /** @type {Holding} */
  const known = get(list.firstPage, 'holding', NO_HOLDING);
  const { items: tasks } = useStoreInBackground(caches.tasks.store);
  const latestId = useMemo(() => latestPaymentIn(tasks.values(), actor.id), [tasks, actor.id]);
  const isBehind = unlisted.length > 0 || latestId > (list.items[0]?.id ?? '');
  if (!fetches && (isBehind || known.count > 0)) setFetches(true);

  /** @type {Receipt[]} */
  const items = [...orderBy(unlisted, 'at', 'desc'), ...list.items];
  return {
    ...list,
    items,
    holding: addToHolding(known, unlisted.filter(isWithAgent)),
    /** False while the holding counts only what is on this device. */
    isComplete: Boolean(list.firstPage),
  };
}

/**
 * One receipt, by its payment's id or its visit's key. The person's own are readable offline.
 * @param {{ id: string, visitKey?: string }} names
 */
export function useReceipt({ id, visitKey = id }) {
  const { items: tasks } = useStoreInBackground(useWorkspace().caches.tasks.store);
  const list = useOwnPayments();
  const own = list.items.find((receipt) => receipt.id === id || receipt.key === visitKey);
  const served = useQuery({
    queryKey: [...financeKey, 'payment', id],
    /** @returns {Promise<Receipt>} */
    queryFn: ({ signal }) => api.get(`/payments/${id}`, { signal }),
    enabled: !own,
  });
  const task = tasks.get(own?.taskId ?? '');
  const parties = task && { creditorName: task.creditorName, debtorName: task.debtorName };
  return { ...served, data: own ? { ...own, ...parties } : served.data };
}

/** @type {() => ReturnType<typeof useFigures<CashReport>>} */
export const useCashReport = () => useFigures('/finance/cash');

/**
 * What an agent has yet to hand over. Past one page, the rest follows once that is confirmed.
 * @type {(agentId: string) => ReturnType<typeof useFigures<{ items: Payment[], holding: Holding }>>}
 */
export const usePaymentsWithAgent = (agentId) =>
  useFigures('/payments', { agentId, withAgent: true, limit: LIMITS.pageSize });

export function useConfirmHandOver() {
  return useWrite(
    /** @type {(paymentIds: string[], options: { key: string }) => Promise<{ count: number }>} */
    (paymentIds, options) => api.post('/finance/hand-overs', { paymentIds }, options),
    { invalidates: [financeKey], awaitsRefetch: true },
  );
}
