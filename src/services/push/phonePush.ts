import type { PushGateway } from '@quorate/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';

import { targetIn } from './target';
import { wordingOf } from './wording';

const CHANNEL = 'meetings-and-polls';

/** Android shows nothing, and asks no permission, until a channel exists. It keeps the user's settings. */
async function openChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('notifications.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Shows notices as the phone's own local notifications. No push token is ever asked for. */
export function createPhonePush(): PushGateway {
  // Without a handler, a notification that arrives while the app is in front is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android drops the banner of a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      await openChannel();
      await Notifications.requestPermissionsAsync();
    },

    async permission() {
      const channel = await openChannel();
      if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
      return (await Notifications.getPermissionsAsync()).status;
    },

    async send(_memberId, type, refId, notice) {
      await openChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: notice.id,
        content: {
          ...wordingOf(notice),
          sound: true,
          data: { projectId: notice.projectId, type, refId },
        },
        trigger: { channelId: CHANNEL },
      });
    },

    onOpen(handler) {
      function open(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const target = targetIn(response.notification.request.content.data ?? {});
        if (target) handler(target);
      }
      // The tap that started the app came before anything could listen.
      open(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(open);
      return () => subscription.remove();
    },
  };
}
