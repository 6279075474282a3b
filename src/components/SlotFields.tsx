import { type ReactNode, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { formatTime } from '@/i18n/format';
import { habits } from '@/i18n/habits';

import { type Clock, onPlainDay } from './clock';
import { DateField } from './DateField';
import { FieldError } from './FieldError';
import {
  lengthOfDraft,
  problemOfDraft,
  type SlotDraft,
  withEnd,
  withStart,
  wrapsAround,
} from './slotDraft';
import { Text } from './Text';
import { Tickable } from './Tickable';
import { TimeField } from './TimeField';

/** On the way to "20" the end reads "2", which is not worth an error. */
const TYPING_PAUSE_MS = 500;
const TIME_WIDTH = habits.twelveHour ? 122 : 96;

interface SlotFieldsProps {
  value: SlotDraft;
  onChange: (draft: SlotDraft) => void;
}

/** Date, start and end, with their error. `slotOfDraft` gives the slot once they are right. */
export function SlotFields({ value, onChange }: SlotFieldsProps): ReactNode {
  const { t } = useTranslation();
  const errorId = useId();
  const timeSize = { flexGrow: 1, width: TIME_WIDTH * useWindowDimensions().fontScale };
  const beforeTyping = useRef<SlotDraft | null>(null);

  const problem =
    value.start && value.end
      ? problemOfDraft(value)
      : t('meetings.fields.notATime', { example: formatTime(onPlainDay('18:30')) });
  const [lasting] = useDebounce(problem !== null, TYPING_PAUSE_MS);
  const error = lasting ? problem : null;

  function moveStart(start: Clock): void {
    beforeTyping.current ??= value;
    onChange(withStart(value, start, lengthOfDraft(beforeTyping.current)));
  }

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-2">
        <DateField
          label={t('meetings.fields.date')}
          className="max-w-full grow"
          value={value.date}
          onChange={(date) => onChange({ ...value, date })}
        />
        <View className="max-w-full grow flex-row flex-wrap gap-2">
          <View style={timeSize}>
            <TimeField
              label={t('meetings.fields.start')}
              value={value.start}
              errorId={error && !value.start ? errorId : undefined}
              onChange={moveStart}
              onSettle={() => (beforeTyping.current = null)}
            />
          </View>
          <View style={timeSize}>
            <TimeField
              label={t('meetings.fields.end')}
              value={value.end}
              after={value.start}
              errorId={error && (value.start || !value.end) ? errorId : undefined}
              onChange={(end) => onChange(withEnd(value, end))}
            />
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <FieldError id={errorId} message={error} />
        {wrapsAround(value) && (value.nextDay || error !== null) && (
          <Tickable
            label={t('meetings.fields.nextDay')}
            className="min-h-11 min-w-[160px] gap-2 px-1"
            checked={value.nextDay}
            onChange={(nextDay) => onChange({ ...value, nextDay })}>
            <Text variant="label">{t('meetings.fields.nextDay')}</Text>
          </Tickable>
        )}
      </View>
    </View>
  );
}
