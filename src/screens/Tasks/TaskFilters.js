/** @import { TaskFilter } from '../../../domain/tasks/task-inputs.js' */
import { memo, useState } from 'react';
import { DUE_FILTERS } from '../../../domain/tasks/task-inputs.js';
import { TASK_STATUSES, TASK_TYPES } from '../../../domain/tasks/task-schemas.js';
import { DateRangePicker } from '../../components/dialogs/DatePickers';
import { FilterMenu, RemovableChip } from '../../components/lists/Filters';
import { usePeople } from '../../data/queries/people';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';
import { GroupChip } from '../lists/GroupChip';
import { CaseFilter } from './CaseFilter';

/** @typedef {{ filter: TaskFilter, onChange: (changes: Partial<TaskFilter>) => void }} Props */

/** @param {Props} props */
function DueFilter({ filter: { due, dueFrom, dueTo }, onChange }) {
  const t = useT();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const from = dueFrom ?? dueTo;
  const range = from ? { from, to: dueTo ?? from } : null;
  const presets = DUE_FILTERS.map((value) => ({ value, label: t(`tasks.dueFilter.${value}`) }));
  const dates = range ? format.range(range) : t('tasks.dueFilter.range');
  return (
    <>
      <FilterMenu
        label={t('tasks.due')}
        options={[...presets, { value: 'range', label: dates }]}
        value={range ? 'range' : due}
        onChange={(value) =>
          value === 'range'
            ? setPicking(true)
            : onChange({ due: value, dueFrom: undefined, dueTo: undefined })
        }
      />
      {picking && (
        <DateRangePicker
          title={t('tasks.due')}
          range={range}
          onPick={(picked) => onChange({ due: undefined, dueFrom: picked.from, dueTo: picked.to })}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}

/**
 * A withdrawn task keeps its status, but this is where people look for it.
 * @param {Props} props
 */
function StatusFilter({ filter, onChange }) {
  const t = useT();
  return (
    <FilterMenu
      label={t('tasks.status')}
      options={[
        ...TASK_STATUSES.map((value) => ({ value, label: t(`common.taskStatus.${value}`) })),
        { value: 'withdrawn', label: t('tasks.plan.withdrawn') },
      ]}
      value={filter.withdrawn ? 'withdrawn' : filter.status}
      onChange={(value) =>
        onChange(
          value === 'withdrawn'
            ? { status: undefined, withdrawn: true }
            : { status: value, withdrawn: undefined },
        )
      }
    />
  );
}

/** @param {Props} props */
function AssigneeFilter({ filter: { assigneeId }, onChange }) {
  const t = useT();
  const format = useFormat();
  const people = usePeople({ includeLeft: true, includeErased: true }).data ?? [];
  const options = people.map(({ id, fullName, active, openTasks }) => {
    const load = t('tasks.people.load', { count: openTasks });
    return {
      value: id,
      label: format.person({ fullName: fullName || null }),
      description: active ? load : `${t('tasks.people.left')} · ${load}`,
    };
  });
  // A link can name a deleted member who has no open task left.
  const isUnlisted = assigneeId && !people.some(({ id }) => id === assigneeId);
  const unlisted = isUnlisted ? [{ value: assigneeId, label: t('tasks.people.unlisted') }] : [];
  return (
    <FilterMenu
      label={t('tasks.assignee')}
      options={[...unlisted, ...options]}
      value={assigneeId}
      onChange={(value) => onChange({ assigneeId: value })}
    />
  );
}

/** @param {Props} props */
function Chips({ filter, onChange }) {
  const t = useT();
  return (
    <>
      {filter.groupId && <GroupChip onChange={onChange} />}
      {filter.done && (
        <RemovableChip
          label={t('home.doneThisWeek')}
          onRemove={() => onChange({ done: undefined })}
        />
      )}
      <DueFilter filter={filter} onChange={onChange} />
      <StatusFilter filter={filter} onChange={onChange} />
      <FilterMenu
        label={t('tasks.type')}
        options={TASK_TYPES.map((value) => ({ value, label: t(`common.taskType.${value}`) }))}
        value={filter.type}
        onChange={(type) => onChange({ type })}
      />
      <CaseFilter filter={filter} onChange={(caseId) => onChange({ caseId })} />
      {filter.scope === 'office' && <AssigneeFilter filter={filter} onChange={onChange} />}
    </>
  );
}

/** A search or a tick leaves the chips as they are. */
export const TaskFilters = memo(Chips);
