import type { Commission } from '@quorate/core';
import { type RefObject, useCallback, useMemo, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
} from 'react-native';

import { useRenderRange } from './useRenderRange';

export interface Column {
  commission: Commission;
  left: number;
  width: number;
}

export interface Columns {
  rendered: Column[];
  scrollX: Animated.Value;
  scrollViewRef: RefObject<ScrollView | null>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  canScrollLeft: boolean;
  canScrollRight: boolean;
  scrollByPage: (direction: 1 | -1) => void;
  scrollIntoView: (columnLeft: number) => void;
}

/** Manages the grid's horizontal scroll position and the columns to render at that position. */
export function useColumns(
  commissions: readonly Commission[],
  viewportWidth: number,
  columnWidth: number
): Columns {
  const scrollViewRef = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [scrollX] = useState(() => new Animated.Value(0));
  // The scroll offset at either edge, and 1 in between, so that most scroll events cause no render.
  const [edgeOffset, setEdgeOffset] = useState(0);
  const [{ startIndex, endIndex }, updateRenderRange] = useRenderRange({
    firstItemOffset: 0,
    viewportSize: viewportWidth,
    itemSize: columnWidth,
    overscanCount: 3,
  });
  const maxOffset = commissions.length * columnWidth - viewportWidth;

  // The first column is always rendered, so that the Tab key enters each row at its start.
  const rendered = useMemo(
    () =>
      commissions
        .map((commission, index) => ({ commission, left: index * columnWidth, width: columnWidth }))
        .filter((_, index) => index === 0 || (index >= startIndex && index < endIndex)),
    [commissions, columnWidth, startIndex, endIndex]
  );

  const onScroll = Animated.event<NativeScrollEvent>(
    [{ nativeEvent: { contentOffset: { x: scrollX } } }],
    {
      useNativeDriver: Platform.OS !== 'web',
      listener({ nativeEvent }) {
        const { x } = nativeEvent.contentOffset;
        offset.current = x;
        updateRenderRange(x);
        setEdgeOffset(x < 1 || x > maxOffset - 1 ? x : 1);
      },
    }
  );

  function scrollByPage(direction: 1 | -1): void {
    const columnsPerPage = Math.max(Math.floor(viewportWidth / columnWidth), 1);
    const firstIndex = Math.round(offset.current / columnWidth) + direction * columnsPerPage;
    const x = Math.max(0, Math.min(firstIndex * columnWidth, maxOffset));
    scrollViewRef.current?.scrollTo({ x });
  }

  const scrollIntoView = useCallback(
    (columnLeft: number) => {
      const minOffset = columnLeft + columnWidth - viewportWidth;
      const x = Math.min(columnLeft, Math.max(offset.current, minOffset));
      scrollViewRef.current?.scrollTo({ x, animated: false });
    },
    [columnWidth, viewportWidth]
  );

  return {
    rendered,
    scrollX,
    scrollViewRef,
    onScroll,
    canScrollLeft: edgeOffset >= 1,
    canScrollRight: edgeOffset <= maxOffset - 1,
    scrollByPage,
    scrollIntoView,
  };
}
