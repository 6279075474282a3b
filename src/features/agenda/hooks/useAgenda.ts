import { addTo } from '@quorate/core';
import { useMemo } from 'react';

import { useProject } from '@/features/project/hooks/useProject';
import { useNow } from '@/hooks/useNow';
import { ALL_PROJECTS, filterAgenda, useAgendaView } from '@/stores/agendaView';

import { entriesOf, ownClashes } from '../entries';
import type { Agenda, Entry, Selection } from '../types';
import { useShownProjects } from './useShownProjects';

export function useAgenda(): Agenda {
  const now = useNow();
  const { id } = useProject();
  const { held, shown: projects, across } = useShownProjects();
  const scope = across ? ALL_PROJECTS : id;
  const whose = useAgendaView((view) => view.whose);
  const chosenIds = useAgendaView((view) => view.filters[scope]);

  return useMemo(() => {
    const clashes = ownClashes(held, now).filter(
      (pair) => across || pair.some(({ project }) => project.id === id)
    );
    const rivals = new Map<Entry, Entry[]>();
    for (const [first, second] of clashes) {
      addTo(rivals, first, second);
      addTo(rivals, second, first);
    }

    // A commission that was deleted since it was chosen must not go on hiding meetings.
    const filter = projects
      .flatMap(({ commissions }) => commissions)
      .filter((commission) => chosenIds?.includes(commission.id));
    const wanted = new Set(filter.map((commission) => commission.id));
    function select(entries: readonly Entry[]): Selection {
      const matching = entries.filter(
        ({ meeting }) =>
          wanted.size === 0 || meeting.commissionIds.some((other) => wanted.has(other))
      );
      const shown = whose === 'everyone' ? matching : matching.filter(({ mine }) => mine);
      return { shown, others: matching.length - shown.length };
    }

    return {
      now,
      projects,
      across,
      entries: entriesOf(projects),
      clashes,
      rivals,
      filter,
      setFilter: (ids) => filterAgenda(scope, ids),
      select,
    };
  }, [now, id, held, projects, across, scope, whose, chosenIds]);
}
