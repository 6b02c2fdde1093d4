import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { reason as reasonSchema } from '../../../domain/fields.js';
import { useT } from '../../i18n/translate';
import { TextField } from '../form/TextField';
import { FormDialog } from './FormDialog';
import { Muted } from '../text/Muted';

/**
 * Asks for a reason or a note. Open while it is mounted; see FormDialog.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.label]
 * @param {z.ZodType<string, string>} [props.schema] Replaces the usual rule for a reason.
 * @param {{ text: string, save: (text: string) => unknown }} [props.draft] Keeps what is typed.
 * @param {string} props.submitLabel
 * @param {(reason: string) => unknown} props.onSubmit
 * @param {() => void} props.onDismiss
 * @param {string} [props.dismissLabel]
 * @param {boolean} [props.destructive]
 */
export function ReasonDialog({ message, label, schema = reasonSchema, draft, ...props }) {
  const { onSubmit, ...dialog } = props;
  const t = useT();
  const [restored] = useState(draft?.text ?? '');
  const form = useForm({
    resolver: zodResolver(z.object({ reason: schema })),
    defaultValues: { reason: '' },
    // A draft's text counts as typed, so closing asks before it goes.
    values: { reason: restored },
    resetOptions: { keepDefaultValues: true },
  });
  const onTyping = useEffectEvent(() => draft?.save(form.getValues('reason')));
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ name }) => name && onTyping() }),
    [form],
  );

  return (
    <FormDialog form={form} onSubmit={({ reason }) => onSubmit(reason)} {...dialog}>
      {message ? <Muted variant="bodyLarge">{message}</Muted> : null}
      <TextField
        control={form.control}
        name="reason"
        label={label ?? t('common.reason')}
        multiline
        autoFocus
      />
    </FormDialog>
  );
}
