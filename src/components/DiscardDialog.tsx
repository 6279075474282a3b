import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onDismiss: () => void;
}

/** Asks for confirmation before unsaved input is discarded. */
export function DiscardDialog({ onDiscard, onDismiss }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirm={{ kind: 'danger', label: t('common.unsaved.discard'), onPress: onDiscard }}
      dismissLabel={t('common.unsaved.keep')}
      onDismiss={onDismiss}
    />
  );
}
