/** @import { Case } from '../../../domain/cases/case-schemas.js' */
/** @import { CaseForm } from './useCaseForm' */
import pick from 'lodash/pick.js';
import { useEffect, useEffectEvent } from 'react';
import { fieldsTypedSince } from '../../../domain/cases/case-form.js';
import { showMessage } from '../../components/layout/messages';
import { useCaseDraft } from '../../data/case-drafts';
import { OPENING_A_CASE, useCase } from '../../data/queries/cases';
import { useLostAnswers } from '../../data/queries/lost-answers';
import { useActor } from '../../data/session/actor';
import { useT } from '../../i18n/translate';
import { useShownValues } from './useCaseForm';

/**
 * Finishes a new case that was saved although its answer was lost. What was typed since becomes a
 * draft of that case.
 * @param {CaseForm} caseForm
 * @param {boolean} isReady The form is a new case's, and its files are loaded.
 * @param {(saved: Case, hasDraft: boolean) => unknown} onSaved
 * @returns {() => unknown} Forgets that save, so that it cannot claim what is typed next.
 */
export function useEarlierSave({ form, isSubmitting, hasChanges, finish }, isReady, onSaved) {
  const t = useT();
  const actor = useActor();
  const shownValues = useShownValues();
  const lost = useLostAnswers().saves.find(({ call }) => isReady && call === OPENING_A_CASE);
  const saved = useCase(lost?.recordId ?? undefined).data;
  const nextDraft = useCaseDraft(saved?.id);

  const resume = useEffectEvent(async () => {
    if (!lost || !saved) return;
    const typed = form.getValues();
    const fields = fieldsTypedSince(actor, typed, saved);
    const { reference, version } = saved;
    const isAnotherCase = fields.includes('reference') && fields.includes('debtorName');
    if (!hasChanges || isAnotherCase) {
      showMessage(t('cases.form.savedEarlier', { reference }));
      return lost.acknowledge();
    }
    await finish(async () => {
      const base = { version, values: pick(shownValues(saved), fields) };
      if (fields.length > 0) await nextDraft.save({ reference, base, values: pick(typed, fields) });
      await onSaved(saved, fields.length > 0);
      await lost.acknowledge();
    });
  });
  const isDue = Boolean(lost && saved) && !isSubmitting;
  useEffect(() => {
    if (isDue) resume();
  }, [isDue]);

  return () => lost?.acknowledge();
}
