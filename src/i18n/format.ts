import 'dayjs/locale/fr';

import { type Slot, sortByName } from '@quorate/core';
import dayjs, { type ConfigType } from 'dayjs';

import { habits } from './habits';
import { i18n } from './i18n';

/** Any dayjs pattern, in device time and the reader's language. */
export function formatAs(moment: ConfigType, pattern: string): string {
  return dayjs(moment, { locale: habits.language }).format(pattern);
}

/** Names the year only when it is not this one. */
function formatDate(moment: ConfigType, month: 'MMM' | 'MMMM', weekday?: 'ddd' | 'dddd'): string {
  const year = dayjs(moment).year() !== dayjs().year() && 'YYYY';
  const day = habits.language === 'fr' && dayjs(moment).date() === 1 ? 'D[er]' : 'D';
  const parts = [weekday, habits.monthFirst ? `${month} ${day}` : `${day} ${month}`, year];
  return formatAs(moment, parts.filter(Boolean).join(habits.monthFirst ? ', ' : ' '));
}

/** "18:30" or "6:30 PM" */
export function formatTime(moment: ConfigType): string {
  return formatAs(moment, habits.twelveHour ? 'h:mm A' : 'HH:mm');
}

/** "18:00–19:30" */
export function formatTimes({ start, end }: Slot): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** Keeps the time ranges in `text` on one line, with a word joiner and no-break spaces. */
export function preventRangeBreaks(text: string): string {
  return text.replaceAll('–', '–\u2060').replace(/ (?=[AP]M)/g, '\u00a0');
}

/** "12 January" */
export function formatDayOfMonth(moment: ConfigType): string {
  return formatDate(moment, 'MMMM');
}

/** "Tue 12 Jan" */
export function formatShortDay(moment: ConfigType): string {
  return formatDate(moment, 'MMM', 'ddd');
}

/** "Tuesday 12 January" */
export function formatLongDay(moment: ConfigType): string {
  return formatDate(moment, 'MMMM', 'dddd');
}

/** "11–17 January" or "25 Jan – 1 Feb", with the year when the last day is not in this one. */
export function formatDays(first: ConfigType, last: ConfigType): string {
  const { monthFirst } = habits;
  if (!dayjs(first).isSame(last, 'month')) {
    return `${formatAs(first, monthFirst ? 'MMM D' : 'D MMM')} – ${formatDate(last, 'MMM')}`;
  }
  return formatDayOfMonth(last).replace(/\d+/, (day) => `${dayjs(first).date()}–${day}`);
}

/** "Tue 12 Jan, 18:00–19:30" */
export function formatSlot(slot: Slot): string {
  return `${formatShortDay(slot.start)}, ${preventRangeBreaks(formatTimes(slot))}`;
}

/** French writes days and months in lower case, except where they begin a line. */
export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Hugo, Inès, Léa and 12 more" */
export function formatNames(names: readonly string[], most = Infinity): string {
  const shown = sortByName(names, (name) => name, habits.language)
    .slice(0, most)
    .join(', ');
  return names.length > most
    ? i18n.t('common.andMore', { names: shown, count: names.length - most })
    : shown;
}
