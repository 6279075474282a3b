import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { WriteNotice } from '@/components/WriteNotice';

import { usePendingChanges } from '../hooks/usePendingChanges';
import { FailedChanges } from './FailedChanges';

interface DoneFooterProps {
  /** Enters what is still in the screen's fields. False keeps the user on the screen. */
  finish?: () => boolean;
  onDone: () => void;
}

/** "Done" leads on once every name and tick is saved, and gives way to those that failed. */
export function DoneFooter({ finish, onDone }: DoneFooterProps): ReactNode {
  const { t } = useTranslation();
  const { changes } = usePendingChanges();
  const focused = useIsFocused();
  const [leaving, setLeaving] = useState(false);
  const waiting = changes.some(({ state }) => state === 'waiting');
  const failed = changes.some(({ state }) => state === 'failed');

  useEffect(() => {
    if (!leaving || waiting) return;
    setLeaving(false);
    if (!failed && focused) onDone();
  }, [leaving, waiting, failed, focused, onDone]);

  if (failed) return <FailedChanges />;
  return (
    <>
      <WriteNotice />
      <Button
        label={t('common.done')}
        busy={leaving}
        onPress={() => setLeaving(finish?.() ?? true)}
      />
    </>
  );
}
