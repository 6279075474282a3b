import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from './Button';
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
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent: 'center' }}>
        <Scrim onPress={onDismiss} />
        <View
          className="w-full max-w-dialog shrink self-center p-4"
          style={{ marginTop: top, marginBottom: bottom }}>
          <View className="shrink overflow-hidden rounded-3xl bg-card">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-6">
              <Text role="heading" aria-level={2} variant="title">
                {title}
              </Text>
              {message ? <Text tone="muted">{message}</Text> : null}
              {children}
              <View className="mt-2 gap-1">
                {confirm && <Button {...confirm} />}
                <Button
                  kind={confirm ? 'text' : 'outline'}
                  label={dismissLabel ?? t('common.cancel')}
                  onPress={onDismiss}
                />
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
