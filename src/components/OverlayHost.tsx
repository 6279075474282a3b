import { NavigationContext } from '@react-navigation/native';
import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

type RegisterOverlay = () => () => void;

/** Registers an open overlay with the nearest host. The returned function unregisters it. */
export const OverlayHostContext = createContext<RegisterOverlay | null>(null);

/**
 * Renders the dialogs and sheets of `children` above them on phones. While one is open, `children`
 * are hidden from screen readers and the iOS back gesture, which would discard it, is disabled.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const screenNavigation = useContext(NavigationContext);
  const [overlayCount, setOverlayCount] = useState(0);
  const hasOverlay = overlayCount > 0;

  const registerOverlay = useCallback<RegisterOverlay>(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  useEffect(() => {
    if (!hasOverlay || !screenNavigation) return;
    screenNavigation.setOptions({ gestureEnabled: false });
    return () => screenNavigation.setOptions({ gestureEnabled: true });
  }, [hasOverlay, screenNavigation]);

  return (
    <OverlayHostContext value={registerOverlay}>
      <Portal.Host>
        {/* Without `collapsable`, a change of `aria-hidden` would reparent every native child. */}
        <View aria-hidden={hasOverlay} collapsable={false} className="flex-1">
          {children}
        </View>
      </Portal.Host>
    </OverlayHostContext>
  );
}
