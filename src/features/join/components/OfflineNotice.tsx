import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useOffline } from '@/stores/connection';

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  return useOffline() && <Banner icon="cloud-off-outline" text={t('join.offline')} />;
}
