import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { WriteDialog } from './WriteDialog';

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
  function dismiss(): void {
    write.reset();
    onDismiss();
  }

  return (
    <WriteDialog
      {...texts}
      write={write}
      confirm={{
        kind,
        label,
        onPress: () => write.mutate(undefined, { onSuccess: onDismiss }),
      }}
      onDismiss={dismiss}
    />
  );
}
