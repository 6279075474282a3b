import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useKeyboardInset } from '@/hooks/useKeyboardInset';
import { SCROLL_TAB_INDEX } from '@/hooks/useScrollViewTabIndex';

import { Button, type ButtonProps } from './Button';
import { FormScrollView } from './FormScrollView';
import { Overlay } from './Overlay';
import { PinnedArea } from './PinnedArea';
import { Scrim } from './Scrim';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Stays visible above the buttons while `children` scroll. */
  notice?: ReactNode;
  confirm?: ButtonProps;
  dismissLabel?: string;
  onDismiss: () => void;
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  children,
  notice,
  confirm,
  dismissLabel,
  onDismiss,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const isCompact = useIsCompactLayout();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > viewportHeight + 1;
  const sidePadding = isCompact ? 'px-4' : 'px-6';

  const confirmButton = confirm && <Button {...confirm} />;
  const dismissButton = (
    <Button
      kind={confirm ? 'text' : 'outline'}
      label={dismissLabel ?? t('common.cancel')}
      onPress={onDismiss}
    />
  );
  const buttons =
    keyboardInset > 0 ? (
      <View className="flex-row gap-2">
        <View className="flex-1">{dismissButton}</View>
        {confirmButton && <View className="flex-1">{confirmButton}</View>}
      </View>
    ) : (
      <View className="gap-1">
        {confirmButton}
        {dismissButton}
      </View>
    );

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <View className="flex-1 justify-center">
        <Scrim onPress={onDismiss} />
        <View
          className={clsx('w-full max-w-dialog shrink self-center', isCompact ? 'p-2' : 'p-4')}
          style={{ marginTop: top, marginBottom: Math.max(bottom, keyboardInset) }}>
          <View className="shrink overflow-hidden rounded-3xl bg-card">
            {/* As the first tab stop it takes the initial focus, so a second Enter confirms nothing. */}
            <FormScrollView
              tabIndex={SCROLL_TAB_INDEX}
              className="rounded-t-3xl"
              contentContainerClassName={clsx('gap-3 pb-2 pt-6', sidePadding)}
              onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}>
              <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
              {message ? <Text tone="muted">{message}</Text> : null}
              {children}
            </FormScrollView>
            <View
              className={clsx(
                'gap-3 border-t',
                keyboardInset > 0 ? 'p-2' : ['pb-4 pt-3', sidePadding],
                isScrollable ? 'border-line' : 'border-card'
              )}>
              <PinnedArea>
                {notice}
                {buttons}
              </PinnedArea>
            </View>
          </View>
        </View>
      </View>
    </Overlay>
  );
}
