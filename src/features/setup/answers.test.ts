import { parseRoster } from '@quorate/core';
import { expect, it } from 'vitest';

import { answersAfterEdit, respell } from './answers';

it('respells every spelling that was merged into a name', () => {
  const text = 'Finance: Mrac\nUrbanism: Marc';
  const merged = parseRoster(
    text,
    {},
    respell(parseRoster(text), { role: 'member', name: 'Mrac' }, 'Marc')
  );
  const answers = respell(merged, { role: 'member', name: 'Marc' }, 'Marc D.');
  expect(parseRoster(text, {}, answers).members).toEqual([
    { firstName: 'Marc D.', commissions: ['Finance', 'Urbanism'] },
  ]);
});

it.each([
  ['Marc: Finance', 'Marc: Finance, Sports', true],
  ['Marc: Finance', 'Marco: Finance', true],
  ['Marc: Finance\nLéa: Sports', 'Hugo: Roads\nMarc: Finance\nLéa: Sports', true],
  ['Marc: Finance', 'Sports: Léa', false],
  ['Name;Commission\nMarc;Finance', 'Name;Commission\nLéa;Sports\nHugo;Roads\nInès;Youth', false],
  ['Marc: Finance', '', false],
])('from %j to %j, keeps the answers about names: %s', (before, after, keeps) => {
  expect(answersAfterEdit({ swapped: true, kept: [1] }, before, after)).toEqual(
    keeps ? { swapped: true } : {}
  );
});
