/** @import { Resolver } from 'react-hook-form' */
/** @import { CaseField } from '../../../domain/cases/case-fields.js' */
/** @import { CaseDraft, CaseValues } from '../../../domain/cases/case-form.js' */
/** @import { Case, CaseEdits } from '../../../domain/cases/case-schemas.js' */
/** @import { DraftStore } from '../../data/case-drafts' */
import { zodResolver } from '@hookform/resolvers/zod';
import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import * as z from 'zod';
import { FIELD_NAMES, isOptional } from '../../../domain/cases/case-fields.js';
import { readableFields, valuesOf } from '../../../domain/cases/case-form.js';
import { caseInput } from '../../../domain/cases/case-schemas.js';
import { showRefusal } from '../../components/form/showRefusal';
import { useEdits } from '../../components/form/useEdits';
import { useSaveCase } from '../../data/queries/cases';
import { useActor } from '../../data/session/actor';
import { useFormat } from '../../i18n/format';

/** @typedef {ReturnType<typeof useCaseForm>} CaseForm */

/**
 * An edit checks and sends only what it changes, so restricted fields and an unchanged address stay out.
 * @type {(saved: Partial<CaseValues>, isNew: boolean) => Resolver<CaseValues, unknown, CaseEdits>}
 */
const resolverFor = (saved, isNew) => (values, context, options) => {
  const fields = FIELD_NAMES.filter(
    (name) =>
      (isNew && !isOptional(name)) || (name in saved && !isEqual(saved[name], values[name])),
  );
  /** @type {z.ZodType} */
  const schema = z.object(pick(caseInput.shape, fields));
  return zodResolver(/** @type {z.ZodType<CaseEdits, CaseValues>} */ (schema))(
    values,
    context,
    options,
  );
};

/** Gives a case's values as its form shows them. */
export function useShownValues() {
  const [, decimalMark] = useFormat().number(0.5);
  /** @param {Case} [theCase] */
  return (theCase) => {
    const values = valuesOf(theCase);
    return { ...values, amountDue: values.amountDue.replace('.', decimalMark) };
  };
}

/**
 * The state of a case's form: validation, the draft on the device, and colleagues' changes.
 * @param {object} options
 * @param {Case} [options.theCase] The latest version known; absent for a new case.
 * @param {DraftStore} [options.drafts] Ready. Only a form that shows every field may restore one.
 * @param {(saved: Case) => unknown} options.onSaved
 */
export function useCaseForm({ theCase, drafts, onSaved }) {
  const save = useSaveCase();
  const actor = useActor();
  const shown = useShownValues()(theCase);
  const fields = theCase ? readableFields(actor) : FIELD_NAMES;
  /** @type {Partial<CaseValues>} */
  const saved = pick(shown, fields);
  const [restored] = useState(drafts?.draft);
  const [openedAt] = useState(restored?.base.version ?? theCase?.version);
  const form = useForm({
    resolver: resolverFor(saved, !theCase),
    mode: 'onTouched',
    defaultValues: { ...shown, ...restored?.values },
  });
  const { isSubmitting } = useFormState({ control: form.control });
  const edits = useEdits(
    form,
    saved,
    pick(restored?.base.values, Object.keys(restored?.values ?? {})),
  );
  const hasChanges = edits.edited.length > 0;

  /** @type {CaseDraft} */
  const draft = {
    reference: theCase?.reference ?? edits.typed.reference,
    base: { version: openedAt, values: pick(edits.seen, edits.edited) },
    values: pick(edits.typed, edits.edited),
  };
  const isSaved = useRef(false);
  const keepDraft = () => isSaved.current || (hasChanges ? drafts?.save(draft) : drafts?.discard());
  const onChange = useEffectEvent(keepDraft);
  const draftText = JSON.stringify(draft);
  useEffect(() => void onChange(), [draftText]);

  /**
   * Runs `then` once, with the draft gone.
   * @param {() => unknown} then
   */
  async function finish(then) {
    if (isSaved.current) return;
    isSaved.current = true;
    await drafts?.discard();
    await then();
  }

  /** @param {CaseEdits} changes */
  async function send(changes) {
    if (isSaved.current) return;
    try {
      const input = theCase ? { ...changes, id: theCase.id, version: theCase.version } : changes;
      const result = theCase && isEmpty(changes) ? theCase : await save.mutateAsync(input);
      await finish(() => onSaved(result));
    } catch (failure) {
      showRefusal(form, failure);
    }
  }

  // The form's own save can come back as a newer version before its answer does.
  const clash = save.isPending || save.isSuccess ? undefined : edits.clash;
  const name = /** @type {CaseField | undefined} */ (clash?.name);

  return {
    form,
    /** Those that this person may read and change. */
    fields,
    isSubmitting,
    hasChanges,
    submit: () => isSubmitting || clash || form.handleSubmit(send)(),
    keepDraft,
    finish,
    startAgain() {
      edits.reset();
      form.clearErrors();
    },
    isSaved: () => isSaved.current,
    clash: clash &&
      name && { ...clash, name, theirs: name === 'address' ? shown.address.text : shown[name] },
    /** A colleague's change has come in under unsaved typing. */
    wasMerged: hasChanges && !isSubmitting && Number(theCase?.version) > Number(openedAt),
  };
}
