/** @import { PlanChange } from '../../../domain/tasks/plan.js' */
/** @import { Task } from '../../../domain/tasks/task-schemas.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import uniqBy from 'lodash/uniqBy.js';
import { useForm } from 'react-hook-form';
import { isCancelledByWithdrawing, rescheduleInput } from '../../../domain/tasks/plan.js';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { ReasonDialog } from '../../components/dialogs/ReasonDialog';
import { DateTimeField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { showMessage } from '../../components/layout/messages';
import { Muted } from '../../components/text/Muted';
import { useChangePlan, useHasOpenTask } from '../../data/queries/task-management';
import { useFormat, useToday } from '../../i18n/format';
import { useT } from '../../i18n/translate';

/**
 * Each dialog is open while it is mounted.
 * @typedef {object} Props
 * @property {Task[]} tasks Those that the change applies to.
 * @property {string} leftOut What to say of the rest of the selection, if anything.
 * @property {() => void} onDismiss
 * @property {() => void} [onDone]
 */

/**
 * Sends the change, and says how many tasks it reached.
 * @param {PlanChange} change
 * @param {Props} props
 * @param {(count: number) => string} wordDone
 */
function useSubmit(change, { tasks, onDone }, wordDone) {
  const t = useT();
  const write = useChangePlan(change);
  return async (/** @type {{ reason: string, dueAt?: string }} */ values) => {
    const { count } = await write.mutateAsync({ taskIds: tasks.map(({ id }) => id), ...values });
    const rest =
      count < tasks.length ? t('tasks.plan.unchanged', { count: tasks.length - count }) : '';
    showMessage(count === 0 ? t('tasks.plan.nothingChanged') : `${wordDone(count)} ${rest}`.trim());
    onDone?.();
  };
}

/** @param {(string | false)[]} parts */
const paragraphs = (...parts) => parts.filter(Boolean).join('\n\n');

const rescheduleForm = rescheduleInput.omit({ taskIds: true });

/** @param {Props} props */
export function RescheduleDialog(props) {
  const { tasks, leftOut, onDismiss } = props;
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const submit = useSubmit('reschedule', props, (count) =>
    t('tasks.plan.reschedule.done', { count }),
  );
  const form = useForm({
    resolver: zodResolver(rescheduleForm),
    defaultValues: { dueAt: '', reason: '' },
  });
  const hasOneDate = uniqBy(tasks, 'dueAt').length === 1;
  return (
    <FormDialog
      form={form}
      title={t('tasks.plan.reschedule.title', { count: tasks.length })}
      submitLabel={t('tasks.plan.reschedule.submit')}
      onSubmit={submit}
      onDismiss={onDismiss}
    >
      {leftOut ? <Muted variant="bodyLarge">{leftOut}</Muted> : null}
      <DateTimeField
        control={form.control}
        name="dueAt"
        label={t('tasks.plan.reschedule.field')}
        hint={
          hasOneDate
            ? t('tasks.plan.reschedule.now', { due: format.due(tasks[0].dueAt) })
            : undefined
        }
        min={today}
      />
      <TextField control={form.control} name="reason" label={t('common.reason')} multiline />
    </FormDialog>
  );
}

/** @param {Props} props */
export function WithdrawDialog(props) {
  const { tasks, leftOut, onDismiss } = props;
  const t = useT();
  const count = tasks.length;
  const unstarted = tasks.filter(isCancelledByWithdrawing).length;
  const onlyCancels = unstarted === count;
  const kind = onlyCancels ? 'unstarted' : unstarted > 0 ? 'mixed' : 'started';
  const submit = useSubmit('withdraw', props, (done) =>
    t(`tasks.plan.withdraw.${kind}.done`, { count: done }),
  );
  return (
    <ReasonDialog
      destructive
      title={t(`tasks.plan.withdraw.${kind}.title`, { count })}
      message={paragraphs(
        unstarted > 0 && t('tasks.plan.withdraw.cancels', { count: unstarted }),
        !onlyCancels && t('tasks.plan.withdraw.withdraws', { count: count - unstarted }),
        t('tasks.plan.withdraw.told', { count }),
        leftOut,
      )}
      submitLabel={t(
        onlyCancels ? 'tasks.plan.withdraw.cancelSubmit' : 'tasks.plan.withdraw.action',
        { count },
      )}
      dismissLabel={t('tasks.plan.withdraw.keep', { count })}
      onSubmit={(reason) => submit({ reason })}
      onDismiss={onDismiss}
    />
  );
}

/** @param {Props} props */
export function ReinstateDialog(props) {
  const { tasks, leftOut, onDismiss } = props;
  const t = useT();
  const submit = useSubmit('reinstate', props, (count) =>
    t('tasks.plan.reinstate.done', { count }),
  );
  const hasOpen = useHasOpenTask(tasks.map(({ caseId }) => caseId));
  const doubles = uniqBy(tasks.filter(hasOpen), 'caseId').length;
  return (
    <ReasonDialog
      title={t('tasks.plan.reinstate.title', { count: tasks.length })}
      message={paragraphs(
        doubles > 0 && t('tasks.plan.reinstate.doubles', { count: doubles }),
        t('tasks.plan.reinstate.effect'),
        leftOut,
      )}
      submitLabel={t('tasks.plan.reinstate.submit')}
      onSubmit={(reason) => submit({ reason })}
      onDismiss={onDismiss}
    />
  );
}
