import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { toSpan } from '../time';
import { dayAround } from './days';
import { bestScroll, momentOn, piecesOn } from './pieces';

beforeAll(() => void vi.stubEnv('TZ', 'Europe/Paris'));
afterAll(() => vi.unstubAllEnvs());

const day = (date) => dayAround(Date.parse(`2027-${date}T12:00Z`));

test.each([
  ['spans the skipped hour', '03-28', '03-28T01:00+01:00', '03-28T04:00+02:00', [[1, 4]]],
  ['spans the repeated hour', '10-31', '10-31T01:00+02:00', '10-31T04:00+01:00', [[1, 4]]],
  [
    'ends before it began, by the wall',
    '10-31',
    '10-31T02:30+02:00',
    '10-31T02:15+01:00',
    [[2.5, 3]],
  ],
  ['began the day before', '01-13', '01-12T21:00+01:00', '01-13T01:00+01:00', [[0, 1]]],
  ['ended at midnight', '01-13', '01-12T21:00+01:00', '01-13T00:00+01:00', []],
  ['fills the last five minutes', '01-12', '01-12T23:55+01:00', '01-13T00:00+01:00', [[23.5, 24]]],
])('the piece of a meeting that %s', (_, date, start, end, hours) => {
  const pieces = piecesOn(day(date), [toSpan({ start: `2027-${start}`, end: `2027-${end}` })]);
  expect(pieces.map(({ top, bottom }) => [top / 60, bottom / 60])).toEqual(hours);
});

test('a slot tapped on the day that the clocks change is at its wall time', () => {
  expect(momentOn(day('03-28'), 18.5 * 60)).toBe(Date.parse('2027-03-28T18:30+02:00'));
  expect(momentOn(day('10-31'), 18.5 * 60)).toBe(Date.parse('2027-10-31T18:30+01:00'));
});

const hourAt = (hour, continued = false) => ({
  item: null,
  top: hour * 60,
  bottom: hour * 60 + 60,
  continued,
});
const morning = { top: 8 * 60, height: 6 * 60 };

test('the grid scrolls to where most meetings are, and only when that shows more', () => {
  expect(
    bestScroll(
      [9, 18, 20].map((hour) => hourAt(hour)),
      morning
    )
  ).toBe(17.5 * 60);
  expect(bestScroll([hourAt(0, true), hourAt(22)], morning)).toBe(18 * 60);
  expect(bestScroll([hourAt(11)], morning)).toBe(morning.top);
  expect(bestScroll([], morning)).toBe(morning.top);
});

test('the next meeting counts for more than all the others', () => {
  const next = hourAt(6);
  expect(bestScroll([next, hourAt(18), hourAt(20)], morning, next)).toBe(5.5 * 60);
});
