import type { Candidate, Schedule } from '../conflicts';
import type { Absence, Slot } from '../model';
import { attendeesAmong, attendeesOf } from '../seating';
import { overlaps, type Span, toSpan } from '../time';
import { type Booking, bookingsDuring } from '../timeline';

/** Time in which some of the invited people are taken. */
export interface Taken extends Span {
  memberIds: readonly string[];
}

export type Engagement = Booking & Taken;

/** The other meetings that a candidate's people have during a span, by start. */
export function engagementsDuring(
  { seating, timeline }: Schedule,
  { commissionIds, replaces }: Candidate,
  span: Span
): Engagement[] {
  const invited = attendeesOf(seating, commissionIds);
  const replaced = new Set(replaces);
  // Weeks of meetings come from a few sets of commissions.
  const shared = new Map<string, string[]>();
  return bookingsDuring(timeline, span).flatMap(({ from, to, meeting }) => {
    const key = meeting.commissionIds.join();
    const memberIds = shared.get(key) ?? attendeesAmong(seating, meeting.commissionIds, invited);
    shared.set(key, memberIds);
    return memberIds.length === 0 || replaced.has(meeting.id)
      ? []
      : { from, to, meeting, memberIds };
  });
}

export function absencesDuring(
  absences: readonly Absence[],
  people: ReadonlySet<string>,
  span: Span
): Taken[] {
  return absences
    .filter(({ memberId }) => people.has(memberId))
    .map((absence) => ({ ...toSpan(absence), memberIds: [absence.memberId] }))
    .filter((absence) => overlaps(absence, span));
}

/** Those of the given people who are unavailable for any part of a slot, each once. */
export function absentDuring(
  absences: readonly Absence[],
  people: ReadonlySet<string>,
  slot: Slot
): string[] {
  const found = absencesDuring(absences, people, toSpan(slot));
  return [...new Set(found.flatMap(({ memberIds }) => memberIds))];
}
