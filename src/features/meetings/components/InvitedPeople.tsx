import { attendeesOf, type Meeting } from '@quorate/core';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Initials } from '@/components/Initials';
import { PillButton } from '@/components/PillButton';
import { SectionTitle } from '@/components/SectionTitle';
import { SoftCard } from '@/components/SoftCard';
import { Text } from '@/components/Text';
import { useProject } from '@/features/project/hooks/useProject';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { SCROLL_TAB_INDEX } from '@/hooks/useScrollViewTabIndex';

const INITIAL_VISIBLE_COUNT = 18;

export function InvitedPeople({ meeting: { commissionIds } }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const { schedule, snapshot, membersIn } = useProject();
  const isCompact = useIsCompactLayout();
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);
  const attendees = membersIn([
    ...attendeesOf(schedule.seating, commissionIds),
    ...snapshot.formerCommissions.flatMap(({ id, memberIds }) =>
      commissionIds.includes(id) ? memberIds : []
    ),
  ]);

  return (
    // A cancelled meeting's scroll view may have no other tab stop.
    <View
      role="region"
      tabIndex={SCROLL_TAB_INDEX}
      aria-label={t('meetings.detail.invited')}
      className="gap-3">
      <SectionTitle title={t('meetings.detail.invited')}>
        <Text variant="small" tone="muted">
          {t('common.people', { count: attendees.length })}
        </Text>
      </SectionTitle>
      <SoftCard className="gap-2 p-4">
        {attendees.length === 0 ? (
          <Text tone="muted">{t('meetings.detail.nobody', { count: commissionIds.length })}</Text>
        ) : (
          <View role="list" className="flex-row flex-wrap gap-y-2.5">
            {attendees.slice(0, visibleCount).map(({ id, firstName }) => (
              <View
                key={id}
                role="listitem"
                className={clsx(
                  'max-w-full flex-row items-center gap-2 pr-2',
                  isCompact ? 'w-full' : 'min-w-[50%] sm:min-w-[33%]'
                )}>
                <Initials name={firstName} size={32} />
                <Text className="min-w-0 shrink">{firstName}</Text>
              </View>
            ))}
          </View>
        )}
        {attendees.length > visibleCount && (
          <PillButton
            icon="chevron-down"
            label={t('meetings.detail.showAll', { total: attendees.length })}
            className="-mb-2 self-start"
            onPress={() => setVisibleCount(Infinity)}
          />
        )}
      </SoftCard>
    </View>
  );
}
