import { dayAround, HOUR, overlaps, type Span } from '@quorate/core';

const FEWEST_HOURS = 6;
const MOST_STEPS = 6;
const MOST_LANES = 4;
/** The share of the width that a bar keeps for its name, however brief its meeting. */
const NAME_ROOM = 0.24;

/** Every span here is in shares of the drawing's width, from 0 to 1. */
export interface DayLayout<T> {
  own: Span;
  bars: { item: T; lane: number; bar: Span; name: Span }[];
  lanes: number;
  ticks: { time: number; at: number }[];
  /** How many meetings found no lane. */
  leftOut: number;
}

/** The device's calendar day on which a meeting starts, and on to its end if it runs past midnight. */
export function getDrawingSpan({ from, to }: Span): Span {
  const day = dayAround(from);
  return { from: day.from, to: Math.max(to, day.to) };
}

/** Whole hours, in equal steps, that hold the spans as far as they lie within the day. */
function frame(spans: readonly Span[], day: Span): Span & { step: number } {
  const first = Math.max(day.from, Math.min(...spans.map(({ from }) => from)));
  const last = Math.min(day.to, Math.max(...spans.map(({ to }) => to)));
  const firstHour = day.from + Math.floor((first - day.from) / HOUR) * HOUR;
  const needed = Math.ceil((last - firstHour) / HOUR);
  const step = Math.ceil(needed / MOST_STEPS);
  const hours = Math.max(FEWEST_HOURS, Math.ceil(needed / step) * step);
  const from = Math.max(day.from, firstHour - Math.ceil((hours - needed) / 2) * HOUR);
  return { from, to: from + hours * HOUR, step: step * HOUR };
}

/** A name runs on past a short bar's end or, at the drawing's right edge, before its start. */
function roomForName({ from, to }: Span): Span {
  return from + NAME_ROOM <= 1
    ? { from, to: Math.max(to, from + NAME_ROOM) }
    : { from: to - NAME_ROOM, to };
}

/** Lays a day's other meetings out in lanes around one's own. Those that clash get lanes first. */
export function layOutDay<T extends Span>(own: Span, others: readonly T[]): DayLayout<T> {
  const { from, to, step } = frame([own, ...others], getDrawingSpan(own));
  const share = (time: number): number => Math.min(1, Math.max(0, (time - from) / (to - from)));
  const place = (span: Span): Span => ({ from: share(span.from), to: share(span.to) });

  const bars: DayLayout<T>['bars'] = [];
  for (const item of [...others].sort((a, b) => +overlaps(b, own) - +overlaps(a, own))) {
    const bar = place(item);
    const name = roomForName(bar);
    const used = bars.filter((other) => overlaps(other.name, name)).map(({ lane }) => lane);
    let lane = 0;
    while (used.includes(lane)) lane++;
    if (lane < MOST_LANES) bars.push({ item, lane, bar, name });
  }

  const ticks = [];
  for (let time = from; time <= to; time += step) ticks.push({ time, at: share(time) });
  const lanes = Math.max(0, ...bars.map(({ lane }) => lane + 1));
  return { own: place(own), bars, lanes, ticks, leftOut: others.length - bars.length };
}
