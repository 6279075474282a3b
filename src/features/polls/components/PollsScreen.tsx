import { isPollClosed } from '@quorate/core';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { COLUMN } from '@/components/column';
import { EmptyState } from '@/components/EmptyState';
import { FLOATING_CLEARANCE, FloatingButton } from '@/components/FloatingButton';
import { Screen } from '@/components/Screen';
import { useProject } from '@/features/project/hooks/useProject';
import { useNow } from '@/hooks/useNow';
import { useOffline } from '@/stores/connection';

import { PollCard } from './PollCard';

export function PollsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snapshot } = useProject();
  const offline = useOffline();
  const now = useNow();

  return (
    <Screen
      title={t('polls.title')}
      subtitle={snapshot.project.name}
      exit="none"
      scroll={false}
      floating={
        <FloatingButton
          label={t('polls.new')}
          disabled={offline}
          onPress={() => navigation.navigate('PollEditor')}
        />
      }>
      <FlatList
        data={snapshot.polls}
        contentContainerStyle={{ paddingTop: 8, paddingBottom: FLOATING_CLEARANCE }}
        renderItem={({ item }) => (
          <View className={clsx(COLUMN, 'pb-3')}>
            <PollCard poll={item} closed={isPollClosed(item, now)} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState icon="poll" title={t('polls.empty')} hint={t('polls.emptyHint')} />
        }
      />
    </Screen>
  );
}
