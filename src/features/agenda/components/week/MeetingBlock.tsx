import type { Block, Piece } from '@quorate/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTime, formatTimes } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { usePalette, useTints } from '@/theme/usePalette';

import { titleLines } from '../../titleLines';
import type { Agenda, Entry } from '../../types';
import { describeEntry } from '../../wording';
import { frameOf, gridText, LETTER, LINE } from './measures';

/** From this width on, whole words fit on a line, and times and names are worth showing. */
const ROOMY = 84;

interface MeetingBlockProps {
  block: Block<Entry>;
  piece: Piece<Entry>;
  agenda: Agenda;
  onPress: (entry: Entry) => void;
}

export function MeetingBlock({ block, piece, agenda, onPress }: MeetingBlockProps): ReactNode {
  const palette = usePalette();
  const { item: entry, continued } = piece;
  const { meeting, project } = entry;
  const commissions = project.commissionsIn(meeting.commissionIds);
  const own = useTints()[commissions[0]?.colour ?? 'slate'];
  const cancelled = meeting.status === 'cancelled';
  const tint = cancelled
    ? { solid: palette.outline, soft: palette.page, text: palette.muted }
    : own;
  const clashing = agenda.rivals.has(entry);

  const { left, width } = block;
  const frame = frameOf(block);
  const letters = (width - 8) / LETTER;
  const allLines = Math.max(1, Math.floor((frame.height - 4) / LINE));
  const iconBeside = clashing && (width >= ROOMY || allLines === 1);
  const room = allLines - Number(clashing && !iconBeside);
  const title = titleLines(
    meeting.title,
    letters - (iconBeside ? 2 : 0),
    letters < 4 ? 1 : Math.min(room, 4)
  );
  const times = formatTimes(meeting);
  const details =
    width < ROOMY
      ? []
      : [
          times.length <= letters ? times : formatTime(meeting.start),
          commissions.map(({ name }) => name).join(', '),
          agenda.across && project.snapshot.project.name,
          meeting.location,
        ].filter(Boolean);

  return (
    <Touchable
      aria-label={describeEntry(entry, agenda.across, [
        clashing && i18n.t('agenda.card.conflict'),
        continued && i18n.t('agenda.week.continued'),
      ])}
      className={clsx(
        'absolute overflow-hidden rounded-md py-0.5 pl-0.5',
        continued && 'rounded-t-none'
      )}
      style={{
        ...frame,
        left,
        width: width - 1,
        backgroundColor: tint.soft,
        borderWidth: clashing ? 1 : 0,
        borderColor: palette.danger,
        borderLeftWidth: 3,
        borderLeftColor: tint.solid,
      }}
      onPress={() => onPress(entry)}>
      {clashing && (
        <View className={clsx(iconBeside && 'absolute right-0.5 top-0.5')}>
          <Icon name="alert" size={13} tone="danger" />
        </View>
      )}
      {[...title, ...details].slice(0, room).map((line, position) => (
        <Text
          key={position}
          variant={position < title.length ? 'tag' : 'small'}
          numberOfLines={1}
          className={clsx(cancelled && 'line-through', iconBeside && position === 0 && 'mr-4')}
          {...gridText(tint.text)}>
          {line}
        </Text>
      ))}
    </Touchable>
  );
}
