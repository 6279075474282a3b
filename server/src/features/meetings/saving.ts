import {
  attendeesOf,
  byId,
  type Conflict,
  type ErrorDetails,
  findConflicts,
  LIMITS,
  type Meeting,
  NO_CONFLICTS,
  type Schedule,
  type Slot,
  toMillis,
} from '@quorate/core';

import type { Change } from '../../changes';
import { Refusal, requireWithinLimit } from '../../errors';
import { meetingNews, type News } from '../notifications/news';
import { notify } from '../notifications/service';
import { snapshotStart } from '../snapshots/window';
import { type Draft, revised } from './drafts';
import { createConflictChecker, loadSchedule } from './schedule';

type Checked = NonNullable<ErrorDetails['occurrences']>;

/** Throws `limit_reached` if `drafts` would put more meetings in the snapshot than it may hold. */
async function reserveSnapshotCapacity(change: Change, drafts: readonly Draft[]): Promise<void> {
  const since = snapshotStart(change.now);
  const isInSnapshot = (slot?: Slot): boolean => slot !== undefined && toMillis(slot.end) > since;
  const addedCount = drafts.filter(
    ({ meeting, before }) => isInSnapshot(meeting) && !isInSnapshot(before)
  ).length;
  if (addedCount > change.freeMeetingCapacity) {
    const storedCount = await change.data.meetings.countEndingAfter(since);
    requireWithinLimit('snapshotMeetings', storedCount + addedCount);
    change.freeMeetingCapacity = LIMITS.snapshotMeetings - storedCount;
  }
  change.freeMeetingCapacity -= addedCount;
}

/** The time and the commissions: all that attendees are told about when it changes. */
function arrangementOf({ start, end, commissionIds }: Meeting): string {
  return [start, end, ...[...commissionIds].sort()].join();
}

/** The members with a meeting in `conflicts` that they do not have in `previousConflicts`. */
function findNewlyConflicted(conflicts: Conflict[], previousConflicts: Conflict[]): string[] {
  const previousByMember = new Map(
    previousConflicts.map(({ memberId, meetings }) => [memberId, meetings])
  );
  return conflicts
    .filter(({ memberId, meetings }) => {
      const previousMeetings = byId(previousByMember.get(memberId) ?? []);
      return meetings.some(({ id }) => !previousMeetings.has(id));
    })
    .map(({ memberId }) => memberId);
}

function buildNews(schedule: Schedule, { meeting, before }: Draft, conflicts: Conflict[]): News[] {
  if (before && arrangementOf(before) === arrangementOf(meeting)) return [];
  const previousConflicts = before
    ? findConflicts(schedule, { replaces: [before.id], ...before })
    : [];
  const commissionIds = [...meeting.commissionIds, ...(before?.commissionIds ?? [])];
  const attendeeIds = attendeesOf(schedule.seating, commissionIds);
  return [
    ...meetingNews(before ? 'meeting_changed' : 'meeting_new', meeting, attendeeIds),
    ...meetingNews('conflict', meeting, findNewlyConflicted(conflicts, previousConflicts)),
  ];
}

/**
 * Saves all of `drafts` if each has exactly the conflicts that it acknowledges. Otherwise saves none
 * and throws `conflicts_changed`, with the details that `toErrorDetails` makes of the current ones.
 */
export async function saveDrafts(
  change: Change,
  drafts: readonly Draft[],
  toErrorDetails: (checked: Checked) => ErrorDetails
): Promise<void> {
  await reserveSnapshotCapacity(change, drafts);
  const meetings = drafts.map(({ meeting }) => meeting);
  const replaced = drafts.flatMap(({ before }) => before ?? []);
  const replaces = replaced.map(({ id }) => id);
  const { data, roster } = change;
  const schedule = await loadSchedule(data, roster.seating, [...meetings, ...replaced]);
  const checkCandidate = createConflictChecker(schedule);
  const checks = drafts.map((draft) => ({
    report: checkCandidate({ replaces, ...draft.meeting }),
    ...draft,
  }));

  if (checks.some((check) => check.report.fingerprint !== (check.acknowledged || NO_CONFLICTS)))
    throw new Refusal(
      'conflicts_changed',
      toErrorDetails(
        checks.map(({ meeting: { id, start, end }, report }) => ({ id, start, end, ...report }))
      )
    );

  await data.meetings.save(meetings);
  await notify(
    change,
    checks.flatMap((check) => buildNews(schedule, check, check.report.conflicts))
  );
}

export function tellCancelled(change: Change, meetings: readonly Meeting[]): Promise<void> {
  const { seating } = change.roster;
  return notify(
    change,
    meetings.flatMap((meeting) =>
      meetingNews('meeting_cancelled', meeting, attendeesOf(seating, meeting.commissionIds))
    )
  );
}

export async function cancelAll(change: Change, meetings: readonly Meeting[]): Promise<Meeting[]> {
  const cancelled = meetings.map((one) => revised(one, { status: 'cancelled' }, change.now));
  await change.data.meetings.save(cancelled);
  await tellCancelled(change, cancelled);
  return cancelled;
}
