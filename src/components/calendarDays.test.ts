import { expect, test } from 'vitest';

import { weeksAround } from './calendarDays';

test.each([
  [1, '2027-03-01', '2027-04-11'],
  [0, '2027-02-28', '2027-04-10'],
  [6, '2027-02-27', '2027-04-09'],
])('with weeks from weekday %i, March is drawn from %s to %s', (weekday, first, last) => {
  const days = weeksAround('2027-03-31', weekday).flat();
  expect([days[0], days.at(-1), new Set(days).size]).toEqual([first, last, 42]);
});
