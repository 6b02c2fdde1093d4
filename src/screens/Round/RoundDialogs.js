/** @import { Stop } from '../../../domain/rounds/round.js' */
/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
import xor from 'lodash/xor.js';
import { useState } from 'react';
import { matchesWords, searchText, searchWords } from '../../../domain/text.js';
import { AppDialog } from '../../components/dialogs/AppDialog';
import { ChoiceList } from '../../components/dialogs/ChoiceDialog';
import { CheckboxRow, Row } from '../../components/layout/Row';
import { SearchBox } from '../../components/lists/SearchBox';
import { TaskSummary } from '../../components/TaskSummary';
import { useT } from '../../i18n/translate';
import { useSearchLabel } from '../lists/useSearchLabel';

/** A dialog draws all its rows at once. The others are reached by searching. */
const MOST_ROWS = 30;

/**
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => Task[]} tasksOf
 */
function useFewRows(items, tasksOf) {
  const t = useT();
  const label = useSearchLabel();
  const [query, setQuery] = useState('');
  const words = searchWords(query);
  /** @param {Task} task */
  const matches = ({ caseReference, debtorName, creditorName, address }) =>
    matchesWords(searchText([caseReference, debtorName, creditorName, address.text]), words);
  const found = words.length > 0 ? items.filter((item) => tasksOf(item).some(matches)) : items;
  const count = found.length - MOST_ROWS;
  return {
    shown: found.slice(0, MOST_ROWS),
    search: items.length > MOST_ROWS && (
      <SearchBox label={label} value={query} onChange={setQuery} />
    ),
    more: count > 0 && <Row description={t('round.more', { count })} />,
  };
}

/** @param {{ stops: Stop[], onChoose: (stop: Stop) => void, onDismiss: () => void }} props */
export function StartDialog({ stops, onChoose, onDismiss }) {
  const t = useT();
  const { shown, search, more } = useFewRows(stops, ({ tasks }) => tasks);
  return (
    <AppDialog rows title={t('round.start')} header={search} onDismiss={onDismiss}>
      <ChoiceList
        label={t('round.start')}
        options={shown.map(({ id, tasks }) => ({ value: id, label: tasks[0].address.text }))}
        value={stops[0]?.id}
        onChoose={(id) => {
          onDismiss();
          const stop = stops.find((it) => it.id === id);
          if (stop) onChoose(stop);
        }}
      />
      {more}
    </AppDialog>
  );
}

/** @param {{ tasks: Task[], added: string[], onSave: (ids: string[]) => void, onDismiss: () => void }} props */
export function AddTasksDialog({ tasks, added, onSave, onDismiss }) {
  const t = useT();
  const [ticked, setTicked] = useState(added);
  const { shown, search, more } = useFewRows(tasks, (task) => [task]);
  function save() {
    onSave(ticked);
    onDismiss();
  }
  return (
    <AppDialog
      rows
      title={t('round.add')}
      header={search}
      action={tasks.length > 0 && { label: t('round.addConfirm'), onPress: save }}
      onDismiss={onDismiss}
    >
      {tasks.length === 0 && <Row description={t('round.addNone')} />}
      {shown.map((task) => (
        <CheckboxRow
          key={task.id}
          checked={ticked.includes(task.id)}
          onChange={() => setTicked(xor(ticked, [task.id]))}
        >
          <TaskSummary task={task} />
        </CheckboxRow>
      ))}
      {more}
    </AppDialog>
  );
}

/** @param {{ stop: Stop, onOpen: (task: Task) => void, onDismiss: () => void }} props */
export function DoorTasksDialog({ stop, onOpen, onDismiss }) {
  const t = useT();
  const { shown, search, more } = useFewRows(stop.tasks, (task) => [task]);
  /** @param {Task} task */
  function open(task) {
    onDismiss();
    onOpen(task);
  }
  return (
    <AppDialog rows title={t('round.whichTask')} header={search} onDismiss={onDismiss}>
      {shown.map((task) => (
        <Row key={task.id} onPress={() => open(task)}>
          <TaskSummary task={task} />
        </Row>
      ))}
      {more}
    </AppDialog>
  );
}
