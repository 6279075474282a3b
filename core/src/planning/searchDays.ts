import { MINUTE, type Span } from '../time';

const REACH_DAYS = 28;
/** Minutes after midnight. Outside them is the night. */
const DAYTIME = { from: 8 * 60, to: 22 * 60 };
const QUARTER_HOUR = 15 * MINUTE;

/** A day on which a meeting could be held instead, with the starts that it allows. */
export interface SearchDay {
  /** Days after the meeting's own, or after today when that has passed. */
  offset: number;
  sameWeekday: boolean;
  /** The meeting's own wall time on this day. */
  usual: number;
  earliest: number;
  latest: number;
}

function isWeekend(time: number): boolean {
  return new Date(time).getDay() % 6 === 0;
}

/**
 * The days within four weeks of a meeting, in device time. They leave out the past, and reach into
 * the night or the weekend no further than the meeting itself does.
 */
export function searchDays({ from, to }: Span, now: number): SearchDay[] {
  const length = to - from;
  const start = new Date(from);
  const usualMinute = start.getHours() * 60 + start.getMinutes();
  const startsOnWeekend = isWeekend(from);
  const touchesWeekend = startsOnWeekend || isWeekend(to - 1);
  const soonest = (Math.floor(now / QUARTER_HOUR) + 1) * QUARTER_HOUR;
  const centre = new Date(Math.max(from, now));

  const days: SearchDay[] = [];
  for (let offset = -REACH_DAYS; offset <= REACH_DAYS; offset++) {
    const at = (minute: number): number =>
      +new Date(centre.getFullYear(), centre.getMonth(), centre.getDate() + offset, 0, minute);
    const [noon, midnight, usual] = [at(12 * 60), at(24 * 60), at(usualMinute)];
    if (isWeekend(noon) && !startsOnWeekend) continue;

    const earliest = Math.max(soonest, Math.min(usual, at(DAYTIME.from)));
    const latest = Math.min(
      Math.max(usual, at(DAYTIME.to) - length),
      isWeekend(midnight) && !touchesWeekend ? midnight - length : Infinity
    );
    const sameWeekday = new Date(noon).getDay() === start.getDay();
    if (earliest <= latest) days.push({ offset, sameWeekday, usual, earliest, latest });
  }
  return days;
}
