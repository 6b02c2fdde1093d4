// The office's side of payments, and the verdict on them. Each payment has an amount of its own, by
// which it is found in the books without trusting keys or receipt numbers.
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { ask, assignTask } from './office-actions.js';
import { mayBeLost } from './verdict.js';

const METHODS = ['cash', 'cash', 'cheque', 'card', 'transfer'];
const PERIOD = 'from=2027-01-01&to=2027-12-31';

const cents = (amount) => Number(amount.replace('.', ''));

export const tenderOf = ({ number }, random) => ({
  amount: `${number}.${String(random.below(100)).padStart(2, '0')}`,
  method: random.pick(METHODS),
});

export async function confirmHandOver(world) {
  const { byAgent } = await ask(world, 'accountant', 'GET', '/finance/cash');
  // The list is in the order of ids, which differ from one run to the next.
  const holder = world.random.pick(sortBy(byAgent, 'agent.fullName'));
  if (!holder) return;
  const url = `/payments?agentId=${holder.agent.id}&withAgent=true`;
  const { items: payments } = await ask(world, 'accountant', 'GET', url);
  const paymentIds = payments.map(({ id }) => id);
  await ask(world, 'accountant', 'POST', '/finance/hand-overs', { paymentIds });
  world.books.handedOver.push(...payments.map(({ amount }) => amount));
  world.tally.handOvers += 1;
}

export async function reversePayment(world) {
  const { items } = await ask(world, 'accountant', 'GET', '/finance/lines');
  const line = items.find(({ payment, reversedById }) => payment && !reversedById);
  if (!line) return;
  const url = `/finance/lines/${line.id}/reversal`;
  await ask(world, 'accountant', 'POST', url, { reason: 'The cheque bounced.' });
  world.books.reversed.push(line.amount);
  world.tally.reversals += 1;
}

/** Agents lose the right to take payments, or get it back, and their phones are not told. */
export async function changeRightToCollect(world) {
  const permissions = [
    'case.view_parties',
    ...(world.random.chance(0.3) ? ['finance.collect'] : []),
  ];
  const { agent } = world.office.councils.first.roleIds;
  await ask(world, 'admin', 'PATCH', `/roles/${agent}`, { permissions });
}

/** The manager goes by the reference that the record shows, since a restore may have undone its task. */
async function fileHeldPayments(world) {
  const { items } = await ask(world, 'manager', 'GET', '/held-records?limit=200');
  for (const { id, caseReference, entries } of items) {
    if (!entries.some(({ payment }) => payment)) continue;
    const theCase = world.cases.find(({ reference }) => reference === caseReference);
    const task = await assignTask(world, world.office.people.manager, theCase.id);
    const filing = { taskId: task.id, entryCount: entries.length };
    await ask(world, 'manager', 'POST', `/held-records/${id}/file`, filing);
    world.tally.paymentsFiled += 1;
  }
}

function* faultsOfPayment(tap, { lines, receipts }, world) {
  const { amount, method } = tap.tender;
  const own = lines.filter((line) => line.amount === amount);
  if (own.length > 1) yield 'overbooked';
  if (own.length === 0 && tap.isSaved && !mayBeLost(tap)) yield 'unbooked';
  const isTrue = (line) => world.emails.get(line.agentId) === tap.email && line.method === method;
  if (!own.every(isTrue)) yield 'miscredited';
  if (own.some(({ caseId }) => caseId !== world.caseOfTask.get(tap.taskId))) yield 'misfiled';

  const receipt = receipts.find((each) => each.amount === cents(amount));
  if (!receipt) return;
  const isRepeated = receipts.some(
    (other) => other !== receipt && other.receiptNumber === receipt.receiptNumber,
  );
  if (isRepeated || (tap.isSaved && tap.verdict.receiptNumber !== receipt.receiptNumber)) {
    yield 'misnumbered';
  }
  if ((receipt.status === 'void') !== world.books.reversed.includes(amount)) yield 'miscounted';
}

/** What the accountant reads must be the sum of what was paid at the doors. */
async function* faultsOfTotals(paid, lines, world) {
  const { books, emails, cases, caseOfTask } = world;
  const read = (url) => ask(world, 'accountant', 'GET', url);
  const isBooked = ({ tender }) => lines.some(({ amount }) => amount === tender.amount);
  const standing = paid.filter(
    (tap) => isBooked(tap) && !books.reversed.includes(tap.tender.amount),
  );
  const sum = (taps) => sumBy(taps, ({ tender }) => cents(tender.amount));

  const collectedAt = async (url) => cents((await read(url)).collected);
  if ((await collectedAt(`/finance?${PERIOD}`)) !== sum(standing)) yield 'miscounted: Finance';
  for (const { id, reference } of cases) {
    const onCase = standing.filter(({ taskId }) => caseOfTask.get(taskId) === id);
    const collected = await collectedAt(`/cases/${id}/balance`);
    if (collected !== sum(onCase)) yield `miscounted: the balance of ${reference}`;
  }

  const { byAgent, gaps } = await read('/finance/cash');
  const shown = groupBy(byAgent, ({ agent }) => emails.get(agent.id));
  const carried = standing.filter(({ tender }) => !books.handedOver.includes(tender.amount));
  for (const email of new Set(emails.values())) {
    for (const method of ['cash', 'cheque']) {
      const hers = carried.filter((tap) => tap.email === email && tap.tender.method === method);
      const told = sumBy(shown[email], (holding) => cents(holding[method]));
      if (told !== sum(hers)) yield `miscounted: the ${method} of ${email}`;
    }
  }

  const counterOf = (receiptNumber) => Number(receiptNumber.split('-')[1]);
  const missing = sumBy(gaps, ({ first, last }) => counterOf(last) - counterOf(first) + 1);
  const undone = paid.filter((tap) => !isBooked(tap) && mayBeLost(tap));
  if (missing > undone.length) yield 'misnumbered: a series has a gap';
}

/** The manager files every held payment. The books must then be right to the cent. */
export async function judgeMoney(world) {
  await fileHeldPayments(world);
  const paid = world.taps.filter(({ tender }) => tender);
  const { items: lines } = await ask(world, 'accountant', 'GET', '/finance/lines?limit=200');
  const receipts = await world.office.db.selectFrom('payments').selectAll().execute();
  world.tally.payments += paid.filter(({ isSaved }) => isSaved).length;

  const faults = paid.flatMap((tap) =>
    [...faultsOfPayment(tap, { lines, receipts }, world)].map(
      (fault) => `${fault}: the payment of change ${tap.number}`,
    ),
  );
  for await (const fault of faultsOfTotals(paid, lines, world)) faults.push(fault);
  return faults;
}
