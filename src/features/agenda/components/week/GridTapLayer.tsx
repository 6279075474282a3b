import { type DayColumn, MINUTES_IN_GRID, momentOn } from '@quorate/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { POINTS_PER_MINUTE } from './measures';

const STEP_MINUTES = 30;

interface GridTapLayerProps {
  columns: readonly DayColumn<unknown>[];
  onPress: (start: number) => void;
}

/** Lies behind the blocks, and tells which half hour a tap beside them fell on. */
export function GridTapLayer({ columns, onPress }: GridTapLayerProps): ReactNode {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onEnd(({ x, y }, completed) => {
      const column = columns.find(({ left, width }) => x < left + width);
      const minute = Math.floor(y / POINTS_PER_MINUTE / STEP_MINUTES) * STEP_MINUTES;
      if (completed && column && minute < MINUTES_IN_GRID) onPress(momentOn(column.day, minute));
    });
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
