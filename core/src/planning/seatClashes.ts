import { type Clash, overlappingPairs } from '../clashes';
import type { Schedule } from '../conflicts';
import type { Membership } from '../model';
import { attendeesOf, buildSeating, type Seating } from '../seating';
import { bookingsDuring, type MeetingSummary } from '../timeline';

/** What a person has just ticked and unticked. The schedule may hold these changes already, or not. */
export interface SeatEdit {
  taken: readonly Membership[];
  dropped?: readonly Membership[];
}

const seated = (memberships: readonly Membership[]): Seating =>
  buildSeating({ members: [], memberships });

/** The upcoming clashes that people have with their new seats and would not have without them. */
export function clashesFromSeats<M extends MeetingSummary>(
  { seating, timeline }: Schedule<M>,
  { taken, dropped = [] }: SeatEdit,
  now: number
): Clash<M>[] {
  if (taken.length === 0) return [];
  const changed = seated([...taken, ...dropped]).commissionsOf;
  const kept = [...changed].flatMap(([memberId, changedIds]) =>
    (seating.commissionsOf.get(memberId) ?? [])
      .filter((commissionId) => !changedIds.includes(commissionId))
      .map((commissionId) => ({ memberId, commissionId }))
  );
  const [before, after] = [seated(kept), seated([...kept, ...taken])];

  const attended = bookingsDuring(timeline, { from: now, to: Infinity })
    .filter(({ meeting }) => meeting.commissionIds.some((id) => after.membersOf.has(id)))
    .map((booking) => ({
      ...booking,
      formerly: attendeesOf(before, booking.meeting.commissionIds),
      people: attendeesOf(after, booking.meeting.commissionIds),
    }));

  return overlappingPairs(attended).flatMap(([first, second]) => {
    const memberIds = [...first.people].filter(
      (id) => second.people.has(id) && !(first.formerly.has(id) && second.formerly.has(id))
    );
    return memberIds.length > 0 ? { first: first.meeting, second: second.meeting, memberIds } : [];
  });
}
