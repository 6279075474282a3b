import type { Block, Piece } from '@quorate/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { formatTime, formatTimes } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import { usePalette, useTints } from '@/theme/usePalette';

import type { Agenda, Entry } from '../../types';
import { describeEntry } from '../../wording';
import { BlockButton } from './BlockButton';
import { BlockText } from './BlockText';
import { frameOf, lettersIn, ROOMY } from './measures';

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

  const { width } = block;
  const times = formatTimes(meeting);
  const details =
    width < ROOMY
      ? []
      : [
          times.length <= lettersIn(width) ? times : formatTime(meeting.start),
          commissions.map(({ name }) => name).join(', '),
          agenda.across && project.snapshot.project.name,
          meeting.location,
        ].filter((line) => typeof line === 'string');

  return (
    <BlockButton
      block={block}
      label={describeEntry(entry, agenda.across, [
        clashing && i18n.t('agenda.card.conflict'),
        continued && i18n.t('agenda.week.continued'),
      ])}
      className={clsx(width >= ROOMY ? 'pl-1' : 'pl-0.5', continued && 'rounded-t-none')}
      style={{
        backgroundColor: tint.soft,
        borderWidth: clashing ? 1 : 0,
        borderColor: palette.danger,
        borderLeftWidth: 3,
        borderLeftColor: tint.solid,
      }}
      onPress={() => onPress(entry)}>
      <BlockText
        title={meeting.title}
        details={details}
        color={tint.text}
        struck={cancelled}
        clashing={clashing}
        width={width}
        height={frameOf(block).height}
      />
    </BlockButton>
  );
}
