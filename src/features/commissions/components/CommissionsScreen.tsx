import { LIMITS } from '@quorate/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { Screen } from '@/components/Screen';
import { CommissionDialog } from '@/features/setup/components/CommissionDialog';
import { FailedChanges } from '@/features/setup/components/FailedChanges';
import { ShortcutCard } from '@/features/setup/components/ShortcutCard';
import { useShownRoster } from '@/features/setup/hooks/useShownRoster';
import { describeRoster } from '@/features/setup/utils';
import { useOffline } from '@/stores/connection';
import { say } from '@/stores/snackbar';

import { CommissionList } from './CommissionList';

export function CommissionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roster = useShownRoster();
  const offline = useOffline();
  const [isCreating, setIsCreating] = useState(false);
  const { commissions } = roster;

  function openCreateDialog(): void {
    if (commissions.length < LIMITS.commissions) setIsCreating(true);
    else say(t('common.limits.commissions', { limit: LIMITS.commissions }));
  }

  return (
    <Screen
      exit="none"
      title={t('common.tabs.Commissions')}
      subtitle={describeRoster(roster)}
      floating={
        <FloatingButton
          label={t('commissions.new')}
          disabled={offline}
          onPress={openCreateDialog}
        />
      }>
      <FailedChanges />
      <ShortcutCard
        icon="table-account"
        title={t('commissions.grid')}
        detail={t('commissions.gridHint')}
        onPress={() => navigation.navigate('ProjectSetup')}
      />
      {commissions.length === 0 ? (
        <EmptyState
          icon="account-group-outline"
          title={t('commissions.empty')}
          hint={t('commissions.emptyHint')}
        />
      ) : (
        <CommissionList />
      )}
      {isCreating && <CommissionDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
