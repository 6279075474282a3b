import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Tickable } from '@/components/Tickable';
import { Touchable } from '@/components/Touchable';
import { formatNames } from '@/i18n/format';

import type { Tally } from '../types';
import { describeBookings } from '../utils';

interface TallyRowProps {
  tally: Tally;
  /** How many people voted in the poll: the length of a full bar. */
  turnout: number;
  mostNames: number;
  control: 'radio' | 'checkbox' | 'none';
  /** Set once the poll is closed: what a leading option is called. */
  verdict?: string;
  disabled: boolean;
  onPress: () => void;
}

const LAYOUT = 'gap-4 px-4 py-3.5';

/** One option: its votes, its voters, and for a date how many are already booked. */
export function TallyRow({
  tally,
  turnout,
  mostNames,
  control,
  verdict,
  disabled,
  onPress,
}: TallyRowProps): ReactNode {
  const { t } = useTranslation();
  const { label, slot, voters, mine, leads, booked } = tally;
  const votes = t('polls.votes', { count: voters.length });
  const names = formatNames(voters, mostNames);
  const bookings = slot && describeBookings(booked);
  const bookingTone = booked ? 'danger' : 'free';
  const spoken = [label, votes, names, bookings].filter(Boolean).join(', ');

  const content = (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="strong" className="shrink grow">
          {label}
        </Text>
        {verdict && leads ? <Badge kind="primary" label={verdict} /> : null}
      </View>
      <View className="h-1.5 overflow-hidden rounded-full bg-primary-soft">
        <View
          className={clsx(
            'h-full rounded-full',
            verdict && !leads ? 'bg-primary-line' : 'bg-primary'
          )}
          style={{ width: `${(100 * voters.length) / Math.max(turnout, 1)}%` }}
        />
      </View>
      <Text variant="small" tone="muted">
        <Text variant="label" tone={names ? 'ink' : 'muted'}>
          {votes}
        </Text>
        {names && ` · ${names}`}
      </Text>
      {bookings ? (
        <View className="flex-row items-center gap-1">
          <Icon name={booked ? 'alert' : 'check'} size={16} tone={bookingTone} />
          <Text variant="small" tone={bookingTone} className="shrink">
            {bookings}
          </Text>
        </View>
      ) : null}
    </View>
  );

  if (control === 'checkbox') {
    return (
      <Tickable
        label={spoken}
        checked={mine}
        disabled={disabled}
        className={LAYOUT}
        onChange={onPress}>
        {content}
      </Tickable>
    );
  }
  if (control === 'radio') {
    return (
      <Touchable
        role="radio"
        aria-label={spoken}
        aria-checked={mine}
        disabled={disabled}
        className={clsx('flex-row items-center', LAYOUT)}
        onPress={onPress}>
        <Icon
          name={mine ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          tone={mine && !disabled ? 'primary' : 'muted'}
        />
        <View className="flex-1">{content}</View>
      </Touchable>
    );
  }
  return (
    <View role="group" aria-label={spoken} className={LAYOUT}>
      {content}
    </View>
  );
}
