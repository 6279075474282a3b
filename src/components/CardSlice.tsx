import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Rule } from './RowCard';

interface CardSliceProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row of a virtualised list that looks like a single card. */
export function CardSlice({ index, count, children }: CardSliceProps): ReactNode {
  return (
    <View
      className={clsx(
        'overflow-hidden bg-card',
        index === 0 && 'rounded-t-card',
        index === count - 1 && 'rounded-b-card'
      )}>
      {index > 0 && <Rule />}
      {children}
    </View>
  );
}
