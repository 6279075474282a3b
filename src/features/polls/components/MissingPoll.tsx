import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { useOffline } from '@/stores/connection';

/** Stands in for a poll that the project's copy does not hold. */
export function MissingPoll({ looking }: { looking: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOffline();

  return (
    <Screen title={t('polls.one')}>
      {looking && !offline ? (
        <Spinner />
      ) : (
        <EmptyState
          icon={offline ? 'cloud-off-outline' : 'delete-outline'}
          title={t(offline ? 'polls.notSaved' : 'polls.deleted')}>
          <Button
            kind="outline"
            label={t('polls.seeAll')}
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Polls' }))}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
