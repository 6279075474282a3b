import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { capitalised, formatShortDay } from '@/i18n/format';

import { type CalendarDay, EARLIEST_DAY, LATEST_DAY } from './calendarDays';
import { FieldError } from './FieldError';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { MonthGrid } from './MonthGrid';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateFieldProps {
  label: string;
  value: CalendarDay;
  onChange: (day: CalendarDay) => void;
  min?: CalendarDay;
  error?: string | null;
  className?: string;
}

/** One tap opens the month and a second picks the day. */
export function DateField({
  label,
  value,
  onChange,
  min = EARLIEST_DAY,
  error,
  className,
}: DateFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const shown = capitalised(formatShortDay(value));

  return (
    <View className={clsx('gap-1', className)}>
      <FieldFrame direction="column" label={label} active={open} invalid={Boolean(error)}>
        <Touchable
          aria-label={`${label}, ${shown}`}
          className="grow flex-row items-center justify-between gap-1 rounded-xl py-3 pl-4 pr-2.5"
          onPress={() => {
            Keyboard.dismiss();
            setOpen(true);
          }}>
          <Text className="shrink">{shown}</Text>
          <Icon name="calendar-blank-outline" size={20} />
        </Touchable>
      </FieldFrame>
      <FieldError message={error} />
      {open && (
        <Sheet title={label} onDismiss={() => setOpen(false)}>
          <MonthGrid
            value={value}
            min={min}
            max={LATEST_DAY}
            onPick={(day) => {
              setOpen(false);
              onChange(day);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
