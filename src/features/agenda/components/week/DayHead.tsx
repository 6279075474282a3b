import { type DayColumn, piecesIn, type Span } from '@quorate/core';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { capitalised, formatAs, formatLongDay } from '@/i18n/format';
import { usePalette } from '@/theme/usePalette';

import type { Agenda, Entry } from '../../types';
import { GridText } from './GridText';
import { SCALE } from './measures';

const MIN_THREE_LETTER_WIDTH = 26 * SCALE;

interface DayHeadProps {
  column: DayColumn<Entry>;
  agenda: Agenda;
  onPress: (day: Span) => void;
}

export const DayHead = memo(function DayHead({
  column,
  agenda: { now, rivals },
  onPress,
}: DayHeadProps): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  const { day, width } = column;
  const today = day.from <= now && now < day.to;
  const pieces = piecesIn(column);
  const count = pieces.length;
  const clashing = pieces.some(({ item }) => rivals.has(item));
  return (
    <Touchable
      aria-label={[
        today && t('agenda.today'),
        formatLongDay(day.from),
        t('agenda.meetings', { count }),
      ]
        .filter(Boolean)
        .join(', ')}
      className="items-center rounded-xl pt-1.5"
      style={{ width }}
      onPress={() => onPress(day)}>
      <GridText color={today ? palette.primary : palette.muted}>
        {capitalised(formatAs(day.from, 'ddd').slice(0, width < MIN_THREE_LETTER_WIDTH ? 2 : 3))}
      </GridText>
      <View
        className={clsx(
          'size-7 items-center justify-center rounded-full',
          today ? 'bg-primary' : 'bg-card'
        )}>
        <GridText bold size={14} color={today ? palette.onPrimary : palette.ink}>
          {formatAs(day.from, 'D')}
        </GridText>
      </View>
      {/* Tells of meetings that are scrolled out of view. */}
      {count > 0 && (
        <View
          className={clsx(
            'absolute bottom-0.5 size-1 rounded-full',
            clashing ? 'bg-danger' : 'bg-primary'
          )}
        />
      )}
    </Touchable>
  );
});
