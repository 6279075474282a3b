import { type Candidate, isFree, type Slot } from '@quorate/core';
import { clsx } from 'clsx';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { capitalised, formatTime } from '@/i18n/format';

import { useSuggestions } from '../hooks/useSuggestions';
import { dayBeside, describeMissing } from '../utils';

interface FreeSlotsProps {
  candidate: Candidate;
  /** Offers nothing rather than slots that miss somebody. */
  onlyFree?: boolean;
  disabled?: boolean;
  onPick: (slot: Slot) => void;
}

/** Three other times for a meeting, one tap each. */
export function FreeSlots({ candidate, onlyFree, disabled, onPick }: FreeSlotsProps): ReactNode {
  const { t } = useTranslation();
  const suggestions = useSuggestions(candidate);
  const free = suggestions.every(isFree);
  if (suggestions.length === 0 || (onlyFree && !free)) return null;
  const tone = free ? 'free' : 'notice';

  return (
    <View role="group" aria-label={t('conflicts.slots.label')} className="gap-2">
      <Text variant="label" tone="muted">
        {t(free ? 'conflicts.slots.free' : 'conflicts.slots.fewest')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {suggestions.map((suggestion, position) => {
          const { start, end } = suggestion;
          const day = dayjs().isSame(start, 'day')
            ? t('conflicts.today')
            : capitalised(dayBeside(start, candidate.start));
          const missing = describeMissing(suggestion);
          return (
            <Touchable
              key={position}
              aria-label={[day, formatTime(start), missing].filter(Boolean).join(', ')}
              disabled={disabled}
              className={clsx(
                'min-h-14 min-w-[30%] grow items-center justify-center rounded-2xl p-2',
                free ? 'bg-free-soft' : 'bg-notice-soft',
                disabled && 'opacity-50'
              )}
              onPress={() => onPick({ start, end })}>
              <Text variant="small" tone={tone}>
                {day}
              </Text>
              <Text variant="strong" tone={tone}>
                {formatTime(start)}
              </Text>
              {missing ? (
                <Text variant="tiny" tone={tone}>
                  {missing}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
