/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { Selection } from '../../components/lists/useSelection' */
import { mdiFileSearchOutline, mdiFolderOutline, mdiPlus, mdiTrayArrowUp } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { caseFilter } from '../../../domain/cases/case-schemas.js';
import { CaseSummary } from '../../components/cases/CaseSummary';
import { FilteredList } from '../../components/lists/FilteredList';
import { SearchBox } from '../../components/lists/SearchBox';
import { Screen } from '../../components/layout/Screen';
import { useSelection } from '../../components/lists/useSelection';
import { useCan } from '../../data/session/actor';
import { useCases } from '../../data/queries/cases';
import { useGeocoder } from '../../data/queries/geocoder';
import { useOnline } from '../../data/http/reachability';
import { useT } from '../../i18n/translate';
import { ListTools, useCanSelect } from '../lists/ListTools';
import { useListCount } from '../lists/useListCount';
import { useListFilter } from '../lists/useListFilter';
import { useSearchLabel } from '../lists/useSearchLabel';
import { caseColumns, nameOfCase } from './caseColumns';
import { CaseFilters } from './CaseFilters';
import { useBulkBar } from './useBulkBar';

const NEWEST_FIRST = /** @type {const} */ ({ sort: 'opened', order: 'desc' });

export function RecordsScreen() {
  const t = useT();
  const navigation = useNavigation();
  const searchLabel = useSearchLabel();
  const online = useOnline();
  const canCreate = useCan('case.create');
  const canSelect = useCanSelect('cases');
  const { filter, ...view } = useListFilter(caseFilter, NEWEST_FIRST);
  const list = useCases(view.query);
  const count = useListCount('cases', list);
  const geocoder = useGeocoder(Boolean(filter.addressToVerify));
  /** @type {Selection<Case>} */
  const selection = useSelection();
  const { bar, dialogs } = useBulkBar(selection, { filter, hasMore: list.hasMore });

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
    actions: <ListTools scope="cases" filter={filter} onSelect={selection.start} />,
    ...(canCreate && (filter.addressToVerify && list.items.length > 0 ? verifying : creating)),
  };

  const noMatch = {
    icon: mdiFileSearchOutline,
    title: t('cases.noMatch'),
    body: t('cases.noMatchHint'),
    action: { label: t('common.clearFilters'), onPress: view.clear },
  };
  const noCases = {
    icon: mdiFolderOutline,
    title: t('cases.none'),
    body: t(canCreate ? 'cases.noneHint' : 'cases.noneYours'),
  };

  return (
    <Screen wide="table" scroll={false} {...(selection.active ? bar : usualBar)}>
      <FilteredList
        search={<SearchBox label={searchLabel} value={filter.q ?? ''} onChange={view.search} />}
        chips={<CaseFilters filter={view.criteria} onChange={view.change} />}
        count={view.isCounted ? count : undefined}
        note={list.fromCache && !online && view.isNarrowed && t('cases.searchingOffline')}
        table={{
          label: t('cases.title'),
          columns: caseColumns,
          nameOf: nameOfCase,
          sorting: view.sorting,
          onSort: view.change,
        }}
        onUnsort={view.unsort}
        list={list}
        renderItem={(theCase) => <CaseSummary theCase={theCase} />}
        onOpen={({ id }) => navigation.navigate('CaseDetail', { id })}
        empty={view.isNarrowed ? noMatch : noCases}
        selection={canSelect && selection}
        rowTestID="case-row"
      />
      {dialogs}
    </Screen>
  );
}
