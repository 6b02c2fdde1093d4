import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dueRanks } from '../../domain/tasks/task-filter.js';
import { dateAt, dueTime, endOfDay, HOUR, startOfDay, toIso } from '../../domain/time.js';

test('the days on which Paris changes its clocks have 23 and 25 hours', () => {
  const hoursOf = (date) =>
    (endOfDay(date, 'Europe/Paris') + 1 - startOfDay(date, 'Europe/Paris')) / HOUR;
  assert.deepEqual(['2027-03-28', '2027-06-01', '2027-10-31'].map(hoursOf), [23, 24, 25]);
});

test('Casablanca keeps UTC since 20 September 2026', () => {
  const zone = 'Africa/Casablanca';
  assert.equal(toIso(dueTime('2026-09-18', zone)), '2026-09-18T22:59:59.999Z');
  assert.equal(toIso(dueTime('2027-01-05', zone)), '2027-01-05T23:59:59.999Z');
  const lateEvening = Date.parse('2027-01-05T23:30:00Z');
  assert.equal(dateAt(lateEvening, zone), '2027-01-05');
  assert.equal(toIso(dueRanks('today', lateEvening, zone)[1]), '2027-01-05T23:59:59.999Z');
});

test('a due time with an offset is taken as it is', () => {
  assert.equal(
    toIso(dueTime('2027-01-05T10:00:00+02:00', 'Europe/Paris')),
    '2027-01-05T08:00:00.000Z',
  );
});
