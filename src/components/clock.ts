/** A time of day as "HH:mm". The empty string stands for text that is no time. */
export type Clock = string;

export const DAY_MINUTES = 24 * 60;

const TYPED = /^(\d{1,2}?)(?: ?[:h.,]? ?(\d\d)(?::00)?)? ?(?:[:h.,]|([ap])\.? ?(?:m\.?)?)?$/;

export function minutesOf(clock: Clock): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
}

/** Past midnight it starts again from 00:00. */
export function clockAt(minutes: number): Clock {
  return [Math.floor(minutes / 60) % 24, minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Chooses between the morning's reading of "6:30" and the evening's, both in minutes. */
type HalfOfDay = (morning: number, evening: number) => number;

/** For a start. Nobody meets before seven; later hours stay in the half that the field was in. */
export const sameHalfAs =
  (before: Clock): HalfOfDay =>
  (morning, evening) =>
    morning < 7 * 60 || minutesOf(before) >= 12 * 60 ? evening : morning;

/** For an end: whichever comes first after the start. */
export const firstAfter =
  (start: Clock): HalfOfDay =>
  (morning, evening) =>
    morning <= minutesOf(start) && minutesOf(start) < evening ? evening : morning;

/**
 * Reads "18", "1830", "18h30", "18.30" or "6:30 pm". Readers of a 12-hour clock leave "pm" out,
 * so for them `halfOfDay` decides, unless a leading zero has.
 */
export function parseClock(text: string, halfOfDay?: HalfOfDay): Clock {
  const tidied = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  const [, hours, minutes = '0', half] = TYPED.exec(tidied) ?? [];
  if (hours === undefined || Number(minutes) > 59) return '';

  const hour = Number(hours);
  const morning = (hour % 12) * 60 + Number(minutes);
  const evening = morning + 12 * 60;
  if (half === 'a') return hour <= 12 ? clockAt(morning) : '';
  if (half === 'p') return hour > 0 && hour < 24 ? clockAt(evening) : '';
  if (halfOfDay && hour <= 12 && !hours.startsWith('0'))
    return clockAt(halfOfDay(morning, evening));
  const time = hour * 60 + Number(minutes);
  return time <= DAY_MINUTES ? clockAt(time) : '';
}

/** On the way to "2030" a field reads "2", "20" and "203". */
export function mayBeUnfinished(text: string): boolean {
  return text.replace(/\D/g, '').length < 4 && !/\D\d\d|[ap]/i.test(text);
}

/** The time on a day when no clocks change, for formatting. */
export function onPlainDay(clock: Clock): string {
  return `2001-01-10T${clock}`;
}
