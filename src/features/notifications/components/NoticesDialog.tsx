import type { Notice } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { wordingOf } from '@/services/push/wording';

import { openTarget } from '../utils';

const ICONS = {
  meeting_new: 'calendar-plus',
  meeting_changed: 'calendar-edit',
  meeting_cancelled: 'calendar-remove',
  conflict: 'alert',
  poll_new: 'poll',
} as const;

interface NoticesDialogProps {
  notices: readonly Notice[];
  onDismiss: () => void;
}

/** Lists notices that arrived together, since a banner has room for one. */
export function NoticesDialog({ notices, onDismiss }: NoticesDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t('notifications.title')} dismissLabel={t('common.close')} onDismiss={onDismiss}>
      <View className="-mx-4">
        {notices.map((notice) => {
          const { title, body } = wordingOf(notice);
          const tone = notice.type === 'conflict' ? 'danger' : 'primary';
          return (
            <Row
              key={notice.id}
              title={title}
              detail={body}
              leading={<Icon name={ICONS[notice.type]} tone={tone} />}
              onPress={() => {
                onDismiss();
                openTarget(notice);
              }}
            />
          );
        })}
      </View>
    </Dialog>
  );
}
