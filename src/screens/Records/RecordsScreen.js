/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { Selection } from '../../components/lists/useSelection' */
import { mdiFileSearchOutline, mdiFolderOutline, mdiPlus, mdiTrayArrowUp } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { CaseSummary } from '../../components/cases/CaseSummary';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/layout/Screen';
import { space } from '../../components/theme/theme';
import { useIsWide } from '../../components/theme/useIsWide';
import { useSelection } from '../../components/lists/useSelection';
import { Muted } from '../../components/text/Muted';
import { useCan } from '../../data/session/actor';
import { useCases } from '../../data/queries/cases';
import { useGeocoder } from '../../data/queries/geocoder';
import { useOnline } from '../../data/http/reachability';
import { useT } from '../../i18n/translate';
import { ListTools } from '../ListTools';
import { CaseFilters } from './CaseFilters';
import { useBulkBar } from './useBulkBar';
import { useCaseFilter } from './useCaseFilter';

export function RecordsScreen() {
  const t = useT();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const online = useOnline();
  const canCreate = useCan('case.create');
  const canAssign = useCan('task.assign');
  const { filter, criteria, search, clear, isFiltered } = useCaseFilter();
  const list = useCases(filter);
  const geocoder = useGeocoder(Boolean(filter.addressToVerify));
  /** @type {Selection<Case>} */
  const selection = useSelection();
  const bulkBar = useBulkBar(selection, { filter, hasMore: list.hasMore });

  const creating = {
    mainAction: {
      label: t('cases.new'),
      icon: mdiPlus,
      onPress: () => navigation.navigate('CaseForm'),
    },
    secondaryAction: {
      label: t('cases.import'),
      icon: mdiTrayArrowUp,
      onPress: () => navigation.navigate('Import'),
    },
  };
  /** @param {boolean} all */
  const verify = (all) => ({
    label: t(all ? 'cases.verify.all' : 'cases.verify.start'),
    onPress: () => navigation.navigate('VerifyAddresses', { ...filter, all }),
  });
  const verifying = geocoder.apiKey
    ? { mainAction: verify(true), secondaryAction: verify(false) }
    : { mainAction: verify(false) };
  const usualBar = {
    title: t('cases.title'),
    onRefresh: list.refetch,
    actions: <ListTools scope="cases" onSelect={selection.start} />,
    ...(canCreate && (filter.addressToVerify && list.items.length > 0 ? verifying : creating)),
  };

  const noMatch = {
    icon: mdiFileSearchOutline,
    title: t('cases.noMatch'),
    body: t('cases.noMatchHint'),
    action: { label: t('common.clearFilters'), onPress: clear },
  };
  const noCases = {
    icon: mdiFolderOutline,
    title: t('cases.none'),
    body: t(canCreate ? 'cases.noneHint' : 'cases.noneYours'),
  };

  return (
    <Screen wide scroll={false} {...(selection.active ? bulkBar : usualBar)}>
      <CaseFilters criteria={criteria} q={filter.q} onSearch={search} />
      {list.fromCache && !online && isFiltered && (
        <Muted variant="bodySmall" style={styles.note}>
          {t('cases.searchingOffline')}
        </Muted>
      )}
      <PagedList
        list={list}
        renderItem={(theCase) => <CaseSummary theCase={theCase} columns={isWide} />}
        onOpen={({ id }) => navigation.navigate('CaseDetail', { id })}
        empty={isFiltered ? noMatch : noCases}
        selection={canAssign && selection}
        rowTestID="case-row"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
