import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { TaggedSnapshot } from '@/services/api/types';
import { snapshotQuery } from '@/services/cache/snapshot';
import { useServices } from '@/services/services';
import { hasName, useSessions } from '@/stores/sessions';

import type { OpenProject } from '../types';
import { openProject } from '../utils';

/** Every project in which this device holds a name and has data. */
export function useAllProjects(): OpenProject[] {
  const { api } = useServices();
  const sessions = useSessions(useShallow((state) => state.sessions.filter(hasName)));
  const dataOf = useShallow((results: UseQueryResult<TaggedSnapshot>[]) =>
    results.map(({ data }) => data)
  );
  const snapshots = dataOf(
    useQueries({ queries: sessions.map((session) => snapshotQuery(api, session)) })
  );

  return useMemo(
    () =>
      sessions.flatMap((session, position) => {
        const snapshot = snapshots[position];
        return (snapshot && openProject(api, session, snapshot)) ?? [];
      }),
    [api, sessions, snapshots]
  );
}
