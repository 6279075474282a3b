import { type DayColumn, daysOfWeek, layOutWeek, overlaps, weekAround } from '@quorate/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { habits } from '@/i18n/habits';

import type { Entry } from '../types';

export interface WeekLayoutInput {
  /** Number of weeks after the week of `now`. */
  week: number;
  now: number;
  /** May include entries of other weeks. */
  entries: readonly Entry[];
  pageWidth: number;
}

/** Lays out one week. The result keeps its reference when only other weeks' entries change. */
export function useWeekColumns({
  week,
  now,
  entries,
  pageWidth,
}: WeekLayoutInput): DayColumn<Entry>[] {
  const span = useMemo(() => weekAround(now, habits.firstWeekday, week), [now, week]);
  const selectWeekEntries = useShallow((allEntries: readonly Entry[]) =>
    allEntries.filter((entry) => overlaps(entry, span))
  );
  const weekEntries = selectWeekEntries(entries);
  return useMemo(
    () => layOutWeek(daysOfWeek(span), weekEntries, pageWidth),
    [span, weekEntries, pageWidth]
  );
}
