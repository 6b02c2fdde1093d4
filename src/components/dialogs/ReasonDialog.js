import { zodResolver } from '@hookform/resolvers/zod';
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
 * @param {string} props.submitLabel
 * @param {(reason: string) => unknown} props.onSubmit
 * @param {() => void} props.onDismiss
 * @param {string} [props.dismissLabel]
 * @param {boolean} [props.destructive]
 */
export function ReasonDialog({ message, label, schema = reasonSchema, onSubmit, ...dialog }) {
  const t = useT();
  const form = useForm({
    resolver: zodResolver(z.object({ reason: schema })),
    defaultValues: { reason: '' },
  });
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
