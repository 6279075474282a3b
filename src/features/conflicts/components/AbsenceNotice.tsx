import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useProject } from '@/features/project/hooks/useProject';
import { formatNames } from '@/i18n/format';

const MOST_NAMES = 12;

export function AbsenceNotice({ memberIds }: { memberIds: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { membersIn } = useProject();
  if (memberIds.length === 0) return null;
  const names = membersIn(memberIds).map(({ firstName }) => firstName);
  return (
    <Banner
      icon="account-clock-outline"
      text={t('conflicts.absent', { count: names.length, names: formatNames(names, MOST_NAMES) })}
    />
  );
}
