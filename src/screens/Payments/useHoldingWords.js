/** @import { Holding } from '../../../domain/finance/payment-schemas.js' */
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/** @returns {(holding: Holding) => string} */
export function useHoldingWords() {
  const t = useT();
  const { amount } = useFormat();
  return ({ cash, cheque }) =>
    t('payments.holding', { cash: amount(cash), cheque: amount(cheque) });
}
