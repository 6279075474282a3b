import { type Meeting, type Slot, toMillis } from '@quorate/core';

import { failedWith } from '@/services/api/ApiError';

import type { Details } from './types';

export function sameSlot(a: Slot, b: Slot): boolean {
  return toMillis(a.start) === toMillis(b.start) && toMillis(a.end) === toMillis(b.end);
}

/** Those of the details that differ from what they were. */
export function changedDetails(before: Details, details: Details): Partial<Details> {
  const { title, commissionIds, timezone, location, notes } = details;
  const sameCommissions =
    [...commissionIds].sort().join() === [...before.commissionIds].sort().join();
  return {
    ...(title !== before.title && { title }),
    ...(!sameCommissions && { commissionIds }),
    ...(timezone !== before.timezone && { timezone }),
    ...(location !== before.location && { location }),
    ...(notes !== before.notes && { notes }),
  };
}

/**
 * The scheduled dates of a meeting's series that come after it in the snapshot. A meeting too old
 * to be there has none, since the dates between it and the snapshot are unknown.
 */
export function followingDates(meetings: readonly Meeting[], meeting: Meeting): Meeting[] {
  const position = meetings.findIndex(({ id }) => id === meeting.id);
  if (!meeting.seriesId || position < 0) return [];
  return meetings
    .slice(position + 1)
    .filter(({ seriesId, status }) => seriesId === meeting.seriesId && status === 'scheduled');
}

/** A call's answer, or null when the id that it was given names no meeting. */
export function unlessGone<T>(call: Promise<T>): Promise<T | null> {
  return call.catch((error: unknown) => {
    if (failedWith(error, 'not_found', 'invalid')) return null;
    throw error;
  });
}
