import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatAs } from '@/i18n/format';
import { habits } from '@/i18n/habits';
import { usePalette } from '@/theme/usePalette';

import { GridText } from './GridText';
import { GUTTER, lineHeightOf, POINTS_PER_MINUTE } from './measures';

const HOURS = Array.from({ length: 23 }, (_, hour) => hour + 1);
const HOUR_HEIGHT = 60 * POINTS_PER_MINUTE;

/** The ruled ground of the grid, which stays in place while the weeks slide over it. */
export const HourLines = memo(function HourLines(): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden className="absolute inset-0">
      {HOURS.map((hour) => (
        <View
          key={hour}
          className="absolute right-0 h-px bg-line"
          style={{ top: hour * HOUR_HEIGHT, left: GUTTER }}
        />
      ))}
      <View
        className="items-end"
        style={{
          width: GUTTER - 4,
          paddingTop: HOUR_HEIGHT - lineHeightOf() / 2,
          gap: HOUR_HEIGHT - lineHeightOf(),
        }}>
        {HOURS.map((hour) => (
          <GridText key={hour} color={palette.muted}>
            {formatAs(new Date(2001, 0, 1, hour), habits.twelveHour ? 'h A' : 'H')}
          </GridText>
        ))}
      </View>
    </View>
  );
});
