/** One axis of a virtualized grid. Offsets and sizes are in points. */
export interface ScrollAxis {
  firstItemOffset: number;
  viewportSize: number;
  itemSize: number;
  /** Number of items rendered beyond each edge of the viewport. */
  overscanCount: number;
}

export interface RenderRange {
  startIndex: number;
  /** Exclusive. It may exceed the number of items. */
  endIndex: number;
}

export function getRenderRange(axis: ScrollAxis, scrollOffset: number): RenderRange {
  const { firstItemOffset, viewportSize, itemSize, overscanCount } = axis;
  const viewportStart = scrollOffset - firstItemOffset;
  const visibleStartIndex = Math.floor(viewportStart / itemSize);
  const visibleEndIndex = Math.ceil((viewportStart + viewportSize) / itemSize);
  return {
    startIndex: Math.max(visibleStartIndex - overscanCount, 0),
    endIndex: Math.max(visibleEndIndex, 0) + overscanCount,
  };
}
