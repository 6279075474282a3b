import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getRenderRange } from './renderRange';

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
