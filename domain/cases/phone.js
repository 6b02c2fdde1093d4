// The numbering plans are large, so only the server imports this file.
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/**
 * A number as it is dialled from the council's country, or null if it cannot be one. Its length is
 * checked but not its range, which operators open faster than the library learns.
 * @param {string} typed
 * @param {string} country
 */
export function readPhone(typed, country) {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const number = parsePhoneNumberFromString(typed, { defaultCountry, extract: false });
  if (!number?.isPossible()) return null;
  const national = number.formatNational();
  const isLocal = parsePhoneNumberFromString(national, defaultCountry)?.number === number.number;
  return isLocal ? national : number.formatInternational();
}
