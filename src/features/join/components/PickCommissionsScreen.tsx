import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function PickCommissionsScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('join.title')}>{null}</Screen>;
}
