import { describe, expect, it } from 'vitest';

import { formatCountdown, listNames, withTicks } from './utils';

describe('listNames', () => {
  it("sorts for the reader, names the seats, and does not grey the device's own name", () => {
    const roster = {
      name: 'Town Council',
      members: ['Zoé', 'Élodie', 'Fabien'].map((id) => ({ id, firstName: id, claimed: true })),
      commissions: [{ id: 'f', name: 'Finance', colour: 'blue' as const }],
      memberships: [{ memberId: 'Zoé', commissionId: 'f' }],
    };
    expect(listNames(roster, 'Fabien', 'fr')).toMatchObject([
      { firstName: 'Élodie', claimed: true, commissionNames: [] },
      { firstName: 'Fabien', claimed: false, commissionNames: [] },
      { firstName: 'Zoé', claimed: true, commissionNames: ['Finance'] },
    ]);
  });
});

describe('withTicks', () => {
  it('notes the boxes that changed, and keeps the earlier ones', () => {
    expect(withTicks({ a: false }, ['b', 'c'], ['c', 'd'])).toEqual({
      a: false,
      b: false,
      d: true,
    });
  });
});

describe('formatCountdown', () => {
  it('shows minutes and seconds', () => {
    expect([600, 545, 1].map(formatCountdown)).toEqual(['10:00', '9:05', '0:01']);
  });
});
