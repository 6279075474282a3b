import { expect, it } from 'vitest';

import { isPollClosed, mayClosePoll, pollAudience, pollWinners, votersFor } from './polls';
import { buildSeating } from './seating';

const seating = buildSeating({
  members: ['lea', 'marc'].map((id) => ({ id, firstName: id })),
  memberships: [{ memberId: 'marc', commissionId: 'finance' }],
});

it('closes by its status, or on the stroke of its closing time', () => {
  const closesAt = '2027-07-01T10:00:00Z';
  expect(isPollClosed({ status: 'open', closesAt }, Date.parse(closesAt) - 1)).toBe(false);
  expect(isPollClosed({ status: 'open', closesAt }, Date.parse(closesAt))).toBe(true);
  expect(isPollClosed({ status: 'open', closesAt: null }, Infinity)).toBe(false);
  expect(isPollClosed({ status: 'closed', closesAt }, 0)).toBe(true);
});

it('asks everyone, or the chosen commissions', () => {
  const commissionIds = ['finance'];
  expect([...pollAudience(seating, { targetAll: true, commissionIds })]).toEqual(['lea', 'marc']);
  expect([...pollAudience(seating, { targetAll: false, commissionIds })]).toEqual(['marc']);
});

it('is closed by its author, or by anyone once the author is deleted', () => {
  expect(mayClosePoll(seating, { authorMemberId: 'lea' }, 'lea')).toBe(true);
  expect(mayClosePoll(seating, { authorMemberId: 'lea' }, 'marc')).toBe(false);
  expect(mayClosePoll(seating, { authorMemberId: 'gone' }, 'marc')).toBe(true);
});

it.each([
  ['bab', 'b'],
  ['ca', 'ac'],
  ['', ''],
])('with the votes %j is won by %j', (choices, winners) => {
  const options = [...'abc'].map((id) => ({ id }));
  const votes = [...choices].map((optionId, at) => ({ optionId, memberId: `m${at}` }));
  expect(pollWinners({ options, votes }).map(({ id }) => id)).toEqual([...winners]);
});

it("names an option's voters", () => {
  const votes = [
    { optionId: 'a', memberId: 'lea' },
    { optionId: 'b', memberId: 'marc' },
  ];
  expect(votersFor({ votes }, 'b')).toEqual(['marc']);
});
