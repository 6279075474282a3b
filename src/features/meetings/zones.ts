import type { Meeting, Slot } from '@quorate/core';

export function deviceZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function wallTime(instant: string, timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value])
  );
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

/** What the clocks of a meeting's own zone show, without an offset. Null if the device's agree. */
export function slotInOwnZone({
  start,
  end,
  timezone,
}: Slot & Pick<Meeting, 'timezone'>): Slot | null {
  try {
    const there = { start: wallTime(start, timezone), end: wallTime(end, timezone) };
    return there.start === wallTime(start, deviceZone()) ? null : there;
  } catch {
    // An older phone may not know a zone that the server does.
    return null;
  }
}
