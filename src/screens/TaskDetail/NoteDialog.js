/** @import { TaskView } from '../../data/outbox/task-view.js' */
import { noteInput } from '../../../domain/tasks/task-inputs.js';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { useAddNote, useChangeStatus } from '../../data/outbox/task-changes';
import { useT } from '../../i18n/translate';

/**
 * A note by itself, or the one that blocking or cancelling needs.
 * @param {{ purpose: 'note' | 'blocked' | 'cancelled', task: TaskView, onDismiss: () => void }} props
 */
export function NoteDialog({ purpose, task, onDismiss }) {
  const t = useT();
  const addNote = useAddNote();
  const changeStatus = useChangeStatus();
  const shared = { label: t('tasks.detail.note'), submitLabel: t('common.save'), onDismiss };

  if (purpose === 'note') {
    return (
      <ReasonDialog
        {...shared}
        title={t('tasks.detail.addNote')}
        schema={noteInput.shape.note}
        onSubmit={(note) => addNote.mutateAsync({ task, note })}
      />
    );
  }
  const cancelling = purpose === 'cancelled' && {
    message: t('tasks.detail.cancelWhy'),
    submitLabel: t('tasks.step.cancelled'),
    dismissLabel: t('tasks.detail.keepTask'),
    destructive: true,
  };
  return (
    <ReasonDialog
      {...shared}
      title={t(`tasks.step.${purpose}`)}
      message={t('tasks.detail.blockWhy')}
      onSubmit={(note) => changeStatus.mutateAsync({ task, status: purpose, note })}
      {...cancelling}
    />
  );
}
