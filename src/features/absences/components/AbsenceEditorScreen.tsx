import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

export function AbsenceEditorScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('absences.title')}>{null}</Screen>;
}
