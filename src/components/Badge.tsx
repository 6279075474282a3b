import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  conflict: { ground: 'bg-alarm', tone: 'onBrand' },
  neutral: { ground: 'bg-line', tone: 'muted' },
  primary: { ground: 'bg-primary-soft', tone: 'primary' },
} as const;

export function Badge({
  label,
  kind = 'neutral',
}: {
  label: string;
  kind?: keyof typeof KINDS;
}): ReactNode {
  const { ground, tone } = KINDS[kind];
  return (
    <View
      className={clsx('max-w-full flex-row items-center gap-1 rounded-2xl px-2 py-0.5', ground)}>
      {kind === 'conflict' && <Icon name="alert" size={14} tone={tone} />}
      <Text variant="tag" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
