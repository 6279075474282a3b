import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CommissionChip } from '@/components/CommissionChip';
import { Text } from '@/components/Text';
import { useProject } from '@/features/project/hooks/useProject';

interface MeetingChipsProps {
  commissionIds: readonly string[];
  most?: number;
}

export function MeetingChips({ commissionIds, most = Infinity }: MeetingChipsProps): ReactNode {
  const commissions = useProject().commissionsIn(commissionIds);
  return (
    <View className="max-w-full flex-row flex-wrap items-center gap-1">
      {commissions.slice(0, most).map((commission) => (
        <CommissionChip key={commission.id} commission={commission} />
      ))}
      {commissions.length > most && (
        <Text variant="tag" tone="muted">
          +{commissions.length - most}
        </Text>
      )}
    </View>
  );
}
