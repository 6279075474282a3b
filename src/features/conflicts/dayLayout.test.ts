import { overlaps, toSpan } from '@quorate/core';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';

import { someSlot, wall } from '../../../test/rules/worlds';
import { getDrawingSpan, layOutDay } from './dayLayout';

beforeAll(() => void vi.stubEnv('TZ', 'Europe/Paris'));

const span = (start, end, day = '2027-01-12') => toSpan(wall(day, start, end));
const hoursOf = ({ ticks }) => ticks.map(({ time }) => new Date(time).getHours());

test('an evening is drawn hour by hour', () => {
  const layout = layOutDay(span('19:00', '20:00'), [
    span('18:00', '19:30'),
    span('19:30', '21:00'),
  ]);
  expect(hoursOf(layout)).toEqual([16, 17, 18, 19, 20, 21, 22]);
  expect(layout.own).toEqual({ from: 3 / 6, to: 4 / 6 });
});

test('the drawing follows a sitting past midnight, and the clocks when they change', () => {
  expect(hoursOf(layOutDay(span('21:00', '00:30'), []))).toEqual([20, 21, 22, 23, 0, 1, 2]);
  expect(hoursOf(layOutDay(span('01:00', '04:00', '2027-03-28'), []))).toEqual([
    0, 1, 3, 4, 5, 6, 7,
  ]);
});

test('on a crowded day, a meeting that clashes is drawn before those that do not', () => {
  const clash = span('17:30', '19:30');
  const crowd = Array.from({ length: 5 }, () => span('17:00', '18:00'));
  const layout = layOutDay(span('19:00', '20:00'), [...crowd, clash]);
  expect(layout.bars[0].item).toBe(clash);
  expect(layout).toMatchObject({ lanes: 4, leftOut: 2 });
});

test('no two names collide, and nothing leaves the drawing', () => {
  const someSpan = someSlot(Date.UTC(2027, 9, 30), 2, 8).map(toSpan);
  const property = fc.property(someSpan, fc.array(someSpan), (own, all) => {
    const others = all.filter((other) => overlaps(other, getDrawingSpan(own)));
    const { bars } = layOutDay(own, others);
    for (const one of bars) {
      expect(one.name.from).toBeGreaterThanOrEqual(0);
      expect(one.name.to).toBeLessThanOrEqual(1);
      expect(
        bars.filter(({ lane, name }) => lane === one.lane && overlaps(name, one.name))
      ).toEqual([one]);
    }
  });
  fc.assert(property, { seed: 20271030, numRuns: 300 });
});
