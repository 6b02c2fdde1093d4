/** @import { Task } from '../../domain/tasks/task-schemas.js' */
import { mdiClockAlertOutline, mdiCloudUploadOutline } from '@mdi/js';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { isCaseActive } from '../../domain/cases/case-rules.js';
import { isFinished, isOverdue } from '../../domain/tasks/task-filter.js';
import { useNow } from '../i18n/clock';
import { useFormat } from '../i18n/format';
import { useT } from '../i18n/translate';
import { StatusChip, TaskStatusChip } from './text/StatusChip';
import { space } from './theme/theme';
import { Muted } from './text/Muted';

/**
 * The chips that stand beside a task's status.
 * @param {{ task: Task & { unsent?: unknown } }} props
 */
export function TaskMarks({ task }) {
  const t = useT();
  const now = useNow();
  const stranded = !isFinished(task.status) && !isCaseActive(task.caseStatus);
  return (
    <>
      {isOverdue(task, now) && (
        <StatusChip tone="danger" icon={mdiClockAlertOutline} label={t('common.overdue')} />
      )}
      {stranded && <StatusChip tone="neutral" label={t('common.caseClosed')} />}
      {task.unsent ? (
        <StatusChip tone="warning" icon={mdiCloudUploadOutline} label={t('common.notSent')} />
      ) : null}
    </>
  );
}

/**
 * What a row says about a task, wherever tasks are listed.
 * @param {object} props
 * @param {Task & { unsent?: unknown }} props.task
 * @param {boolean} [props.showAssignee]
 * @param {boolean} [props.columns] Side by side, for a list that has a wide screen to itself.
 */
export function TaskSummary({ task, showAssignee, columns }) {
  const t = useT();
  const format = useFormat();
  const type = t(`common.taskType.${task.type}`);

  const what = (
    <Text variant="titleMedium" style={columns ? undefined : styles.fill}>
      {`${type} · ${task.caseReference}`}
    </Text>
  );
  const who = task.debtorName ? <Text variant="bodyMedium">{task.debtorName}</Text> : null;
  const where = <Muted>{task.address.text}</Muted>;
  const when = <Text variant="bodyMedium">{format.due(task.dueAt)}</Text>;
  const assignee = showAssignee && <Muted>{format.person(task.assignee)}</Muted>;
  const status = <TaskStatusChip status={task.status} />;
  const marks = <TaskMarks task={task} />;

  if (columns) {
    return (
      <View style={styles.columns}>
        <View style={styles.major}>
          {what}
          {who}
        </View>
        <View style={styles.major}>{where}</View>
        <View style={styles.minor}>
          {when}
          {assignee}
        </View>
        <View style={[styles.minor, styles.chips]}>
          {marks}
          {status}
        </View>
      </View>
    );
  }
  return (
    <>
      <View style={styles.top}>
        {what}
        {status}
      </View>
      {who}
      {where}
      <View style={styles.bottom}>
        {when}
        {marks}
        {assignee && <View style={styles.end}>{assignee}</View>}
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
  columns: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  major: { flex: 4 },
  minor: { flex: 3 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.xs },
});
