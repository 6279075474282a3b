import { expect, test } from 'vitest';

import { ordinalOf, recurrenceOf, rhythmsFrom } from './rhythms';

test.each([
  ['2027-01-12', 'second', ['nthWeekday']],
  ['2027-03-23', 'fourth', ['nthWeekday']],
  ['2027-02-23', 'fourth', ['nthWeekday', 'lastWeekday']],
  ['2027-03-30', 'last', ['lastWeekday']],
])('%s is the %s Tuesday, and repeats monthly as %j', (day, ordinal, monthly) => {
  expect(ordinalOf(day)).toBe(ordinal);
  expect(rhythmsFrom(day)).toEqual(['week', 'twoWeeks', ...monthly]);
});

test('a monthly choice follows the first date when that changes', () => {
  expect(recurrenceOf({ every: 'nthWeekday', until: null }, '2027-03-30')?.every).toBe(
    'lastWeekday'
  );
  expect(recurrenceOf({ every: 'lastWeekday', until: null }, '2027-03-09')?.every).toBe(
    'nthWeekday'
  );
});

test('a series covers twelve months unless an end is chosen', () => {
  const untilFrom = (day: string, until: string | null = null) =>
    recurrenceOf({ every: 'week', until }, day)?.until;
  expect(untilFrom('2027-01-12')).toBe('2027-12-31');
  expect(untilFrom('2027-03-31')).toBe('2028-02-29');
  expect(untilFrom('2100-06-01')).toBe('2100-12-31');
  expect(untilFrom('2027-01-12', '2027-07-31')).toBe('2027-07-31');
});
