import { engagementsDuring, type MeetingSummary, type Slot, toSpan } from '@quorate/core';

import type { OpenProject } from '@/features/project/types';
import { capitalised, formatLongDay, formatShortDay, formatTime, formatTimes } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import { countDays, draftOfAbsence } from './absenceDraft';

/** "Mon 11 Jan – Fri 15 Jan" and "5 days", or "Tuesday 12 January" and "14:00–16:00". */
export function describeAbsence(slot: Slot): { days: string; extent: string } {
  const draft = draftOfAbsence(slot);
  const count = countDays(draft);
  const days = capitalised(
    count === 1
      ? formatLongDay(draft.firstDay)
      : `${formatShortDay(draft.firstDay)} – ${formatShortDay(draft.lastDay)}`
  );
  if (draft.extent === 'days') return { days, extent: i18n.t('absences.days', { count }) };
  if (count === 1) return { days, extent: formatTimes(slot) };
  const times = { start: formatTime(slot.start), end: formatTime(slot.end) };
  return { days, extent: i18n.t('absences.fromUntil', times) };
}

/** My meetings that an absence would have me miss. */
export function meetingsMissed(
  { schedule, me, myCommissionIds }: OpenProject,
  slot: Slot,
  now: number
): MeetingSummary[] {
  return engagementsDuring(schedule, { ...slot, commissionIds: myCommissionIds }, toSpan(slot))
    .filter(({ to, memberIds }) => to > now && memberIds.includes(me.id))
    .map(({ meeting }) => meeting);
}
