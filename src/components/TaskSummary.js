/** @import { Task } from '../../domain/tasks/task-schemas.js' */
/** @import { Translate } from '../i18n/translate' */
import { mdiClockAlertOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isCaseActive } from '../../domain/cases/case-rules.js';
import { isFinished, isOverdue } from '../../domain/tasks/task-filter.js';
import { useNow } from '../i18n/clock';
import { useFormat } from '../i18n/format';
import { useT } from '../i18n/translate';
import { progressText } from './cases/progress';
import { WaitingLine } from './cases/WaitingLine';
import { NotSentChip, StatusChip, TaskStatusChip } from './text/StatusChip';
import { space } from './theme/theme';
import { Muted } from './text/Muted';

/** @type {(task: Pick<Task, 'type' | 'caseReference'>, t: Translate) => string} */
export const nameOfTask = (task, t) =>
  `${t(`common.taskType.${task.type}`)} · ${task.caseReference}`;

/**
 * The chips that stand beside a task's status.
 * @param {{ task: Task & { unsent?: unknown }, butOverdue?: boolean }} props
 */
export function TaskMarks({ task, butOverdue }) {
  const t = useT();
  const now = useNow();
  const stranded = !isFinished(task.status) && !isCaseActive(task.caseStatus);
  return (
    <>
      {!butOverdue && isOverdue(task, now) && (
        <StatusChip tone="danger" icon={mdiClockAlertOutline} label={t('common.overdue')} />
      )}
      {task.withdrawn && <StatusChip tone="neutral" label={t('tasks.plan.withdrawn')} />}
      {stranded && <StatusChip tone="neutral" label={t('common.caseClosed')} />}
      {task.unsent ? <NotSentChip /> : null}
    </>
  );
}

/**
 * What a row says about a task, wherever tasks are listed.
 * @param {object} props
 * @param {Task & { unsent?: unknown }} props.task
 * @param {boolean} [props.showAssignee]
 */
export function TaskSummary({ task, showAssignee }) {
  const t = useT();
  const format = useFormat();
  const progress = progressText(task.progress, { t, format });
  return (
    <>
      <View style={styles.top}>
        <Text variant="titleMedium" style={styles.fill}>
          {nameOfTask(task, t)}
        </Text>
        <TaskStatusChip status={task.status} />
      </View>
      {task.debtorName ? <Text variant="bodyMedium">{task.debtorName}</Text> : null}
      <Muted>{task.address.text}</Muted>
      {progress && <Text variant="bodyMedium">{progress}</Text>}
      <WaitingLine record={task} />
      <View style={styles.bottom}>
        <Text variant="bodyMedium">{format.due(task.dueAt)}</Text>
        <TaskMarks task={task} />
        {showAssignee && (
          <View style={styles.end}>
            <Muted>{format.person(task.assignee)}</Muted>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexBasis: 150 },
  top: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  bottom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
    marginTop: space.xs,
  },
  end: { marginLeft: 'auto', maxWidth: '100%' },
});
