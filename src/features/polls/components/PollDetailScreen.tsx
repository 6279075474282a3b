import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function PollDetailScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('polls.title')}>{null}</Screen>;
}
