import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CommissionChipList } from '@/components/CommissionChipList';
import { useProject } from '@/features/project/hooks/useProject';

interface MeetingChipsProps {
  commissionIds: readonly string[];
  maxCount?: number;
}

export function MeetingChips({ commissionIds, maxCount = Infinity }: MeetingChipsProps): ReactNode {
  const commissions = useProject().commissionsIn(commissionIds);
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-1">
      <CommissionChipList commissions={commissions} maxCount={maxCount} />
    </View>
  );
}
