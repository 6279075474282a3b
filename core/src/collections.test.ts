import { describe, expect, it } from 'vitest';

import { memoizeByReference } from './collections';

describe('memoizeByReference', () => {
  const copyArray = memoizeByReference((items: number[]) => [...items]);

  it('returns the cached result for the same reference', () => {
    const items = [1, 2];
    expect(copyArray(items)).toBe(copyArray(items));
  });

  it('recomputes for an equal argument with another reference', () => {
    expect(copyArray([1, 2])).not.toBe(copyArray([1, 2]));
  });
});
