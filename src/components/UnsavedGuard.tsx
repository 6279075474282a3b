import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Dialog } from './Dialog';

interface UnsavedGuardProps {
  active: boolean;
  /** Called in place of asking, by a screen whose Back leads to an earlier step of its own. */
  onHeld?: () => void;
}

/**
 * Asks before a screen with unsaved input is left. After a save, turn it off in one render and
 * leave from an effect.
 */
export function UnsavedGuard({ active, onHeld }: UnsavedGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => (onHeld ? onHeld() : setHeld(data.action)));

  useEffect(() => {
    if (!active || Platform.OS !== 'web') return;
    const askFirst = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', askFirst);
    return () => removeEventListener('beforeunload', askFirst);
  }, [active]);

  if (!held) return null;
  const discard = (): void => {
    setHeld(null);
    navigation.dispatch(held);
  };
  return (
    <Dialog
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirm={{ kind: 'danger', label: t('common.unsaved.discard'), onPress: discard }}
      dismissLabel={t('common.unsaved.keep')}
      onDismiss={() => setHeld(null)}
    />
  );
}
