import type { Poll } from '@quorate/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { CommissionChip } from '@/components/CommissionChip';
import { useProject } from '@/features/project/hooks/useProject';

/** Chips for whom a poll asks, to place in a row that wraps. Past `most`, only their number. */
export function PollAudience({ poll, most = Infinity }: { poll: Poll; most?: number }): ReactNode {
  const { t } = useTranslation();
  const commissions = useProject().commissionsIn(poll.commissionIds);
  if (poll.targetAll) return <Badge label={t('polls.allMembers')} />;
  if (commissions.length > most)
    return <Badge label={t('common.commissions', { count: commissions.length })} />;
  return commissions.map((commission) => (
    <CommissionChip key={commission.id} commission={commission} />
  ));
}
