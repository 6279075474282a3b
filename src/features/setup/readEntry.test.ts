import { expect, it } from 'vitest';

import { isEnter, readEntry } from './readEntry';

it.each([
  ['member', '  ', 'empty'],
  ['member', 'Marie Claire', 'name'],
  ['member', 'Jean-Luc D.', 'name'],
  ['member', 'Léa, Marc, Inès', 'list'],
  ['member', 'Léa et Marc', 'list'],
  ['member', 'Marc, Marc', 'list'],
  ['member', 'Finance: Léa', 'list'],
  ['commission', 'Parks and Roads', 'name'],
  ['commission', 'Parks, Roads and Water', 'unclear'],
  ['commission', 'Finance; Urbanism', 'list'],
] as const)('reads the %s entry "%s" as %s', (role, text, reading) => {
  expect(readEntry(role, text)).toBe(reading);
});

it.each([
  ['Marc', 'Marc\n', true],
  ['Marc', 'Ma\nrc', true],
  ['Marc', '\n', true],
  ['Marc', 'Marco', false],
  ['', 'Marc\n', false],
  ['Marc', 'Marc\nMarc', false],
])('tells Enter from a paste, from %j to %j', (before, after, expected) => {
  expect(isEnter(before, after)).toBe(expected);
});
