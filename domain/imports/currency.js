const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN'];

/** @type {[mark: RegExp, currencies: string[]][]} */
const MARKS = [
  // Thousands and cents are no council's unit.
  [/(?<![a-z])(?:k ?(?:€|eur|dh)|milliers|thousands|centimes|cents)(?![a-z])/i, []],
  [/€|(?<![a-z])eur(?:os?)?(?![a-z])/i, ['EUR']],
  [/\$|dollars?/i, DOLLARS],
  [/£/, ['GBP', 'EGP']],
  [/(?<![a-z])dhs?(?![a-z])|dirhams?|درهم|د\.م/i, ['MAD', 'AED']],
  [/dinars?|دينار/i, ['DZD', 'TND']],
  [/(?<![a-z])f?cfa(?![a-z])/i, ['XOF', 'XAF']],
];
const CODE = /(?<![a-z])(?:USD|CAD|GBP|CHF|MAD|DZD|TND|XOF|XAF)(?![a-z])/i;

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

export const CURRENCY_HEADING = /^(currency|devise|monnaie|العمله)$/;

/**
 * The same for a cell of a column of currencies, where any three capitals are a code.
 * @type {(cell: string, currency: string) => string | undefined}
 */
export const otherCurrencyNamed = (cell, currency) =>
  /^[A-Z]{3}$/.test(cell) && cell !== currency && cell !== 'DHS'
    ? cell
    : otherCurrencyIn(cell, currency);
