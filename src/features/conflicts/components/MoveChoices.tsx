import type { Candidate, Slot, Span, Suggestion } from '@quorate/core';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { formatTime } from '@/i18n/format';

import { useSuggestions } from '../hooks/useSuggestions';
import { dayBeside, describeMissing } from '../utils';

const SHOWN = 2;

interface MoveChoicesProps {
  candidate: Candidate;
  /** The other dates of its series. */
  avoid?: readonly Span[];
  onPick: (slot: Slot) => void;
}

/** The nearest ways out for one date of a series. Each names only what would change. */
export function MoveChoices({ candidate, avoid, onPick }: MoveChoicesProps): ReactNode {
  const { t } = useTranslation();
  const suggestions = useSuggestions(candidate, avoid);

  function labelOf({ start }: Suggestion): string {
    const parts = { day: dayBeside(start, candidate.start), time: formatTime(start) };
    if (dayjs(start).isSame(candidate.start, 'day')) return t('conflicts.move.toTime', parts);
    return parts.time === formatTime(candidate.start)
      ? t('conflicts.move.toDay', parts)
      : t('conflicts.move.toDayAndTime', parts);
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {suggestions.slice(0, SHOWN).map((suggestion) => (
        <PillButton
          key={suggestion.start}
          label={[labelOf(suggestion), describeMissing(suggestion)].filter(Boolean).join(' · ')}
          onPress={() => onPick({ start: suggestion.start, end: suggestion.end })}
        />
      ))}
    </View>
  );
}
