import type { Span } from '../time';
import { type Band, type Piece, piecesOn } from './pieces';

// Widths in points.
const SMALLEST_TARGET = 25;
const NARROWEST_DAY = 28;
const NARROWEST_LANE = 40;
const EASY_LANE = { min: 48, max: 120 };

const MOST_LANES_SERVED = 4;

interface Placed extends Band {
  left: number;
  width: number;
}

/** One meeting, or those for which there is no room side by side. */
export type Block<T> = Placed & ({ piece: Piece<T> } | { folded: Piece<T>[] });

export interface DayColumn<T> {
  day: Span;
  left: number;
  width: number;
  blocks: Block<T>[];
}

interface Knot<T> extends Band {
  folded: Piece<T>[];
}

const sum = (numbers: readonly number[]): number => numbers.reduce((a, b) => a + b, 0);

/** The runs of pieces that overlap one another, directly or through a third. */
function knotsOf<T>(pieces: readonly Piece<T>[]): Knot<T>[] {
  const knots: Knot<T>[] = [];
  for (const piece of pieces) {
    const last = knots.at(-1);
    if (last && piece.top < last.bottom) {
      last.folded.push(piece);
      last.bottom = Math.max(last.bottom, piece.bottom);
    } else knots.push({ top: piece.top, bottom: piece.bottom, folded: [piece] });
  }
  return knots;
}

function lanesOf<T>(pieces: readonly Piece<T>[]): Piece<T>[][] {
  const lanes: Piece<T>[][] = [];
  for (const piece of pieces) {
    const free = lanes.find((lane) => lane.every(({ bottom }) => bottom <= piece.top));
    if (free) free.push(piece);
    else lanes.push([piece]);
  }
  return lanes;
}

/** Days are equally wide, except that crowded ones borrow what the others can spare. */
function shareWidth(laneCounts: readonly number[], width: number): number[] {
  const even = width / laneCounts.length;
  const lane = Math.min(Math.max(even, EASY_LANE.min), EASY_LANE.max);
  // Where meetings overlap, the days on which none do ask for no more than their share.
  const single = laneCounts.some((count) => count > 1) ? Math.min(even, lane) : lane;
  const need = (count: number): number =>
    count === 1 ? single : Math.min(count, MOST_LANES_SERVED) * lane;
  const lacks = laneCounts.map((count) => Math.max(need(count), NARROWEST_DAY, even / 3) - even);
  const wanted = sum(lacks.filter((lack) => lack > 0));
  const spare = -sum(lacks.filter((lack) => lack < 0));
  const moved = Math.min(wanted, spare);
  return lacks.map((lack) =>
    moved > 0 ? even + (lack * moved) / (lack > 0 ? wanted : spare) : even
  );
}

function placeKnot<T>(pieces: readonly Piece<T>[], width: number): Block<T>[] {
  const lanes = lanesOf(pieces);
  const narrowest = lanes.length > 2 ? NARROWEST_LANE : SMALLEST_TARGET;
  const fits = lanes.length === 1 || lanes.length * narrowest <= width;
  const room = fits ? width : Math.max(0, width - SMALLEST_TARGET);
  const kept = fits ? lanes : lanes.slice(0, Math.floor(room / NARROWEST_LANE));
  const laneWidth = room / Math.max(kept.length, 1);

  const columns: (Knot<T> | (Band & { piece: Piece<T> }))[][] = [
    ...kept.map((lane) => lane.map((piece) => ({ top: piece.top, bottom: piece.bottom, piece }))),
    knotsOf(pieces.filter((piece) => !kept.some((lane) => lane.includes(piece)))),
  ];
  return columns.flatMap((column, position) =>
    column.map((band) => {
      // It widens to the right for as long as nothing is in its way.
      const blocked = columns.findIndex(
        (other, at) =>
          at > position && other.some(({ top, bottom }) => top < band.bottom && band.top < bottom)
      );
      const left = position * laneWidth;
      return { ...band, left, width: (blocked < 0 ? width : blocked * laneWidth) - left };
    })
  );
}

/** Places the items on a time grid of that width. A block's `left` counts from its own column. */
export function layOutWeek<T extends Span>(
  days: readonly Span[],
  items: readonly T[],
  width: number
): DayColumn<T>[] {
  const filled = days.map((day) => ({ day, pieces: piecesOn(day, items) }));
  const widths = shareWidth(
    filled.map(({ pieces }) => lanesOf(pieces).length),
    width
  );
  return filled.map(({ day, pieces }, position) => {
    const own = widths[position] ?? 0;
    const blocks = knotsOf(pieces)
      .flatMap(({ folded }) => placeKnot(folded, own))
      .sort((a, b) => a.top - b.top || a.left - b.left);
    return { day, left: sum(widths.slice(0, position)), width: own, blocks };
  });
}

/** Every piece of a column, folded or not. */
export function piecesIn<T>({ blocks }: DayColumn<T>): Piece<T>[] {
  return blocks.flatMap((block) => ('piece' in block ? block.piece : block.folded));
}
