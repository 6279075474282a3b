import { isZone, type Meeting, type Slot } from '@quorate/core';

/** Returns the device's IANA time zone or, if it reports none, the nearest fixed-offset zone. */
export function getDeviceZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  if (timeZone && isZone(timeZone)) return timeZone;
  // Both `getTimezoneOffset` and the Etc/GMT zones count westwards as positive.
  const offsetHours = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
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
    return there.start === wallTime(start, getDeviceZone()) ? null : there;
  } catch {
    // An older phone may not know a zone that the server does.
    return null;
  }
}
