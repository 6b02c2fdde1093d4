/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
/** @import { Selection } from '../../components/lists/useSelection' */
import { mdiAccountArrowRightOutline, mdiClipboardCheckOutline, mdiMagnify } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isOver } from '../../../domain/tasks/task-steps.js';
import { Muted } from '../../components/text/Muted';
import { PagedList } from '../../components/lists/PagedList';
import { Screen } from '../../components/layout/Screen';
import { TaskSummary } from '../../components/TaskSummary';
import { useIsWide } from '../../components/theme/useIsWide';
import { useSelection } from '../../components/lists/useSelection';
import { useCan } from '../../data/session/actor';
import { useRereadTasks } from '../../data/queries/task-management';
import { useTasks } from '../../data/queries/tasks';
import { useT } from '../../i18n/translate';
import { ListTools } from '../ListTools';
import { RoundView } from '../Round/RoundView';
import { useSelectionBar } from '../useSelectionBar';
import { ReassignConflict, ReassignDialog } from './ReassignDialog';
import { TaskFilters } from './TaskFilters';
import { useTaskFilter } from './useTaskFilter';

/** @param {{ route: { params?: { view?: string, day?: string } } }} props */
export function TasksScreen({ route: { params } }) {
  return params?.view === 'round' ? <RoundView day={params.day} /> : <TaskList />;
}

function TaskList() {
  const t = useT();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const assigns = useCan('task.assign');
  const { filter, isNarrowed, change, clear } = useTaskFilter();
  const list = useTasks(filter);
  /** @type {Selection<Task>} */
  const selection = useSelection();
  const [reassigning, setReassigning] = useState(/** @type {'open' | 'conflict' | null} */ (null));

  const reread = useRereadTasks();
  const bar = useSelectionBar(selection, {
    path: '/tasks',
    filter,
    hasMore: list.hasMore,
    qualifies: (/** @type {Task} */ task) => !isOver(task),
  });

  const isOffice = filter.scope === 'office';
  const listed = new Map(list.items.map((task) => [task.id, task]));
  const selected = selection.items.map((task) => listed.get(task.id) ?? task);
  const movable = selected.filter((task) => !isOver(task));
  const leftOut = selected.length - movable.length;

  function stopSelecting() {
    selection.stop();
    setReassigning(null);
  }

  const empty = isNarrowed
    ? {
        icon: mdiMagnify,
        title: t('tasks.noMatch'),
        body: t('tasks.noMatchHint'),
        action: { label: t('common.clearFilters'), onPress: clear },
      }
    : {
        icon: mdiClipboardCheckOutline,
        title: t('tasks.empty'),
        body: t(isOffice && assigns ? 'tasks.emptyOfficeHint' : 'tasks.emptyHint'),
      };

  const whileSelecting = selection.active && {
    ...bar,
    actions: null,
    onRefresh: undefined,
    onBack: stopSelecting,
    mainAction: {
      label: t('tasks.step.reassign'),
      icon: mdiAccountArrowRightOutline,
      loading: reread.isPending,
      disabled: movable.length === 0,
      onPress: () => setReassigning('open'),
    },
    footer: (reassigning === 'conflict' || leftOut > 0) && (
      <>
        {reassigning === 'conflict' && <ReassignConflict />}
        {leftOut > 0 && <Muted>{t('tasks.finishedLeftOut', { count: leftOut })}</Muted>}
      </>
    ),
  };

  return (
    <Screen
      wide
      scroll={false}
      title={t('tasks.title')}
      actions={<ListTools scope="tasks" onSelect={selection.start} />}
      onRefresh={list.refetch}
      {...whileSelecting}
    >
      <TaskFilters filter={filter} onChange={change} />
      <PagedList
        list={list}
        renderItem={(task) => <TaskSummary task={task} showAssignee={isOffice} columns={isWide} />}
        onOpen={({ id }) => navigation.navigate('TaskDetail', { id })}
        empty={empty}
        selection={assigns && selection}
        rowTestID="task-row"
      />
      {reassigning === 'open' && (
        <ReassignDialog
          tasks={movable}
          onDismiss={() => setReassigning(null)}
          onReassigned={stopSelecting}
          onConflict={() => {
            setReassigning('conflict');
            reread.mutate(selection.ids, { onSuccess: selection.update });
          }}
        />
      )}
    </Screen>
  );
}
