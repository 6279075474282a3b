import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { usePalette } from '@/theme/usePalette';

/** A rounded card with no padding of its own. */
export function SoftCard({ className, style, ...rest }: ViewProps): ReactNode {
  const { shade } = usePalette();
  return (
    <View
      className={clsx('overflow-hidden rounded-card bg-card', className)}
      style={[{ boxShadow: `0 2px 8px ${shade}` }, style]}
      {...rest}
    />
  );
}
