// Apostrophes before a starter count too, so that undoing the escape gives back every text exactly.
const FORMULA_START = /^'*[=+\-@＝＋－＠\t\r\n\0]/;

/**
 * Keeps a spreadsheet from running text as a formula.
 * @param {string} text
 */
export const escapeFormula = (text) => (FORMULA_START.test(text) ? `'${text}` : text);

/** @param {string} text */
export const unescapeFormula = (text) =>
  text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
