/** @import { FailureKind } from '../../data/http/failure' */
/** @import { CaseForm } from './useCaseForm' */
import { useFormState } from 'react-hook-form';
import { Callout, ErrorCallout } from '../../components/layout/Callout';
import { useErrorText, useT } from '../../i18n/translate';

/**
 * What stands between the form and a save. It goes beside the button, where it cannot be missed.
 * @param {{ caseForm: CaseForm, draftFailed: boolean }} props
 */
export function SaveProblems({ caseForm: { form, conflict }, draftFailed }) {
  const t = useT();
  const errorText = useErrorText();
  const { root } = useFormState({ control: form.control }).errors;
  const kind = /** @type {{ kind?: FailureKind } | undefined} */ (root)?.kind;

  if (kind === 'offline' && !draftFailed) {
    return (
      <Callout tone="warning" title={t('common.connectionNeeded')}>
        {t('cases.form.keptOffline')}
      </Callout>
    );
  }
  if (conflict && (!root || kind === 'conflict')) {
    const theirs = conflict.clashes.map((field) =>
      t('cases.form.theirs', {
        field: t(`cases.field.${field}`),
        value: field === 'address' ? conflict.theirs.address.text : conflict.theirs[field],
      }),
    );
    return (
      <Callout tone="warning" title={errorText('conflict')}>
        {[t('cases.form.merged'), ...theirs].join('\n')}
      </Callout>
    );
  }
  if (draftFailed && !root) return <Callout tone="warning">{t('cases.form.draftFailed')}</Callout>;
  return <ErrorCallout error={root} />;
}
