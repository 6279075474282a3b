import { expect, it } from 'vitest';

import { HOUR, overlaps, toSlot, toSpan } from './time';

it('reads any offset and writes UTC', () => {
  const span = toSpan({ start: '2027-07-06T18:00+02:00', end: '2027-07-06T13:00:00-04:00' });
  expect(toSlot(span)).toEqual({
    start: '2027-07-06T16:00:00.000Z',
    end: '2027-07-06T17:00:00.000Z',
  });
});

it('measures real time across a clock change', () => {
  const { from, to } = toSpan({ start: '2027-03-28T01:00+01:00', end: '2027-03-28T04:00+02:00' });
  expect(to - from).toBe(2 * HOUR);
});

it.each([
  [0, 10, false],
  [0, 11, true],
  [12, 13, true],
  [10, 20, true],
  [19, 30, true],
  [20, 30, false],
])('judges %i to %i against 10 to 20: %s', (from, to, expected) => {
  expect(overlaps({ from, to }, { from: 10, to: 20 })).toBe(expected);
  expect(overlaps({ from: 10, to: 20 }, { from, to })).toBe(expected);
});
