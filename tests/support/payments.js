import { randomUUID } from 'node:crypto';

/** A visit with a payment. Its receipt is the first of a new series, unless it is given a number. */
export const paidVisit = (payment = {}, visit = {}) => ({
  outcome: 'handed_to_person',
  payment: {
    amount: '50.00',
    method: 'cash',
    receiptNumber: `${randomUUID().slice(0, 8)}-0001`,
    ...payment,
  },
  ...visit,
});

/** Takes a payment at a task's door, and answers it as its visit shows it. */
export async function pay(client, task, payment, visit) {
  const event = await client.ok.post(`/tasks/${task.id}/visits`, paidVisit(payment, visit));
  return event.visit.payment;
}
