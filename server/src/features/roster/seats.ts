import {
  attendeesOf,
  buildSeating,
  buildTimeline,
  type Membership,
  type SeatChanges,
  upcomingClashes,
} from '@quorate/core';

import type { Change } from '../../changes';
import { found, invalid } from '../../errors';
import { meetingNews, type News } from '../notifications/news';
import { notify, wouldHear } from '../notifications/service';

const keyOf = ({ memberId, commissionId }: Membership): string => memberId + commissionId;

/** The seats that are not among `others`, each once. */
export function without(seats: readonly Membership[], others: readonly Membership[]): Membership[] {
  const left = new Map(seats.map((seat) => [keyOf(seat), seat]));
  for (const seat of others) left.delete(keyOf(seat));
  return [...left.values()];
}

/** A conflict is new to someone who, before the new seats, did not attend one of its meetings. */
async function gainedConflicts(
  change: Change,
  added: readonly Membership[],
  kept: readonly Membership[]
): Promise<News[]> {
  const { data, roster, now } = change;
  const listeners = new Set(
    added.map(({ memberId }) => memberId).filter((id) => wouldHear(change, id))
  );
  if (listeners.size === 0) return [];
  const memberships = [...kept, ...added].filter(({ memberId }) => listeners.has(memberId));
  const seating = buildSeating({ members: [], memberships });
  const meetings = await data.meetings.endingAfter(now, [...seating.membersOf.keys()]);

  return upcomingClashes({ seating, timeline: buildTimeline(meetings) }, now).flatMap((clash) =>
    [clash.first, clash.second].flatMap((meeting) => {
      const attended = attendeesOf(roster.seating, meeting.commissionIds);
      const newcomers = clash.memberIds.filter((id) => !attended.has(id));
      return meetingNews('conflict', meeting, newcomers);
    })
  );
}

/** `added` holds only seats that the roster lacks. */
export async function reseat(
  change: Change,
  added: readonly Membership[],
  removed: readonly Membership[] = []
): Promise<void> {
  await change.data.roster.removeSeats(removed);
  await change.data.roster.addSeats(added);
  const kept = without(change.roster.memberships, removed);
  await notify(change, await gainedConflicts(change, added, kept));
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
  await reseat(change, without(add, memberships), remove);
}
