/** @import { TaskView } from '../../data/outbox/task-view.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { instructions } from '../../../domain/tasks/task-inputs.js';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { ClashCallout } from '../../components/form/ClashCallout';
import { TextField } from '../../components/form/TextField';
import { useEdits } from '../../components/form/useEdits';
import { showMessage } from '../../components/layout/messages';
import { useChangeInstructions } from '../../data/queries/task-management';
import { useT } from '../../i18n/translate';
import { useTaskInHand } from './useTaskInHand';

const instructionsForm = z.object({ instructions });

/** @param {{ task: TaskView, onDismiss: () => void }} props */
export function InstructionsDialog({ task, onDismiss }) {
  const t = useT();
  const change = useChangeInstructions();
  const latest = useTaskInHand(task.id).data ?? task;
  const saved = { instructions: latest.instructions ?? '' };
  const form = useForm({ resolver: zodResolver(instructionsForm), defaultValues: saved });
  const { seen, clash } = useEdits(form, saved);
  const label = t('door.instructions.label');

  /** @param {z.output<typeof instructionsForm>} values */
  async function save(values) {
    const replaced = { instructions: seen.instructions || null };
    await change.mutateAsync({ id: task.id, ...values, seen: replaced });
    showMessage(t('door.instructions.saved'));
  }

  return (
    <FormDialog
      form={form}
      title={t(task.instructions ? 'door.instructions.edit' : 'door.instructions.add')}
      submitLabel={t('common.save')}
      onSubmit={save}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="instructions"
        label={label}
        hint={t('door.instructions.hint')}
        multiline
        autoFocus
      />
      {clash && !change.isPending && (
        <ClashCallout
          label={label}
          theirs={saved.instructions}
          keepMine={() => {
            clash.keepMine();
            form.clearErrors('root');
          }}
          takeTheirs={onDismiss}
        />
      )}
    </FormDialog>
  );
}
