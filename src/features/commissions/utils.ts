import { type Meeting, toMillis } from '@quorate/core';

export interface SplitMeetings {
  /** The soonest first, with any that is under way. */
  upcoming: Meeting[];
  /** The latest first. */
  past: Meeting[];
}

/** A commission's part of a list of meetings that is sorted by start. */
export function meetingsOf(
  meetings: readonly Meeting[],
  commissionId: string,
  now: number
): SplitMeetings {
  const own = meetings.filter(({ commissionIds }) => commissionIds.includes(commissionId));
  return {
    upcoming: own.filter(({ end }) => toMillis(end) > now),
    past: own.filter(({ end }) => toMillis(end) <= now).reverse(),
  };
}
