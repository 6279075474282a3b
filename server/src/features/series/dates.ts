import {
  type Meeting,
  type Rhythm,
  type SeriesPlan,
  type Slot,
  toMillis,
  toSlot,
  toSpan,
} from '@quorate/core';
import { Temporal } from 'temporal-polyfill';

import { invalid, requireWithinLimit } from '../../errors';

type WallTime = Temporal.PlainDateTime;

const durationOf = ({ start, end }: Slot): number => toMillis(end) - toMillis(start);

function wallTimeOf(instant: string, zone: string): WallTime {
  return Temporal.Instant.fromEpochMilliseconds(toMillis(instant))
    .toZonedDateTimeISO(zone)
    .toPlainDateTime();
}

/** A wall time that a clock change skips moves forward; one that it repeats takes the first. */
function millisAt(time: WallTime, zone: string): number {
  return time.toZonedDateTime(zone, { disambiguation: 'compatible' }).epochMilliseconds;
}

function dateNumber(step: number, first: WallTime, every: Rhythm): WallTime {
  if (every === 'week') return first.add({ weeks: step });
  if (every === 'twoWeeks') return first.add({ weeks: 2 * step });
  const month = first.with({ day: 1 }).add({ months: step });
  const earliest = 1 + ((first.dayOfWeek - month.dayOfWeek + 7) % 7);
  const daysAhead = every === 'nthWeekday' ? first.day - 1 : month.daysInMonth - earliest;
  return month.with({ day: earliest + 7 * Math.floor(daysAhead / 7) });
}

/** The dates of a series: one wall time in the meeting's own zone, and one duration. */
export function expandSeries(plan: Omit<SeriesPlan, 'commissionIds'>): Slot[] {
  const { timezone, every } = plan;
  const first = wallTimeOf(plan.start, timezone);
  const until = Temporal.PlainDate.from(plan.until);
  const isTooLate = (time: WallTime): boolean => Temporal.PlainDate.compare(time, until) > 0;
  if (isTooLate(first)) throw invalid('until', 'The last date cannot be before the first.');
  if (every === 'nthWeekday' && first.day > 28)
    throw invalid('every', 'Most months have no fifth such weekday. Repeat on the last one.');
  if (every === 'lastWeekday' && first.day + 7 <= first.daysInMonth)
    throw invalid('every', 'The first date is not the last such weekday of its month.');

  const duration = durationOf(plan);
  const slots = [toSlot(toSpan(plan))];
  for (;;) {
    const next = dateNumber(slots.length, first, every);
    if (isTooLate(next)) return slots;
    const from = millisAt(next, timezone);
    requireWithinLimit('seriesDates', slots.push(toSlot({ from, to: from + duration })));
  }
}

/**
 * How the other dates of a series follow when `edited` goes to `target`: by as many days, to the
 * same wall time, with the same length. Whichever of the three did not change, each date keeps.
 */
export function moveAlike(
  edited: Slot & Pick<Meeting, 'timezone'>,
  target: Slot
): (date: Slot) => Slot {
  const zone = edited.timezone;
  const [was, is] = [wallTimeOf(edited.start, zone), wallTimeOf(target.start, zone)];
  const { days } = was.toPlainDate().until(is.toPlainDate());
  const clock = was.toPlainTime().equals(is.toPlainTime()) ? null : is.toPlainTime();
  const duration = durationOf(edited) === durationOf(target) ? null : durationOf(target);

  function startOf({ start }: Slot): number {
    if (days === 0 && !clock) return toMillis(start);
    const time = wallTimeOf(start, zone).add({ days });
    return millisAt(clock ? time.withPlainTime(clock) : time, zone);
  }
  return (date) => {
    const from = startOf(date);
    return toSlot({ from, to: from + (duration ?? durationOf(date)) });
  };
}
