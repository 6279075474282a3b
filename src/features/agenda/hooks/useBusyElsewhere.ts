import { useMemo } from 'react';

import { useAllProjects } from '@/features/project/hooks/useAllProjects';
import { useProject } from '@/features/project/hooks/useProject';

import { commitmentsIn } from '../entries';
import type { Entry } from '../types';

/** My meetings in the device's other projects, by time. Nothing of them may go into a request. */
export function useBusyElsewhere(): Entry[] {
  const { id } = useProject();
  const projects = useAllProjects();
  return useMemo(() => commitmentsIn(projects.filter((other) => other.id !== id)), [projects, id]);
}
