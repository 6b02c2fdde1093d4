/** @import * as z from 'zod' */
import kebabCase from 'lodash/kebabCase.js';
import { readProblem } from '../../domain/refusals.js';

/**
 * Checks a command's options, and names the first that is wrong as it is typed.
 * @template {z.ZodType} T
 * @param {T} schema
 * @param {Record<string, string>} options
 * @returns {z.output<T>}
 */
export function readOptions(schema, options) {
  const result = schema.safeParse(options);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Error(`--${kebabCase(String(path))}: ${readProblem(message).message}`);
}
