import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Credentials } from '@/services/api/types';
import { cacheKeys } from '@/services/cache/keys';
import { fetchAgain, refreshProject } from '@/services/cache/snapshot';
import { useServices } from '@/services/services';

const POLL_MS = 20_000;
const LONGEST_RETRY_MS = 15_000;

/** Follows a project's changes: through its event stream, or else by asking now and then. */
export function useLiveUpdates(
  { projectId, memberId, deviceToken }: Credentials,
  streaming: boolean
): void {
  const { api } = useServices();
  const cache = useQueryClient();

  useEffect(() => {
    const fetchNotices = (): Promise<void> => fetchAgain(cache, cacheKeys.notices(projectId));
    if (!streaming) {
      const poll = setInterval(
        () => void refreshProject(cache, projectId).then(fetchNotices),
        POLL_MS
      );
      return () => clearInterval(poll);
    }

    const stop = new AbortController();
    let retry: ReturnType<typeof setTimeout> | undefined;

    async function connect(pause: number): Promise<void> {
      let connected = false;
      await api.project({ projectId, memberId, deviceToken }).listen((event) => {
        if (event === 'revision') void refreshProject(cache, projectId);
        if (event === 'notification' || !connected) void fetchNotices();
        connected = true;
      }, stop.signal);
      if (stop.signal.aborted) return;

      // This call tells why the stream ended: a lost name, a deleted project or an absent server.
      void refreshProject(cache, projectId);
      const nextPause = connected ? 1000 : Math.min(pause * 2, LONGEST_RETRY_MS);
      // Spread out, so that a restarted server is not met by every device at once.
      retry = setTimeout(() => void connect(nextPause), nextPause * (0.5 + Math.random()));
    }

    void refreshProject(cache, projectId);
    void connect(500);
    return () => {
      stop.abort();
      clearTimeout(retry);
    };
  }, [api, cache, projectId, memberId, deviceToken, streaming]);
}
