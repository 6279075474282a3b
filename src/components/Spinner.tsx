import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/theme/usePalette';

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { primary } = usePalette();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator size="large" color={primary} aria-label={t('common.loading')} />
    </View>
  );
}
