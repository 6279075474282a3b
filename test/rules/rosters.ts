import { expect } from 'vitest';

import { parseRoster } from '../../core/src/roster/parseRoster';

/** The commissions of each member in the sample roster that the reader's tests write in many ways. */
export const SAMPLE_MEMBERSHIPS = {
  Léa: ['Finance'],
  Marc: ['Finance', 'Urbanism'],
  Inès: ['Urbanism'],
};

/** Returns each member's commissions, and fails if `text` raises a problem. */
export function parseMemberships(text, answers = {}, known = {}) {
  const { members, problems } = parseRoster(text, known, answers);
  expect(problems).toEqual([]);
  return Object.fromEntries(members.map(({ firstName, commissions }) => [firstName, commissions]));
}
