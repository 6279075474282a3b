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

import { DeviceProjects } from './DeviceProjects';

/** On a first visit the header takes all but this, which puts the buttons under the thumb. */
const BUTTONS_ROOM = 240;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const firstVisit = useSessions(({ sessions }) => sessions.length === 0);
  const active = useActiveSession();
  const fromProject = active && hasName(active) && active.resumeAt === null;

  return (
    <View role="main" className="flex-1">
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: bottom + 24 }}>
        <Wave>
          <View
            className={clsx(COLUMN, 'items-center justify-center gap-2 pb-6 pt-10')}
            style={{ minHeight: firstVisit ? height - top - bottom - BUTTONS_ROOM : height / 3 }}>
            {fromProject && (
              <IconButton
                icon="arrow-left"
                label={t('common.back')}
                tone="onBrand"
                className="absolute left-2 top-5"
                onPress={goBack}
              />
            )}
            <Mark size={firstVisit ? 96 : 76} />
            <Text
              role="heading"
              aria-level={1}
              variant="display"
              tone="onBrand"
              maxFontSizeMultiplier={1.5}
              className="mt-2">
              {t('join.welcome.name')}
            </Text>
            <Text tone="onBrand" className="w-full max-w-[14rem] text-center">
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
            {!firstVisit && <DeviceProjects />}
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
