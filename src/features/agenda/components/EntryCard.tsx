import { overlaps } from '@quorate/core';
import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { CommissionChipList } from '@/components/CommissionChipList';
import { SoftCard } from '@/components/SoftCard';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { capitalised, formatLongDay } from '@/i18n/format';
import { habits } from '@/i18n/habits';
import { useFontScale } from '@/theme/fontScale';
import { usePalette, useTints } from '@/theme/usePalette';

import { myAbsences } from '../entries';
import type { Entry } from '../types';
import { describeEntry } from '../wording';
import { EntryTimes } from './EntryTimes';

const MAX_CHIP_COUNT = 4;

// Dimensions in points at the default text size; each is multiplied by the font scale.
const TIME_COLUMN_WIDTH = habits.twelveHour ? 64 : 44;
const TITLE_WIDTH = 144;
const BADGE_WIDTH = 84;
const BADGE_HEIGHT = 22;
const MIN_WINDOW_WIDTH_FOR_TIME_COLUMN = 260;

interface EntryCardProps {
  entry: Entry;
  underWay?: boolean;
  withDate?: boolean;
  withProject?: boolean;
  /** Adds a border, for a sheet whose background has the card's colour. */
  outlined?: boolean;
  onPress: (entry: Entry) => void;
  /** Set when the current member has a conflict in this meeting. */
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
  const fontScale = useFontScale();
  const hasTimeColumn = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_TIME_COLUMN * fontScale;
  const { meeting, project } = entry;
  const commissions = project.commissionsIn(meeting.commissionIds);
  const tint = useTints()[commissions[0]?.colour ?? 'slate'];
  const isCancelled = meeting.status === 'cancelled';
  const isUnavailable =
    entry.mine && !isCancelled && myAbsences(project).some((span) => overlaps(span, entry));
  const overline = [
    withDate && capitalised(formatLongDay(entry.from)),
    withProject && project.snapshot.project.name,
  ]
    .filter(Boolean)
    .join(' · ');
  const statusLabels = [
    underWay && t('agenda.card.underWay'),
    isUnavailable && t('agenda.card.away'),
  ];

  return (
    <SoftCard className={clsx(outlined && 'border border-line')}>
      <Touchable
        aria-label={describeEntry(entry, withProject, statusLabels)}
        className="flex-row gap-2.5 rounded-card p-3.5"
        onPress={() => onPress(entry)}>
        {hasTimeColumn && (
          <View className="gap-1" style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>
            <EntryTimes entry={entry} />
          </View>
        )}
        <View
          className="w-1 rounded-full"
          style={{ backgroundColor: isCancelled ? palette.line : tint.solid }}
        />
        <View className="flex-1 gap-1.5">
          {/* wrap-reverse keeps the badge's spacer in the top corner when the title wraps. */}
          <View className="flex-row flex-wrap-reverse justify-end gap-1">
            <View className="shrink grow" style={{ flexBasis: TITLE_WIDTH * fontScale }}>
              {overline ? (
                <Text variant="tag" tone="muted">
                  {overline}
                </Text>
              ) : null}
              {!hasTimeColumn && (
                <View className="flex-row flex-wrap items-baseline gap-x-3">
                  <EntryTimes entry={entry} />
                </View>
              )}
              <Text
                variant="strong"
                tone={isCancelled ? 'muted' : 'ink'}
                className={clsx(isCancelled && 'line-through')}>
                {meeting.title}
              </Text>
            </View>
            {onConflictPress && (
              <View style={{ width: BADGE_WIDTH * fontScale, height: BADGE_HEIGHT * fontScale }} />
            )}
          </View>
          <View className="flex-row flex-wrap items-center gap-1.5">
            {isCancelled && <Badge label={t('agenda.card.cancelled')} />}
            {underWay && <Badge kind="primary" label={t('agenda.card.underWay')} />}
            <CommissionChipList commissions={commissions} maxCount={MAX_CHIP_COUNT} />
            {meeting.location ? (
              <Text variant="small" tone="muted" numberOfLines={2} className="shrink">
                {meeting.location}
              </Text>
            ) : null}
          </View>
          {isUnavailable && (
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
