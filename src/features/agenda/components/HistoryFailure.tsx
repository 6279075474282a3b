import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { PillButton } from '@/components/PillButton';
import { useOffline } from '@/stores/connection';

export function HistoryFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return useOffline() ? (
    <Banner icon="history" text={t('agenda.history.notSaved')} />
  ) : (
    <Banner icon="history" text={t('agenda.history.failed')}>
      <PillButton label={t('common.tryAgain')} className="self-start" onPress={onRetry} />
    </Banner>
  );
}
