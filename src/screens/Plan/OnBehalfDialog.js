/** @import { TaskView } from '../../data/outbox/task-view.js' */
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useChangeStatus } from '../../data/outbox/task-changes';
import { useFormat } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/**
 * Asks before a manager starts or finishes someone else's task: neither can be taken back.
 * @param {{ task: TaskView, status: 'in_progress' | 'done', onDismiss: () => void }} props
 */
export function OnBehalfDialog({ task, status, onDismiss }) {
  const t = useT();
  const name = useFormat().person(task.assignee);
  const changeStatus = useChangeStatus();
  const step = status === 'in_progress' && task.status === 'blocked' ? 'resume' : status;
  return (
    <ConfirmDialog
      title={t(`tasks.plan.onBehalf.${step}`, { name })}
      message={t(`tasks.plan.onBehalf.${step}Means`, { name })}
      confirmLabel={t(`tasks.plan.onBehalf.${step}Confirm`)}
      loading={changeStatus.isPending}
      error={changeStatus.error}
      onConfirm={() => changeStatus.mutate({ task, status }, { onSuccess: onDismiss })}
      onDismiss={onDismiss}
    />
  );
}
