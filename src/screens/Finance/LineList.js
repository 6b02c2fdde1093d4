/** @import { ReactElement } from 'react' */
/** @import { useFinanceLines } from '../../data/queries/finance' */
import { mdiChartBoxOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { LineSummary } from '../../components/finance/LineSummary';
import { PagedList } from '../../components/lists/PagedList';
import { useT } from '../../i18n/translate';

/**
 * The lines of several cases. Each opens its case.
 * @param {{ lines: ReturnType<typeof useFinanceLines>, header?: ReactElement }} props
 */
export function LineList({ lines, header }) {
  const t = useT();
  const navigation = useNavigation();
  return (
    <PagedList
      list={lines}
      header={header}
      renderItem={(line) => <LineSummary line={line} showCase />}
      onOpen={(line) => navigation.navigate('CaseDetail', { id: line.caseId })}
      empty={{
        icon: mdiChartBoxOutline,
        title: t('finance.empty.title'),
        body: t('finance.empty.body'),
      }}
      rowTestID="finance-line"
    />
  );
}
