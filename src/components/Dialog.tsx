import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardInset } from '@/hooks/useKeyboardInset';

import { Button, type ButtonProps } from './Button';
import { FormScrollView } from './FormScrollView';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirm?: ButtonProps;
  dismissLabel?: string;
  onDismiss: () => void;
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  children,
  confirm,
  dismissLabel,
  onDismiss,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  // Above the keyboard the content rarely fits, so the buttons leave the scroll view.
  const pinsButtons = keyboardInset > 0;
  const confirmButton = confirm && <Button {...confirm} />;
  const dismissButton = (
    <Button
      kind={confirm ? 'text' : 'outline'}
      label={dismissLabel ?? t('common.cancel')}
      onPress={onDismiss}
    />
  );

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <View className="flex-1 justify-center">
        <Scrim onPress={onDismiss} />
        <View
          className="w-full max-w-dialog shrink self-center p-4"
          style={{ marginTop: top, marginBottom: Math.max(bottom, keyboardInset) }}>
          <View className="shrink overflow-hidden rounded-3xl bg-card">
            <FormScrollView contentContainerClassName="gap-3 p-6">
              <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
              {message ? <Text tone="muted">{message}</Text> : null}
              {children}
              {!pinsButtons && (
                <View className="mt-2 gap-1">
                  {confirmButton}
                  {dismissButton}
                </View>
              )}
            </FormScrollView>
            {pinsButtons && (
              <View className="flex-row gap-2 border-t border-line p-2">
                <View className="flex-1">{dismissButton}</View>
                {confirmButton && <View className="flex-1">{confirmButton}</View>}
              </View>
            )}
          </View>
        </View>
      </View>
    </Overlay>
  );
}
