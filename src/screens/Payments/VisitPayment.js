/** @import { TaskEvent } from '../../../domain/tasks/task-schemas.js' */
import { PaymentLine, PaymentMarks } from '../../components/finance/PaymentSummary';
import { ReceiptLink } from './ReceiptLink';

/**
 * What was paid at a visit, if anything.
 * @param {{ event: TaskEvent }} props
 */
export function VisitPayment({ event: { visit, key } }) {
  const payment = visit?.payment;
  if (!payment) return null;
  const standing = { method: payment.method, status: payment.status ?? '', handedOverAt: null };
  return (
    <>
      <PaymentLine payment={payment} />
      <PaymentMarks payment={standing} showsCustody={false} />
      <ReceiptLink payment={payment} visitKey={key} />
    </>
  );
}
