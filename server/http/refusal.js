import { readProblem } from '../../domain/refusals.js';

/** An answer of 4xx or 5xx that the caller is meant to read. Thrown in a write, it undoes the write. */
export class Refusal extends Error {
  /**
   * @param {number} status
   * @param {string} problem A code, as `readProblem` takes it.
   * @param {{ field?: string, message?: string, retryAfterSeconds?: number }} [details]
   */
  constructor(status, problem, { field, message, retryAfterSeconds } = {}) {
    const read = readProblem(problem);
    super((field ? `${field}: ` : '') + (message ?? read.message));
    this.status = status;
    this.code = read.code;
    this.params = read.params;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** @type {(problem: string, field?: string, message?: string) => Refusal} */
export const refuse = (problem, field, message) => new Refusal(422, problem, { field, message });
/** @param {string | null} problem What a rule of `domain` answered. */
export function refuseIf(problem) {
  if (problem) throw refuse(problem);
}

export const notFound = () => new Refusal(404, 'not_found');
export const forbidden = () => new Refusal(403, 'forbidden');
export const conflict = () => new Refusal(409, 'conflict');

/** @type {<T>(record: T | undefined | null) => T} */
export function found(record) {
  if (record === undefined || record === null) throw notFound();
  return record;
}
