import type { Member } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { WriteNotice } from '@/components/WriteNotice';
import { useOffline } from '@/stores/connection';

import type { NameStep } from '../hooks/useNameStep';

interface TakeOverDialogProps {
  step: NameStep;
  member: Member;
  /** The name still looked free when it was tapped. */
  justTaken: boolean;
  onDismiss: () => void;
}

export function TakeOverDialog({
  step,
  member,
  justTaken,
  onDismiss,
}: TakeOverDialogProps): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const [error, setError] = useState<Error | null>(null);
  const name = member.firstName;
  return (
    <Dialog
      title={t(justTaken ? 'join.name.justTakenTitle' : 'join.name.inUseTitle', { name })}
      message={t('join.name.takeOverMessage', { name })}
      confirm={{
        label: t('join.name.takeOver'),
        busy: step.pending !== null,
        disabled: offline,
        onPress: () => step.choose({ ...member, how: 'takeOver' }, setError),
      }}
      dismissLabel={t('join.name.pickAnother')}
      onDismiss={onDismiss}>
      <WriteNotice error={error} />
    </Dialog>
  );
}
