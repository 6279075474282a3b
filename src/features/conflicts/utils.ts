import type { Candidate, ConflictGroup, MeetingSummary, Slot, Suggestion } from '@quorate/core';
import dayjs from 'dayjs';

import { formatAs, formatShortDay, formatSlot, formatTimes } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

/** A meeting's times, with its day only when that is not the day being looked at. */
export function timesBeside(slot: Slot, day: string): string {
  return dayjs(slot.start).isSame(day, 'day') ? formatTimes(slot) : formatSlot(slot);
}

/** "Wed 13", with the month only when it is not the month being looked at. */
export function dayBeside(start: string, day: string): string {
  return dayjs(start).isSame(day, 'month') ? formatAs(start, 'ddd D') : formatShortDay(start);
}

/** "2 booked, 1 unavailable", or nothing for a free slot. */
export function describeMissing({ booked, unavailable }: Suggestion): string {
  return [
    booked > 0 && i18n.t('conflicts.slots.booked', { count: booked }),
    unavailable > 0 && i18n.t('conflicts.slots.unavailable', { count: unavailable }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A stored meeting as the rules judge it: against every meeting but itself. */
export function asCandidate({ id, commissionIds, start, end }: MeetingSummary): Candidate {
  return { commissionIds, start, end, replaces: [id] };
}

/** Whether a list that shows at most so many of each would leave anything out. */
export function isCut(
  groups: readonly ConflictGroup[],
  { meetings = Infinity, names = Infinity, chips = Infinity }
): boolean {
  return (
    groups.length > meetings ||
    groups.some(
      ({ meeting, people }) => people.size > names || meeting.commissionIds.length > chips
    )
  );
}
