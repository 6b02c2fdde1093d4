import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { escapeFormula, unescapeFormula } from '../../domain/exports/csv-formula.js';

test('text that a spreadsheet would run gets an apostrophe, and other text none', () => {
  for (const text of ['=1+1', '+33 6', '-2', '@A1', '＝1', '\t=1', '\r=1']) {
    assert.equal(escapeFormula(text), `'${text}`);
  }
  for (const text of ['', '00123', "'t Hooft", 'Jean-Luc']) assert.equal(escapeFormula(text), text);
});

test('an import gives back exactly the text that an export escaped', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."'=-a \t") }), (text) => {
      assert.equal(unescapeFormula(escapeFormula(text)), text);
    }),
    { seed: 7, numRuns: 500 },
  );
});
