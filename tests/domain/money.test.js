import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_CENTS, parseAmount, toCents, toDecimal } from '../../domain/finance/money.js';

test('amounts are read as people type them', () => {
  const typed = [
    '1250.50',
    '1250.5',
    '1 250,50',
    '1\u202f250,50\u00a0€',
    '1,250.50',
    '1.250,50',
    '€1,250.50',
    "1'250.50",
    '١٢٥٠٫٥٠',
    '۱۲۵۰,۵',
  ];
  for (const text of typed) assert.deepEqual(parseAmount(text), { cents: 125_050 }, text);
  assert.deepEqual(parseAmount('1,250,000'), { cents: 125_000_000 });
  assert.deepEqual(parseAmount('0'), { cents: 0 });
});

test('what is ambiguous or wrong is refused with its cause, never rounded', () => {
  const problems = {
    amount_decimals: ['1,250', '1.250', '12.345', '0,001'],
    amount_negative: ['-5', '−5,00 €', '(5.00)'],
    amount_too_large: ['10000000000'],
    amount_invalid: ['', '.', 'abc', '1e3', '12 34', '1,25,000.00', '1.2.3', '5 apples'],
  };
  for (const [problem, texts] of Object.entries(problems)) {
    for (const text of texts) assert.deepEqual(parseAmount(text), { problem }, text);
  }
});

test('every amount survives the way to the API and back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_CENTS }), (cents) => {
      assert.deepEqual(parseAmount(toDecimal(cents)), { cents });
      assert.equal(toCents(toDecimal(-cents - 1)), -cents - 1);
    }),
    { seed: 1 },
  );
});
