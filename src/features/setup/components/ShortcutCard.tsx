import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';

interface ShortcutCardProps {
  icon: IconName;
  title: string;
  detail: string;
  disabled?: boolean;
  onPress: () => void;
}

/** The tinted card at the top of a screen that leads to a quicker way of doing its work. */
export function ShortcutCard({ icon, ...row }: ShortcutCardProps): ReactNode {
  return (
    <View className="overflow-hidden rounded-card bg-primary-soft">
      <Row leading={<Icon name={icon} size={24} tone="primary" />} trailing={null} {...row} />
    </View>
  );
}
