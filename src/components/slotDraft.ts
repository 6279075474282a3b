import { judgeMeetingSlot, type Slot } from '@quorate/core';
import dayjs from 'dayjs';

import { type CalendarDay, dayOf } from './calendarDays';
import { type Clock, clockAt, DAY_MINUTES, minutesOf } from './clock';

/** A slot as a form holds it: in device time, and possibly unfinished. */
export interface SlotDraft {
  date: CalendarDay;
  start: Clock;
  end: Clock;
  /** "Ends next day": an end that is not after the start is then on the following day. */
  nextDay: boolean;
  /** The instants that filled the fields. A wall time alone is ambiguous when the clocks go back. */
  source?: Slot;
}

export function draftOfSlot({ start, end }: Slot): SlotDraft {
  return {
    date: dayOf(start),
    start: dayjs(start).format('HH:mm'),
    end: dayjs(end).format('HH:mm'),
    nextDay: dayOf(end) !== dayOf(start),
    source: { start, end },
  };
}

function showSame(a: SlotDraft, b: SlotDraft): boolean {
  return a.date === b.date && a.start === b.start && a.end === b.end && a.nextDay === b.nextDay;
}

/** Whether the end could only be on the next day. */
export function wrapsAround({ start, end }: SlotDraft): boolean {
  return start !== '' && end !== '' && end <= start;
}

function instantsOf(draft: SlotDraft): Slot | null {
  const { date, start, end, nextDay, source } = draft;
  if (!date || !start || !end) return null;
  if (source && showSame(draft, draftOfSlot(source))) return source;
  const endDate = nextDay && wrapsAround(draft) ? dayOf(dayjs(date).add(1, 'day')) : date;
  return {
    start: dayjs(`${date}T${start}`).toISOString(),
    end: dayjs(`${endDate}T${end}`).toISOString(),
  };
}

/** A schema's message, when the times can be read but no meeting may have them. */
export function problemOfDraft(draft: SlotDraft): string | null {
  const slot = instantsOf(draft);
  return slot && judgeMeetingSlot(slot);
}

/** Null until the fields hold a slot that a meeting may have. */
export function slotOfDraft(draft: SlotDraft): Slot | null {
  return problemOfDraft(draft) ? null : instantsOf(draft);
}

/** In minutes on the clock, or null when the end does not follow the start. */
export function lengthOfDraft(draft: SlotDraft): number | null {
  if (!draft.start || !draft.end) return null;
  const length = minutesOf(draft.end) - minutesOf(draft.start);
  if (length > 0) return length;
  return draft.nextDay ? length + DAY_MINUTES : null;
}

export function withStart(draft: SlotDraft, start: Clock, length: number | null): SlotDraft {
  return { ...draft, start, end: start && length ? clockAt(minutesOf(start) + length) : draft.end };
}

/** A tick of "Ends next day" that has gone out of view does not come back by itself. */
export function withEnd(draft: SlotDraft, end: Clock): SlotDraft {
  return { ...draft, end, nextDay: draft.nextDay && (!draft.end || wrapsAround(draft)) };
}
