import type { Schedule } from './conflicts';
import { attendeesAmong, attendeesOf } from './seating';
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
  return overlappingPairs(bookingsDuring(timeline, { from: now, to: Infinity }))
    .map(([{ meeting: first }, { meeting: second }]) => ({
      first,
      second,
      memberIds: attendeesAmong(
        seating,
        second.commissionIds,
        attendeesOf(seating, first.commissionIds)
      ),
    }))
    .filter(({ memberIds }) => memberIds.length > 0);
}
