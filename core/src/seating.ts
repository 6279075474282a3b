import { addTo } from './collections';
import type { Member, Membership } from './model';

/** Who sits where, indexed both ways. Build it once per roster and ask it many times. */
export interface Seating {
  firstNames: ReadonlyMap<string, string>;
  membersOf: ReadonlyMap<string, readonly string[]>;
  commissionsOf: ReadonlyMap<string, readonly string[]>;
}

export function buildSeating(roster: {
  members: readonly Pick<Member, 'id' | 'firstName'>[];
  memberships: readonly Membership[];
}): Seating {
  const firstNames = new Map(roster.members.map(({ id, firstName }) => [id, firstName]));
  const membersOf = new Map<string, string[]>();
  const commissionsOf = new Map<string, string[]>();
  for (const { memberId, commissionId } of roster.memberships) {
    addTo(membersOf, commissionId, memberId);
    addTo(commissionsOf, memberId, commissionId);
  }
  return { firstNames, membersOf, commissionsOf };
}

/** The distinct members who sit on any of the commissions. */
export function attendeesOf(seating: Seating, commissionIds: readonly string[]): Set<string> {
  return new Set(commissionIds.flatMap((id) => seating.membersOf.get(id) ?? []));
}

/** Those of the given people who sit on any of the commissions, each once. */
export function attendeesAmong(
  seating: Seating,
  commissionIds: readonly string[],
  people: ReadonlySet<string>
): string[] {
  return [...attendeesOf(seating, commissionIds)].filter((id) => people.has(id));
}
