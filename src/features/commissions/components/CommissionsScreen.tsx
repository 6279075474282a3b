import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function CommissionsScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('commissions.title')}>{null}</Screen>;
}
