import { LIMITS } from '@quorate/core';
import dayjs, { type ConfigType } from 'dayjs';

/** A day as "YYYY-MM-DD", so that days compare as text. */
export type CalendarDay = string;

export const EARLIEST_DAY: CalendarDay = `${LIMITS.years.min}-01-01`;
export const LATEST_DAY: CalendarDay = `${LIMITS.years.max}-12-31`;

/** In device time. */
export function dayOf(moment: ConfigType): CalendarDay {
  return dayjs(moment).format('YYYY-MM-DD');
}

/** Six whole weeks around a day's month, so that every month is drawn as tall as the next. */
export function weeksAround(day: CalendarDay, firstWeekday: number): CalendarDay[][] {
  const first = dayjs(day).date(1);
  const lead = (first.day() - firstWeekday + 7) % 7;
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => dayOf(first.add(week * 7 + weekday - lead, 'day')))
  );
}
