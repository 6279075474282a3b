import {
  buildTimeline,
  type Candidate,
  type Conflict,
  type ConflictReport,
  findConflicts,
  fingerprintOf,
  LIMITS,
  type Schedule,
  type Seating,
  type Slot,
  type Span,
  toSpan,
} from '@quorate/core';

import { requireWithinLimit } from '../../errors';
import type { Repositories } from '../../store/store';

const MEGABYTE = 2 ** 20;
/** JSON length of a meeting summary with an empty title and no commission. */
const SUMMARY_BYTES = 144;
/** JSON length of a quoted UUID and its comma. */
const COMMISSION_ID_BYTES = 39;

/** Calls `listMeetings` for `spans`. Past meetings have no other limit, so the count is checked. */
export async function loadWithinLimit<Row>(
  listMeetings: (spans: readonly Span[], maxCount: number) => Promise<Row[]>,
  spans: readonly Span[]
): Promise<Row[]> {
  const meetings = await listMeetings(spans, LIMITS.meetingsPerRequest + 1);
  requireWithinLimit('meetingsPerRequest', meetings.length);
  return meetings;
}

/** The part of the project's schedule that a conflict check of `slots` needs. */
export async function loadSchedule(
  data: Repositories,
  seating: Seating,
  slots: readonly Slot[]
): Promise<Schedule> {
  const summaries = await loadWithinLimit(
    data.meetings.listOverlappingSummaries,
    slots.map(toSpan)
  );
  return { seating, timeline: buildTimeline(summaries) };
}

function estimateJsonBytes(conflicts: readonly Conflict[]): number {
  let byteCount = 0;
  for (const { meetings } of conflicts)
    for (const { title, commissionIds } of meetings)
      byteCount += SUMMARY_BYTES + title.length + COMMISSION_ID_BYTES * commissionIds.length;
  return byteCount;
}

/**
 * Returns the conflict check for one request. A report repeats each meeting for each member, so the
 * check throws `limit_reached` once its reports total more than `LIMITS.conflictMegabytes`.
 */
export function createConflictChecker(
  schedule: Schedule
): (candidate: Candidate) => ConflictReport {
  let totalBytes = 0;
  return (candidate) => {
    const conflicts = findConflicts(schedule, candidate);
    totalBytes += estimateJsonBytes(conflicts);
    requireWithinLimit('conflictMegabytes', totalBytes / MEGABYTE);
    return { conflicts, fingerprint: fingerprintOf(conflicts) };
  };
}
