import {
  type ConflictQuery,
  type ConflictReport,
  type Meeting,
  type MeetingEdit,
  type MeetingRange,
  type NewMeeting,
  type RangeQuery,
  toMillis,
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

export async function findMeeting(data: Repositories, id: string): Promise<Meeting | undefined> {
  return (await data.meetings.listByIds([id]))[0];
}

export async function readRange(data: Repositories, range: RangeQuery): Promise<MeetingRange> {
  const span = { from: toMillis(range.from), to: toMillis(range.to) };
  return {
    meetings: await loadWithinLimit(data.meetings.listOverlapping, [span]),
    earlier: await data.meetings.latestStartEndedBy(span.from),
  };
}

export async function checkSlot(
  { clock, timelines }: Context,
  { projectId, stamp }: Caller,
  { data, roster }: ProjectView,
  { meetingId, ...candidate }: ConflictQuery
): Promise<ConflictReport> {
  const editedMeeting = meetingId ? found(await findMeeting(data, meetingId)) : undefined;
  requireCommissions(roster, candidate.commissionIds, editedMeeting?.commissionIds);
  const since = snapshotStart(clock.now());
  const { seating } = roster;
  const schedule =
    toMillis(candidate.start) >= since
      ? { seating, timeline: await timelines.getTimeline(projectId, stamp, since) }
      : await loadSchedule(data, seating, [candidate]);
  const checkCandidate = createConflictChecker(schedule);
  return checkCandidate({ ...candidate, replaces: meetingId ? [meetingId] : [] });
}

async function saveOne(change: Change, draft: Draft): Promise<Meeting> {
  await saveDrafts(change, [draft], ([checked]) => ({
    conflicts: checked?.conflicts,
    fingerprint: checked?.fingerprint,
  }));
  return draft.meeting;
}

export async function createMeeting(change: Change, input: NewMeeting): Promise<Creation<Meeting>> {
  const stored = await findMeeting(change.data, input.id);
  if (stored) return repeated(change, stored);
  return { thing: await saveOne(change, draftNew(change, input, null)), isNew: true };
}

export async function editMeeting(
  change: Change,
  id: string,
  input: MeetingEdit
): Promise<Meeting> {
  return saveOne(change, draftEdit(change, await findMeeting(change.data, id), input));
}

export async function cancelMeeting(change: Change, id: string, version: number): Promise<Meeting> {
  const meeting = requireCurrent(await findMeeting(change.data, id), version);
  return found((await cancelAll(change, [meeting]))[0]);
}

export async function deleteMeeting(change: Change, id: string): Promise<void> {
  const meeting = found(await findMeeting(change.data, id));
  if (meeting.createdByMemberId !== change.caller.memberId)
    throw new Refusal('forbidden', { message: 'Only its creator may delete a meeting.' });
  await change.data.meetings.remove(id);
  if (meeting.status === 'scheduled' && toMillis(meeting.end) > change.now)
    await tellCancelled(change, [meeting]);
}
