import { overlaps } from '@quorate/core';
import { clsx } from 'clsx';
import dayjs from 'dayjs';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { CommissionChip } from '@/components/CommissionChip';
import { SoftCard } from '@/components/SoftCard';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { capitalised, formatLongDay, formatTime } from '@/i18n/format';
import { habits } from '@/i18n/habits';
import { usePalette, useTints } from '@/theme/usePalette';

import { myAbsences } from '../entries';
import type { Entry } from '../types';
import { describeEntry } from '../wording';

interface EntryCardProps {
  entry: Entry;
  underWay?: boolean;
  withDate?: boolean;
  withProject?: boolean;
  /** For a sheet, whose ground is the card's own colour. */
  outlined?: boolean;
  onPress: (entry: Entry) => void;
  /** Given when I have a conflict there. */
  onConflictPress?: (entry: Entry) => void;
}

export const EntryCard = memo(function EntryCard({
  entry,
  underWay,
  withDate,
  withProject,
  outlined,
  onPress,
  onConflictPress,
}: EntryCardProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { meeting, project, from, to } = entry;
  const commissions = project.commissionsIn(meeting.commissionIds);
  const tint = useTints()[commissions[0]?.colour ?? 'slate'];
  const cancelled = meeting.status === 'cancelled';
  const away =
    entry.mine && !cancelled && myAbsences(project).some((span) => overlaps(span, entry));
  const tone = cancelled ? 'muted' : 'ink';
  const struck = cancelled && 'line-through';
  const overline = [
    withDate && capitalised(formatLongDay(from)),
    withProject && project.snapshot.project.name,
  ]
    .filter(Boolean)
    .join(' · ');
  const remarks = [underWay && t('agenda.card.underWay'), away && t('agenda.card.away')];

  return (
    <SoftCard className={clsx(outlined && 'border border-line')}>
      <Touchable
        aria-label={describeEntry(entry, withProject, remarks)}
        className="flex-row gap-2.5 rounded-card p-3.5"
        onPress={() => onPress(entry)}>
        <View className={clsx('gap-1', habits.twelveHour ? 'min-w-[4rem]' : 'min-w-[2.75rem]')}>
          <Text
            variant={habits.twelveHour ? 'label' : 'strong'}
            tone={tone}
            className={clsx(struck)}>
            {formatTime(from)}
          </Text>
          <Text variant="small" tone="muted" className={clsx(struck)}>
            {formatTime(to)}
          </Text>
          {!dayjs(from).isSame(to - 1, 'day') && (
            <Text variant="tiny" tone="muted">
              {t('agenda.card.nextDay')}
            </Text>
          )}
        </View>
        <View
          className="w-1 rounded-full"
          style={{ backgroundColor: cancelled ? palette.line : tint.solid }}
        />
        <View className="flex-1 gap-1.5">
          {/* Wrapping upwards keeps the badge's room in the corner when the title needs the width. */}
          <View className="flex-row flex-wrap-reverse justify-end gap-1">
            <View className="shrink grow basis-[9rem]">
              {overline ? (
                <Text variant="tag" tone="muted">
                  {overline}
                </Text>
              ) : null}
              <Text variant="strong" tone={tone} className={clsx(struck)}>
                {meeting.title}
              </Text>
            </View>
            {onConflictPress && <View className="h-[1.375rem] w-[5.25rem]" />}
          </View>
          <View className="flex-row flex-wrap items-center gap-1.5">
            {cancelled && <Badge label={t('agenda.card.cancelled')} />}
            {underWay && <Badge kind="primary" label={t('agenda.card.underWay')} />}
            {commissions.map((commission) => (
              <CommissionChip key={commission.id} commission={commission} />
            ))}
            {meeting.location ? (
              <Text variant="small" tone="muted" numberOfLines={2} className="shrink">
                {meeting.location}
              </Text>
            ) : null}
          </View>
          {away && (
            <Text variant="tag" tone="notice">
              {t('agenda.card.away')}
            </Text>
          )}
        </View>
      </Touchable>
      {onConflictPress && (
        <Touchable
          aria-label={t('agenda.card.conflictOf')}
          className="absolute right-0 top-0 rounded-card p-3.5 pl-1"
          onPress={() => onConflictPress(entry)}>
          <Badge kind="conflict" label={t('agenda.card.conflict')} />
        </Touchable>
      )}
    </SoftCard>
  );
});
