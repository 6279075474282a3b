import type { Block, Piece } from '@quorate/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { usePalette } from '@/theme/usePalette';

import type { Agenda, Entry } from '../../types';
import { BlockButton } from './BlockButton';
import { GridText } from './GridText';
import { frameOf, lineHeightOf } from './measures';

interface FoldedBlockProps {
  block: Block<Entry>;
  pieces: readonly Piece<Entry>[];
  agenda: Agenda;
  onPress: () => void;
}

/** Stands for the meetings that would be slivers side by side. */
export function FoldedBlock({ block, pieces, agenda, onPress }: FoldedBlockProps): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  const frame = frameOf(block);
  const count = pieces.length;
  const alone = block.left === 0;
  const clashing = pieces.some(({ item }) => agenda.rivals.has(item));
  const meetings = pieces.map(({ item }) => item.meeting);
  const listed = alone
    ? meetings.slice(0, Math.max(0, Math.floor((frame.height - 8) / lineHeightOf()) - 1))
    : [];

  return (
    <BlockButton
      block={block}
      label={[
        t(alone ? 'agenda.meetings' : 'agenda.week.folded', { count }),
        ...(clashing ? [t('agenda.card.conflict')] : []),
        ...meetings.map(({ title }) => title),
      ].join(', ')}
      className={clsx(
        'border bg-primary-soft',
        alone && 'pl-0.5',
        clashing ? 'border-danger' : 'border-primary-line'
      )}

      onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-center gap-x-0.5">
        <GridText bold size={alone ? 12 : 11} color={palette.primary}>
          {alone ? count : `+${count}`}
        </GridText>
        {clashing && <Icon name="alert" size={13} tone="danger" />}
      </View>
      {listed.map(({ title, status }, position) => (
        <GridText key={position} color={palette.ink} struck={status === 'cancelled'}>
          {title}
        </GridText>
      ))}
    </BlockButton>
  );
}
