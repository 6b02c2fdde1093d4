const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN'];

/** @type {[mark: RegExp, currencies: string[]][]} */
const MARKS = [
  [/€|(?<![a-z])eur(?:os?)?(?![a-z])/i, ['EUR']],
  [/\$/, DOLLARS],
  [/£/, ['GBP', 'EGP']],
  [/(?<![a-z])dhs?(?![a-z])/i, ['MAD', 'AED']],
];
const CODE = /(?<![a-z])(?:USD|CAD|GBP|CHF|MAD|DZD|TND)(?![a-z])/i;

/**
 * The sign or code in a text that stands for another currency than this one, if any.
 * @param {string} text
 * @param {string} currency
 */
export function otherCurrencyIn(text, currency) {
  const code = CODE.exec(text)?.[0].toUpperCase();
  if (code) return code === currency ? undefined : code;
  const [mark] = MARKS.find(([sign, meant]) => sign.test(text) && !meant.includes(currency)) ?? [];
  return mark?.exec(text)?.[0];
}
