import { expect, it } from 'vitest';

import { lengthOf, tidyLine, tidyLines } from './text';

it('tidies a line, and keeps its no-break spaces and markup', () => {
  expect(tidyLine('  Le\u0301a \t Roy\n')).toBe('Léa Roy');
  expect(tidyLine('<b>{{name}}\u202f: $t(x) & co')).toBe('<b>{{name}}\u202f: $t(x) & co');
});

it('keeps the lines of a note', () => {
  expect(tidyLines(' one\r\n\ttwo\rthree\n')).toBe('one\n\ttwo\nthree');
});

it('counts an emoji as one character', () => {
  expect(lengthOf('Léa😀')).toBe(4);
});
