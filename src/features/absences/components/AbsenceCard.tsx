import type { Absence } from '@quorate/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SoftCard } from '@/components/SoftCard';
import { Text } from '@/components/Text';
import { useProject } from '@/features/project/hooks/useProject';
import { useOffline } from '@/stores/connection';

import { useRemoveAbsence } from '../hooks/useRemoveAbsence';
import { describeAbsence, meetingsMissed } from '../utils';

export function AbsenceCard({ absence, now }: { absence: Absence; now: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remove = useRemoveAbsence();
  const disabled = useOffline() || remove.isPending;
  const missed = meetingsMissed(useProject(), absence, now).length;
  const { days, extent } = describeAbsence(absence);
  const when = `${days}, ${extent}`;

  return (
    <SoftCard className="mb-3 flex-row items-center py-3 pl-4 pr-2">
      <View accessible className="flex-1">
        <Text variant="strong">{days}</Text>
        <Text variant="small" tone="muted">
          {extent}
        </Text>
        {missed > 0 && (
          <Text variant="small" tone="notice">
            {t('absences.missed', { count: missed })}
          </Text>
        )}
      </View>
      <IconButton
        icon="pencil-outline"
        label={t('absences.changeOne', { when })}
        disabled={disabled}
        onPress={() => navigation.navigate('AbsenceEditor', { absenceId: absence.id })}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('absences.removeOne', { when })}
        disabled={disabled}
        onPress={() => remove.mutate(absence)}
      />
    </SoftCard>
  );
}
