import { type MouseEvent, type ReactNode, useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { formatTime } from '@/i18n/format';
import { habits } from '@/i18n/habits';
import { getTextSize } from '@/theme/fontScale';
import { usePalette } from '@/theme/usePalette';

import {
  type Clock,
  firstAfter,
  mayBeUnfinished,
  onPlainDay,
  parseClock,
  sameHalfAs,
} from './clock';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { InputContext } from './TextField';
import { TimeSheet } from './TimeSheet';
import { Touchable } from './Touchable';

/** The raw input text, the time parsed from it, and the field's value before editing began. */
interface InputDraft {
  text: string;
  clock: Clock;
  previousClock: Clock;
}

interface TimeFieldProps {
  label: string;
  value: Clock;
  /** Called at every key, with the empty string while the text is no time. */
  onChange: (clock: Clock, unfinished?: boolean) => void;
  /** Called when the user has finished with the field. */
  onSettle?: () => void;
  /** For an end, its start: on a 12-hour clock that tells whether "8" is morning or evening. */
  after?: Clock;
  /** The id of the error message, while the value is invalid. */
  errorId?: string;
}

export function TimeField({
  label,
  value,
  onChange,
  onSettle,
  after,
  errorId,
}: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { ink } = usePalette();
  const Input = useContext(InputContext);
  const [draft, setDraft] = useState<InputDraft | null>(null);
  const [focused, setFocused] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isNewlyFocused = useRef(false);
  const currentDraft = draft?.clock === value ? draft : null;
  const invalid = Boolean(errorId);

  function handleTextChange(text: string): void {
    const previousClock = currentDraft?.previousClock ?? value;
    const halfOfDay = after ? firstAfter(after) : sameHalfAs(previousClock);
    const clock = parseClock(text, habits.twelveHour ? halfOfDay : undefined);
    setDraft({ text, clock, previousClock });
    onChange(clock, mayBeUnfinished(text));
  }

  // In a browser `selectTextOnFocus` selects asynchronously, so the second digit can replace the first.
  function selectTextOnFirstClick(event: MouseEvent<HTMLInputElement>): void {
    if (isNewlyFocused.current) event.currentTarget.select();
    isNewlyFocused.current = false;
  }

  function finishEditing(): void {
    // Unparsable text stays in the input so that the user can correct it.
    if (value) setDraft(null);
    onSettle?.();
  }

  return (
    <>
      <FieldFrame label={label} active={focused || isSheetOpen} invalid={invalid}>
        <Input
          aria-label={label}
          aria-invalid={invalid}
          aria-describedby={errorId}
          value={currentDraft?.text ?? (value && formatTime(onPlainDay(value)))}
          keyboardType={habits.twelveHour ? 'numbers-and-punctuation' : 'number-pad'}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          {...(Platform.OS === 'web'
            ? { onClick: selectTextOnFirstClick }
            : { selectTextOnFocus: true })}
          onChangeText={handleTextChange}
          onFocus={() => {
            isNewlyFocused.current = true;
            setFocused(true);
          }}
          onBlur={() => {
            setFocused(false);
            finishEditing();
          }}
          style={{
            flex: 1,
            width: 0,
            marginRight: 28,
            paddingLeft: 16,
            paddingRight: 0,
            fontSize: getTextSize('body').fontSize,
            color: ink,
            outlineWidth: 0,
          }}
        />
        <Touchable
          aria-label={t('meetings.fields.pickTime', { label })}
          className="absolute inset-y-0 right-0 w-11 items-end justify-center rounded-xl pr-2"
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetOpen(true);
          }}>
          <Icon name="clock-outline" size={20} />
        </Touchable>
      </FieldFrame>
      {isSheetOpen && (
        <TimeSheet
          title={label}
          value={value}
          onChange={onChange}
          onDismiss={() => {
            setIsSheetOpen(false);
            finishEditing();
          }}
        />
      )}
    </>
  );
}
