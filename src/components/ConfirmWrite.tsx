import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useOffline } from '@/stores/connection';

import { Dialog } from './Dialog';
import { WriteNotice } from './WriteNotice';

interface ConfirmWriteProps {
  title: string;
  message: string;
  label: string;
  kind?: 'primary' | 'danger';
  write: UseMutationResult<unknown, Error, void>;
  onDismiss: () => void;
}

/** Asks before a change that cannot be undone. It stays open until the change is made. */
export function ConfirmWrite({
  label,
  kind = 'danger',
  write,
  onDismiss,
  ...texts
}: ConfirmWriteProps): ReactNode {
  const offline = useOffline();

  function dismiss(): void {
    write.reset();
    onDismiss();
  }

  return (
    <Dialog
      {...texts}
      confirm={{
        kind,
        label,
        busy: write.isPending,
        disabled: offline,
        onPress: () => write.mutate(undefined, { onSuccess: onDismiss }),
      }}
      onDismiss={dismiss}>
      <WriteNotice error={write.error} />
    </Dialog>
  );
}
