// Phones cannot name countries or currencies by themselves: Hermes has no Intl.DisplayNames.
/** @import { Choice, RegionChoices } from '../../domain/accounts/admin-schemas.js' */
/** @import { Language } from '../../domain/fields.js' */
/** @import { Refusal } from '../http/refusal.js' */
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import moment from 'moment-timezone';
import { fold } from '../../domain/text.js';
import { refuse } from '../http/refusal.js';

/** @param {Choice[]} choices */
const byLabel = (choices) => sortBy(choices, ({ label }) => fold(label));

/** @type {(language: Language, now: number) => RegionChoices} */
export function regionChoices(language, now) {
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  const currencyNames = new Intl.DisplayNames(language, { type: 'currency' });
  const countries = moment.tz
    .countries()
    .map((code) => ({ value: code, label: countryNames.of(code) ?? code }));
  const places = countries.flatMap(({ value, label }) =>
    moment.tz.zonesForCountry(value).map((zone) => ({ zone, country: label })),
  );
  const placesIn = groupBy(places, 'zone');

  /** @param {string} zone */
  function zoneChoice(zone) {
    const offset = `UTC${moment.tz(now, zone).format('Z')}`;
    const label = zone.replace(/.*\//, '').replaceAll('_', ' ');
    // The cities have English names only, so their countries let anyone find them.
    const where = placesIn[zone]?.map(({ country }) => country).join(', ');
    return { value: zone, label, description: [where, zone, offset].filter(Boolean).join(' · ') };
  }

  const currencies = Intl.supportedValuesOf('currency').map((code) => ({
    value: code,
    label: (currencyNames.of(code) ?? code).replace(/^./, (letter) => letter.toUpperCase()),
    description: code,
  }));
  return {
    timeZone: byLabel(['UTC', ...Object.keys(placesIn)].map(zoneChoice)),
    // A name that carries years belongs to a currency that was withdrawn.
    currency: byLabel(currencies.filter(({ label }) => !/\d{4}/.test(label))),
    country: byLabel(countries),
  };
}

/**
 * A well-formed code may still name nothing, like EUE, or UK where the standard says GB.
 * @type {(region: { currency?: string, country?: string }) => Refusal | undefined}
 */
export function regionRefusal({ currency, country }) {
  if (currency && !Intl.supportedValuesOf('currency').includes(currency)) {
    return refuse('currency_invalid', 'currency', 'Give an ISO 4217 code, such as EUR or MAD.');
  }
  if (country && !moment.tz.countries().includes(country)) {
    return refuse('country_invalid', 'country', 'Give an ISO 3166 code, such as FR or GB.');
  }
  return undefined;
}
