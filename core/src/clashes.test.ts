import { expect, it } from 'vitest';

import { overlappingPairs } from './clashes';

it('pairs a long span with each short one inside it', () => {
  const [long, early, late] = [
    { from: 0, to: 9 },
    { from: 1, to: 2 },
    { from: 2, to: 3 },
  ];
  expect(overlappingPairs([long, early, late])).toEqual([
    [long, early],
    [long, late],
  ]);
});
