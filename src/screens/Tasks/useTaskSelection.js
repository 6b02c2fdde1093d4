/** @import { TaskFilter } from '../../../domain/tasks/task-inputs.js' */
/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
/** @import { Action } from '../../components/controls/ActionButton' */
/** @import { Selection } from '../../components/lists/useSelection' */
import { mdiAccountArrowRightOutline } from '@mdi/js';
import { useState } from 'react';
import { isOver } from '../../../domain/tasks/task-steps.js';
import { Muted } from '../../components/text/Muted';
import { useRereadTasks } from '../../data/queries/task-management';
import { useCan } from '../../data/session/actor';
import { useT } from '../../i18n/translate';
import { useReportsAction } from '../documents/useReportsAction';
import { usePlanActions } from '../Plan/usePlanActions';
import { useSelectionBar } from '../lists/useSelectionBar';
import { ReassignConflict, ReassignDialog } from './ReassignDialog';

/**
 * The title and buttons of Tasks while tasks are being selected, and the dialogs that they open.
 * @param {Selection<Task>} selection
 * @param {{ filter: TaskFilter, items: Task[], hasMore: boolean }} list
 */
export function useTaskSelection(selection, { filter, items, hasMore }) {
  const t = useT();
  const [reassigning, setReassigning] = useState(/** @type {'open' | 'conflict' | null} */ (null));
  // The table ends a selection when its last row is unticked.
  if (reassigning && !selection.active) setReassigning(null);
  const assigns = useCan('task.assign');
  const reports = useReportsAction(selection.ids);
  const reread = useRereadTasks();
  const shared = useSelectionBar(selection, {
    path: '/tasks',
    filter,
    hasMore,
    qualifies: (/** @type {Task} */ task) => Boolean(reports.action) || !isOver(task),
  });

  const listed = new Map(items.map((task) => [task.id, task]));
  const selected = selection.items.map((task) => listed.get(task.id) ?? task);
  const movable = selected.filter((task) => !isOver(task));
  const leftOut = selected.length - movable.length;

  const plan = usePlanActions(movable, selection.stop);
  /** @type {(Action | false)[]} */
  const moreActions = [
    plan.reschedule,
    { ...plan.withdraw, label: t('tasks.plan.withdraw.ofSelection') },
    !plan.reinstate.disabled && plan.reinstate,
    reports.action,
  ];

  const managing = {
    mainAction: {
      label: t('tasks.step.reassign'),
      icon: mdiAccountArrowRightOutline,
      loading: reread.isPending,
      disabled: movable.length === 0,
      onPress: () => setReassigning('open'),
    },
    moreActions,
    footer: (reassigning === 'conflict' || leftOut > 0) && (
      <>
        {reassigning === 'conflict' && <ReassignConflict />}
        {leftOut > 0 && <Muted>{t('tasks.finishedLeftOut', { count: leftOut })}</Muted>}
      </>
    ),
  };
  // Of tasks that are all over, only their reports can be wanted.
  const onlyReports = !assigns || (leftOut > 0 && movable.length === 0);
  const bar = {
    ...shared,
    ...(onlyReports && reports.action ? { mainAction: reports.action } : managing),
  };

  const dialogs = (
    <>
      {plan.dialog}
      {reports.dialog}
      {reassigning === 'open' && (
        <ReassignDialog
          tasks={movable}
          onDismiss={() => setReassigning(null)}
          onReassigned={selection.stop}
          onConflict={() => {
            setReassigning('conflict');
            reread.mutate(selection.ids, { onSuccess: selection.update });
          }}
        />
      )}
    </>
  );

  return { bar, dialogs };
}
