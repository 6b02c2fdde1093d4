/** @import { Language } from '../../domain/fields.js' */
/** @import { TextKey } from './catalogue' */
import { I18n } from 'i18n-js';
import mapValues from 'lodash/mapValues.js';
import { readProblem } from '../../domain/refusals.js';
import { catalogue } from './catalogue';
import { isolate } from './isolate';
import { useLanguage } from './language';

/** @typedef {Record<string, string | number | null | undefined>} TextParams */
/** @typedef {(key: TextKey, params?: TextParams) => string} Translate */

const i18n = new I18n(catalogue);
// French uses the singular for zero.
i18n.pluralization.register('fr', (_, count) => [count < 2 ? 'one' : 'other']);

/**
 * @param {unknown} error
 * @returns {{ code: string, message: string, params?: TextParams }}
 */
function problemOf(error) {
  if (typeof error === 'string') return readProblem(error);
  /** @type {{ code?: string, message?: string, details?: { field?: string, params?: TextParams } }} */
  const { code, message = '', details } = error ?? {};
  // The API starts a message with its field's name, which means nothing to people.
  const cause = message.replace(`${details?.field}: `, '');
  if (code) return { code: String(code), message: cause, params: details?.params };
  // A thrown error without a code is a fault of ours, and its message was not written for people.
  return readProblem(error instanceof Error ? 'unexpected' : message);
}

/** @param {TextParams[string]} value */
const isolateText = (value) => (typeof value === 'string' ? isolate(value) : value);

/**
 * Text and error wording in one language. Values go in under i18n-js's options, where `scope`,
 * `locale` and `defaults` have a meaning of their own: give parameters other names.
 * @param {Language} locale
 */
function wordingIn(locale) {
  /** @type {Translate} */
  const t = (key, params) => i18n.t(key, { ...mapValues(params, isolateText), locale });

  /**
   * Words a refusal code, a field's error (whose message is a code) or a failed call.
   * @param {unknown} error
   * @param {TextParams} [params]
   */
  function errorText(error, params) {
    const { code, message, params: given } = problemOf(error);
    if (!Object.hasOwn(catalogue[locale].errors, code)) return message;
    return i18n.t(`errors.${code}`, { ...given, ...params, locale });
  }

  return { t, errorText };
}

export const wording = { en: wordingIn('en'), fr: wordingIn('fr') };

export const useT = () => wording[useLanguage()].t;
export const useErrorText = () => wording[useLanguage()].errorText;
