import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** A resumed step has no screen behind it, so Android's Back would close the app. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const focused = useIsFocused();
  const handle = useEffectEvent(() => {
    onBack?.();
    return onBack !== undefined;
  });
  useEffect(() => {
    if (!focused || Platform.OS === 'web') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => back.remove();
  }, [focused]);
}
