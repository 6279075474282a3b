import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';
import { InputContext } from './TextField';
import { Touchable } from './Touchable';

/** The sheet's own input lifts it above a phone's keyboard, and throws in a browser. */
const SheetInput = Platform.OS === 'web' ? TextInput : BottomSheetTextInput;

/** The header is sticky, so larger text would leave little height for the content. */
const MAX_HEADER_FONT_SCALE = 1.4;

// The library's default background and handle announce themselves as sliders, in English.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View pointerEvents="none" className="rounded-t-3xl bg-card" style={style} />;
}

function Handle(): ReactNode {
  return (
    <View className="items-center pb-1 pt-3">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}

interface SheetProps {
  title: string;
  children: ReactNode;
  /** The button beside the title: "Close", unless this is given. */
  dismissLabel?: string;
  onDismiss: () => void;
}

/** The implementation of `Sheet`. Importing it directly adds its libraries to the importer's bundle. */
export function SheetOverlay({ title, children, dismissLabel, onDismiss }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <GestureHandlerRootView>
        <Scrim onPress={onDismiss} />
        <View pointerEvents="box-none" className="w-full max-w-readable flex-1 self-center">
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            // A browser would scroll the over-drag padding into view when it moves the focus.
            overDragResistanceFactor={0}
            enableContentPanningGesture={Platform.OS !== 'web'}
            keyboardBlurBehavior="restore"
            animationConfigs={{ duration: 200 }}
            topInset={top + 48}
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={onDismiss}>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
              <View>
                <View className="flex-row items-center gap-2 bg-card pb-1 pl-4 pr-1">
                  <Text
                    role="heading"
                    aria-level={2}
                    variant="heading"
                    maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                    className="flex-1">
                    {title}
                  </Text>
                  <Touchable
                    className="min-h-11 justify-center rounded-full px-3"
                    onPress={onDismiss}>
                    <Text
                      variant="strong"
                      tone="primary"
                      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                      {dismissLabel ?? t('common.close')}
                    </Text>
                  </Touchable>
                </View>
              </View>
              <View className="gap-3 px-4 pt-1" style={{ paddingBottom: bottom + 24 }}>
                <InputContext value={SheetInput}>{children}</InputContext>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}
