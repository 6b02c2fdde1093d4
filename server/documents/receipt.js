/** @import { Member } from '../auth/identify.js' */
/** @import { Db } from '../db/tables.js' */
/** @import { Paper } from './paper.js' */
import upperFirst from 'lodash/upperFirst.js';
import { canHaveReceipt } from '../../domain/documents/document-rules.js';
import { METHOD_LABELS } from '../../domain/finance/finance-labels.js';
import { isSubjectToClearing } from '../../domain/finance/payment-rules.js';
import { notFound } from '../http/refusal.js';
import { readPayment } from '../payments/read.js';
import { quote } from './formats.js';
import { knownFacts } from './paper.js';

/**
 * An agent who no longer sees the case, or its parties, gets her receipt without their names.
 * @param {Db} db @param {Member} actor @param {string} id
 */
export async function readReceipt(db, actor, id) {
  const payment = await readPayment(db, actor, id);
  if (!canHaveReceipt(actor, payment)) throw notFound();
  const entry = await db
    .selectFrom('payments as p')
    .leftJoin('finance_lines as line', 'line.id', 'p.lineId')
    .leftJoin('finance_lines as reversal', 'reversal.reversesId', 'p.lineId')
    .leftJoin('visits as v', 'v.id', 'p.visitId')
    .leftJoin('task_events as e', (join) =>
      join.onRef('e.taskId', '=', 'v.taskId').onRef('e.id', '=', 'v.id'),
    )
    .select(['line.date as bookedOn', 'reversal.date as reversedOn'])
    .select(['e.timeUnconfirmed', 'e.receivedAt'])
    .where('p.id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...payment, ...entry };
}

/** @param {Paper} paper @param {Awaited<ReturnType<typeof readReceipt>>} receipt */
export function composeReceipt(paper, receipt) {
  const { format } = paper;
  const words = paper.words.receipt;
  const { status, method, bookedOn, reversedOn, receivedAt } = receipt;
  const amount = format.amount(receipt.amount);
  const reference = quote(receipt.caseReference);
  const parties =
    receipt.debtorName && receipt.creditorName
      ? { debtor: quote(receipt.debtorName), creditor: quote(receipt.creditorName) }
      : undefined;
  const subject = `${words.number} ${quote(receipt.receiptNumber)}`;
  const isVoid = status === 'void';
  const whyVoid = reversedOn ? words.reversed(format.date(reversedOn)) : words.isVoid;
  const remarks = [
    receipt.timeUnconfirmed && receivedAt && paper.words.unconfirmed(format.dateTime(receivedAt)),
    status === 'held' && words.notBooked,
    bookedOn && bookedOn !== format.dayOf(receipt.at) && words.bookedOn(format.date(bookedOn)),
    isSubjectToClearing(receipt) && words.subjectToClearing,
  ];
  return paper.order('receipt', {
    title: `${words.title} · ${subject}`,
    words,
    subject,
    amount,
    void: isVoid ? whyVoid : null,
    sentence: isVoid ? words.voidSentence(amount) : words.sentence(amount, reference, parties),
    facts: knownFacts([
      [paper.words.date, upperFirst(format.dateTime(receipt.at))],
      [words.method, METHOD_LABELS[paper.language][method]],
      [paper.words.file, reference],
      [paper.words.debtor, parties?.debtor],
      [paper.words.creditor, parties?.creditor],
    ]),
    remarks: remarks.filter(Boolean),
    agent: paper.signer(receipt.agent.id),
  });
}
