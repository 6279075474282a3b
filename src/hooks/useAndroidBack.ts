import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Replaces the default action of Android's Back button with `onBack` while the screen is focused.
 * Of several callers, the one that mounted last handles the press.
 */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return onBack !== undefined;
  });
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isFocused]);
}
