import dayjs from 'dayjs';

import type { Span } from '../time';

/** A day in device time, which lasts 23 or 25 hours when the clocks change. */
export function dayAround(moment: number, daysAhead = 0): Span {
  // The agenda calls this once per listed day, and dayjs's `add` and `startOf` clone at each step.
  const day = dayjs(moment);
  const getMidnight = (dayOffset: number): number =>
    new Date(day.year(), day.month(), day.date() + dayOffset).getTime();
  return { from: getMidnight(daysAhead), to: getMidnight(daysAhead + 1) };
}

/** A moment's week in device time, or one further on. Sunday is weekday 0. */
export function weekAround(moment: number, firstWeekday: number, weeksAhead = 0): Span {
  const first = weeksAhead * 7 - ((dayjs(moment).day() - firstWeekday + 7) % 7);
  return { from: dayAround(moment, first).from, to: dayAround(moment, first + 6).to };
}

export function daysOfWeek({ from }: Span): Span[] {
  return Array.from({ length: 7 }, (_, day) => dayAround(from, day));
}

/** Cuts a list that is sorted by start, either way, into the days on which its items begin. */
export function groupByDay<T extends Span>(sorted: readonly T[]): { day: Span; items: T[] }[] {
  const groups: { day: Span; items: T[] }[] = [];
  for (const item of sorted) {
    const last = groups.at(-1);
    if (last && last.day.from <= item.from && item.from < last.day.to) last.items.push(item);
    else groups.push({ day: dayAround(item.from), items: [item] });
  }
  return groups;
}
