import { useMemo } from 'react';

import { useAllProjects } from '@/features/project/hooks/useAllProjects';
import { useProject } from '@/features/project/hooks/useProject';
import type { OpenProject } from '@/features/project/types';
import { useAgendaView } from '@/stores/agendaView';

interface ShownProjects {
  /** All that the device holds. */
  held: OpenProject[];
  shown: OpenProject[];
  /** True for "All my projects". */
  across: boolean;
}

export function useShownProjects(): ShownProjects {
  const project = useProject();
  const held = useAllProjects();
  const across = useAgendaView((view) => view.allProjectsIn === project.id) && held.length > 1;
  const alone = useMemo(() => [project], [project]);
  return { held, shown: across ? held : alone, across };
}
