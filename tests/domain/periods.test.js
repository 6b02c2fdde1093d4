import assert from 'node:assert/strict';
import { test } from 'node:test';
import { monthsIn, monthWithin, PERIOD_PRESETS } from '../../domain/finance/periods.js';

test('the usual periods are whole calendar months, a leap day included', () => {
  const periods = Object.entries(PERIOD_PRESETS).map(([name, periodOn]) => {
    const { from, to } = periodOn('2028-03-31');
    return `${name} ${from} ${to}`;
  });
  assert.deepEqual(periods, [
    'thisMonth 2028-03-01 2028-03-31',
    'lastMonth 2028-02-01 2028-02-29',
    'thisQuarter 2028-01-01 2028-03-31',
    'last12Months 2027-04-01 2028-03-31',
    'thisYear 2028-01-01 2028-12-31',
    'lastYear 2027-01-01 2027-12-31',
  ]);
});

test('a bar for a month stands only for its days within the period', () => {
  const period = { from: '2026-12-15', to: '2027-02-03' };
  assert.deepEqual(
    monthsIn(period).map((month) => monthWithin(month, period)),
    [
      { from: '2026-12-15', to: '2026-12-31' },
      { from: '2027-01-01', to: '2027-01-31' },
      { from: '2027-02-01', to: '2027-02-03' },
    ],
  );
});
