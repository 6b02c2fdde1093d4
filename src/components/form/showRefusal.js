/** @import { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form' */
import has from 'lodash/has.js';

/**
 * Puts the server's refusal beside the field that it names, or else in `errors.root`, for an
 * ErrorCallout. Either way, the next submit clears it.
 * @template {FieldValues} Values
 * @template Output
 * @param {UseFormReturn<Values, unknown, Output>} form
 * @param {unknown} failure
 */
export function showRefusal(form, failure) {
  /** @type {{ field?: FieldPath<Values>, kind?: string, code?: string, message?: string, details?: object }} */
  const { field, kind, code, message, details } = failure ?? {};
  const error = { type: 'server', kind, code, message, details };
  if (field && has(form.getValues(), field)) form.setError(field, error, { shouldFocus: true });
  else form.setError('root', error);
}
