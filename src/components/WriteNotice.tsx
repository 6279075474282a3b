import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { explainError } from '@/i18n/messages';
import { useOffline } from '@/stores/connection';

import { Banner } from './Banner';
import { Text } from './Text';

/** Goes above a button that saves: why the last try failed, or why the button is disabled. */
export function WriteNotice({ error }: { error?: unknown }): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  if (error) return <Banner tone="danger" text={explainError(error)} />;
  return (
    offline && (
      <Text variant="small" tone="muted" className="text-center">
        {t('common.offlineNotice')}
      </Text>
    )
  );
}
