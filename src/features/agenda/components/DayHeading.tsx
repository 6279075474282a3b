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
  const withWeekday = useWindowDimensions().width < 380 ? formatShortDay : formatLongDay;
  const near = nearDay(day, now);
  return (
    <View className="min-h-9 flex-row flex-wrap-reverse items-center justify-end gap-x-2">
      <View
        accessible
        role="heading"
        aria-level={2}
        className="shrink grow basis-[9rem] flex-row flex-wrap gap-x-1 py-1">
        <Text variant="strong">
          {near ? t(`agenda.${near}`) : capitalised(formatAs(day, 'dddd'))}{' '}
        </Text>
        <Text tone="muted" className="shrink">
          {near ? withWeekday(day) : formatDayOfMonth(day)}
        </Text>
      </View>
      {children}
    </View>
  );
});
