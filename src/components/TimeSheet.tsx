import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAs, formatTime } from '@/i18n/format';
import { habits } from '@/i18n/habits';
import { useFontScale } from '@/theme/fontScale';

import { type Clock, clockAt, minutesOf, onPlainDay } from './clock';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const QUARTERS = [0, 15, 30, 45];
/** Above this font scale, the grids have half as many columns. */
const LARGE_FONT_SCALE = 1.3;

interface ChoicesProps {
  label: string;
  values: number[];
  chosen: number | null;
  cellClassName: string;
  nameOf: (value: number) => string;
  onPick: (value: number) => void;
}

function Choices({
  label,
  values,
  chosen,
  cellClassName,
  nameOf,
  onPick,
}: ChoicesProps): ReactNode {
  return (
    <View className="gap-1">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="-mx-0.5 flex-row flex-wrap">
        {values.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === chosen}
            className={clsx('rounded-xl p-0.5', cellClassName)}
            onPress={() => onPick(value)}>
            <View
              className={clsx(
                'min-h-11 grow justify-center rounded-xl',
                value === chosen ? 'bg-primary' : 'bg-page'
              )}>
              <Text
                variant={habits.twelveHour ? 'tag' : 'label'}
                tone={value === chosen ? 'onPrimary' : 'ink'}
                className="text-center">
                {nameOf(value)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

interface TimeSheetProps {
  title: string;
  value: Clock;
  onChange: (clock: Clock) => void;
  onDismiss: () => void;
}

/** Time picker with an hour grid and a minute grid. Picking the minutes closes it. */
export function TimeSheet({ title, value, onChange, onDismiss }: TimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useFontScale() > LARGE_FONT_SCALE;
  const hour = Math.floor(minutesOf(value) / 60);
  const minute = minutesOf(value) % 60;
  return (
    <Sheet title={title} dismissLabel={t('common.done')} onDismiss={onDismiss}>
      <Choices
        label={t('meetings.fields.hour')}
        values={HOURS}
        chosen={value ? hour : null}
        cellClassName={isLargeText ? 'w-[33.33%]' : 'w-[16.66%]'}
        nameOf={(option) =>
          formatAs(onPlainDay(clockAt(option * 60)), habits.twelveHour ? 'ha' : 'HH')
        }
        onPick={(option) => onChange(clockAt(option * 60 + minute))}
      />
      <Choices
        label={t('meetings.fields.minutes')}
        values={QUARTERS}
        chosen={value ? minute : null}
        cellClassName={isLargeText ? 'w-1/2' : 'w-1/4'}
        nameOf={(option) => formatTime(onPlainDay(clockAt(hour * 60 + option)))}
        onPick={(option) => {
          onChange(clockAt(hour * 60 + option));
          onDismiss();
        }}
      />
    </Sheet>
  );
}
