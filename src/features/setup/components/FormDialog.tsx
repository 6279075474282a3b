import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { DiscardDialog } from '@/components/DiscardDialog';
import { UnsavedGuard } from '@/components/UnsavedGuard';
import { WriteNotice } from '@/components/WriteNotice';
import { useOffline } from '@/stores/connection';

interface FormDialogProps {
  title: string;
  children: ReactNode;
  changed: boolean;
  write: { isPending: boolean; error: unknown };
  onSave: () => void;
  onClose: () => void;
}

/** A form in a dialog. It asks for confirmation before unsaved input is discarded. */
export function FormDialog({
  title,
  children,
  changed,
  write,
  onSave,
  onClose,
}: FormDialogProps): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      {isConfirmingDiscard ? (
        <DiscardDialog onDiscard={onClose} onDismiss={() => setIsConfirmingDiscard(false)} />
      ) : (
        <Dialog
          title={title}
          confirm={{
            label: t('common.save'),
            busy: write.isPending,
            disabled: offline,
            onPress: onSave,
          }}
          onDismiss={() => (changed ? setIsConfirmingDiscard(true) : onClose())}>
          {children}
          <WriteNotice error={write.error} />
        </Dialog>
      )}
      <UnsavedGuard active={changed} />
    </>
  );
}
