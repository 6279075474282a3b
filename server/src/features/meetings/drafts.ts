import {
  type Meeting,
  type MeetingInput,
  tidyLine,
  tidyLines,
  toInstant,
  toSlot,
  toSpan,
} from '@quorate/core';

import type { Change } from '../../changes';
import { found, Refusal } from '../../errors';
import { memberOf } from '../devices/access';
import { requireCommissions } from '../roster/cache';

/** A meeting as a save would leave it. */
export interface Draft {
  meeting: Meeting;
  /** What it replaces, when it is an edit. */
  before?: Meeting;
  /** The fingerprint of the conflicts that the user saw. */
  acknowledged?: string | null;
}

type Content = Pick<Meeting, Exclude<keyof MeetingInput, 'acknowledged'>>;

function contentOf(input: MeetingInput): Content {
  return {
    title: tidyLine(input.title),
    commissionIds: input.commissionIds,
    ...toSlot(toSpan(input)),
    timezone: input.timezone,
    location: tidyLine(input.location ?? '') || null,
    notes: tidyLines(input.notes ?? '') || null,
  };
}

export function revised(meeting: Meeting, patch: Partial<Meeting>, now: number): Meeting {
  return { ...meeting, ...patch, updatedAt: toInstant(now), version: meeting.version + 1 };
}

export function requireScheduled(meeting: Meeting): Meeting {
  if (meeting.status === 'cancelled') throw new Refusal('meeting_cancelled');
  return meeting;
}

/** The stored meeting, if it is the version that the caller saw and can still be changed. */
export function requireCurrent(stored: Meeting | undefined, version: number): Meeting {
  const meeting = found(stored);
  if (meeting.version !== version) throw new Refusal('stale_version', { meeting });
  return requireScheduled(meeting);
}

export function draftNew(
  { roster, caller, now }: Change,
  input: MeetingInput & { id: string },
  seriesId: string | null
): Draft {
  requireCommissions(roster, input.commissionIds);
  const meeting: Meeting = {
    id: input.id,
    ...contentOf(input),
    status: 'scheduled',
    seriesId,
    createdByMemberId: memberOf(caller),
    updatedAt: toInstant(now),
    version: 1,
  };
  return { meeting, acknowledged: input.acknowledged };
}

export function draftEdit(
  { roster, now }: Change,
  stored: Meeting | undefined,
  input: MeetingInput & { version: number }
): Draft {
  const before = requireCurrent(stored, input.version);
  requireCommissions(roster, input.commissionIds, before.commissionIds);
  const meeting = revised(before, contentOf(input), now);
  return { meeting, before, acknowledged: input.acknowledged };
}
