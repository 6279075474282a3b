import type { Conflict } from '../conflicts';
import { toMillis } from '../time';
import type { MeetingSummary } from '../timeline';

/** A clashing meeting and the invited people whom it holds. */
export interface ConflictGroup {
  meeting: MeetingSummary;
  /** First names by member id. */
  people: Map<string, string>;
}

/** Conflicts by meeting, in order of start. A series may bring the same pair twice; it counts once. */
export function groupByMeeting(conflicts: readonly Conflict[]): ConflictGroup[] {
  const groups = new Map<string, ConflictGroup>();
  for (const { memberId, firstName, meetings } of conflicts)
    for (const meeting of meetings) {
      const group = groups.get(meeting.id) ?? { meeting, people: new Map<string, string>() };
      group.people.set(memberId, firstName);
      groups.set(meeting.id, group);
    }
  return [...groups.values()].sort((a, b) => toMillis(a.meeting.start) - toMillis(b.meeting.start));
}

/** Parts the (member, meeting) pairs that a user has been shown from those that came since. */
export function splitBySeen(
  conflicts: readonly Conflict[],
  seen: readonly Conflict[]
): { known: Conflict[]; fresh: Conflict[] } {
  const pairs = new Set(
    seen.flatMap(({ memberId, meetings }) => meetings.map(({ id }) => memberId + id))
  );
  const part = (wasSeen: boolean): Conflict[] =>
    conflicts.flatMap((conflict) => {
      const meetings = conflict.meetings.filter(
        ({ id }) => pairs.has(conflict.memberId + id) === wasSeen
      );
      return meetings.length > 0 ? { ...conflict, meetings } : [];
    });
  return { known: part(true), fresh: part(false) };
}
