import { MIN_NOTE_LENGTH } from './limits.js';

/** The API's words for the codes that the shared rules and fields refuse with. */
const MESSAGES = {
  required: 'A value is required.',
  too_short: 'Use at least {{limit}} characters.',
  too_long: 'Use at most {{limit}} characters.',
  too_many: 'Choose at most {{limit}}.',
  control_characters: 'The text contains a control character.',
  email_invalid: 'Enter a valid e-mail address.',
  phone_invalid: 'Enter one whole phone number. Start a foreign one with + and its country code.',
  code_format: 'Enter the six digits of the code.',
  date_invalid: 'Give a date that exists, as YYYY-MM-DD, between 1900 and 2199.',
  time_invalid: 'Give an ISO 8601 time with its offset, between 1900 and 2199.',
  end_before_start: 'The end is before the start.',
  period_too_long: 'A period is at most {{limit}} days, both ends included.',
  list_too_long: 'The list covers more than {{limit}} days. Give `from` and `to` as well.',
  filter_not_taken: 'Only cases and tasks take a filter.',
  time_zone_unknown: 'Give a time zone name such as Europe/Paris.',
  currency_invalid: 'Give a three-letter currency code such as EUR.',
  country_invalid: 'Give a two-letter country code such as FR.',
  amount_invalid: 'Give an amount such as "1250.50".',
  amount_negative: 'An amount cannot be negative.',
  amount_zero: 'Enter an amount above zero.',
  amount_decimals: 'An amount has at most two decimals. Write thousands as 1250 or 1,250.00.',
  amount_too_large: 'An amount is at most 9999999999.99.',
  coordinates_required: 'A verified address needs both its latitude and its longitude.',
  unverified_reason_required: 'An unverified address needs a reason.',
  version_required: 'Send either `version` or `after`.',
  one_change_only: 'Send one of `status`, `assigneeId` and `instructions`.',
  conflict: 'Changed by someone else.',
  earlier_change_refused: 'An earlier change to this task was not applied.',
  not_allowed: 'Your role does not allow this.',
  transition_not_allowed: 'The task cannot go to that status from its current one.',
  note_required: `Add a note of at least ${MIN_NOTE_LENGTH} characters.`,
  check_in_required: 'Check in at the address first. A passed check-in lasts 24 hours.',
  address_not_verified: 'Address not verified.',
  task_finished: 'The task is finished.',
  task_withdrawn: 'The task has been withdrawn.',
  task_not_withdrawn: 'The task is not withdrawn.',
  task_exists: 'A case already has an open task of this type. Nothing was created.',
  case_closed: 'The case is closed.',
  case_archived: 'The case is archived and cannot be changed.',
  due_in_past: 'The due date cannot be in the past.',
  assignee_unknown: 'The assignee is not an active member of this council.',
  no_account: 'No account. Contact your administrator.',
  access_disabled: 'Access disabled.',
  code_invalid: 'This code is wrong or has expired. Check it, or ask for a new one.',
  too_many_requests: 'Too many attempts. Try again later.',
  mail_failed: 'The e-mail could not be sent. Try again, or contact your administrator.',
  signed_out: 'Sign in to continue.',
  forbidden: 'Your role does not allow this.',
  council_required: 'You belong to several councils: name one in X-Council-Id.',
  not_found: 'No such record.',
  key_reused: 'This Idempotency-Key was already used for a different request.',
  cursor_invalid: 'Use the `next` of the previous page.',
  storage_full: 'The server has no disk space left. Nothing was saved.',
  unavailable: 'The database cannot be reached. Try again shortly.',
  server_error: 'Something went wrong on the server.',
  reference_taken: 'Another case already has this reference.',
};

/** @typedef {keyof typeof MESSAGES} RefusalCode */

/**
 * Reads a refusal code, or a zod issue's message: `too_long:200` is a code and its limit.
 * A code that has no entry above is its own message, as `must_be_a_weekday` would be.
 * @param {string} problem
 * @returns {{ code: string, params: { limit?: string }, message: string }}
 */
export function readProblem(problem) {
  const [, code, limit] = /^([a-z]+(?:_[a-z0-9]+)*)(?::(\d+))?$/.exec(problem) ?? [];
  if (!code) return { code: 'invalid', params: {}, message: problem };
  /** @type {Record<string, string | undefined>} */
  const messages = MESSAGES;
  const message =
    messages[code]?.replace('{{limit}}', limit) ?? `${problem.replace(/[_:]/g, ' ')}.`;
  return { code, params: limit ? { limit } : {}, message };
}
