/** @import { TaskStatus } from '../../../domain/task-schemas.js' */
/** @import { KeptPhoto } from '../../data/core/outbox-entry.js' */
import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual.js';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { visitInput } from '../../../domain/task-inputs.js';
import { useDraft } from '../../data/drafts';
import { discardPhoto } from '../../data/photos';

/** @typedef {TaskStatus | 'keep'} NextStatus */

const visitForm = visitInput.safeExtend({
  photos: /** @type {z.ZodType<KeptPhoto[], KeptPhoto[]>} */ (z.custom()),
  /** Null until the person overrules the status that the outcome suggests. */
  next: /** @type {z.ZodType<NextStatus | null, NextStatus | null>} */ (z.custom()),
});

/** @typedef {z.input<typeof visitForm>} VisitDraft */

const BLANK = { recipientName: '', recipientCapacity: '', note: '', photos: [], next: null };

/**
 * @param {string} taskId
 * @returns {ReturnType<typeof useDraft<VisitDraft>>}
 */
export const useStoredVisit = (taskId) => useDraft(`visit/${taskId}`);

/**
 * The visit's form. Every change goes to disk, so it outlives leaving the screen and the app's
 * being killed.
 * @param {ReturnType<typeof useStoredVisit>} stored Once it is ready.
 */
export function useVisitDraft({ draft, save, discard }) {
  const form = useForm({ resolver: zodResolver(visitForm), defaultValues: draft ?? BLANK });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: { outcome, ...rest } }) =>
          !outcome && isEqual(rest, BLANK) ? discard() : save({ outcome, ...rest }),
      }),
    [subscribe, save, discard],
  );

  return {
    form,
    saveNow: () => save(form.getValues()),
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
