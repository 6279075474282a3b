import { LIMITS } from '@quorate/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { COLUMN } from '@/components/column';
import { EmptyState } from '@/components/EmptyState';
import { SectionTitle } from '@/components/SectionTitle';
import { MeetingCard } from '@/features/agenda/components/MeetingCard';

import type { SplitMeetings } from '../utils';

export function CommissionMeetings({
  upcoming,
  past,
  now,
}: SplitMeetings & { now: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <FlatList
      data={[...upcoming, ...past]}
      windowSize={7}
      contentContainerClassName={clsx(COLUMN, 'pb-4 pt-1')}
      ListHeaderComponent={
        upcoming.length > 0 ? null : (
          <EmptyState icon="calendar-blank-outline" title={t('commissions.noMeetings')} />
        )
      }
      renderItem={({ item }) => (
        <View className="gap-2 pb-2">
          {item === past[0] && (
            <SectionTitle title={t('commissions.past', { days: LIMITS.snapshotPastDays })} />
          )}
          <MeetingCard meeting={item} now={now} />
        </View>
      )}
    />
  );
}
