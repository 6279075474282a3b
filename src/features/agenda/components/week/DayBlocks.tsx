import { type DayColumn, minuteOfDay, piecesOn, type Span } from '@quorate/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { formatLongDay, formatTime } from '@/i18n/format';
import { usePalette } from '@/theme/usePalette';

import { myAbsences } from '../../entries';
import type { Agenda, Entry } from '../../types';
import { describeAbsence } from '../../wording';
import { FoldedBlock } from './FoldedBlock';
import { GridText } from './GridText';
import { frameOf, POINTS_PER_MINUTE } from './measures';
import { MeetingBlock } from './MeetingBlock';

/** A long absence repeats its label after this many minutes, so that one is always in view. */
const LABEL_EVERY = 4 * 60;
const WORD_FITS = 76;

interface DayBlocksProps {
  column: DayColumn<Entry>;
  agenda: Agenda;
  onMeetingPress: (entry: Entry) => void;
  onDayPress: (day: Span) => void;
}

/** One day's column: my absences behind, its meetings, and the line for now in front. */
export const DayBlocks = memo(function DayBlocks({
  column,
  agenda,
  onMeetingPress,
  onDayPress,
}: DayBlocksProps): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  const { day, width, blocks } = column;
  const { now, projects } = agenda;

  return (
    <View
      role="group"
      aria-label={formatLongDay(day.from)}
      pointerEvents="box-none"
      className="border-l border-line"
      style={{ width }}>
      {piecesOn(day, projects.flatMap(myAbsences)).map((piece, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={describeAbsence(piece.item, day)}
          pointerEvents="none"
          className="absolute inset-x-0 items-center justify-around overflow-hidden rounded-md border border-dashed border-outline bg-notice-soft"
          style={frameOf(piece)}>
          {Array.from(
            { length: Math.ceil((piece.bottom - piece.top) / LABEL_EVERY) },
            (_, label) =>
              width < WORD_FITS ? (
                <Icon key={label} name="account-clock-outline" size={16} tone="notice" />
              ) : (
                <GridText key={label} color={palette.notice}>
                  {t('agenda.week.away')}
                </GridText>
              )
          )}
        </View>
      ))}
      {blocks.map((block, index) =>
        'piece' in block ? (
          <MeetingBlock
            key={index}
            block={block}
            piece={block.piece}
            agenda={agenda}
            onPress={onMeetingPress}
          />
        ) : (
          <FoldedBlock
            key={index}
            block={block}
            pieces={block.folded}
            agenda={agenda}
            onPress={() => onDayPress(day)}
          />
        )
      )}
      {day.from <= now && now < day.to && (
        <View
          accessible
          role="img"
          aria-label={t('agenda.week.now', { time: formatTime(now) })}
          pointerEvents="none"
          className="absolute -left-1 right-0 h-2 flex-row items-center"
          style={{ top: minuteOfDay(now) * POINTS_PER_MINUTE - 4 }}>
          <View className="size-2 rounded-full bg-primary" />
          <View className="h-0.5 flex-1 bg-primary" />
        </View>
      )}
    </View>
  );
});
