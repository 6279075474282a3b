import type { Commission } from '@quorate/core';
import type { ReactNode } from 'react';

import { CommissionChip } from './CommissionChip';
import { Text } from './Text';

interface CommissionChipListProps {
  commissions: readonly Commission[];
  maxCount: number;
}

/** Renders up to `maxCount` chips, then the number of omitted ones. The parent provides the row. */
export function CommissionChipList({ commissions, maxCount }: CommissionChipListProps): ReactNode {
  const omittedCount = commissions.length - maxCount;
  return (
    <>
      {commissions.slice(0, maxCount).map((commission) => (
        <CommissionChip key={commission.id} commission={commission} />
      ))}
      {omittedCount > 0 && (
        <Text variant="tag" tone="muted">
          +{omittedCount}
        </Text>
      )}
    </>
  );
}
