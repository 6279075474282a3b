import { useState } from 'react';

import { getRenderRange, type RenderRange, type ScrollAxis } from '../renderRange';

/** Returns the items to render on one axis, and a callback that takes each new scroll offset. */
export function useRenderRange(axis: ScrollAxis): [RenderRange, (scrollOffset: number) => void] {
  const [roundedOffset, setRoundedOffset] = useState(0);

  // Rounding limits state updates to one per item scrolled.
  function handleScroll(scrollOffset: number): void {
    setRoundedOffset(Math.round(scrollOffset / axis.itemSize) * axis.itemSize);
  }

  return [getRenderRange(axis, roundedOffset), handleScroll];
}
