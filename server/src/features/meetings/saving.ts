import {
  attendeesOf,
  buildTimeline,
  checkConflicts,
  type Conflict,
  type ErrorDetails,
  findConflicts,
  LIMITS,
  type Meeting,
  NO_CONFLICTS,
  type Schedule,
  type Seating,
  type Slot,
  toMillis,
  toSpan,
} from '@quorate/core';

import type { Change } from '../../changes';
import { Refusal, requireWithin } from '../../errors';
import type { Repositories } from '../../store/store';
import { meetingNews, type News } from '../notifications/news';
import { notify } from '../notifications/service';
import { snapshotStart } from '../snapshots/window';
import { type Draft, revised } from './drafts';

type Checked = NonNullable<ErrorDetails['occurrences']>;

/** As much of the project's schedule as it takes to judge these slots. */
export async function scheduleAround(
  data: Repositories,
  seating: Seating,
  slots: readonly Slot[]
): Promise<Schedule> {
  return { seating, timeline: buildTimeline(await data.meetings.during(slots.map(toSpan))) };
}

async function requireRoom(change: Change, drafts: readonly Draft[]): Promise<void> {
  const since = snapshotStart(change.now);
  const counts = (slot?: Slot): boolean => slot !== undefined && toMillis(slot.end) > since;
  const entering = drafts.filter(({ meeting, before }) => counts(meeting) && !counts(before));
  if (entering.length > change.meetingRoom) {
    const present = await change.data.meetings.countEndingAfter(since);
    requireWithin('snapshotMeetings', present + entering.length);
    change.meetingRoom = LIMITS.snapshotMeetings - present;
  }
  change.meetingRoom -= entering.length;
}

/** The time and the commissions: all that attendees are told about when it changes. */
function arrangementOf({ start, end, commissionIds }: Meeting): string {
  return [start, end, ...[...commissionIds].sort()].join();
}

function newsOf(schedule: Schedule, { meeting, before }: Draft, conflicts: Conflict[]): News[] {
  if (before && arrangementOf(before) === arrangementOf(meeting)) return [];
  const earlier = before ? findConflicts(schedule, { ...before, replaces: [before.id] }) : [];
  const known = new Set(
    earlier.flatMap(({ memberId, meetings }) => meetings.map(({ id }) => memberId + id))
  );
  const caught = conflicts
    .filter(({ memberId, meetings }) => meetings.some(({ id }) => !known.has(memberId + id)))
    .map(({ memberId }) => memberId);
  const commissionIds = [...meeting.commissionIds, ...(before?.commissionIds ?? [])];
  const concerned = attendeesOf(schedule.seating, commissionIds);
  return [
    ...meetingNews(before ? 'meeting_changed' : 'meeting_new', meeting, concerned),
    ...meetingNews('conflict', meeting, caught),
  ];
}

/**
 * Saves all of the drafts, provided that each has exactly the conflicts that the user saw.
 * Otherwise it saves none, and `explain` words the present conflicts for the refusal.
 */
export async function saveDrafts(
  change: Change,
  drafts: readonly Draft[],
  explain: (checked: Checked) => ErrorDetails
): Promise<void> {
  await requireRoom(change, drafts);
  const meetings = drafts.map(({ meeting }) => meeting);
  const replaced = drafts.flatMap(({ before }) => before ?? []);
  const replaces = replaced.map(({ id }) => id);
  const { data, roster } = change;
  const schedule = await scheduleAround(data, roster.seating, [...meetings, ...replaced]);
  const checks = drafts.map((draft) => ({
    ...draft,
    report: checkConflicts(schedule, { ...draft.meeting, replaces }),
  }));

  if (checks.some((check) => check.report.fingerprint !== (check.acknowledged || NO_CONFLICTS)))
    throw new Refusal(
      'conflicts_changed',
      explain(
        checks.map(({ meeting: { id, start, end }, report }) => ({ id, start, end, ...report }))
      )
    );

  await data.meetings.save(meetings);
  await notify(
    change,
    checks.flatMap((check) => newsOf(schedule, check, check.report.conflicts))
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
