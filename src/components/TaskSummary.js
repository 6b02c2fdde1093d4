/** @import { Task } from '../../domain/tasks/task-schemas.js' */
import { mdiClockAlertOutline, mdiCloudUploadOutline } from '@mdi/js';
import { StyleSheet } from 'react-native';
import { isCaseActive } from '../../domain/cases/case-rules.js';
import { isFinished, isOverdue } from '../../domain/tasks/task-filter.js';
import { useFormat } from '../i18n/format';
import { useT } from '../i18n/translate';
import { Box } from './text/bare';
import { StatusChip, TaskStatusChip } from './text/StatusChip';
import { space } from './theme/theme';
import { useNow } from './useNow';
import { Words } from './text/Words';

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
    <Words variant="titleMedium" style={columns ? undefined : styles.fill}>
      {`${type} · ${task.caseReference}`}
    </Words>
  );
  const who = task.debtorName ? <Words>{task.debtorName}</Words> : null;
  const where = <Words muted>{task.address.text}</Words>;
  const when = <Words>{format.due(task.dueAt)}</Words>;
  const assignee = showAssignee && <Words muted>{format.person(task.assignee)}</Words>;
  const status = <TaskStatusChip status={task.status} />;
  const marks = <TaskMarks task={task} />;

  if (columns) {
    return (
      <Box style={styles.columns}>
        <Box style={styles.major}>
          {what}
          {who}
        </Box>
        <Box style={styles.major}>{where}</Box>
        <Box style={styles.minor}>
          {when}
          {assignee}
        </Box>
        <Box style={[styles.minor, styles.chips]}>
          {marks}
          {status}
        </Box>
      </Box>
    );
  }
  return (
    <>
      <Box style={styles.top}>
        {what}
        {status}
      </Box>
      {who}
      {where}
      <Box style={styles.bottom}>
        {when}
        {marks}
        {assignee && <Box style={styles.end}>{assignee}</Box>}
      </Box>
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
