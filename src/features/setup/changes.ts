import { byId, LIMITS, type Membership, type Roster } from '@quorate/core';

import type { RosterChange } from './types';

type Lists = Omit<Roster, 'name'>;

export function seatKey({ memberId, commissionId }: Membership): string {
  return memberId + commissionId;
}

/** What a change is about. Of two changes with one subject, only the later counts. */
export function subjectOf(change: RosterChange): string {
  if (change.kind === 'seat') return seatKey(change.seat);
  return change.kind === 'member' ? change.member.id : change.commission.id;
}

/** The lists as they will be once the changes are saved. A change already in them does nothing. */
export function applyChanges(lists: Lists, changes: readonly RosterChange[]): Lists {
  const members = byId(lists.members);
  const commissions = byId(lists.commissions);
  const seats = new Map(lists.memberships.map((seat) => [seatKey(seat), seat]));
  for (const change of changes) {
    const subject = subjectOf(change);
    if (change.kind === 'member') members.set(subject, members.get(subject) ?? change.member);
    else if (change.kind === 'commission')
      commissions.set(subject, commissions.get(subject) ?? change.commission);
    else if (change.seated) seats.set(subject, change.seat);
    else seats.delete(subject);
  }
  return {
    members: [...members.values()],
    commissions: [...commissions.values()],
    memberships: [...seats.values()].filter(
      ({ memberId, commissionId }) => members.has(memberId) && commissions.has(commissionId)
    ),
  };
}

/** The ticks whose member or commission passes the test. */
export function ticksOn<Change extends RosterChange>(
  changes: readonly Change[],
  passes: (id: string) => boolean
): Change[] {
  return changes.filter(
    (change: RosterChange) =>
      change.kind === 'seat' && (passes(change.seat.memberId) || passes(change.seat.commissionId))
  );
}

/** What goes in the next request: one name, or the ticks up to the next name. */
export function nextBatch<Change extends RosterChange>(waiting: readonly Change[]): Change[] {
  const name = waiting.findIndex(({ kind }) => kind !== 'seat');
  const ticks = name === -1 ? waiting.length : name;
  return waiting.slice(0, Math.min(Math.max(ticks, 1), LIMITS.seatChanges));
}
