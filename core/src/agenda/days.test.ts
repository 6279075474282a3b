import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { HOUR } from '../time';
import { daysOfWeek, groupByDay, weekAround } from './days';

afterEach(() => vi.unstubAllEnvs());

// Santiago skips midnight, and Lord Howe moves its clocks by half an hour.
describe.each(['Europe/Paris', 'America/Santiago', 'Australia/Lord_Howe'])('in %s', (zone) => {
  test('a week is seven whole days around its moment, and meets the next', () => {
    vi.stubEnv('TZ', zone);
    const moments = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
    fc.assert(
      fc.property(moments, fc.constantFrom(0, 1, 6), (moment, firstWeekday) => {
        const week = weekAround(moment, firstWeekday);
        const days = daysOfWeek(week);
        const weekdays = days.map((_, day) => (firstWeekday + day) % 7);
        expect(week.from <= moment && moment < week.to).toBe(true);
        expect(days.map(({ from }) => new Date(from).getDay())).toEqual(weekdays);
        expect(days.map(({ to }) => new Date(to - 1).getDay())).toEqual(weekdays);
        expect([week.from, ...days.map(({ to }) => to)]).toEqual([
          ...days.map(({ from }) => from),
          week.to,
        ]);
        expect(weekAround(moment, firstWeekday, 1).from).toBe(week.to);
      }),
      { seed: 7, numRuns: 600 }
    );
  });
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s lasts %i hours in Paris', (date, hours) => {
  vi.stubEnv('TZ', 'Europe/Paris');
  const sunday = daysOfWeek(weekAround(Date.parse(`${date}T12:00Z`), 1))[6];
  expect((sunday.to - sunday.from) / HOUR).toBe(hours);
});

test.each([
  ['Europe/Paris', [1, 2]],
  ['America/Martinique', [2, 1]],
])('days are cut at midnight in %s', (zone, sizes) => {
  vi.stubEnv('TZ', zone);
  const spans = ['12T22:00', '12T23:00', '13T09:00']
    .map((time) => Date.parse(`2027-01-${time}Z`))
    .map((from) => ({ from, to: from + HOUR }));
  expect(groupByDay(spans).map(({ items }) => items.length)).toEqual(sizes);
  expect(groupByDay(spans.toReversed()).map(({ items }) => items.length)).toEqual(
    sizes.toReversed()
  );
});
