import dayjs from 'dayjs';

import { overlaps, type Span } from '../time';

export const MINUTES_IN_GRID = 24 * 60;

/** A shorter meeting is drawn this long, so that it can be read and tapped. */
const SHORTEST_PIECE = 30;

/** Part of a day's column, in minutes as a wall clock shows them. */
export interface Band {
  top: number;
  bottom: number;
}

/** As much of an item as falls on one day. */
export interface Piece<T> extends Band {
  item: T;
  /** True when it began on an earlier day. */
  continued: boolean;
}

export function minuteOfDay(moment: number): number {
  const time = dayjs(moment);
  return time.hour() * 60 + time.minute();
}

/** The moment at which the day's clocks show a minute. One that they skip moves forward. */
export function momentOn(day: Span, minute: number): number {
  return +dayjs(day.from)
    .hour(Math.floor(minute / 60))
    .minute(minute % 60);
}

/** What a day's column shows of the items, from the top down. */
export function piecesOn<T extends Span>(day: Span, items: readonly T[]): Piece<T>[] {
  return items
    .filter((item) => overlaps(item, day))
    .map((item) => {
      const continued = item.from < day.from;
      const top = continued
        ? 0
        : Math.min(minuteOfDay(item.from), MINUTES_IN_GRID - SHORTEST_PIECE);
      const end = item.to >= day.to ? MINUTES_IN_GRID : minuteOfDay(item.to);
      return { item, continued, top, bottom: Math.max(end, top + SHORTEST_PIECE) };
    })
    .sort((a, b) => a.top - b.top || b.bottom - a.bottom);
}

/**
 * The minute to scroll to, so that a window of `height` minutes shows the essential piece and as
 * many others as it can. It stays at `top` when no other place shows more.
 */
export function bestScroll(
  pieces: readonly Piece<unknown>[],
  { top: current, height }: { top: number; height: number },
  essential?: Band
): number {
  const begun = pieces.filter(({ continued }) => !continued);
  const bands = begun.length > 0 ? begun : pieces;
  function worth(minute: number): number {
    // Of a long meeting, the first part is enough.
    const shows = ({ top, bottom }: Band): boolean =>
      top >= minute && Math.min(bottom, top + height / 3) <= minute + height;
    return bands.filter(shows).length + (essential && shows(essential) ? pieces.length : 0);
  }
  return pieces
    .map(({ top }) => Math.max(0, Math.min(top - SHORTEST_PIECE, MINUTES_IN_GRID - height)))
    .sort((a, b) => a - b)
    .reduce((best, minute) => (worth(minute) > worth(best) ? minute : best), current);
}
