import { absenceSchema, findProblem, type Slot } from '@quorate/core';
import dayjs from 'dayjs';

import { type CalendarDay, dayOf } from '@/components/calendarDays';
import type { Clock } from '@/components/clock';

/** An absence as its form holds it, in device time. Whole days keep their hours for a change of mind. */
export interface AbsenceDraft {
  extent: 'days' | 'hours';
  firstDay: CalendarDay;
  lastDay: CalendarDay;
  start: Clock;
  end: Clock;
}

export function blankDraft(today: CalendarDay): AbsenceDraft {
  return { extent: 'days', firstDay: today, lastDay: today, start: '18:00', end: '22:00' };
}

const isMidnight = (instant: string): boolean => dayjs(instant).startOf('day').isSame(instant);

export function draftOfAbsence({ start, end }: Slot): AbsenceDraft {
  if (isMidnight(start) && isMidnight(end))
    return { ...blankDraft(dayOf(start)), lastDay: dayOf(dayjs(end).subtract(1, 'day')) };
  return {
    extent: 'hours',
    firstDay: dayOf(start),
    lastDay: dayOf(end),
    start: dayjs(start).format('HH:mm'),
    end: dayjs(end).format('HH:mm'),
  };
}

/** Null while a time cannot be read. */
export function slotOfAbsence({
  extent,
  firstDay,
  lastDay,
  start,
  end,
}: AbsenceDraft): Slot | null {
  const at = (day: CalendarDay, clock = '00:00'): string => dayjs(`${day}T${clock}`).toISOString();
  if (extent === 'days')
    return { start: at(firstDay), end: at(dayOf(dayjs(lastDay).add(1, 'day'))) };
  return start && end ? { start: at(firstDay, start), end: at(lastDay, end) } : null;
}

/** The schema's message, if the server would refuse the slot. */
export function problemOfAbsence(slot: Slot): string | null {
  return findProblem(absenceSchema, slot);
}

export function countDays({ firstDay, lastDay }: AbsenceDraft): number {
  return Math.round(dayjs(lastDay).diff(firstDay, 'day', true)) + 1;
}

/** A single day moves as one. A longer absence keeps its last day, unless the first overtakes it. */
export function lastDayAfterMove(draft: AbsenceDraft, firstDay: CalendarDay): CalendarDay {
  return draft.firstDay === draft.lastDay || firstDay > draft.lastDay ? firstDay : draft.lastDay;
}
