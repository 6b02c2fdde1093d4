/** @import { ReactNode } from 'react' */
/** @import { FieldValues, UseFormReturn } from 'react-hook-form' */
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { AppDialog } from './AppDialog';
import { ErrorCallout } from '../layout/ErrorCallout';
import { DiscardDialog } from './ConfirmDialog';
import { showRefusal } from '../form/showRefusal';
import { SubmitOnEnter } from '../form/SubmitOnEnter';
import { useLeaveGuard } from '../layout/useLeaveGuard';

/** What `onSubmit` answers when it has a question to ask first. */
export const STAYS_OPEN = Symbol('stays open');

/**
 * A short form, open while it is mounted. It closes once `onSubmit` succeeds, shows the refusal if
 * that throws, and asks before typed text is thrown away.
 * @template {FieldValues} Values
 * @template Output
 * @param {object} props
 * @param {UseFormReturn<Values, unknown, Output>} props.form
 * @param {string} props.title
 * @param {string} props.submitLabel
 * @param {(values: Output) => unknown} props.onSubmit
 * @param {() => void} props.onDismiss
 * @param {string} [props.dismissLabel]
 * @param {boolean} [props.destructive]
 * @param {ReactNode} props.children
 */
export function FormDialog({ form, submitLabel, onSubmit, onDismiss, children, ...props }) {
  const { destructive, ...dialog } = props;
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [asking, setAsking] = useState(false);
  // A browser's Back and Reload stay within reach while a dialog is open.
  const guard = useLeaveGuard(isDirty && !isSubmitting, onDismiss);

  const submit = form.handleSubmit(async (values) => {
    try {
      if ((await onSubmit(values)) !== STAYS_OPEN) onDismiss();
    } catch (failure) {
      showRefusal(form, failure);
    }
  });

  return (
    <AppDialog
      action={{ label: submitLabel, onPress: submit, loading: isSubmitting, destructive }}
      onDismiss={isDirty ? () => setAsking(true) : onDismiss}
      overAnyScreen={guard.isAsking}
      {...dialog}
    >
      <SubmitOnEnter value={() => isSubmitting || submit()}>{children}</SubmitOnEnter>
      <ErrorCallout error={errors.root} />
      <DiscardDialog visible={asking} onDiscard={onDismiss} onKeep={() => setAsking(false)} />
      {guard.dialog}
    </AppDialog>
  );
}
