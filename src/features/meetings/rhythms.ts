import type { Rhythm } from '@quorate/core';
import dayjs from 'dayjs';

import { type CalendarDay, dayOf, LATEST_DAY } from '@/components/calendarDays';

import type { Repeat } from './types';

const ORDINALS = ['first', 'second', 'third', 'fourth'] as const;

/** Which such weekday of its month a day is. Most months have no fifth, so that one is the last. */
export function ordinalOf(day: CalendarDay): (typeof ORDINALS)[number] | 'last' {
  return ORDINALS[Math.floor((dayjs(day).date() - 1) / 7)] ?? 'last';
}

export function rhythmsFrom(day: CalendarDay): Rhythm[] {
  const rhythms: Rhythm[] = ['week', 'twoWeeks'];
  if (ordinalOf(day) !== 'last') rhythms.push('nthWeekday');
  if (dayjs(day).date() + 7 > dayjs(day).daysInMonth()) rhythms.push('lastWeekday');
  return rhythms;
}

export interface Recurrence {
  every: Rhythm;
  until: CalendarDay;
}

/** What a choice means from a first day, which may have changed since the choice was made. */
export function recurrenceOf({ every, until }: Repeat, day: CalendarDay): Recurrence | null {
  if (!every) return null;
  const otherMonthly = every === 'nthWeekday' ? 'lastWeekday' : 'nthWeekday';
  const yearsEnd = dayOf(dayjs(day).add(11, 'month').endOf('month'));
  return {
    every: rhythmsFrom(day).includes(every) ? every : otherMonthly,
    until: until ?? (yearsEnd < LATEST_DAY ? yearsEnd : LATEST_DAY),
  };
}
