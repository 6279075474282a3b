import { type Meeting, toSpan } from '@quorate/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { dayOf } from '@/components/calendarDays';
import { CommissionChip } from '@/components/CommissionChip';
import { Icon, type IconName } from '@/components/Icon';
import { RowCard } from '@/components/RowCard';
import { Text } from '@/components/Text';
import { useProject } from '@/features/project/hooks/useProject';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { capitalised, formatLongDay, formatShortDay, formatSlot, formatTimes } from '@/i18n/format';

import { slotInOwnZone } from '../zones';

interface FactProps {
  icon: IconName;
  text: string;
  remark?: string | null;
}

function Fact({ icon, text, remark }: FactProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <View className="flex-row gap-3">
      {!isCompact && <Icon name={icon} tone="primary" />}
      <View className="flex-1">
        <Text selectable>{text}</Text>
        {remark ? (
          <Text variant="small" tone="muted">
            {remark}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

interface MeetingFactsProps {
  meeting: Meeting;
  following: readonly Meeting[];
  now: number;
}

export function MeetingFacts({ meeting, following, now }: MeetingFactsProps): ReactNode {
  const { t } = useTranslation();
  const { commissionsIn, schedule } = useProject();
  const { start, end, location, notes } = meeting;
  const { from, to } = toSpan(meeting);
  const cancelled = meeting.status === 'cancelled';
  const times = formatTimes(meeting);
  const there = slotInOwnZone(meeting);
  const creator = schedule.seating.firstNames.get(meeting.createdByMemberId);
  const [next] = following;

  return (
    <RowCard>
      <View className="gap-2 p-4">
        <Text
          role="heading"
          aria-level={2}
          selectable
          variant="title"
          maxFontSizeMultiplier={1.5}
          tone={cancelled ? 'muted' : 'ink'}
          className={clsx(cancelled && 'line-through')}>
          {meeting.title}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {commissionsIn(meeting.commissionIds).map((commission) => (
            <CommissionChip key={commission.id} commission={commission} />
          ))}
          {!cancelled && from <= now && (
            <Badge
              kind={now < to ? 'primary' : 'neutral'}
              label={t(now < to ? 'meetings.detail.underWay' : 'meetings.detail.over')}
            />
          )}
        </View>
      </View>
      <View className="gap-3 p-4">
        <Fact icon="calendar-blank-outline" text={capitalised(formatLongDay(start))} />
        <Fact
          icon="clock-outline"
          text={dayOf(start) === dayOf(end) ? times : t('meetings.detail.overnight', { times })}
          remark={
            there &&
            t('meetings.detail.ownZone', {
              times:
                dayOf(there.start) === dayOf(start)
                  ? formatTimes(there)
                  : capitalised(formatSlot(there)),
              zone: meeting.timezone.replaceAll('_', ' '),
            })
          }
        />
        {location ? <Fact icon="map-marker-outline" text={location} /> : null}
        {meeting.seriesId ? (
          <Fact
            icon="repeat"
            text={t('meetings.series.partOf')}
            remark={
              next &&
              t('meetings.series.next', {
                count: following.length,
                day: formatShortDay(next.start),
              })
            }
          />
        ) : null}
        {creator ? (
          <Fact icon="account-outline" text={t('meetings.detail.creator', { name: creator })} />
        ) : null}
      </View>
      {notes ? (
        <View className="p-4">
          <Fact icon="text" text={notes} />
        </View>
      ) : null}
    </RowCard>
  );
}
