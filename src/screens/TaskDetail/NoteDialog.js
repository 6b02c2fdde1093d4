/** @import { TaskView } from '../../data/outbox/task-view.js' */
/** @import { NoteDraft, NotePurpose } from '../../data/draft-contents.js' */
import { noteInput } from '../../../domain/tasks/task-inputs.js';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { useDraft } from '../../data/drafts';
import { useAddNote, useChangeStatus } from '../../data/outbox/task-changes';
import { outlineOf } from '../../data/queries/unfinished-work';
import { useT } from '../../i18n/translate';

/**
 * A note by itself, or the one that blocking or cancelling needs. What is typed stays on the
 * device until it is saved or discarded, so it outlives the app and the sign-in.
 * @param {object} props
 * @param {NotePurpose} props.purpose
 * @param {NotePurpose} [props.draftedAs] What the draft to go on with was first meant for.
 * @param {TaskView} props.task
 * @param {() => void} props.onDismiss
 */
export function NoteDialog({ purpose, draftedAs = purpose, task, onDismiss }) {
  const t = useT();
  const addNote = useAddNote();
  const changeStatus = useChangeStatus();
  /** @type {ReturnType<typeof useDraft<NoteDraft>>} */
  const stored = useDraft(`note/${task.id}/${draftedAs}`);
  if (!stored.ready) return null;

  /** @param {string} text */
  const save = (text) =>
    text.trim()
      ? stored.save({ purpose: draftedAs, text, task: outlineOf(task) })
      : stored.discard();
  const shared = {
    label: t('tasks.detail.note'),
    submitLabel: t('common.save'),
    draft: { text: stored.draft?.text ?? '', save },
    onDismiss() {
      stored.discard();
      onDismiss();
    },
  };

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
