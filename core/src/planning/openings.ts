import { MINUTE, overlaps, type Span } from '../time';
import type { Taken } from './engagements';
import type { SearchDay } from './searchDays';

const STEP = 5 * MINUTE;

export interface Obstacles {
  meetings: readonly Taken[];
  absences: readonly Taken[];
  /** Never offered, however few people they hold. */
  barred: readonly Span[];
}

export interface Missing {
  /** How many of the invited people have another meeting. */
  booked: number;
  /** How many of the others are unavailable. */
  unavailable: number;
}

export interface Opening extends Span, Missing {
  day: SearchDay;
}

/** Fewer people missing comes first, and then fewer of them double-booked. */
export function byMissing(a: Missing, b: Missing): number {
  return a.booked + a.unavailable - (b.booked + b.unavailable) || a.booked - b.booked;
}

export function isFree({ booked, unavailable }: Missing): boolean {
  return booked + unavailable === 0;
}

function countMissing({ meetings, absences }: Obstacles, span: Span): Missing {
  const people = new Set<string>();
  const add = (list: readonly Taken[]): number => {
    const before = people.size;
    for (const taken of list)
      if (overlaps(taken, span)) for (const memberId of taken.memberIds) people.add(memberId);
    return people.size - before;
  };
  return { booked: add(meetings), unavailable: add(absences) };
}

/** Who is free changes only where an obstacle begins or ends, so no other start can be better. */
function startsWorthTrying(day: SearchDay, length: number, obstacles: readonly Span[]): number[] {
  const starts = new Set([day.usual, day.earliest, Math.floor(day.latest / STEP) * STEP]);
  for (const { from, to } of obstacles)
    starts.add(Math.ceil(to / STEP) * STEP).add(Math.floor((from - length) / STEP) * STEP);
  return [...starts]
    .filter((start) => day.earliest <= start && start <= day.latest)
    .sort((a, b) => Math.abs(a - day.usual) - Math.abs(b - day.usual) || b - a);
}

/** Where else on a day `current` would miss the fewest people, nearest to its own hour. */
export function bestOpening(day: SearchDay, current: Span, all: Obstacles): Opening | null {
  const length = current.to - current.from;
  const reach = { from: day.earliest, to: day.latest + length };
  const inReach = (span: Span): boolean => overlaps(span, reach);
  const near = {
    meetings: all.meetings.filter(inReach),
    absences: all.absences.filter(inReach),
    barred: all.barred.filter(inReach),
  };

  let best: Opening | null = null;
  for (const from of startsWorthTrying(day, length, Object.values(near).flat())) {
    const span = { from, to: from + length };
    if (from === current.from || near.barred.some((barred) => overlaps(barred, span))) continue;
    const missing = countMissing(near, span);
    if (!best || byMissing(missing, best) < 0) best = { ...span, ...missing, day };
    if (isFree(best)) break;
  }
  return best;
}
