/** @import { FailureKind } from '../../data/http/failure' */
/** @import { CaseForm } from './useCaseForm' */
import { useFormState } from 'react-hook-form';
import { ClashCallout } from '../../components/form/ClashCallout';
import { Callout } from '../../components/layout/Callout';
import { ErrorCallout } from '../../components/layout/ErrorCallout';
import { Muted } from '../../components/text/Muted';
import { useErrorText, useT } from '../../i18n/translate';

/**
 * What stands between the form and a save. It goes beside the button, where it cannot be missed.
 * @param {{ caseForm: CaseForm, draft?: 'kept' | 'failed' }} props
 */
export function SaveProblems({ caseForm: { form, clash, wasMerged }, draft }) {
  const t = useT();
  const errorText = useErrorText();
  const { root } = useFormState({ control: form.control }).errors;
  const kind = /** @type {{ kind?: FailureKind } | undefined} */ (root)?.kind;

  if (clash) return <ClashCallout label={t(`cases.field.${clash.name}`)} {...clash} />;
  if (wasMerged && (!root || kind === 'conflict')) {
    return (
      <Callout tone="warning" title={errorText('conflict')}>
        {t('cases.form.merged')}
      </Callout>
    );
  }
  if (draft === 'failed' && !root)
    return <Callout tone="warning">{t('cases.form.draftFailed')}</Callout>;
  return (
    <>
      <ErrorCallout error={root} />
      {kind === 'offline' && draft === 'kept' && <Muted>{t('cases.form.keptOffline')}</Muted>}
    </>
  );
}
