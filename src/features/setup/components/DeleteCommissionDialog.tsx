import { type Commission, isCancelledWith, isToCome } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { WriteDialog } from '@/components/WriteDialog';
import { useProject } from '@/features/project/hooks/useProject';
import { useNow } from '@/hooks/useNow';
import { capitalised, formatSlot } from '@/i18n/format';
import { say } from '@/stores/snackbar';

import { useDeleteCommission } from '../hooks/useRosterEdits';

const FIRST_FEW = 4;

interface DeleteCommissionDialogProps {
  commission: Commission;
  onDeleted?: () => void;
  onDismiss: () => void;
}

export function DeleteCommissionDialog({
  commission: { id, name },
  onDeleted,
  onDismiss,
}: DeleteCommissionDialogProps): ReactNode {
  const { t } = useTranslation();
  const { meetings } = useProject().snapshot;
  const now = useNow();
  const [most, setMost] = useState(FIRST_FEW);
  const removal = useDeleteCommission(id, () => {
    onDeleted?.();
    say(t('setup.deleted', { name }));
  });

  const toCome = meetings.filter((one) => one.commissionIds.includes(id) && isToCome(one, now));
  const cancelled = toCome.filter((meeting) => isCancelledWith(meeting, id, now));
  const joint = toCome.length - cancelled.length;

  return (
    <WriteDialog
      title={t('setup.deleteTitle', { name })}
      message={
        cancelled.length > 0
          ? t('commissions.delete.cancels', { count: cancelled.length })
          : t('commissions.delete.cancelsNone')
      }
      write={removal}
      confirm={{
        kind: 'danger',
        label: t('common.delete'),
        onPress: () => removal.mutate(),
      }}
      onDismiss={onDismiss}>
      {cancelled.length > 0 && (
        <View className="items-start gap-2 rounded-xl bg-danger-soft p-3">
          {cancelled.slice(0, most).map((meeting) => (
            <View key={meeting.id} className="max-w-full">
              <Text variant="label">{meeting.title}</Text>
              <Text variant="small" tone="muted">
                {capitalised(formatSlot(meeting))}
              </Text>
            </View>
          ))}
          {cancelled.length > most && (
            <PillButton
              icon="chevron-down"
              label={t('setup.more', { count: cancelled.length - most })}
              onPress={() => setMost(Infinity)}
            />
          )}
        </View>
      )}
      {joint > 0 && <Text tone="muted">{t('commissions.delete.joint', { count: joint })}</Text>}
    </WriteDialog>
  );
}
