/** @import { QueryKey } from '@tanstack/react-query' */
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual.js';
import { useRef } from 'react';
import { isRefusal } from '../http/failure';
import { invalidate } from './queries';

/** On a fast network the second tap of a double tap comes after the first one's answer. */
const DOUBLE_TAP_MS = 700;
const mutationKey = ['write'];

export const useIsSaving = () => useIsMutating({ mutationKey }) > 0;

/**
 * A write that is done once, however often it is submitted. `send` must hand its options to `api`,
 * which sees to a lost answer.
 * @template Output
 * @template [Input=void]
 * @param {(input: Input, options: {key: string}) => Promise<Output>} send
 * @param {object} [options]
 * @param {QueryKey[]} [options.invalidates] refetched after success, and after a conflict
 * @param {boolean} [options.awaitsRefetch] succeeds only once those on screen have been read again
 * @param {(output: Output, input: Input) => unknown} [options.onSuccess]
 */
export function useWrite(send, { invalidates = [], awaitsRefetch, onSuccess } = {}) {
  /** @typedef {{input: Input, key: string, until: number, answer?: Promise<Output>}} Submission */
  const latest = useRef(/** @type {Submission | null} */ (null));

  /** @param {Submission} submission */
  async function attempt(submission) {
    try {
      const output = await send(submission.input, { key: submission.key });
      submission.until = Date.now() + DOUBLE_TAP_MS;
      const refetch = invalidate(invalidates);
      if (awaitsRefetch) await refetch;
      await onSuccess?.(output, submission.input);
      return output;
    } catch (error) {
      submission.answer = undefined;
      if (isRefusal(error)) submission.until = 0;
      const isOutOfDate = isRefusal(error) && (error.kind === 'conflict' || error.details.lostKey);
      if (isOutOfDate) invalidate(invalidates);
      throw error;
    }
  }

  return useMutation({
    mutationKey,
    /** @param {Input} input */
    mutationFn(input) {
      const previous = latest.current;
      const isRepeat = previous && Date.now() < previous.until && isEqual(previous.input, input);
      /** @type {Submission} */
      const submission = isRepeat ? previous : { input, key: randomUUID(), until: Infinity };
      latest.current = submission;
      submission.answer ??= attempt(submission);
      return submission.answer;
    },
  });
}
