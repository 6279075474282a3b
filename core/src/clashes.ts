import type { Schedule } from './conflicts';
import { attendeesOf } from './seating';
import { overlaps, type Span } from './time';
import { bookingsDuring, type MeetingSummary } from './timeline';

/** Two stored meetings that overlap, and the people expected at both. */
export interface Clash<M extends MeetingSummary = MeetingSummary> {
  first: M;
  second: M;
  memberIds: string[];
}

/** Every overlapping pair in a list that is sorted by start, the earlier of each first. */
export function overlappingPairs<T extends Span>(sorted: readonly T[]): [T, T][] {
  const pairs: [T, T][] = [];
  let open: T[] = [];
  for (const span of sorted) {
    open = open.filter((earlier) => overlaps(earlier, span));
    for (const earlier of open) pairs.push([earlier, span]);
    open.push(span);
  }
  return pairs;
}

/** The clashes between meetings that have not ended by `now`, in the order in which they begin. */
export function upcomingClashes<M extends MeetingSummary>(
  { seating, timeline }: Schedule<M>,
  now: number
): Clash<M>[] {
  // A year of meetings comes from a few sets of commissions.
  const attendees = new Map<string, Set<string>>();
  const upcoming = bookingsDuring(timeline, { from: now, to: Infinity }).map(
    ({ from, to, meeting }) => {
      const key = meeting.commissionIds.join();
      const people = attendees.get(key) ?? attendeesOf(seating, meeting.commissionIds);
      attendees.set(key, people);
      return { from, to, meeting, people };
    }
  );
  return overlappingPairs(upcoming).flatMap(([first, second]) => {
    const memberIds = [...second.people].filter((id) => first.people.has(id));
    return memberIds.length > 0 ? { first: first.meeting, second: second.meeting, memberIds } : [];
  });
}
