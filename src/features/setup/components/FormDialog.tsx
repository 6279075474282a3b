import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/DiscardDialog';
import { UnsavedGuard } from '@/components/UnsavedGuard';
import { WriteDialog, type WriteStatus } from '@/components/WriteDialog';

interface FormDialogProps {
  title: string;
  children: ReactNode;
  changed: boolean;
  write: WriteStatus;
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
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      {isConfirmingDiscard ? (
        <DiscardDialog onDiscard={onClose} onDismiss={() => setIsConfirmingDiscard(false)} />
      ) : (
        <WriteDialog
          title={title}
          write={write}
          confirm={{
            label: t('common.save'),
            onPress: onSave,
          }}
          onDismiss={() => (changed ? setIsConfirmingDiscard(true) : onClose())}>
          {children}
        </WriteDialog>
      )}
      <UnsavedGuard active={changed} />
    </>
  );
}
