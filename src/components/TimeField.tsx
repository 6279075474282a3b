import { clsx } from 'clsx';
import { type MouseEvent, type ReactNode, useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { formatTime } from '@/i18n/format';
import { habits } from '@/i18n/habits';
import { usePalette } from '@/theme/usePalette';

import {
  type Clock,
  firstAfter,
  mayBeUnfinished,
  onPlainDay,
  parseClock,
  sameHalfAs,
} from './clock';
import { FieldError } from './FieldError';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { InputContext } from './TextField';
import { TimeSheet } from './TimeSheet';
import { Touchable } from './Touchable';

/** What is being typed, the time that it gave, and the time that the field held before. */
interface Typing {
  text: string;
  clock: Clock;
  before: Clock;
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
  error?: string | null;
  /** In place of `error`: the id of a message that is shown elsewhere. */
  errorId?: string;
  className?: string;
}

export function TimeField({
  label,
  value,
  onChange,
  onSettle,
  after,
  error,
  errorId,
  className,
}: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { ink } = usePalette();
  const Input = useContext(InputContext);
  const [typing, setTyping] = useState<Typing | null>(null);
  const [focused, setFocused] = useState(false);
  const [picking, setPicking] = useState(false);
  const justArrived = useRef(false);
  const typed = typing?.clock === value ? typing : null;
  const invalid = Boolean(error ?? errorId);

  function type(text: string): void {
    const before = typed?.before ?? value;
    const halfOfDay = after ? firstAfter(after) : sameHalfAs(before);
    const clock = parseClock(text, habits.twelveHour ? halfOfDay : undefined);
    setTyping({ text, clock, before });
    onChange(clock, mayBeUnfinished(text));
  }

  // In a browser `selectTextOnFocus` waits for a timer, and so can swallow a quick first digit.
  function selectOnArrival(event: MouseEvent<HTMLInputElement>): void {
    if (justArrived.current) event.currentTarget.select();
    justArrived.current = false;
  }

  function settle(): void {
    // Text that is no time stays, so that it can be put right.
    if (value) setTyping(null);
    onSettle?.();
  }

  return (
    <View className={clsx('gap-1', className)}>
      <FieldFrame label={label} active={focused || picking} invalid={invalid}>
        <Input
          aria-label={label}
          aria-invalid={invalid}
          aria-describedby={errorId}
          value={typed?.text ?? (value && formatTime(onPlainDay(value)))}
          keyboardType={habits.twelveHour ? 'numbers-and-punctuation' : 'number-pad'}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          {...(Platform.OS === 'web' ? { onClick: selectOnArrival } : { selectTextOnFocus: true })}
          onChangeText={type}
          onFocus={() => {
            justArrived.current = true;
            setFocused(true);
          }}
          onBlur={() => {
            setFocused(false);
            settle();
          }}
          style={{
            flex: 1,
            width: 0,
            marginRight: 28,
            paddingLeft: 16,
            paddingRight: 0,
            fontSize: 16,
            color: ink,
            outlineWidth: 0,
          }}
        />
        <Touchable
          aria-label={t('meetings.fields.pickTime', { label })}
          className="absolute inset-y-0 right-0 w-11 items-end justify-center rounded-xl pr-2"
          onPress={() => {
            Keyboard.dismiss();
            setPicking(true);
          }}>
          <Icon name="clock-outline" size={20} />
        </Touchable>
      </FieldFrame>
      <FieldError message={error} />
      {picking && (
        <TimeSheet
          title={label}
          value={value}
          onChange={onChange}
          onDismiss={() => {
            setPicking(false);
            settle();
          }}
        />
      )}
    </View>
  );
}
