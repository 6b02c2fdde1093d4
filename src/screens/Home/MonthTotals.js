/** @import { Overview } from '../../../domain/overview-schemas.js' */
import { useNavigation } from '@react-navigation/native';
import { MEASURES } from '../../../domain/finance/finance-rules.js';
import { Figures } from '../../components/finance/Figures';
import { Section } from '../../components/layout/Section';
import { useIsWide } from '../../components/theme/useIsWide';
import { useT } from '../../i18n/translate';
import { NotLoaded } from './NotLoaded';

/**
 * Each total opens its lines.
 * @param {{ month: Overview['month'], failed: boolean }} props
 */
export function MonthTotals({ month, failed }) {
  const t = useT();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const period = month && { from: month.from, to: month.to };
  const seeAll = {
    label: t('home.otherWork.Finance'),
    onPress: () => navigation.navigate('Finance', period),
  };
  return (
    <Section title={t('home.month')} action={seeAll}>
      {month ? (
        <Figures
          large
          perLine={isWide ? 3 : 2}
          figures={MEASURES.map((measure) => ({
            label: t(`finance.${measure}`),
            amount: month[measure],
            onPress: () => navigation.navigate('FinanceLines', { ...period, measure }),
          }))}
        />
      ) : (
        <NotLoaded failed={failed} />
      )}
    </Section>
  );
}
