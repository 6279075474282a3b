import {
  type Booking,
  buildSeating,
  buildTimeline,
  type Membership,
  overlaps,
  type Seating,
  type Timeline,
} from '@quorate/core';

import type { Change } from '../../changes';
import type { News } from '../notifications/news';
import { wouldHear } from '../notifications/service';

function filterAttended(timeline: Timeline, seating: Seating, memberId: string): Booking[] {
  const commissionIds = new Set(seating.commissionsOf.get(memberId));
  return timeline.filter(({ meeting }) =>
    meeting.commissionIds.some((id) => commissionIds.has(id))
  );
}

/** The bookings that overlap any other, by start. Linear, whereas listing the pairs is quadratic. */
function filterOverlapping(timeline: Timeline): Booking[] {
  const overlapping = new Set<Booking>();
  let lastEnding: Booking | undefined;
  for (const booking of timeline) {
    if (lastEnding && overlaps(lastEnding, booking)) overlapping.add(lastEnding).add(booking);
    if (!lastEnding || booking.to > lastEnding.to) lastEnding = booking;
  }
  return [...overlapping];
}

/**
 * One conflict notification for each member whom `addedSeats` make an attendee of a meeting that
 * overlaps another of theirs. It refers to the first such meeting and counts all of them.
 */
export async function findGainedConflicts(
  change: Change,
  addedSeats: readonly Membership[],
  keptSeats: readonly Membership[]
): Promise<News[]> {
  const { data, roster, now } = change;
  const recipientIds = new Set(
    addedSeats.map(({ memberId }) => memberId).filter((id) => wouldHear(change, id))
  );
  if (recipientIds.size === 0) return [];
  const memberships = [...keptSeats, ...addedSeats].filter(({ memberId }) =>
    recipientIds.has(memberId)
  );
  const newSeating = buildSeating({ members: [], memberships });
  const meetings = await data.meetings.listEndingAfter(now, [...newSeating.membersOf.keys()]);
  const timeline = buildTimeline(meetings);

  return [...recipientIds].flatMap((memberId): News[] => {
    const attendedBefore = new Set(filterAttended(timeline, roster.seating, memberId));
    const conflicting = filterOverlapping(filterAttended(timeline, newSeating, memberId));
    const gained = conflicting.filter((booking) => !attendedBefore.has(booking));
    if (!gained[0]) return [];
    const { id: refId, title, start: at } = gained[0].meeting;
    return [{ memberId, type: 'conflict', refId, title, at, count: gained.length }];
  });
}
