import { expect, it } from 'vitest';

import { nextColour } from './colours';
import { COLOURS } from './model';

it('hands out every colour before any comes again', () => {
  const used = [];
  while (used.length < 16) used.push(nextColour(used));
  expect(new Set(used.slice(0, 8))).toEqual(new Set(COLOURS));
  expect(used.slice(8)).toEqual(used.slice(0, 8));
});

it('reuses the colour that a deletion freed', () => {
  expect(nextColour(COLOURS.filter((colour) => colour !== 'green'))).toBe('green');
});
