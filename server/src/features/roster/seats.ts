import type { Membership, SeatChanges } from '@quorate/core';

import type { Change } from '../../changes';
import { found, invalid } from '../../errors';
import { notify } from '../notifications/service';
import { findGainedConflicts } from './seatConflicts';

const keyOf = ({ memberId, commissionId }: Membership): string => memberId + commissionId;

/** The seats that are not among `others`, each once. */
export function without(seats: readonly Membership[], others: readonly Membership[]): Membership[] {
  const left = new Map(seats.map((seat) => [keyOf(seat), seat]));
  for (const seat of others) left.delete(keyOf(seat));
  return [...left.values()];
}

/** `added` holds only seats that the roster lacks. */
export async function applySeatChanges(
  change: Change,
  added: readonly Membership[],
  removed: readonly Membership[] = []
): Promise<void> {
  await change.data.roster.removeSeats(removed);
  await change.data.roster.addSeats(added);
  const kept = without(change.roster.memberships, removed);
  await notify(change, await findGainedConflicts(change, added, kept));
}

export async function changeSeats(
  change: Change,
  { add = [], remove = [] }: SeatChanges
): Promise<void> {
  const { members, commissions, memberships } = change.roster;
  for (const { memberId, commissionId } of [...add, ...remove]) {
    found(members.get(memberId));
    found(commissions.get(commissionId));
  }
  const removed = new Set(remove.map(keyOf));
  if (add.some((seat) => removed.has(keyOf(seat))))
    throw invalid('remove', 'A seat cannot be both added and removed.');
  await applySeatChanges(change, without(add, memberships), remove);
}
