import type { DayColumn } from '@quorate/core';
import { Activity, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { SchemeContext } from '@/theme/usePalette';

import { useWeekColumns, type WeekLayoutInput } from '../../hooks/useWeekColumns';
import type { Entry } from '../../types';

interface WeekPageProps extends WeekLayoutInput {
  isSelected: boolean;
  renderColumn: (column: DayColumn<Entry>) => ReactNode;
}

function WeekPage({ isSelected, renderColumn, ...layoutInput }: WeekPageProps): ReactNode {
  const columns = useWeekColumns(layoutInput);
  return (
    <View
      aria-hidden={!isSelected}
      pointerEvents="box-none"
      className="absolute inset-y-0 flex-row"
      style={{ left: layoutInput.week * layoutInput.pageWidth }}>
      {columns.map(renderColumn)}
    </View>
  );
}

interface WeekPagesProps extends Omit<WeekPageProps, 'isSelected'> {
  isSwiping: boolean;
}

/**
 * Renders `week` and the two adjacent weeks side by side. Outside a swipe the adjacent weeks are
 * hidden, so React renders them at low priority and a change of week only has to display one.
 */
export function WeekPages({ week, isSwiping, ...pageProps }: WeekPagesProps): ReactNode {
  // Hiding a page runs its effect cleanups, after which NativeWind's native views no longer follow
  // the color scheme. Including the scheme in the key remounts them when it changes.
  const colorScheme = useContext(SchemeContext);
  return [week - 1, week, week + 1].map((pageWeek) => (
    <Activity
      key={`${colorScheme} ${pageWeek}`}
      mode={isSwiping || pageWeek === week ? 'visible' : 'hidden'}>
      <WeekPage week={pageWeek} isSelected={pageWeek === week} {...pageProps} />
    </Activity>
  ));
}
