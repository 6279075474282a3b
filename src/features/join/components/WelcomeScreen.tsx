import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/app/navigation';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/Button';
import { COLUMN } from '@/components/column';
import { IconButton } from '@/components/IconButton';
import { Mark } from '@/components/Mark';
import { SnackbarSlot } from '@/components/SnackbarSlot';
import { Text } from '@/components/Text';
import { Wave } from '@/components/Wave';
import { hasName, useActiveSession, useSessions } from '@/stores/sessions';
import { useFontScale } from '@/theme/fontScale';

import { DeviceProjects } from './DeviceProjects';

/** Height reserved for the buttons on a first visit, when the header fills the rest of the window. */
const BUTTON_AREA_HEIGHT = 240;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isFirstVisit = useSessions(({ sessions }) => sessions.length === 0);
  const activeSession = useActiveSession();
  const canGoBack = activeSession && hasName(activeSession) && activeSession.resumeAt === null;

  return (
    <View role="main" className="flex-1">
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: bottom + 24 }}>
        <Wave>
          <View
            className={clsx(COLUMN, 'items-center justify-center gap-2 pb-6 pt-10')}
            style={{
              minHeight: isFirstVisit
                ? height - top - bottom - BUTTON_AREA_HEIGHT * fontScale
                : height / 3,
            }}>
            {canGoBack && (
              <IconButton
                icon="arrow-left"
                label={t('common.back')}
                tone="onBrand"
                className="absolute left-2 top-5"
                onPress={goBack}
              />
            )}
            <Mark size={isFirstVisit ? 96 : 76} />
            <Text
              role="heading"
              aria-level={1}
              variant="display"
              tone="onBrand"
              maxFontSizeMultiplier={1.5}
              className="mt-2">
              {t('join.welcome.name')}
            </Text>
            <Text
              tone="onBrand"
              className="w-full text-center"
              style={{ maxWidth: 224 * fontScale }}>
              {t('join.welcome.promise')}
            </Text>
          </View>
        </Wave>
        <View style={{ paddingLeft: left, paddingRight: right }}>
          <View className="w-full max-w-dialog gap-3 self-center px-4 pt-5">
            <Button
              icon="qrcode-scan"
              label={t('join.welcome.join')}
              onPress={() => navigation.navigate('Join')}
            />
            <Button
              kind="outline"
              icon="plus"
              label={t('join.welcome.create')}
              onPress={() => navigation.navigate('CreateProject')}
            />
            <Text variant="small" tone="muted" className="mb-2 text-center">
              {t('join.welcome.free')}
            </Text>
            {!isFirstVisit && <DeviceProjects />}
          </View>
        </View>
      </ScrollView>
      <View pointerEvents="box-none" className="absolute inset-x-0" style={{ bottom: bottom + 16 }}>
        <View pointerEvents="box-none" className={COLUMN}>
          <SnackbarSlot />
        </View>
      </View>
    </View>
  );
}
