import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function CalendarFeedScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('agenda.feed.title')}>{null}</Screen>;
}
