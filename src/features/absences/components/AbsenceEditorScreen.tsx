import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useProject } from '@/features/project/hooks/useProject';

import { AbsenceForm } from './AbsenceForm';

export function AbsenceEditorScreen({ route }: ScreenProps<'AbsenceEditor'>): ReactNode {
  const { t } = useTranslation();
  const { snapshot, me } = useProject();
  const absenceId = route.params?.absenceId;
  const [stored] = useState(() =>
    snapshot.absences.find(({ id, memberId }) => id === absenceId && memberId === me.id)
  );

  if (stored || !absenceId) return <AbsenceForm stored={stored} />;
  return (
    <Screen title={t('absences.change')}>
      <EmptyState icon="calendar-remove-outline" title={t('absences.gone')}>
        <Button kind="outline" label={t('common.ok')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
