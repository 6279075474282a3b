import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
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

/** A small form in a dialog, which asks before what was entered is dropped. */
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
  const [asking, setAsking] = useState(false);

  return asking ? (
    <Dialog
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirm={{ kind: 'danger', label: t('common.unsaved.discard'), onPress: onClose }}
      dismissLabel={t('common.unsaved.keep')}
      onDismiss={() => setAsking(false)}
    />
  ) : (
    <Dialog
      title={title}
      confirm={{
        label: t('common.save'),
        busy: write.isPending,
        disabled: offline,
        onPress: onSave,
      }}
      onDismiss={() => (changed ? setAsking(true) : onClose())}>
      {children}
      <WriteNotice error={write.error} />
    </Dialog>
  );
}
