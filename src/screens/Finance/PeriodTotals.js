/** @import { Measure } from '../../../domain/finance/finance-rules.js' */
/** @import { FinanceReport } from '../../../domain/finance/finance-schemas.js' */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Figures } from '../../components/finance/Figures';
import { Muted } from '../../components/text/Muted';
import { Section } from '../../components/layout/Section';
import { space } from '../../components/theme/theme';
import { useIsWide } from '../../components/theme/useIsWide';
import { useCan } from '../../data/session/actor';
import { useFormat, useToday } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/** @param {{ report: FinanceReport }} props */
export function PeriodTotals({ report }) {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const seesEveryCase = useCan('case.view_all');
  const { from, to } = report;
  const isOver = to < useToday();

  /** @param {Measure} measure */
  const figure = (measure) => ({
    label: t(`finance.${measure}`),
    amount: report[measure],
    onPress: () => navigation.navigate('FinanceLines', { from, to, measure }),
  });
  const outstanding = { label: t('finance.outstanding'), amount: report.outstanding };

  return (
    <View style={styles.block}>
      <Section>
        <Figures
          large
          perLine={isWide ? 4 : 2}
          figures={[figure('billed'), figure('collected'), figure('costs'), outstanding]}
        />
      </Section>
      <Muted variant="bodySmall">
        {isOver
          ? t('finance.outstandingThen', { day: format.date(to) })
          : t('finance.outstandingNow')}{' '}
        {t('finance.overpaymentApart')}
      </Muted>
      {!seesEveryCase && <Muted variant="bodySmall">{t('finance.ownCasesOnly')}</Muted>}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.sm } });
