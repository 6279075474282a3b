import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getRenderRange, sizeGrid } from './layout';

const roster = (commissions: number, name: string) => ({
  members: [{ id: 'm', firstName: 'M'.repeat(30), claimed: false }],
  commissions: Array.from({ length: commissions }, () => ({
    id: 'c',
    name,
    colour: 'blue' as const,
  })),
});

it('leaves four columns and five rows to work in on the smallest phone', () => {
  const sizes = sizeGrid(roster(50, 'C'.repeat(40)), { width: 288, height: 388, textScale: 1 });
  expect(sizes).toMatchObject({ columnWidth: 44, turned: true });
  expect((288 - sizes.nameWidth) / sizes.columnWidth).toBeGreaterThanOrEqual(4);
  expect((388 - sizes.headerHeight) / sizes.rowHeight).toBeGreaterThanOrEqual(5);
});

it('spreads a dozen commissions over a desktop, with their names upright', () => {
  const sizes = sizeGrid(roster(12, 'Urbanism'), { width: 1248, height: 620, textScale: 1 });
  expect(sizes.turned).toBe(false);
  expect(1248 - sizes.nameWidth - 12 * sizes.columnWidth).toBeLessThan(12);
});

describe('getRenderRange', () => {
  const axis = { firstItemOffset: 0, viewportSize: 480, itemSize: 48, overscanCount: 3 };

  it('includes every visible item', () => {
    fc.assert(
      fc.property(fc.nat(10_000), fc.nat(2000), (offset, viewportSize) => {
        const { startIndex, endIndex } = getRenderRange({ ...axis, viewportSize }, offset);
        expect(startIndex * 48).toBeLessThanOrEqual(offset);
        expect(endIndex * 48).toBeGreaterThanOrEqual(offset + viewportSize);
      }),
      { seed: 1 }
    );
  });

  it('adds only the overscan on each side', () => {
    expect(getRenderRange(axis, 20 * 48)).toEqual({ startIndex: 17, endIndex: 33 });
  });

  it('keeps the overscan while the first item is below the viewport', () => {
    const range = getRenderRange({ ...axis, firstItemOffset: 2000 }, 0);
    expect(range).toEqual({ startIndex: 0, endIndex: 3 });
  });
});
