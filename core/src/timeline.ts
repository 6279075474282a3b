import { LIMITS } from './limits';
import type { Meeting } from './model';
import { MINUTE, overlaps, type Span } from './time';

/** As much of a meeting as a conflict tells. */
export type MeetingSummary = Pick<Meeting, 'id' | 'title' | 'commissionIds' | 'start' | 'end'>;

export interface Booking<M extends MeetingSummary = MeetingSummary> extends Span {
  meeting: M;
}

/** The meetings that hold people's time, by start. Cancelled ones hold none. */
export type Timeline<M extends MeetingSummary = MeetingSummary> = readonly Booking<M>[];

export const LONGEST_MEETING = LIMITS.meetingMinutes.max * MINUTE;

function compareBookings(a: Booking, b: Booking): number {
  return a.from - b.from || (a.meeting.id < b.meeting.id ? -1 : 1);
}

/** Uses `Date.parse` on the UTC timestamps: `toSpan` would allocate two dayjs objects per meeting. */
export function buildTimeline<M extends MeetingSummary & Pick<Meeting, 'status'>>(
  meetings: readonly M[]
): Timeline<M> {
  return meetings
    .filter((meeting) => meeting.status === 'scheduled')
    .map((meeting) => ({ from: Date.parse(meeting.start), to: Date.parse(meeting.end), meeting }))
    .sort(compareBookings);
}

/** The index of the first item that starts at or after `time`. `timeline` is ordered by start. */
export function findStartIndex(timeline: readonly Span[], time: number): number {
  let [low, high] = [0, timeline.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((timeline[middle]?.from ?? time) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The bookings that overlap a span. No meeting outlasts a day, so the history costs nothing. */
export function bookingsDuring<B extends Span>(timeline: readonly B[], span: Span): B[] {
  return timeline
    .slice(findStartIndex(timeline, span.from - LONGEST_MEETING), findStartIndex(timeline, span.to))
    .filter((booking) => overlaps(booking, span));
}
