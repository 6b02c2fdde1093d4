/** @import { ReactNode } from 'react' */
/** @import { TaskFilter } from '../../../domain/tasks/task-inputs.js' */
/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
/** @import { Selection } from '../../components/lists/useSelection' */
import { mdiClipboardCheckOutline, mdiMagnify } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { taskFilter } from '../../../domain/tasks/task-inputs.js';
import { Screen } from '../../components/layout/Screen';
import { FilteredList } from '../../components/lists/FilteredList';
import { SearchBox } from '../../components/lists/SearchBox';
import { useSelection } from '../../components/lists/useSelection';
import { nameOfTask, TaskSummary } from '../../components/TaskSummary';
import { useTasks } from '../../data/queries/tasks';
import { useCan } from '../../data/session/actor';
import { useT } from '../../i18n/translate';
import { ListTools, useCanSelect } from '../lists/ListTools';
import { RoundView } from '../Round/RoundView';
import { useListCount } from '../lists/useListCount';
import { useListFilter } from '../lists/useListFilter';
import { useSearchLabel } from '../lists/useSearchLabel';
import { taskColumns } from './taskColumns';
import { TaskFilters } from './TaskFilters';
import { TaskViews } from './TaskViews';
import { useTaskSelection } from './useTaskSelection';

const SOONEST_FIRST = /** @type {const} */ ({ sort: 'due', order: 'asc' });

/** @param {{ route: { params?: { view?: string, day?: string, scope?: string } } }} props */
export function TasksScreen({ route: { params } }) {
  const seesOffice = useCan('task.view_all');
  if (params?.view === 'round') return <RoundView day={params.day} />;
  return <TaskList scope={seesOffice && params?.scope !== 'mine' ? 'office' : 'mine'} />;
}

/**
 * The masthead, buttons and dialogs, apart from the rows so that a dialog opens without redrawing them.
 * @param {object} props
 * @param {Selection<Task>} props.selection
 * @param {ReturnType<typeof useTasks>} props.list
 * @param {TaskFilter} props.filter
 * @param {ReactNode} props.children
 */
function TasksFrame({ selection, list, filter, children }) {
  const t = useT();
  const { bar, dialogs } = useTaskSelection(selection, { ...list, filter });
  const usualBar = {
    title: t('tasks.title'),
    actions: <ListTools scope="tasks" filter={filter} onSelect={selection.start} />,
    onRefresh: list.refetch,
  };
  return (
    <Screen wide="table" scroll={false} {...(selection.active ? bar : usualBar)}>
      {children}
      {dialogs}
    </Screen>
  );
}

/** @param {{ scope: 'mine' | 'office' }} props */
function TaskList({ scope }) {
  const t = useT();
  const navigation = useNavigation();
  const searchLabel = useSearchLabel();
  const assigns = useCan('task.assign');
  const canSelect = useCanSelect('tasks');
  const { filter, ...view } = useListFilter(taskFilter, SOONEST_FIRST, { scope });
  const list = useTasks(view.query);
  const count = useListCount('tasks', list);
  /** @type {Selection<Task>} */
  const selection = useSelection();
  const isOffice = scope === 'office';

  const empty = view.isNarrowed
    ? {
        icon: mdiMagnify,
        title: t('tasks.noMatch'),
        body: t('tasks.noMatchHint'),
        action: { label: t('common.clearFilters'), onPress: view.clear },
      }
    : {
        icon: mdiClipboardCheckOutline,
        title: t('tasks.empty'),
        body: t(isOffice && assigns ? 'tasks.emptyOfficeHint' : 'tasks.emptyHint'),
      };

  return (
    <TasksFrame selection={selection} list={list} filter={filter}>
      <FilteredList
        views={<TaskViews value={scope} />}
        search={<SearchBox label={searchLabel} value={filter.q ?? ''} onChange={view.search} />}
        chips={<TaskFilters filter={view.criteria} onChange={view.change} />}
        count={view.isCounted ? count : undefined}
        table={{
          label: t('tasks.title'),
          columns: taskColumns[scope],
          nameOf: nameOfTask,
          sorting: view.sorting,
          onSort: view.change,
        }}
        onUnsort={view.unsort}
        list={list}
        renderItem={(task) => <TaskSummary task={task} showAssignee={isOffice} />}
        onOpen={({ id }) => navigation.navigate('TaskDetail', { id })}
        empty={empty}
        selection={canSelect && selection}
        rowTestID="task-row"
      />
    </TasksFrame>
  );
}
