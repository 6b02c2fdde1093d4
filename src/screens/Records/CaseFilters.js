/** @import { CaseFilter } from '../../../domain/cases/case-schemas.js' */
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { CASE_STATUSES } from '../../../domain/cases/case-schemas.js';
import {
  DateRangeFilter,
  FilterBar,
  FilterChip,
  FilterMenu,
  RemovableChip,
} from '../../components/lists/Filters';
import { SearchBox } from '../../components/lists/SearchBox';
import { useCan } from '../../data/session/actor';
import { useCourts } from '../../data/queries/cases';
import { useT } from '../../i18n/translate';
import { useSearchLabel } from '../useSearchLabel';

/** @param {{ filter: CaseFilter }} props */
function Chips({ filter }) {
  const t = useT();
  const courts = useCourts();
  const navigation = useNavigation();
  /** @param {CaseFilter} changes */
  const onChange = (changes) => navigation.setParams(changes);
  const { from, to } = filter;

  // These come first, so that a phone shows one that a link has switched on.
  const switches = /** @type {const} */ ([
    { name: 'addressToVerify', offered: useCan('case.create') },
    { name: 'withoutTask', offered: useCan('task.assign') },
  ]).filter(({ name, offered }) => offered || filter[name]);

  return (
    <>
      {switches.map(({ name }) => {
        const label = t(`cases.filter.${name}`);
        const set = (/** @type {true | undefined} */ value) => () => onChange({ [name]: value });
        if (filter[name])
          return <RemovableChip key={name} label={label} onRemove={set(undefined)} />;
        return <FilterChip key={name} label={label} onPress={set(true)} />;
      })}
      <FilterMenu
        label={t('cases.filter.status')}
        options={CASE_STATUSES.map((value) => ({ value, label: t(`common.caseStatus.${value}`) }))}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <FilterMenu
        label={t('cases.field.court')}
        options={courts.map((value) => ({ value, label: value }))}
        value={filter.court}
        onChange={(court) => onChange({ court })}
      />
      <DateRangeFilter
        label={t('cases.opened')}
        value={from && to ? { from, to } : undefined}
        onChange={(range) => onChange({ from: range?.from, to: range?.to })}
      />
    </>
  );
}

/** @param {{ criteria: CaseFilter, q?: string, onSearch: (q: string) => void }} props */
export function CaseFilters({ criteria, q = '', onSearch }) {
  const label = useSearchLabel();
  const chips = useMemo(() => <Chips filter={criteria} />, [criteria]);
  return (
    <FilterBar search={<SearchBox label={label} value={q} onChange={onSearch} />}>
      {chips}
    </FilterBar>
  );
}
