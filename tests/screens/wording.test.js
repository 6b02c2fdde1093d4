import { darkTheme, lightTheme } from '../../src/components/theme/theme';
import { ApiFailure } from '../../src/data/http/failure';
import { catalogue } from '../../src/i18n/catalogue';
import { formatsFor } from '../../src/i18n/format';
import { wording } from '../../src/i18n/translate';

const { en, fr } = wording;

function textsIn(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => textsIn(child, `${path}.${key}`));
}

test('every French text takes the same parameters as its English', () => {
  // A singular may spell its count out.
  const parameters = (text) => [...new Set(text.match(/{{(?!count)\w+}}/g))].sort();
  const french = new Map(textsIn(catalogue.fr));
  for (const [key, english] of textsIn(catalogue.en)) {
    expect([key, parameters(french.get(key))]).toEqual([key, parameters(english)]);
  }
});

test('zero is singular in French and plural in English', () => {
  expect(fr.t('common.selected', { count: 0 })).toBe('0 sélection');
  expect(fr.t('common.selected', { count: 2 })).toBe('2 sélections');
  expect(en.t('common.selectShown', { count: 0 })).toBe('Select all 0 shown');
});

test('a name that looks like a template is shown as it was typed', () => {
  expect(en.t('common.logoOf', { name: '$& <b> {{x}}' })).toBe('Logo of $& <b> {{x}}');
});

test('an Arabic name is fenced off from its sentence, and French punctuation keeps to its word', () => {
  expect(en.t('common.logoOf', { name: 'أحمد' })).toBe('Logo of \u2068أحمد\u2069');
  expect(fr.t('imports.columns.question', { column: 'a : b' })).toBe(
    'Que contient «\u00a0a : b\u00a0»\u00a0?',
  );
});

test("a field's error and the server's refusal are worded alike, with their limit", () => {
  const refusal = new ApiFailure('refused', { code: 'too_long', params: { limit: '200' } });
  expect(fr.errorText(refusal)).toBe('Saisissez au plus 200 caractères.');
  expect(fr.errorText({ message: 'too_long:200' })).toBe('Saisissez au plus 200 caractères.');
  expect(en.errorText('too_long:200')).toBe('Use at most 200 characters.');
});

test("a newer server's refusal keeps its own words, and a fault of ours shows none of its own", () => {
  const refusal = new ApiFailure('refused', { code: 'new_rule', message: 'Not on Sundays.' });
  expect(fr.errorText(refusal)).toBe('Not on Sundays.');
  expect(en.errorText(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});

test("times are shown on the council's clock, Casablanca's included", () => {
  const at = '2027-01-05T23:30:00Z';
  const inZone = (language, timeZone) => formatsFor(language, { timeZone, currency: 'EUR' });
  expect(inZone('fr', 'Europe/Paris').dateTime(at)).toBe('6 janv. 2027, 00:30');
  expect(inZone('en', 'Africa/Casablanca').dateTime(at)).toBe('5 Jan 2027, 23:30');
  expect(inZone('en', 'America/Martinique').date('2027-01-05')).toBe('5 Jan 2027');
});

test('French writes the first of a month "1er", as its documents do', () => {
  const region = { timeZone: 'Europe/Paris', currency: 'EUR' };
  const [en, fr] = ['en', 'fr'].map((it) => formatsFor(it, region, Date.parse('2027-03-15')));
  expect([fr.longDate, fr.day, fr.shortDate, en.date].map((write) => write('2027-04-01'))).toEqual([
    'jeudi 1er avril',
    'jeu. 1er avr.',
    '1er avr.',
    '1 Apr 2027',
  ]);
  expect(fr.range({ from: '2027-03-01', to: '2027-03-31' })).toBe('1er mars 2027 – 31 mars 2027');
});

test('amounts keep their cents, even in a currency that has none', () => {
  const amount = (language, currency) =>
    formatsFor(language, { timeZone: 'UTC', currency }).amount('9999999999.99').replace(/\s/g, ' ');
  expect(amount('en', 'EUR')).toBe('€9,999,999,999.99');
  expect(amount('fr', 'XOF')).toContain('9 999 999 999,99');
});

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('text keeps a contrast of 4.5 on every %s ground', (_scheme, { colors, tones }) => {
  const grounds = [colors.background, colors.surface, colors.secondaryContainer];
  const inks = ['onSurface', 'onSurfaceVariant', 'primary', 'tertiary', 'error'];
  const pairs = [
    ...inks.flatMap((ink) => grounds.map((ground) => [colors[ink], ground])),
    ...Object.values(tones).map(({ text, ground }) => [text, ground]),
    [colors.onPrimary, colors.primary],
    [colors.onError, colors.error],
  ];
  const tooFaint = pairs.filter((pair) => {
    const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05) < 4.5;
  });
  expect(tooFaint).toEqual([]);
});
