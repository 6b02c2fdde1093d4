import * as z from 'zod';
import { oneOf } from './fields.js';
import { LIMITS } from './limits.js';

export const sortOrder = oneOf(['asc', 'desc'])
  .optional()
  .describe('Of `sort`. `asc` unless given');

export const totalQuery = z
  .stringbool()
  .optional()
  .describe(
    `Adds \`total\` to the first page. It counts up to ${LIMITS.counted}, and a very broad search of tasks has \`uncounted\` instead`,
  );

/**
 * The order of the server's indexes: by a key, and then by id in the same direction.
 * @template {{ id: string }} T
 * @param {(item: T) => string | number} keyOf
 * @param {boolean} descending
 * @returns {(a: T, b: T) => number}
 */
export const byKey = (keyOf, descending) => (a, b) => {
  const [first, second] = [keyOf(a), keyOf(b)];
  const rises = first === second ? a.id < b.id : first < second;
  return rises === descending ? 1 : -1;
};
