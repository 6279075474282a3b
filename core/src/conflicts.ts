import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { addTo } from './collections';
import type { Slot } from './model';
import { attendeesAmong, attendeesOf, type Seating } from './seating';
import { toSpan } from './time';
import { bookingsDuring, type MeetingSummary, type Timeline } from './timeline';

/** All that the conflict rules need to know of a project. */
export interface Schedule<M extends MeetingSummary = MeetingSummary> {
  seating: Seating;
  timeline: Timeline<M>;
}

export interface Candidate extends Slot {
  commissionIds: readonly string[];
  /** Stored meetings that the save would move: a meeting does not clash with its old self. */
  replaces?: readonly string[];
}

export interface Conflict {
  memberId: string;
  firstName: string;
  meetings: MeetingSummary[];
}

export interface ConflictReport {
  conflicts: Conflict[];
  fingerprint: string;
}

/** The candidate's attendees who are already booked, by member id, with their meetings by start. */
export function findConflicts({ seating, timeline }: Schedule, candidate: Candidate): Conflict[] {
  const invited = attendeesOf(seating, candidate.commissionIds);
  const booked = new Map<string, MeetingSummary[]>();
  for (const { meeting } of bookingsDuring(timeline, toSpan(candidate))) {
    const { id, title, commissionIds, start, end } = meeting;
    if (candidate.replaces?.includes(id)) continue;
    const summary = { id, title, commissionIds, start, end };
    for (const memberId of attendeesAmong(seating, commissionIds, invited))
      addTo(booked, memberId, summary);
  }
  return [...booked]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([memberId, meetings]) => ({
      memberId,
      firstName: seating.firstNames.get(memberId) ?? '',
      meetings,
    }));
}

/** The fingerprint of an empty list, and what a save without `acknowledged` is taken to have seen. */
export const NO_CONFLICTS = 'none';

/** Names the set of (member, meeting) pairs, whatever their order, titles or times. */
export function fingerprintOf(conflicts: readonly Conflict[]): string {
  const pairs = conflicts.flatMap(({ memberId, meetings }) =>
    meetings.map(({ id }) => memberId + id)
  );
  if (pairs.length === 0) return NO_CONFLICTS;
  return bytesToHex(sha256(utf8ToBytes(pairs.sort().join()))).slice(0, 16);
}

export function checkConflicts(schedule: Schedule, candidate: Candidate): ConflictReport {
  const conflicts = findConflicts(schedule, candidate);
  return { conflicts, fingerprint: fingerprintOf(conflicts) };
}
