import { hash } from 'node:crypto';
import once from 'lodash/once.js';
import * as z from 'zod';
import { DIGEST_LENGTH } from '../../domain/limits.js';

const EACH_DIGEST = new RegExp(`.{${DIGEST_LENGTH}}`, 'g');

/**
 * Cuts a page of the offline copy down to the records that the caller does not hold as they are.
 * @param {z.ZodType} schema Only what it lets out is hashed, so a digest tells nothing more.
 */
export function unheldOnly(schema) {
  const compiled = once(() => z.compile(schema));
  /** @param {unknown} record */
  const digestOf = (record) =>
    hash('sha256', JSON.stringify(compiled().parse(record)), 'base64url').slice(0, DIGEST_LENGTH);

  /** @type {<T>(records: T[], have?: string) => { items: T[], digests: string[] }} */
  return (records, have = '') => {
    const held = new Set(have.match(EACH_DIGEST));
    const digests = records.map(digestOf);
    return { items: records.filter((_, index) => !held.has(digests[index])), digests };
  };
}
