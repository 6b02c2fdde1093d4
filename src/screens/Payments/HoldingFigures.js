/** @import { Holding } from '../../../domain/finance/payment-schemas.js' */
import { CARRIED_METHODS } from '../../../domain/finance/payment-rules.js';
import { Figures } from '../../components/finance/Figures';
import { useT } from '../../i18n/translate';

/** @param {{ holding: Holding }} props */
export function HoldingFigures({ holding }) {
  const t = useT();
  const figures = CARRIED_METHODS.map((method) => ({
    label: t(`payments.${method}`),
    amount: holding[method],
  }));
  return <Figures large perLine={2} figures={figures} />;
}
