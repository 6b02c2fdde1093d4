/** @import { Resolver } from 'react-hook-form' */
/** @import { CaseDetail } from '../../../domain/cases/case-detail.js' */
/** @import { CaseValues } from '../../../domain/cases/case-form.js' */
/** @import { Case, CaseEdits } from '../../../domain/cases/case-schemas.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import pick from 'lodash/pick.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { changedFields, mergeValues, valuesOf } from '../../../domain/cases/case-form.js';
import { FIELD_NAMES } from '../../../domain/cases/case-fields.js';
import { caseInput } from '../../../domain/cases/case-schemas.js';
import { showRefusal } from '../../components/form/showRefusal';
import { useSaveCase } from '../../data/queries/cases';
import { useDraft } from '../../data/drafts';
import { useFormat } from '../../i18n/format';

/**
 * @typedef {{ version?: number, values: CaseValues }} Base What the typing started from.
 * @typedef {{ base: Base, values: Partial<CaseValues> }} Draft Holds only what was typed.
 * @typedef {ReturnType<typeof useDraft<Draft>>} DraftStore
 * @typedef {ReturnType<typeof useCaseForm>} CaseForm
 */

/** @type {(id?: string) => DraftStore} */
export const useCaseDraft = (id) => useDraft(`case/${id ?? 'new'}`);

/**
 * An edit checks and sends only what it changes, so restricted fields and an unchanged address stay out.
 * @type {(base: Base) => Resolver<CaseValues, unknown, CaseEdits>}
 */
const resolverFor = (base) => (values, context, options) => {
  const fields = base.version ? changedFields(base.values, values) : FIELD_NAMES;
  /** @type {z.ZodType} */
  const schema = z.object(pick(caseInput.shape, fields));
  return zodResolver(/** @type {z.ZodType<CaseEdits, CaseValues>} */ (schema))(
    values,
    context,
    options,
  );
};

/**
 * The state of a case's form: validation, the draft on the device, and colleagues' changes.
 * @param {object} options
 * @param {Case} [options.theCase] The latest version known; absent for a new case.
 * @param {DraftStore} options.drafts Ready.
 * @param {(saved: CaseDetail) => unknown} options.onSaved
 */
export function useCaseForm({ theCase, drafts, onSaved }) {
  const save = useSaveCase();
  const [, decimalMark] = useFormat().number(0.5);
  const stored = valuesOf(theCase);
  const amountDue = stored.amountDue.replace('.', decimalMark);
  const latest = { version: theCase?.version, values: { ...stored, amountDue } };
  const [base, setBase] = useState(drafts.draft?.base ?? latest);
  const [merged, setMerged] = useState(/** @type {ReturnType<typeof mergeValues> | null} */ (null));
  const form = useForm({
    resolver: resolverFor(base),
    mode: 'onTouched',
    defaultValues: { ...base.values, ...drafts.draft?.values },
  });

  const hasChanges = () => changedFields(base.values, form.getValues()).length > 0;

  function keepDraft() {
    const typed = form.getValues();
    const values = pick(typed, changedFields(base.values, typed));
    return hasChanges() ? drafts.save({ base, values }) : drafts.discard();
  }

  const onTyping = useEffectEvent(keepDraft);
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ name }) => name && onTyping() }),
    [form],
  );

  // A newer version comes by a live hint, or after a save met a conflict. Either way it is merged.
  const isOwnSave = save.isPending || save.isSuccess;
  if (Number(latest.version) > Number(base.version) && !isOwnSave) {
    setMerged(mergeValues({ base: base.values, typed: form.getValues(), latest: latest.values }));
    setBase(latest);
  }
  useEffect(() => {
    if (merged) form.reset(merged.values);
  }, [form, merged]);

  const isSaved = useRef(false);
  const submit = () => form.formState.isSubmitting || form.handleSubmit(send)();

  /** @param {CaseEdits} edits */
  async function send(edits) {
    const { version } = base;
    try {
      const input = theCase && version ? { ...edits, id: theCase.id, version } : edits;
      const saved = await save.mutateAsync(input);
      isSaved.current = true;
      await drafts.discard();
      await onSaved(saved);
    } catch (failure) {
      showRefusal(form, failure);
    }
  }

  async function startAgain() {
    form.reset(latest.values);
    setBase(latest);
    setMerged(null);
    await drafts.discard();
  }

  return {
    form,
    submit,
    keepDraft,
    startAgain,
    /** Whether leaving now leaves something unsaved. */
    isUnsaved: () => hasChanges() && !isSaved.current,
    hasChanges,
    /** Set once a colleague's change has come in under unsaved typing. */
    conflict: merged?.unsaved.length ? { clashes: merged.clashes, theirs: base.values } : null,
  };
}
