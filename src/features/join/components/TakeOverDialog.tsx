import type { Member } from '@quorate/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WriteDialog } from '@/components/WriteDialog';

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
  const [error, setError] = useState<Error | null>(null);
  const name = member.firstName;
  return (
    <WriteDialog
      title={t(justTaken ? 'join.name.justTakenTitle' : 'join.name.inUseTitle', { name })}
      message={t('join.name.takeOverMessage', { name })}
      write={{ isPending: step.pending !== null, error }}
      confirm={{
        label: t('join.name.takeOver'),
        onPress: () => step.choose({ ...member, how: 'takeOver' }, setError),
      }}
      dismissLabel={t('join.name.pickAnother')}
      onDismiss={onDismiss}
    />
  );
}
