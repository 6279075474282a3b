import { type ReactNode, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { habits } from '@/i18n/habits';
import { useFontScale } from '@/theme/fontScale';

import { type Clock } from './clock';
import { DateField } from './DateField';
import { FieldError } from './FieldError';
import { getInvalidTimeMessage } from './invalidTimeMessage';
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

/** Delay before an incomplete time is validated. */
const VALIDATION_DELAY_MS = 700;
const TIME_TEXT_WIDTH = habits.twelveHour ? 78 : 52;
const TIME_FIELD_PADDING = 44;
const TIME_FIELD_GAP = 8;

interface SlotFieldsProps {
  value: SlotDraft;
  onChange: (draft: SlotDraft) => void;
  /** Tells when a time is half typed, so that what depends on it can hold still. */
  onTyping?: (typing: boolean) => void;
}

/** Date, start and end, with their error. `slotOfDraft` gives the slot once they are right. */
export function SlotFields({ value, onChange, onTyping }: SlotFieldsProps): ReactNode {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const errorId = useId();
  const timeFieldStyle = { flexGrow: 1, width: TIME_FIELD_PADDING + TIME_TEXT_WIDTH * fontScale };
  const valueBeforeTyping = useRef<SlotDraft | null>(null);
  const [typing, setTyping] = useState(false);
  const scheduleValidation = useDebouncedCallback(() => markTyping(false), VALIDATION_DELAY_MS);

  const validationError =
    value.start && value.end ? problemOfDraft(value) : getInvalidTimeMessage();
  const error = typing ? null : validationError;

  function markTyping(unfinished = false): void {
    setTyping(unfinished);
    onTyping?.(unfinished);
    if (unfinished) scheduleValidation();
  }

  function finishEditing(): void {
    valueBeforeTyping.current = null;
    markTyping(false);
  }

  function changeEnd(end: Clock, unfinished?: boolean): void {
    valueBeforeTyping.current = null;
    markTyping(unfinished);
    onChange(withEnd(value, end));
  }

  function changeStart(start: Clock, unfinished?: boolean): void {
    markTyping(unfinished);
    valueBeforeTyping.current ??= value;
    onChange(withStart(value, start, lengthOfDraft(valueBeforeTyping.current)));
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
        {/* Without a width, a row whose children grow takes the entire line on phones. */}
        <View
          className="max-w-full grow flex-row flex-wrap"
          style={{ width: 2 * timeFieldStyle.width + TIME_FIELD_GAP, gap: TIME_FIELD_GAP }}>
          <View style={timeFieldStyle}>
            <TimeField
              label={t('meetings.fields.start')}
              value={value.start}
              errorId={error && !value.start ? errorId : undefined}
              onChange={changeStart}
              onSettle={finishEditing}
            />
          </View>
          <View style={timeFieldStyle}>
            <TimeField
              label={t('meetings.fields.end')}
              value={value.end}
              after={value.start}
              errorId={error && (value.start || !value.end) ? errorId : undefined}
              onChange={changeEnd}
              onSettle={finishEditing}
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
