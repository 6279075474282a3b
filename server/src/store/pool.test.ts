import { expect, test } from 'vitest';

import { parseUtcTimestamp } from './pool';

test.each([
  ['2027-03-02 17:00:00+00', '2027-03-02T17:00:00.000Z'],
  ['2027-03-02 17:00:00.5+00', '2027-03-02T17:00:00.500Z'],
  ['2027-03-02 17:00:00.025+00', '2027-03-02T17:00:00.025Z'],
  ['2027-03-02 17:00:00.123999+00', '2027-03-02T17:00:00.123Z'],
])('parseUtcTimestamp converts %s to %s', (text, expected) => {
  expect(parseUtcTimestamp(text)).toBe(expected);
});
