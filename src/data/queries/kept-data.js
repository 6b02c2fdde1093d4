import isEqual from 'lodash/isEqual.js';
import { useState } from 'react';
import { isFailure } from '../http/failure';

/**
 * A query's data, or its last while it loads again. A change of rights empties every query, and a
 * form must not close over what was typed. Pass a case through `restrict` before showing it.
 * @template Data
 * @param {{ data: Data | undefined, error: unknown }} query
 */
export function useKeptData({ data, error }) {
  const [kept, setKept] = useState(data);
  if (data !== undefined && !isEqual(data, kept)) setKept(data);
  return isFailure(error, 'not_found') ? undefined : (data ?? kept);
}
