import { useMemo } from 'react';

import { commitmentsIn } from '@/features/agenda/entries';
import type { Entry } from '@/features/agenda/types';
import { useAllProjects } from '@/features/project/hooks/useAllProjects';
import { useProject } from '@/features/project/hooks/useProject';

/**
 * Returns the user's meetings in the device's other projects, or none if the user is in none of
 * `commissionIds`. They must never be sent to the server.
 */
export function useBookedElsewhere(commissionIds: readonly string[]): Entry[] {
  const { id, myCommissionIds } = useProject();
  const projects = useAllProjects();
  const isAttendee = commissionIds.some((commissionId) => myCommissionIds.includes(commissionId));
  return useMemo(
    () => (isAttendee ? commitmentsIn(projects.filter((project) => project.id !== id)) : []),
    [isAttendee, projects, id]
  );
}
