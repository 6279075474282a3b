import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { SCROLL_TAB_INDEX } from '@/hooks/useScrollViewTabIndex';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <View
      tabIndex={children ? undefined : SCROLL_TAB_INDEX}
      className={clsx('items-center gap-2 rounded-card', isCompact ? 'px-2 py-4' : 'px-4 py-8')}>
      {!isCompact && (
        <View className="mb-2 size-20 items-center justify-center rounded-full bg-primary-soft">
          <Icon name={icon} size={36} tone="primary" />
        </View>
      )}
      <Text variant="strong" className="max-w-full text-center">
        {title}
      </Text>
      {hint ? (
        <Text variant="small" tone="muted" className="max-w-full text-center">
          {hint}
        </Text>
      ) : null}
      <View className="mt-2 max-w-full gap-2">{children}</View>
    </View>
  );
}
