import { type Slot, toInstant } from '@quorate/core';
import { Temporal } from 'temporal-polyfill';

import type { Answer, Device } from '../../server/client';

/** Monday 1 March 2027, 09:00 in Paris. */
export const TODAY = Date.parse('2027-03-01T08:00:00Z');

export const TOWN = {
  creator: 'Lea',
  commissions: { Finance: ['Lea', 'Marc'], Urbanism: ['Marc', 'Inès'], Culture: ['Zoé'] },
};

/** A slot by the clock in Paris, on a day of 2027 given as MM-DD. */
export function at(day: string, start = '18:00', end = '19:30', endDay = day): Slot {
  const instant = (time: string) =>
    toInstant(Temporal.ZonedDateTime.from(`2027-${time}[Europe/Paris]`).epochMilliseconds);
  return { start: instant(`${day}T${start}`), end: instant(`${endDay}T${end}`) };
}

const meetingOf =
  (commission: string) =>
  (...when: Parameters<typeof at>) => ({ commissions: [commission], ...at(...when) });

export const finance = meetingOf('Finance');
export const urbanism = meetingOf('Urbanism');
export const culture = meetingOf('Culture');

/** An answer's error code, or its status when it has none. */
export async function outcome(answer: Promise<Answer> | Answer): Promise<string | number> {
  const { error, status } = await answer;
  return error?.code ?? status;
}

export async function badFields(answer: Promise<Answer>): Promise<string[]> {
  return Object.keys((await answer).error?.fields ?? {}).sort();
}

/** A device's notifications as `[type, refId]`, oldest first. */
export async function heard(device: Device): Promise<string[][]> {
  return (await device.notifications()).map(({ type, refId }) => [type, refId]).reverse();
}

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

/** How many of the answers had each outcome. */
export async function tally(answers: Promise<Answer>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const key of await Promise.all(answers.map(outcome))) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}
