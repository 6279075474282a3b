import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { DiscardDialog } from './DiscardDialog';

interface UnsavedGuardProps {
  active: boolean;
  /** Called in place of asking, by a screen whose Back leads to an earlier step of its own. */
  onBlocked?: () => void;
}

/**
 * Asks before a screen with unsaved input is left. After a save, turn it off in one render and
 * leave from an effect.
 */
export function UnsavedGuard({ active, onBlocked }: UnsavedGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => (onBlocked ? onBlocked() : setBlockedAction(data.action)));

  useEffect(() => {
    if (!active || Platform.OS !== 'web') return;
    const requestConfirmation = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', requestConfirmation);
    return () => removeEventListener('beforeunload', requestConfirmation);
  }, [active]);

  if (!blockedAction) return null;
  const discardChanges = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return <DiscardDialog onDiscard={discardChanges} onDismiss={() => setBlockedAction(null)} />;
}
