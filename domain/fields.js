// Shared by forms and routes. An issue's message is a code, which `readProblem` and the app word.
import * as z from 'zod';
import { LIMITS, MIN_NOTE_LENGTH } from './limits.js';
import { parseAmount, toDecimal } from './finance/money.js';
import { asSeen } from './text.js';

export const LANGUAGES = /** @type {const} */ (['en', 'fr']);
export const GENDERS = /** @type {const} */ (['male', 'female']);

/** @typedef {(typeof LANGUAGES)[number]} Language */
/** @typedef {(typeof GENDERS)[number]} Gender */

/** @type {(code?: string) => { error: (issue: { input?: unknown }) => string | undefined }} */
const requiredOr = (code) => ({
  error: ({ input }) => (input === undefined || input === null || input === '' ? 'required' : code),
});

const NO_CONTROL_CHARACTERS = /^[^\0-\x08\v\f\x0e-\x1f]*$/;

/** @type {(max: number, min?: number) => z.ZodString} */
export const text = (max, min = 1) =>
  z
    .string(requiredOr())
    .trim()
    .min(min, min > 1 ? `too_short:${min}` : 'required')
    .max(max, `too_long:${max}`)
    .regex(NO_CONTROL_CHARACTERS, 'control_characters');

/** @param {number} max */
export const optionalText = (max) => text(max, 0).nullish();

/**
 * @template {readonly [string, ...string[]]} const T
 * @param {T} values
 */
export const oneOf = (values) => z.enum(values, requiredOr());

export const id = z.guid(requiredOr()).toLowerCase();
export const idParams = z.object({ id });
export const ids = z.array(id).min(1, 'required').max(LIMITS.bulk, `too_many:${LIMITS.bulk}`);
export const name = text(LIMITS.name);
export const reason = text(LIMITS.note, MIN_NOTE_LENGTH);
export const version = z.int(requiredOr()).positive();
export const language = oneOf(LANGUAGES);
export const gender = oneOf(GENDERS);
export const latitude = z.number(requiredOr()).min(-90).max(90);
export const longitude = z.number(requiredOr()).min(-180).max(180);
export const search = text(LIMITS.search, 0).optional();
export const switchedOn = z.union([z.boolean(), z.stringbool()]).optional();

export const email = text(254)
  .overwrite(asSeen)
  .toLowerCase()
  .regex(z.regexes.email, 'email_invalid');

const CENTURIES = /^(?:19|20|21)/;
export const date = z.iso.date(requiredOr('date_invalid')).regex(CENTURIES, 'date_invalid');
export const time = z.iso
  .datetime({ offset: true, ...requiredOr('time_invalid') })
  .regex(CENTURIES, 'time_invalid');
export const dateOrTime = z.union([date, time], requiredOr('date_invalid'));

/** Takes an amount as typed and gives the API's decimal string, so it can be parsed twice. */
export const amount = z
  .string(requiredOr('amount_invalid'))
  .trim()
  .min(1, 'required')
  .max(40, 'amount_invalid')
  .transform((typed, context) => {
    const parsed = parseAmount(typed);
    if ('cents' in parsed) return toDecimal(parsed.cents);
    context.addIssue({ code: 'custom', message: parsed.problem });
    return z.NEVER;
  });

export const pageQuery = z.object({
  cursor: text(500).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(LIMITS.defaultPageSize),
});

/**
 * @template {z.ZodType} T
 * @param {T} item
 */
export const pageOf = (item) => z.object({ items: z.array(item), next: z.string().nullable() });

/** `fullName` is null once the person's data has been deleted. */
export const person = z.object({ id: z.string(), fullName: z.string().nullable() });
export const acknowledged = z.object({ ok: z.literal(true) });
