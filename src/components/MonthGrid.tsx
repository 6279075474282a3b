import { clsx } from 'clsx';
import dayjs from 'dayjs';
import { type KeyboardEvent, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { capitalised, formatAs } from '@/i18n/format';
import { habits } from '@/i18n/habits';

import { type CalendarDay, dayOf, weeksAround } from './calendarDays';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Step = [amount: number, unit: 'day' | 'month'];

const KEY_STEPS: Record<string, Step> = {
  ArrowLeft: [-1, 'day'],
  ArrowRight: [1, 'day'],
  ArrowUp: [-7, 'day'],
  ArrowDown: [7, 'day'],
  PageUp: [-1, 'month'],
  PageDown: [1, 'month'],
};

const PAGERS = [
  { name: 'previousYear', icon: 'chevron-double-left', months: -12 },
  { name: 'previousMonth', icon: 'chevron-left', months: -1 },
  { name: 'nextMonth', icon: 'chevron-right', months: 1 },
  { name: 'nextYear', icon: 'chevron-double-right', months: 12 },
] as const;

const FULL_DATE = habits.monthFirst ? 'dddd, MMMM D, YYYY' : 'dddd D MMMM YYYY';

interface MonthGridProps {
  value: CalendarDay;
  min: CalendarDay;
  max: CalendarDay;
  onPick: (day: CalendarDay) => void;
}

/** A month of days. It is one stop for the Tab key, within which the arrow keys move. */
export function MonthGrid({ value, min, max, onPick }: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const today = dayOf(Date.now());
  const within = (day: CalendarDay): CalendarDay => (day < min ? min : day > max ? max : day);
  const [cursor, setCursor] = useState({ day: within(value), byKey: false });
  const cursorCell = useRef<View>(null);
  const weeks = weeksAround(cursor.day, habits.firstWeekday);
  const inMonth = (day: CalendarDay): boolean => dayjs(day).isSame(cursor.day, 'month');
  const monthName = capitalised(formatAs(cursor.day, 'MMMM YYYY'));
  useAnnouncement(monthName);

  useEffect(() => {
    if (cursor.byKey) cursorCell.current?.focus();
  }, [cursor]);

  const move = (step: Step, byKey: boolean): void =>
    setCursor({ day: within(dayOf(dayjs(cursor.day).add(...step))), byKey });

  const onKeyDown = (event: KeyboardEvent): void => {
    const step = KEY_STEPS[event.key];
    if (!step) return;
    event.preventDefault();
    move(step, true);
  };

  function cell(day: CalendarDay): ReactNode {
    if (!inMonth(day)) return <View key={day} className="h-12 flex-1" />;
    const chosen = day === value;
    const disabled = within(day) !== day;
    const remarks = [
      day === today && t('meetings.fields.today'),
      chosen && t('meetings.fields.chosen'),
    ];
    return (
      <Pressable
        key={day}
        ref={day === cursor.day ? cursorCell : undefined}
        role="button"
        aria-label={[formatAs(day, FULL_DATE), ...remarks].filter(Boolean).join(', ')}
        disabled={disabled}
        className={clsx(
          'h-12 flex-1 items-center justify-center rounded-xl active:opacity-60',
          disabled && 'opacity-30'
        )}
        onPress={() => onPick(day)}
        {...(Platform.OS === 'web' && { onKeyDown, tabIndex: day === cursor.day ? 0 : -1 })}>
        <View
          className={clsx(
            'size-10 items-center justify-center rounded-full border',
            day === today ? 'border-primary' : 'border-transparent',
            chosen ? 'bg-primary' : 'bg-card'
          )}>
          <Text
            variant={chosen || day === today ? 'strong' : 'body'}
            tone={chosen ? 'onPrimary' : 'ink'}
            maxFontSizeMultiplier={1.5}>
            {dayjs(day).date()}
          </Text>
        </View>
      </Pressable>
    );
  }

  return (
    <View className="-mx-3">
      <View className="flex-row items-center pl-3">
        <Text role="heading" aria-level={3} aria-live="polite" variant="strong" className="flex-1">
          {monthName}
        </Text>
        {PAGERS.map(({ name, icon, months }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`meetings.fields.${name}`)}
            tone={Math.abs(months) === 1 ? 'primary' : 'muted'}
            disabled={inMonth(months < 0 ? min : max)}
            onPress={() => move([months, 'month'], false)}
          />
        ))}
      </View>
      <View aria-hidden className="flex-row py-2">
        {weeks[0]?.map((day) => (
          <Text key={day} variant="tiny" tone="muted" className="flex-1 text-center">
            {capitalised(formatAs(day, 'dd'))}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map(cell)}
        </View>
      ))}
    </View>
  );
}
