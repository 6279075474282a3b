import {
  buildTimeline,
  type ConflictQuery,
  type ConflictReport,
  type Meeting,
  type MeetingEdit,
  type MeetingRange,
  type NewMeeting,
  type RangeQuery,
  type Schedule,
  type Slot,
  toMillis,
  toSpan,
} from '@quorate/core';

import { type Change, type Creation, type ProjectView, repeated } from '../../changes';
import type { Context } from '../../context';
import { found, Refusal } from '../../errors';
import type { Repositories } from '../../store/store';
import type { Caller } from '../devices/access';
import { requireCommissions } from '../roster/cache';
import { snapshotStart } from '../snapshots/window';
import { type Draft, draftEdit, draftNew, requireCurrent } from './drafts';
import { cancelAll, saveDrafts, tellCancelled } from './saving';
import { createConflictChecker, loadSchedule, loadWithinLimit } from './schedule';

export async function readRange(data: Repositories, range: RangeQuery): Promise<MeetingRange> {
  const span = { from: toMillis(range.from), to: toMillis(range.to) };
  return {
    meetings: await loadWithinLimit(data.meetings.listOverlapping, [span]),
    earlier: await data.meetings.latestStartEndedBy(span.from),
  };
}

/** As `loadSchedule`, from the meeting cache when `slot` is in the snapshot's window. */
async function loadCachedSchedule(
  { clock, meetingCache }: Context,
  { projectId, stamp }: Caller,
  { data, roster: { seating } }: ProjectView,
  slot: Slot
): Promise<Schedule> {
  const span = toSpan(slot);
  const since = snapshotStart(clock.now());
  if (span.from < since) return loadSchedule(data, seating, [slot]);
  const meetings = await meetingCache.listOverlapping({ projectId, stamp, since }, span);
  return { seating, timeline: buildTimeline(meetings) };
}

export async function checkSlot(
  context: Context,
  caller: Caller,
  view: ProjectView,
  { meetingId, commissionIds, start, end }: ConflictQuery
): Promise<ConflictReport> {
  const editedMeeting = meetingId ? found(await view.data.meetings.get(meetingId)) : undefined;
  requireCommissions(view.roster, commissionIds, editedMeeting?.commissionIds);
  const schedule = await loadCachedSchedule(context, caller, view, { start, end });
  const checkCandidate = createConflictChecker(schedule);
  return checkCandidate({ commissionIds, start, end, replaces: meetingId ? [meetingId] : [] });
}

async function saveOne(change: Change, draft: Draft): Promise<Meeting> {
  await saveDrafts(change, [draft], ([checked]) => ({
    conflicts: checked?.conflicts,
    fingerprint: checked?.fingerprint,
  }));
  return draft.meeting;
}

export async function createMeeting(change: Change, input: NewMeeting): Promise<Creation<Meeting>> {
  const stored = await change.data.meetings.get(input.id);
  if (stored) return repeated(change, stored);
  return { thing: await saveOne(change, draftNew(change, input, null)), isNew: true };
}

export async function editMeeting(
  change: Change,
  id: string,
  input: MeetingEdit
): Promise<Meeting> {
  return saveOne(change, draftEdit(change, await change.data.meetings.get(id), input));
}

export async function cancelMeeting(change: Change, id: string, version: number): Promise<Meeting> {
  const meeting = requireCurrent(await change.data.meetings.get(id), version);
  return found((await cancelAll(change, [meeting]))[0]);
}

export async function deleteMeeting(change: Change, id: string): Promise<void> {
  const meeting = found(await change.data.meetings.get(id));
  if (meeting.createdByMemberId !== change.caller.memberId)
    throw new Refusal('forbidden', { message: 'Only its creator may delete a meeting.' });
  await change.data.meetings.remove(id);
  if (meeting.status === 'scheduled' && toMillis(meeting.end) > change.now)
    await tellCancelled(change, [meeting]);
}
