import dayjs from 'dayjs';

import type { Slot } from './model';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A slot in milliseconds since 1970, for arithmetic. */
export interface Span {
  from: number;
  to: number;
}

export function toMillis(instant: string): number {
  return dayjs(instant).valueOf();
}

export function toInstant(millis: number): string {
  return dayjs(millis).toISOString();
}

export function toSpan(slot: Slot): Span {
  return { from: toMillis(slot.start), to: toMillis(slot.end) };
}

export function toSlot(span: Span): Slot {
  return { start: toInstant(span.from), end: toInstant(span.to) };
}

/** Back-to-back spans do not overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return a.from < b.to && b.from < a.to;
}
