/** @import { Resolver } from 'react-hook-form' */
/** @import { CaseDetail } from '../../../domain/case-detail.js' */
/** @import { CaseField, CaseValues } from '../../../domain/case-form.js' */
/** @import { Case, CaseEdits } from '../../../domain/case-schemas.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import pick from 'lodash/pick.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { changedFields, mergeValues, valuesOf } from '../../../domain/case-form.js';
import { caseInput } from '../../../domain/case-schemas.js';
import { showRefusal } from '../../components/form/showRefusal';
import { useSaveCase } from '../../data/cases';
import { useDraft } from '../../data/drafts';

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
 * @type {Resolver<CaseValues, Base, CaseEdits>}
 */
const resolver = (values, base, options) => {
  const changed = base?.version && changedFields(base.values, values);
  const schema = changed ? z.object(pick(caseInput.shape, changed)) : caseInput;
  return zodResolver(schema)(values, base, options);
};

/**
 * The state of a case's form: validation, the draft on the device, and colleagues' changes.
 * @param {object} options
 * @param {Case} [options.record] The latest version known; absent for a new case.
 * @param {DraftStore} options.drafts Ready.
 * @param {(saved: CaseDetail) => unknown} options.onSaved
 */
export function useCaseForm({ record, drafts, onSaved }) {
  const save = useSaveCase();
  const latest = { version: record?.version, values: valuesOf(record) };
  const [base, setBase] = useState(drafts.draft?.base ?? latest);
  const [clashes, setClashes] = useState(/** @type {CaseField[] | null} */ (null));
  const form = useForm({
    resolver,
    context: base,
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
    () => form.subscribe({ formState: { values: true }, callback: ({ name }) => name && onTyping() }),
    [form],
  );

  const takeInLatest = useEffectEvent(() => {
    const merged = mergeValues({ base: base.values, typed: form.getValues(), latest: latest.values });
    form.reset(merged.values);
    setBase(latest);
    setClashes(merged.unsaved.length > 0 ? merged.clashes : null);
  });
  const isBehind = Number(latest.version) > Number(base.version);
  const isOwnSave = save.isPending || save.isSuccess;
  useEffect(() => {
    if (isBehind && !isOwnSave) takeInLatest();
  }, [isBehind, isOwnSave]);

  const submit = form.handleSubmit(async (edits) => {
    const { version } = base;
    try {
      const input = record && version ? { ...edits, id: record.id, version } : edits;
      const saved = await save.mutateAsync(input);
      await drafts.discard();
      await onSaved(saved);
    } catch (failure) {
      showRefusal(form, failure);
    }
  });

  async function startAgain() {
    form.reset(latest.values);
    setBase(latest);
    setClashes(null);
    await drafts.discard();
  }

  return {
    form,
    submit,
    keepDraft,
    startAgain,
    /** Whether leaving now leaves something unsaved. */
    isUnsaved: () => hasChanges() && !save.isSuccess,
    /** Set once a colleague's change has come in under unsaved typing. */
    conflict: clashes && { clashes, theirs: base.values },
  };
}
