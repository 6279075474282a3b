import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import {
  capitalised,
  formatAs,
  formatDayOfMonth,
  formatLongDay,
  formatShortDay,
} from '@/i18n/format';
import { useFontScale } from '@/theme/fontScale';

import { nearDay } from '../wording';

interface DayHeadingProps {
  day: number;
  now: number;
  /** An action at the end of the line. */
  children?: ReactNode;
}

export const DayHeading = memo(function DayHeading({
  day,
  now,
  children,
}: DayHeadingProps): ReactNode {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const formatDay = useWindowDimensions().width < 380 ? formatShortDay : formatLongDay;
  const relativeDay = nearDay(day, now);
  return (
    <View className="min-h-9 flex-row flex-wrap-reverse items-center justify-end gap-x-2">
      <View
        accessible
        role="heading"
        aria-level={2}
        className="shrink grow flex-row flex-wrap gap-x-1 py-1"
        style={{ flexBasis: 144 * fontScale }}>
        <Text variant="strong">
          {relativeDay ? t(`agenda.${relativeDay}`) : capitalised(formatAs(day, 'dddd'))}{' '}
        </Text>
        <Text tone="muted" className="shrink">
          {relativeDay ? formatDay(day) : formatDayOfMonth(day)}
        </Text>
      </View>
      {children}
    </View>
  );
});
