import { toMillis } from '@quorate/core';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { COLUMN } from '@/components/column';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { WriteNotice } from '@/components/WriteNotice';
import { useProject } from '@/features/project/hooks/useProject';
import { useNow } from '@/hooks/useNow';
import { useScrollViewTabIndex } from '@/hooks/useScrollViewTabIndex';
import { useOffline } from '@/stores/connection';

import { AbsenceCard } from './AbsenceCard';

export function AbsencesScreen(): ReactNode {
  const { t } = useTranslation();
  const tabIndex = useScrollViewTabIndex();
  const navigation = useNavigation();
  const { snapshot, me } = useProject();
  const offline = useOffline();
  const now = useNow();
  const mine = snapshot.absences
    .filter(({ memberId, end }) => memberId === me.id && toMillis(end) > now)
    .sort((a, b) => toMillis(a.start) - toMillis(b.start));

  return (
    <Screen
      title={t('absences.title')}
      subtitle={snapshot.project.name}
      scroll={false}
      footer={
        <>
          <WriteNotice />
          <Button
            icon="plus"
            label={t('absences.add')}
            disabled={offline}
            onPress={() => navigation.navigate('AbsenceEditor')}
          />
        </>
      }>
      <FlatList
        tabIndex={tabIndex}
        data={mine}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AbsenceCard absence={item} now={now} />}
        contentContainerClassName={clsx(COLUMN, 'pb-4 pt-2')}
        ListHeaderComponent={
          mine.length > 0 ? (
            <Text variant="small" tone="muted" className="mb-3">
              {t('absences.privacy')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="account-clock-outline"
            title={t('absences.none')}
            hint={`${t('absences.noneHint')} ${t('absences.privacy')}`}
          />
        }
      />
    </Screen>
  );
}
