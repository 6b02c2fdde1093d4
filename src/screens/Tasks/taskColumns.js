/** @import { Column } from '../../components/table/columns' */
/** @import { ListedTask } from '../../data/queries/tasks' */
/** @import { Translate } from '../../i18n/translate' */
import { StyleSheet, View } from 'react-native';
import { attemptsText, lastVisitText, waitingText } from '../../components/cases/progress';
import { CellText } from '../../components/table/CellText';
import { TaskMarks } from '../../components/TaskSummary';
import { Restricted } from '../../components/text/Restricted';
import { TaskStatusChip } from '../../components/text/StatusChip';
import { space } from '../../components/theme/theme';

/** @type {(task: ListedTask, t: Translate) => string} */
export const nameOfTask = (task, t) =>
  `${t(`common.taskType.${task.type}`)} · ${task.caseReference}`;

/** @type {Column<ListedTask>[]} */
const office = [
  {
    title: 'lists.reference',
    width: 124,
    sorting: { sort: 'reference', order: 'asc' },
    cell: (task) => <CellText strong>{task.caseReference}</CellText>,
  },
  { title: 'tasks.type', width: 92, cell: (task, { t }) => t(`common.taskType.${task.type}`) },
  {
    title: 'tasks.debtor',
    width: 120,
    grow: 2,
    cell: (task) => task.debtorName ?? <Restricted small />,
  },
  {
    title: 'tasks.address',
    width: 140,
    grow: 4,
    from: 1200,
    cell: (task) => <CellText tone="muted">{task.address.text}</CellText>,
  },
  {
    title: 'tasks.assignee',
    width: 108,
    grow: 1,
    cell: (task, { format }) => format.person(task.assignee),
  },
  {
    title: 'tasks.due',
    width: 128,
    sorting: { sort: 'due', order: 'asc' },
    cell: (task, { format }) => format.due(task.dueAt),
  },
  {
    title: 'tasks.status',
    width: 188,
    cell: (task) => (
      <View style={styles.chips}>
        <TaskStatusChip status={task.status} />
        <TaskMarks task={task} />
      </View>
    ),
  },
  {
    title: 'lists.progress',
    width: 170,
    grow: 3,
    cell(task, words) {
      const [attempts, waiting] = [attemptsText(task.progress, words), waitingText(task, words)];
      const small = Boolean(attempts && waiting);
      return (
        <>
          {attempts && <CellText small={small}>{attempts}</CellText>}
          {waiting !== '' && (
            <CellText small={small} tone={task.blockedReason ? 'warning' : 'info'}>
              {waiting}
            </CellText>
          )}
        </>
      );
    },
  },
  {
    title: 'lists.lastVisit',
    width: 104,
    sorting: { sort: 'lastVisit', order: 'desc' },
    cell: (task, words) => lastVisitText(task.progress, words),
  },
];

export const taskColumns = {
  office,
  mine: office.filter(({ title }) => title !== 'tasks.assignee'),
};

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingVertical: 2 },
});
