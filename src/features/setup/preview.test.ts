import { randomUUID } from 'node:crypto';

import { parseRoster } from '@quorate/core';
import { expect, it } from 'vitest';

import { answersAfterEdit, previewImport, respell } from './preview';

it('counts only what the project lacks', () => {
  const { added, people } = previewImport(
    parseRoster('FINANCE: lea, Marc\nUrbanism: lea'),
    {
      members: [{ id: 'lea', firstName: 'Léa', claimed: true }],
      commissions: [{ id: 'finance', name: 'Finance', colour: 'blue' }],
      isSeated: ({ memberId, commissionId }) => memberId === 'lea' && commissionId === 'finance',
    },
    randomUUID
  );
  expect(added).toEqual({ members: 1, commissions: 1, seats: 2 });
  expect(people.map(({ isNew }) => isNew)).toEqual([false, true]);
});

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
