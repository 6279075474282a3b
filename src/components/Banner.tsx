import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  primary: { ground: 'bg-primary-soft', icon: 'information-outline' },
  notice: { ground: 'bg-notice-soft', icon: 'information-outline' },
  danger: { ground: 'bg-danger-soft', icon: 'alert-circle-outline' },
  free: { ground: 'bg-free-soft', icon: 'check-circle-outline' },
} as const;

interface BannerProps {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** More lines or an action, under the text. */
  children?: ReactNode;
}

export function Banner({ text, tone = 'notice', icon, children }: BannerProps): ReactNode {
  useAnnouncement(tone === 'danger' ? text : null);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={clsx('flex-row gap-2 rounded-xl px-3 py-2.5', TONES[tone].ground)}>
      <Icon name={icon ?? TONES[tone].icon} size={20} tone={tone} />
      <View className="flex-1 gap-1">
        <Text variant="label" tone={tone}>
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}
