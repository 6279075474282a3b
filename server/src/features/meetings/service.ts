import {
  checkConflicts,
  type ConflictQuery,
  type ConflictReport,
  type Meeting,
  type MeetingEdit,
  type MeetingRange,
  type NewMeeting,
  type RangeQuery,
  toMillis,
} from '@quorate/core';

import { type Change, type Creation, repeated } from '../../changes';
import type { Context } from '../../context';
import { found, Refusal } from '../../errors';
import type { Repositories } from '../../store/store';
import type { Caller } from '../devices/access';
import { requireCommissions } from '../roster/cache';
import { type Draft, draftEdit, draftNew, requireCurrent } from './drafts';
import { cancelAll, saveDrafts, scheduleAround, tellCancelled } from './saving';

export async function findMeeting(data: Repositories, id: string): Promise<Meeting | undefined> {
  return (await data.meetings.withIds([id]))[0];
}

export async function readRange(data: Repositories, range: RangeQuery): Promise<MeetingRange> {
  const span = { from: toMillis(range.from), to: toMillis(range.to) };
  return {
    meetings: await data.meetings.during([span]),
    earlier: await data.meetings.latestStartEndedBy(span.from),
  };
}

export async function checkSlot(
  { store, rosterOf }: Context,
  caller: Caller,
  { meetingId, ...candidate }: ConflictQuery
): Promise<ConflictReport> {
  const data = store.of(caller.projectId);
  const roster = await rosterOf(caller, data);
  const mayKeep = meetingId ? [...roster.formerCommissions.keys()] : [];
  requireCommissions(roster, candidate.commissionIds, mayKeep);
  const schedule = await scheduleAround(data, roster.seating, [candidate]);
  return checkConflicts(schedule, { ...candidate, replaces: meetingId ? [meetingId] : [] });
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
