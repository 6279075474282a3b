import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { SoftCard } from '@/components/SoftCard';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useAskForNotifications } from '@/features/join/hooks/useAskForNotifications';
import { useDelivery } from '@/features/notifications/delivery';
import { usePermission } from '@/features/notifications/hooks/usePermission';
import { explainError } from '@/i18n/messages';
import { useServices } from '@/services/services';
import { useOffline } from '@/stores/connection';

import { useDevice } from '../hooks/useDevice';
import { useSetNotifications } from '../hooks/useSetNotifications';

/** Says so when the system would not show a notification, and leads to the remedy. */
function SystemNotice(): ReactNode {
  const { t } = useTranslation();
  const { platform } = useServices();
  const permission = usePermission();
  const { failed } = useDelivery();
  const ask = useAskForNotifications();

  if (permission === 'undetermined') {
    return (
      <Banner tone="primary" icon="bell-ring-outline" text={t('settings.notifications.notAsked')}>
        <PillButton
          label={t('settings.notifications.allow')}
          className="self-start"
          onPress={ask}
        />
      </Banner>
    );
  }
  if (permission !== 'denied' && !failed) return null;
  return (
    <Banner icon="bell-off-outline" text={t('settings.notifications.blocked')}>
      <Text variant="small" tone="notice">
        {t('settings.notifications.inAppOnly')}
      </Text>
      {platform !== 'web' && (
        <PillButton
          label={t('settings.notifications.openSystem')}
          className="self-start"
          onPress={() => void Linking.openSettings()}
        />
      )}
    </Banner>
  );
}

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const ask = useAskForNotifications();
  const device = useDevice().data;
  const setting = useSetNotifications();
  const on = setting.isPending ? setting.variables : (device?.notificationsOn ?? true);

  function toggle(wanted: boolean): void {
    if (wanted) ask();
    setting.mutate(wanted);
  }

  return (
    <>
      <SoftCard>
        <SwitchRow
          label={t('notifications.title')}
          detail={t('settings.notifications.detail')}
          leading={<Icon name="bell-outline" tone="primary" />}
          on={on}
          disabled={offline || !device}
          onChange={toggle}
        />
      </SoftCard>
      {setting.error && <Banner tone="danger" text={explainError(setting.error)} />}
      {on && <SystemNotice />}
    </>
  );
}
