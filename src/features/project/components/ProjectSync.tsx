import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { useForeground } from '@/hooks/useForeground';
import { persistProjectQueries } from '@/services/cache/savedCopy';
import { snapshotQuery } from '@/services/cache/snapshot';
import { useServices } from '@/services/services';
import { useOffline } from '@/stores/connection';
import {
  amendSession,
  hasName,
  type NamedSession,
  sessionOf,
  useSessions,
} from '@/stores/sessions';

import { useLiveUpdates } from '../hooks/useLiveUpdates';

/** Over HTTP/1.1 a browser opens six connections to a host, for all of its tabs together. */
const MOST_STREAMS = 2;

function Follower({ session, streaming }: { session: NamedSession; streaming: boolean }): null {
  const { api } = useServices();
  const cache = useQueryClient();
  const { projectId } = session;
  const project = useQuery(snapshotQuery(api, session)).data?.project;

  useEffect(() => persistProjectQueries(cache, projectId), [cache, projectId]);
  useLiveUpdates(session, streaming);
  useEffect(() => {
    const known = sessionOf(projectId);
    if (project && (project.name !== known?.projectName || project.code !== known.code)) {
      amendSession(projectId, { projectName: project.name, code: project.code });
    }
  }, [projectId, project]);

  return null;
}

/** Keeps each of the device's projects fresh and saved, the active one first. */
export function ProjectSync(): ReactNode {
  const { sessions, activeProjectId } = useSessions();
  const foreground = useForeground();
  const offline = useOffline();

  return sessions
    .filter(hasName)
    .sort(
      (a, b) => Number(b.projectId === activeProjectId) - Number(a.projectId === activeProjectId)
    )
    .map((session, rank) => (
      <Follower
        key={session.projectId}
        session={session}
        streaming={foreground && !offline && rank < MOST_STREAMS}
      />
    ));
}
