import { clsx } from 'clsx';
import { createContext, type ReactNode, type Ref, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHeightAboveKeyboard } from '@/hooks/useHeightAboveKeyboard';
import { useKeyboardInset } from '@/hooks/useKeyboardInset';
import { useScrollViewTabIndex } from '@/hooks/useScrollViewTabIndex';
import { useOffline } from '@/stores/connection';

import { Banner } from './Banner';
import { COLUMN, WIDE_COLUMN } from './column';
import { FLOATING_CLEARANCE } from './FloatingButton';
import { FormScrollView } from './FormScrollView';
import { Masthead, type MastheadProps } from './Masthead';
import { PinnedArea } from './PinnedArea';
import { SnackbarSlot } from './SnackbarSlot';
import { Text } from './Text';

/** True above the tab bar, which keeps clear of the phone's home bar itself. */
export const AboveTabsContext = createContext(false);

/** With fewer points than this above the keyboard, the masthead and offline banner are hidden. */
const MIN_HEIGHT_WITH_MASTHEAD = 320;

interface ScreenProps extends MastheadProps {
  children: ReactNode;
  /** The main button, which stays in view above the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
  /** False for a screen with a list of its own, which then gets the whole width. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** False where there is no saved data to show. */
  offlineBanner?: boolean;
}

export function Screen({
  children,
  footer,
  floating,
  scroll = true,
  scrollRef,
  offlineBanner = true,
  ...masthead
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const tabIndex = useScrollViewTabIndex();
  const offline = useOffline();
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const isKeyboardVisible = keyboardInset > 0;
  const hidesMasthead = useHeightAboveKeyboard() < MIN_HEIGHT_WITH_MASTHEAD;
  const bottom = useContext(AboveTabsContext) || isKeyboardVisible ? 0 : insets.bottom;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const column = masthead.wide ? WIDE_COLUMN : COLUMN;

  return (
    <View role="main" style={{ flex: 1, paddingBottom: keyboardInset }}>
      <PinnedArea>
        {hidesMasthead ? <View style={{ height: insets.top }} /> : <Masthead {...masthead} />}
      </PinnedArea>
      <View className="flex-1" style={[sides, { marginBottom: footer ? 0 : bottom }]}>
        {offline && offlineBanner && !hidesMasthead && (
          <View className={clsx(column, 'pb-1 pt-2')}>
            <PinnedArea>
              <Banner icon="cloud-off-outline" text={t('common.offline')}>
                {floating ? (
                  <Text variant="small" tone="notice">
                    {t('common.offlineNotice')}
                  </Text>
                ) : null}
              </Banner>
            </PinnedArea>
          </View>
        )}
        {scroll ? (
          <FormScrollView tabIndex={tabIndex} ref={scrollRef} contentContainerClassName="grow">
            <View
              className={clsx(column, 'grow gap-3 pt-2')}
              style={{ paddingBottom: floating ? FLOATING_CLEARANCE : 24 }}>
              {children}
            </View>
          </FormScrollView>
        ) : (
          children
        )}
        <View pointerEvents="box-none" className="absolute inset-x-0 bottom-4" style={sides}>
          <View pointerEvents="box-none" className={clsx(column, 'items-end gap-2')}>
            <SnackbarSlot />
            {floating}
          </View>
        </View>
      </View>
      {footer ? (
        <View className="border-t border-line bg-card" style={[sides, { paddingBottom: bottom }]}>
          <View className={clsx(COLUMN, 'gap-2 py-3')}>
            <PinnedArea>{footer}</PinnedArea>
          </View>
        </View>
      ) : null}
    </View>
  );
}
