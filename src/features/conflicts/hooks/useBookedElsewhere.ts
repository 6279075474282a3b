import type { Span } from '@quorate/core';

import { useBusyElsewhere } from '@/features/agenda/hooks/useBusyElsewhere';
import { useProject } from '@/features/project/hooks/useProject';

const NEVER: Span[] = [];

/** My meetings in this device's other projects, if I sit on one of these commissions. */
export function useBookedElsewhere(commissionIds: readonly string[]): readonly Span[] {
  const { myCommissionIds } = useProject();
  const busy = useBusyElsewhere();
  return commissionIds.some((id) => myCommissionIds.includes(id)) ? busy : NEVER;
}
