import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Masthead } from '@/components/Masthead';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="main" className="flex-1 bg-page">
      <Masthead title="Quorate" exit="none" />
      <ScrollView role="alert" contentContainerClassName="grow justify-center pb-16">
        <EmptyState icon="alert-circle-outline" title={t('crashes.title')} hint={t('crashes.hint')}>
          <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </View>
  );
}
