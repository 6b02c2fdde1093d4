/** @import { Column } from '../../components/table/columns' */
/** @import { ListedTask } from '../../data/queries/tasks' */
import { StyleSheet, View } from 'react-native';
import { isOverdue } from '../../../domain/tasks/task-filter.js';
import { lastVisitText } from '../../components/cases/progress';
import { progressCell } from '../../components/cases/progressCell';
import { CellText } from '../../components/table/CellText';
import { TaskMarks } from '../../components/TaskSummary';
import { Restricted } from '../../components/text/Restricted';
import { TaskStatusChip } from '../../components/text/StatusChip';
import { space } from '../../components/theme/theme';
import { useNow } from '../../i18n/clock';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/** @param {{ task: ListedTask }} props */
function Due({ task }) {
  const t = useT();
  const due = useFormat().due(task.dueAt);
  if (!isOverdue(task, useNow())) return <CellText>{due}</CellText>;
  return (
    <>
      <CellText small>{due}</CellText>
      <CellText small strong tone="danger">
        {t('common.overdue')}
      </CellText>
    </>
  );
}

/** @type {Column<ListedTask>[]} */
const office = [
  {
    title: 'lists.reference',
    width: 108,
    fits: (task) => task.caseReference,
    sorting: { sort: 'reference', order: 'asc' },
    cell: (task) => <CellText strong>{task.caseReference}</CellText>,
  },
  {
    title: 'tasks.type',
    width: 100,
    from: 1240,
    tucks: true,
    cell: (task, { t }) => t(`common.taskType.${task.type}`),
  },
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
    from: 1240,
    tucks: true,
    cell: (task, _, small) => (
      <CellText small={small} tone="muted">
        {task.address.text}
      </CellText>
    ),
  },
  {
    title: 'tasks.due',
    width: 132,
    sorting: { sort: 'due', order: 'asc' },
    cell: (task) => <Due task={task} />,
  },
  {
    title: 'tasks.status',
    width: 112,
    cell: (task) => (
      <View style={styles.chips}>
        <TaskStatusChip status={task.status} />
        <TaskMarks task={task} butOverdue />
      </View>
    ),
  },
  {
    title: 'tasks.assignee',
    width: 108,
    grow: 1,
    from: 1060,
    tucks: true,
    cell: (task, { format }) => format.person(task.assignee),
  },
  {
    title: 'lists.progress',
    width: 190,
    grow: 3,
    cell: (task, words) => progressCell(task, words),
  },
  {
    title: 'lists.lastVisit',
    width: 108,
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
