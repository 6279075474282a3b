import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function CommissionSeatsScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('setup.title')}>{null}</Screen>;
}
