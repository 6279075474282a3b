import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/app/navigation';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

/** Stands in for a screen whose commission was deleted, or never was. */
export function CommissionGone(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('setup.commission')}>
      <EmptyState icon="account-group-outline" title={t('commissions.gone')}>
        <Button kind="outline" label={t('common.ok')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
