import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { OverlayHostContext } from './OverlayHost';
import { MaxFontScaleContext } from './PinnedArea';

interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** iOS refuses to present one native modal while another is leaving, so phones draw in a portal. */
function PhoneOverlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  const registerOverlay = useContext(OverlayHostContext);
  useEffect(() => registerOverlay?.(), [registerOverlay]);
  // This runs before the portal mounts `children`, so an input with `autoFocus` keeps the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(onDismiss);
  useAnnouncement(label);

  return (
    <Portal>
      <View role="dialog" aria-label={label} onAccessibilityEscape={onDismiss} className="flex-1">
        {children}
      </View>
    </Portal>
  );
}

const useOpenOverlays = create(() => ({ ids: [] as string[] }));

/** Registers the calling overlay, and returns true while a later one is open above it. */
function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useOpenOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOpenOverlays.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useOpenOverlays(({ ids }) => ids.slice(0, -1).includes(id));
}

/** In a browser, `Modal` brings the dialog role, the Escape key and a trap for the focus. */
function BrowserOverlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  // Browser Back can switch tabs without unmounting the screen that opened this overlay.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onDismiss), [navigation, onDismiss]);

  // `Modal` reads the active element after mounting, by which time an `autoFocus` input has taken it.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  const isCovered = useIsCovered();

  return (
    <Modal transparent aria-hidden={isCovered} aria-label={label} onRequestClose={onDismiss}>
      {/* An overlay that a pinned area opens must not inherit its font scale limit. */}
      <MaxFontScaleContext value={Infinity}>{children}</MaxFontScaleContext>
    </Modal>
  );
}

/** The layer under every dialog and sheet. */
export const Overlay = Platform.OS === 'web' ? BrowserOverlay : PhoneOverlay;
