/** @import { AuditFilter } from '../../../domain/accounts/audit-schemas.js' */
import { mdiChevronDown, mdiHistory } from '@mdi/js';
import { useState } from 'react';
import { AUDIT_TOPICS } from '../../../domain/accounts/audit-schemas.js';
import {
  DateRangeFilter,
  FilterBar,
  FilterChip,
  FilterMenu,
  RemovableChip,
} from '../../components/lists/Filters';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/layout/Screen';
import { SearchChoiceDialog } from '../../components/dialogs/SearchChoiceDialog';
import { useAuditLog } from '../../data/queries/audit';
import { useAllUsers } from '../../data/queries/users';
import { useT } from '../../i18n/translate';
import { AuditLine } from './AuditLine';

/** @param {{ value: string | undefined, onChange: (id: string | undefined) => void }} props */
function PersonFilter({ value, onChange }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const users = useAllUsers().data ?? [];
  const label = t('audit.person');
  if (value) {
    const name = users.find(({ id }) => id === value)?.fullName ?? label;
    return <RemovableChip label={name} onRemove={() => onChange(undefined)} />;
  }
  return (
    <>
      <FilterChip label={label} icon={mdiChevronDown} onPress={() => setOpen(true)} />
      {open && (
        <SearchChoiceDialog
          title={label}
          options={users.map((it) => ({ value: it.id, label: it.fullName, description: it.title }))}
          value={value}
          onChoose={onChange}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** @param {{ route: { params?: { userId?: string } } }} props */
export function AuditLogScreen({ route }) {
  const t = useT();
  const userId = route.params?.userId;
  const [filter, setFilter] = useState(/** @type {AuditFilter} */ ({ userId }));
  const list = useAuditLog(filter);
  const { from, to } = filter;
  const isFiltered = Object.values(filter).some(Boolean);

  return (
    <Screen title={t('admin.audit.title')} wide scroll={false} onRefresh={list.refetch}>
      <FilterBar>
        <FilterMenu
          label={t('audit.topic')}
          options={AUDIT_TOPICS.map((value) => ({ value, label: t(`audit.topics.${value}`) }))}
          value={filter.topic}
          onChange={(topic) => setFilter({ ...filter, topic })}
        />
        <PersonFilter
          value={filter.userId}
          onChange={(id) => setFilter({ ...filter, userId: id })}
        />
        <DateRangeFilter
          label={t('audit.dates')}
          value={from && to ? { from, to } : undefined}
          onChange={(range) => setFilter({ ...filter, from: range?.from, to: range?.to })}
        />
      </FilterBar>
      <PagedList
        list={list}
        renderItem={(entry) => <AuditLine entry={entry} />}
        rowTestID="audit-row"
        empty={{
          icon: mdiHistory,
          title: t(isFiltered ? 'admin.noMatch' : 'audit.empty'),
          body: t('audit.emptyHint'),
          action: isFiltered && { label: t('common.clearFilters'), onPress: () => setFilter({}) },
        }}
      />
    </Screen>
  );
}
