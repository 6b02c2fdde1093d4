/** @import { CaseFilter } from '../../../domain/cases/case-schemas.js' */
/** @import { ChangeFilter } from './CreditorFilter' */
import { memo } from 'react';
import { CASE_STATUSES } from '../../../domain/cases/case-schemas.js';
import { VISIT_OUTCOMES } from '../../../domain/tasks/progress.js';
import {
  DateRangeFilter,
  FilterChip,
  FilterMenu,
  RemovableChip,
} from '../../components/lists/Filters';
import { useCan } from '../../data/session/actor';
import { useCourts } from '../../data/queries/cases';
import { useT } from '../../i18n/translate';
import { GroupChip } from '../lists/GroupChip';
import { CreditorFilter } from './CreditorFilter';

/** @typedef {{ filter: CaseFilter, onChange: ChangeFilter }} Props */

/** @param {Props} props */
function OutcomeFilter({ filter, onChange }) {
  const t = useT();
  return (
    <FilterMenu
      label={t('lists.lastOutcome')}
      options={[
        {
          value: 'unserved',
          label: t('lists.outcomeFilter.unserved'),
          description: t('lists.unservedHint'),
        },
        { value: 'none', label: t('lists.outcomeFilter.none') },
        ...VISIT_OUTCOMES.map((value) => ({ value, label: t(`tasks.outcome.${value}`) })),
      ]}
      value={filter.lastOutcome}
      onChange={(lastOutcome) => onChange({ lastOutcome })}
    />
  );
}

/** @param {Props} props */
function Chips({ filter, onChange }) {
  const t = useT();
  const courts = useCourts();
  const seesParties = useCan('case.view_parties');
  const { from, to, creditor } = filter;

  const switches = /** @type {const} */ ([
    { name: 'addressToVerify', offered: useCan('case.create') },
    { name: 'withoutTask', offered: useCan('task.assign') },
  ]).filter(({ name, offered }) => offered || filter[name]);

  return (
    <>
      {filter.groupId && <GroupChip onChange={onChange} />}
      {(seesParties || Boolean(creditor)) && (
        <CreditorFilter creditor={creditor} onChange={onChange} />
      )}
      <OutcomeFilter filter={filter} onChange={onChange} />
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
      {switches.map(({ name }) => {
        const label = t(`cases.filter.${name}`);
        const set = (/** @type {true | undefined} */ value) => () => onChange({ [name]: value });
        if (filter[name])
          return <RemovableChip key={name} label={label} onRemove={set(undefined)} />;
        return <FilterChip key={name} label={label} onPress={set(true)} />;
      })}
    </>
  );
}

/** A search leaves the chips as they are. */
export const CaseFilters = memo(Chips);
