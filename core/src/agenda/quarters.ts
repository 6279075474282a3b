import type { Span } from '../time';

/** Old meetings are fetched and saved by quarter of the UTC year, so that the same ranges recur. */
export function quarterAround(moment: number): Span {
  const date = new Date(moment);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() - (date.getUTCMonth() % 3)];
  return { from: Date.UTC(year, month), to: Date.UTC(year, month + 3) };
}

/** The quarters that a span touches, the latest first. */
export function quartersOver({ from, to }: Span): Span[] {
  if (from >= to) return [];
  const latest = quarterAround(to - 1);
  return [latest, ...quartersOver({ from, to: latest.from })];
}
