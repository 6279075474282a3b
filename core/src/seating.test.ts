import { expect, it } from 'vitest';

import { attendeesAmong, attendeesOf, buildSeating } from './seating';

const seating = buildSeating({
  members: ['lea', 'marc', 'hugo'].map((id) => ({ id, firstName: id })),
  memberships: [
    { memberId: 'lea', commissionId: 'finance' },
    { memberId: 'marc', commissionId: 'finance' },
    { memberId: 'marc', commissionId: 'urbanism' },
  ],
});

it('indexes seats both ways', () => {
  expect(seating.membersOf.get('finance')).toEqual(['lea', 'marc']);
  expect(seating.commissionsOf.get('marc')).toEqual(['finance', 'urbanism']);
});

it('invites someone on both commissions of a joint meeting once', () => {
  expect([...attendeesOf(seating, ['finance', 'urbanism', 'empty'])]).toEqual(['lea', 'marc']);
  expect(attendeesAmong(seating, ['finance', 'urbanism'], new Set(['marc', 'hugo']))).toEqual([
    'marc',
  ]);
});
