/** @import { FinanceReport } from '../../../domain/finance/finance-schemas.js' */
import { useNavigation } from '@react-navigation/native';
import { remainderOf } from '../../../domain/finance/finance-rules.js';
import { Section } from '../../components/layout/Section';
import { QueryState } from '../../components/layout/States';
import { useTopCreditors } from '../../data/queries/finance';
import { useT } from '../../i18n/translate';
import { CreditorTable } from './CreditorTable';

const SHOWN = 5;

/**
 * The most billed creditors, and the others in one row, so that the table adds up to the total.
 * @param {{ report: FinanceReport }} props
 */
export function TopCreditors({ report }) {
  const t = useT();
  const navigation = useNavigation();
  const period = { from: report.from, to: report.to };
  const top = useTopCreditors({ ...period, limit: SHOWN });
  const showAll = () => navigation.navigate('Creditors', period);
  return (
    <Section
      title={t('finance.by.creditor')}
      action={{ label: t('finance.creditors.all'), onPress: showAll }}
    >
      <QueryState query={top}>
        {({ items, next }) => (
          <CreditorTable
            creditors={items}
            period={period}
            lastRow={
              next !== null && {
                key: 'others',
                name: t('finance.creditors.others'),
                totals: remainderOf(report, items),
                onPress: showAll,
              }
            }
            sum={report}
          />
        )}
      </QueryState>
    </Section>
  );
}
