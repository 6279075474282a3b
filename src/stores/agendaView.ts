import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { storedAs } from './keys';
import { hasName, sessionOf, useSessions } from './sessions';

/** Stands for a project's id where the agenda across projects keeps a filter of its own. */
export const ALL_PROJECTS = 'all';

/** What the device remembers of how its owner likes the agenda. */
interface Choices {
  layout: 'list' | 'week';
  whose: 'mine' | 'everyone';
  /** The active project, for as long as its agenda shows all of the device's projects. */
  allProjectsIn: string | null;
  /** The chosen commissions, by project. */
  filters: Record<string, string[]>;
}

/** Where the reader has leafed to. Every launch starts at the present again. */
interface Place {
  period: 'upcoming' | 'earlier';
  weeksAhead: number;
}

export type AgendaView = Choices & Place & { restored: boolean };

const PRESENT: Place = { period: 'upcoming', weeksAhead: 0 };

export const useAgendaView = create<AgendaView>()(
  persist(
    (): AgendaView => ({
      layout: 'list',
      whose: 'mine',
      allProjectsIn: null,
      filters: {},
      ...PRESENT,
      restored: false,
    }),
    {
      name: storedAs.agendaView,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ layout, whose, allProjectsIn, filters }): Choices => ({
        layout,
        whose,
        allProjectsIn,
        filters,
      }),
      onRehydrateStorage: () => () => changeAgendaView({ restored: true }),
    }
  )
);

export function changeAgendaView(changes: Partial<AgendaView>): void {
  useAgendaView.setState(changes);
}

export function filterAgenda(scope: string, commissionIds: string[]): void {
  useAgendaView.setState(({ filters }) => ({ filters: { ...filters, [scope]: commissionIds } }));
}

useSessions.subscribe(({ activeProjectId }, before) => {
  const { restored, allProjectsIn, filters } = useAgendaView.getState();
  if (!restored) return;
  if (activeProjectId !== before.activeProjectId && activeProjectId !== allProjectsIn) {
    changeAgendaView({ allProjectsIn: null, ...PRESENT });
  }
  // Nothing of a project may stay on a device that has lost it.
  const held = (projectId: string): boolean => Boolean(sessionOf(projectId)?.memberId);
  if (before.sessions.some((session) => hasName(session) && !held(session.projectId))) {
    changeAgendaView({
      filters: Object.fromEntries(Object.entries(filters).filter(([scope]) => held(scope))),
    });
  }
});
