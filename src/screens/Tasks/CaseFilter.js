/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { TaskFilter } from '../../../domain/tasks/task-inputs.js' */
import { mdiChevronDown, mdiMagnify } from '@mdi/js';
import uniqBy from 'lodash/uniqBy.js';
import { useState } from 'react';
import { AppDialog } from '../../components/dialogs/AppDialog';
import { FilterChip, RemovableChip } from '../../components/lists/Filters';
import { Row } from '../../components/layout/Row';
import { SearchBox } from '../../components/lists/SearchBox';
import { EmptyState, WithoutRows } from '../../components/layout/States';
import { useCopiedDetail } from '../../data/offline-copy/use-copy';
import { useTasks } from '../../data/queries/tasks';
import { useT } from '../../i18n/translate';
import { useSearchLabel } from '../lists/useSearchLabel';

/**
 * Offers the cases that have tasks in this scope, so that no choice leads to an empty list.
 * @param {{ scope: TaskFilter['scope'], onChoose: (caseId: string) => void, onDismiss: () => void }} props
 */
function CaseDialog({ scope, onChoose, onDismiss }) {
  const t = useT();
  const searchLabel = useSearchLabel();
  const [q, setQ] = useState('');
  const list = useTasks({ scope, q });

  return (
    <AppDialog
      rows
      title={t('tasks.case')}
      header={<SearchBox label={searchLabel} value={q} onChange={setQ} />}
      onDismiss={onDismiss}
    >
      <WithoutRows list={list}>
        <EmptyState icon={mdiMagnify} title={t('tasks.noCase')} />
      </WithoutRows>
      {uniqBy(list.items, 'caseId').map(({ caseId, caseReference, debtorName, address }) => (
        <Row
          key={caseId}
          title={caseReference}
          description={debtorName ?? address.text}
          trailing={null}
          onPress={() => {
            onDismiss();
            onChoose(caseId);
          }}
        />
      ))}
    </AppDialog>
  );
}

/** @param {{ filter: TaskFilter, onChange: (caseId: string | undefined) => void }} props */
export function CaseFilter({ filter: { caseId, scope }, onChange }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  /** @type {ReturnType<typeof useCopiedDetail<Case>>} */
  const chosen = useCopiedDetail('cases', caseId);
  if (caseId) {
    const label = chosen.data?.reference ?? t('tasks.case');
    return <RemovableChip label={label} onRemove={() => onChange(undefined)} />;
  }
  return (
    <>
      <FilterChip label={t('tasks.case')} icon={mdiChevronDown} onPress={() => setOpen(true)} />
      {open && <CaseDialog scope={scope} onChoose={onChange} onDismiss={() => setOpen(false)} />}
    </>
  );
}
