import { randomUUID } from 'node:crypto';

import { parseRoster } from '@quorate/core';
import { expect, it } from 'vitest';

import { previewImport } from './preview';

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
