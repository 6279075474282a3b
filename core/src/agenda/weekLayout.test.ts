import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR, overlaps } from '../time';
import { daysOfWeek, weekAround } from './days';
import { layOutWeek, piecesIn } from './weekLayout';

const week = weekAround(Date.UTC(2027, 0, 13), 1);
const days = daysOfWeek(week);
const hours = (start, end) => ({ from: week.from + start * HOUR, to: week.from + end * HOUR });
const ROUNDING = 1e-6;

test('days are equally wide until meetings overlap', () => {
  const widths = (...spans) => layOutWeek(days, spans, 350).map(({ width }) => Math.round(width));
  expect(widths(hours(18, 19), hours(19, 20))).toEqual(Array(7).fill(50));
  expect(widths(hours(18, 19.5), hours(19, 20))).toEqual([100, ...Array(6).fill(42)]);
});

test('two overlapping meetings sit side by side, even in a full week on a small phone', () => {
  const others = [1, 2, 3, 4, 5].map((day) => hours(day * 24 + 9, day * 24 + 10));
  const [monday] = layOutWeek(days, [hours(18, 19.5), hours(19, 20), ...others], 278);
  expect(monday.blocks.map(({ left }) => left)).toEqual([0, monday.width / 2]);
});

test('whatever the week, every meeting is drawn, can be tapped and covers no other', () => {
  const spans = fc
    .tuple(fc.nat(7 * 24 * 4), fc.integer({ min: 1, max: 40 }))
    .map(([start, length]) => hours(start / 4, (start + length) / 4));
  fc.assert(
    fc.property(
      fc.array(spans, { maxLength: 60, size: 'max' }),
      fc.integer({ min: 250, max: 1400 }),
      (items, width) => {
        const columns = layOutWeek(days, items, width);
        expect(columns[6].left + columns[6].width).toBeCloseTo(width);
        for (const column of columns) {
          const drawn = piecesIn(column).map(({ item }) => items.indexOf(item));
          expect(drawn.sort((a, b) => a - b)).toEqual(
            items.flatMap((item, at) => (overlaps(item, column.day) ? at : []))
          );
          const faulty = column.blocks.filter(
            (a) =>
              a.width < 24 ||
              a.left + a.width > column.width + ROUNDING ||
              column.blocks.some(
                (b) =>
                  a !== b &&
                  a.top < b.bottom &&
                  b.top < a.bottom &&
                  a.left <= b.left &&
                  b.left + ROUNDING < a.left + a.width
              )
          );
          expect(faulty).toEqual([]);
        }
      }
    ),
    { seed: 7, numRuns: 300 }
  );
});
