import type { Council } from '../../server/client';

/** Each commission's members as the server has them, in alphabetical order. */
export async function storedSeats(council: Council): Promise<Record<string, string[]>> {
  const { members, commissions, memberships } = await council.creator.snapshot();
  const names = new Map(members.map(({ id, firstName }) => [id, firstName]));
  return Object.fromEntries(
    commissions.map(({ id, name }) => [
      name,
      memberships
        .flatMap((seat) => (seat.commissionId === id ? names.get(seat.memberId)! : []))
        .sort(),
    ])
  );
}

export async function storedNames(council: Council): Promise<string[]> {
  return (await council.creator.snapshot()).members.map(({ firstName }) => firstName).sort();
}
