import { type ReactNode, useEffect } from 'react';
import { BackHandler, Modal, Platform, View } from 'react-native';
import { Portal } from 'react-native-paper';

interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** iOS refuses to present one native modal while another is leaving, so phones draw in a portal. */
function PhoneOverlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        className="flex-1">
        {children}
      </View>
    </Portal>
  );
}

/** In a browser, `Modal` brings the dialog role, the Escape key and a trap for the focus. */
function BrowserOverlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}

/** The layer under every dialog and sheet. */
export const Overlay = Platform.OS === 'web' ? BrowserOverlay : PhoneOverlay;
