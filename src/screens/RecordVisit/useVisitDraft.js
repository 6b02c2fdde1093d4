/** @import { Resolver } from 'react-hook-form' */
/** @import { TaskDetail, TaskStatus } from '../../../domain/tasks/task-schemas.js' */
/** @import { KeptPhoto } from '../../data/outbox/outbox-entry.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual.js';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { tenderInput } from '../../../domain/finance/payment-schemas.js';
import { visitInput } from '../../../domain/tasks/task-inputs.js';
import { useDraft } from '../../data/drafts';
import { discardPhoto } from '../../data/outbox/photos';
import { outlineOf } from '../../data/queries/unfinished-work';

/** @typedef {TaskStatus | 'keep'} NextStatus */

const visitForm = visitInput.safeExtend({
  photos: /** @type {z.ZodType<KeptPhoto[], KeptPhoto[]>} */ (z.custom()),
  /** Null until she takes a payment. It gets its number when the visit is saved. */
  tender: tenderInput.nullable(),
  /** The other tasks at the door that she has ticked. */
  otherIds: z.array(z.string()),
  /** Null until the person overrules the status that the outcome suggests. */
  next: /** @type {z.ZodType<NextStatus | null, NextStatus | null>} */ (z.custom()),
});

/** @typedef {z.input<typeof visitForm>} Values */
/** @typedef {{ values: Values, task: TaskDetail }} VisitDraft */

const BLANK = {
  recipientName: '',
  recipientCapacity: '',
  note: '',
  photos: [],
  next: null,
  returnOn: null,
  otherIds: [],
  tender: null,
};

/**
 * A recipient or a day given under another outcome is out of sight, so it is neither checked nor saved.
 * @type {Resolver<Values, unknown, z.output<typeof visitForm>>}
 */
const resolver = (values, ...rest) => {
  const isToOther = values.outcome === 'handed_to_other';
  const shown = isToOther ? values : { ...values, recipientName: '', recipientCapacity: '' };
  const returnOn = (values.outcome === 'nobody_there' && values.returnOn) || undefined;
  return zodResolver(visitForm)({ ...shown, returnOn }, ...rest);
};

/**
 * @param {string} taskId
 * @returns {ReturnType<typeof useDraft<VisitDraft>>}
 */
export const useStoredVisit = (taskId) => useDraft(`visit/${taskId}`);

/**
 * The visit's form. Every change goes to disk, so it outlives leaving the screen and the app's
 * being killed.
 * @param {ReturnType<typeof useStoredVisit>} stored Once it is ready.
 * @param {TaskDetail} task
 */
export function useVisitDraft({ draft, save, discard }, task) {
  const form = useForm({ resolver, defaultValues: { ...BLANK, ...draft?.values } });
  const { subscribe } = form;

  function saveNow() {
    const values = form.getValues();
    const { outcome, ...rest } = values;
    return !outcome && isEqual(rest, BLANK) ? discard() : save({ values, task: outlineOf(task) });
  }

  const onChange = useEffectEvent(saveNow);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => onChange() }),
    [subscribe],
  );

  return {
    form,
    saveNow,
    /**
     * Called just before a payment is saved. If the app is killed before the draft is deleted, that
     * draft must not offer to take the same money again.
     */
    withholdPayment: () =>
      save({ values: { ...form.getValues(), tender: null }, task: outlineOf(task) }),
    /** Empties the form and deletes its photos. */
    async startOver() {
      const photos = form.getValues('photos');
      form.reset(BLANK);
      await discard();
      await Promise.all(photos.map(discardPhoto));
    },
  };
}

/** @typedef {ReturnType<typeof useVisitDraft>['form']} VisitForm */
