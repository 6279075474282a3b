import type { Rhythm } from '@quorate/core';

import type { CalendarDay } from '@/components/calendarDays';
import { formatAs } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

import { ordinalOf } from './rhythms';

/** "Monthly, 2nd Tuesday" */
export function describeRhythm(every: Rhythm | null, firstDay: CalendarDay): string {
  return i18n.t(`meetings.repeat.${every ?? 'never'}`, {
    weekday: formatAs(firstDay, 'dddd'),
    nth: i18n.t(`meetings.repeat.ordinals.${ordinalOf(firstDay)}`),
  });
}
