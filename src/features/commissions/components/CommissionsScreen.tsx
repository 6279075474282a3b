import { LIMITS } from '@quorate/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { RowCard } from '@/components/RowCard';
import { Screen } from '@/components/Screen';
import { useProject } from '@/features/project/hooks/useProject';
import { CommissionDialog } from '@/features/setup/components/CommissionDialog';
import { FailedChanges } from '@/features/setup/components/FailedChanges';
import { ShortcutCard } from '@/features/setup/components/ShortcutCard';
import { useShownRoster } from '@/features/setup/hooks/useShownRoster';
import { describeRoster } from '@/features/setup/utils';
import { useOffline } from '@/stores/connection';
import { say } from '@/stores/snackbar';

import { CommissionRow } from './CommissionRow';

export function CommissionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useProject();
  const roster = useShownRoster();
  const offline = useOffline();
  const [creating, setCreating] = useState(false);
  const { commissions, seating, isSeated } = roster;

  function create(): void {
    if (commissions.length < LIMITS.commissions) setCreating(true);
    else say(t('common.limits.commissions', { limit: LIMITS.commissions }));
  }

  return (
    <Screen
      exit="none"
      title={t('common.tabs.Commissions')}
      subtitle={describeRoster(roster)}
      floating={
        <FloatingButton label={t('commissions.new')} disabled={offline} onPress={create} />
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
        <RowCard>
          {commissions.map((commission) => (
            <CommissionRow
              key={commission.id}
              commission={commission}
              count={seating.membersOf.get(commission.id)?.length ?? 0}
              mine={isSeated({ memberId: me.id, commissionId: commission.id })}
            />
          ))}
        </RowCard>
      )}
      {creating && <CommissionDialog onClose={() => setCreating(false)} />}
    </Screen>
  );
}
