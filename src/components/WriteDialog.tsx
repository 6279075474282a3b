import type { ReactNode } from 'react';

import { useOffline } from '@/stores/connection';

import type { ButtonProps } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { WriteNotice } from './WriteNotice';

export interface WriteStatus {
  isPending: boolean;
  error: unknown;
}

interface WriteDialogProps extends Omit<DialogProps, 'notice'> {
  confirm: Omit<ButtonProps, 'busy' | 'disabled'>;
  write: WriteStatus;
}

/** A dialog whose `confirm` button writes to the server. The button is disabled while offline. */
export function WriteDialog({ confirm, write, ...rest }: WriteDialogProps): ReactNode {
  const offline = useOffline();
  return (
    <Dialog
      confirm={{ ...confirm, busy: write.isPending, disabled: offline }}
      notice={<WriteNotice error={write.error} />}
      {...rest}
    />
  );
}
