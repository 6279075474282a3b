import { dayAround, MINUTE, type Span, toSlot } from '@quorate/core';

import { formatShortDay, formatSlot, formatTime, formatTimes } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import type { Entry } from './types';

/** All that a card or a block shows, in the order in which a screen reader should say it. */
export function describeEntry(
  { meeting, project }: Entry,
  withProject: boolean | undefined,
  remarks: readonly (string | false | undefined)[]
): string {
  return [
    meeting.title,
    meeting.status === 'cancelled' && i18n.t('agenda.card.cancelled'),
    ...remarks,
    formatSlot(meeting),
    ...project.commissionsIn(meeting.commissionIds).map(({ name }) => name),
    meeting.location,
    withProject && project.snapshot.project.name,
  ]
    .filter(Boolean)
    .join(', ');
}

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** The word for a moment's day, when it has one. */
export function nearDay(moment: number, now: number): (typeof NEAR_DAYS)[number] | undefined {
  const { from } = dayAround(moment);
  return NEAR_DAYS.find((_, position) => dayAround(now, position - 1).from === from);
}

/** "Next, in 2 hours". It never rounds up, which would make someone late. */
export function describeWait({ from, to }: Span, now: number): string {
  if (from <= now) return i18n.t('agenda.next.until', { time: formatTime(to) });
  const wait = Math.max(1, Math.floor((from - now) / MINUTE));
  const [hours, minutes] = [Math.floor(wait / 60), wait % 60];
  if (hours === 0) return i18n.t('agenda.next.inMinutes', { minutes });
  if (hours < 3) {
    return minutes === 0
      ? i18n.t('agenda.next.inHours', { count: hours })
      : i18n.t('agenda.next.inHoursAndMinutes', { hours, minutes });
  }
  const day = nearDay(from, now);
  return day === 'today' || day === 'tomorrow'
    ? i18n.t(`agenda.next.${day}`)
    : i18n.t('agenda.next.on', { day: formatShortDay(from) });
}

/** "Unavailable, 14:00–18:00", for as much of an absence as falls on the day. */
export function describeAbsence(absence: Span, day: Span): string {
  const [from, to] = [Math.max(absence.from, day.from), Math.min(absence.to, day.to)];
  return from === day.from && to === day.to
    ? i18n.t('agenda.week.awayAllDay')
    : `${i18n.t('agenda.week.away')}, ${formatTimes(toSlot({ from, to }))}`;
}
