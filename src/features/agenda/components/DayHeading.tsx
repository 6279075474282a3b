import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { capitalised, formatAs, formatDayOfMonth, formatLongDay } from '@/i18n/format';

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
  const near = nearDay(day, now);
  return (
    <View className="min-h-9 flex-row flex-wrap-reverse items-center justify-end gap-x-2">
      <Text
        role="heading"
        aria-level={2}
        variant="strong"
        className="shrink grow basis-[9rem] py-1">
        {near ? t(`agenda.${near}`) : capitalised(formatAs(day, 'dddd'))}
        <Text tone="muted" className="font-normal">
          {`  ${near ? formatLongDay(day) : formatDayOfMonth(day)}`}
        </Text>
      </Text>
      {children}
    </View>
  );
});
