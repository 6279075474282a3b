import { expect, test } from 'vitest';

import { titleLines } from './titleLines';

test('a title breaks between words only, and its last line takes the rest', () => {
  expect(titleLines('Transportation and the arts', 8, 4)).toEqual([
    'Transportation',
    'and the',
    'arts',
  ]);
  expect(titleLines('Site visit: old mill', 6, 2)).toEqual(['Site', 'visit: old mill']);
});
