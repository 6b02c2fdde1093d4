/** @import { Receipt } from '../../data/queries/payments' */
import { isSubjectToClearing } from '../../../domain/finance/payment-rules.js';
import { useCouncil } from '../../data/session/actor';
import { useFormat } from '../../i18n/format';
import { isolate } from '../../i18n/isolate';
import { useT } from '../../i18n/translate';

/**
 * What a receipt says, the same on the screen and in the text that is shared.
 * @param {Receipt} receipt
 */
export function useReceiptWords(receipt) {
  const t = useT();
  const format = useFormat();
  const office = useCouncil().name;
  const { method, debtorName, creditorName } = receipt;
  const title = t('payments.receipt.numbered', { number: receipt.receiptNumber });
  const amount = format.amount(receipt.amount);
  const facts = [
    [t('payments.method'), t(`finance.method.${method}`)],
    [t('payments.receipt.date'), format.dateTime(receipt.at)],
    [t('payments.receipt.reference'), receipt.caseReference],
    [t('payments.receipt.debtor'), debtorName ? isolate(debtorName) : ''],
    [t('payments.receipt.creditor'), creditorName ? isolate(creditorName) : ''],
    [t('payments.receipt.agent'), format.person(receipt.agent)],
  ].filter(([, value]) => value);
  const mustClear = isSubjectToClearing(receipt);
  const terms = [mustClear && t('payments.receipt.subjectToClearing'), t('payments.receipt.record')]
    .filter(Boolean)
    .join(' ');

  const lines = [[t('payments.amount'), amount], ...facts].map(([label, value]) =>
    t('payments.receipt.fact', { label, value }),
  );
  const head = [office, title, ...(receipt.status === 'void' ? [t('payments.receipt.void')] : [])];
  const text = [...head, '', ...lines, '', terms, t('common.notice')].join('\n');
  return { office, title, amount, facts, terms, text };
}
