import NetInfo from '@react-native-community/netinfo';
import type { QueryClient } from '@tanstack/react-query';

import { failedWith } from '@/services/api/ApiError';
import { cacheKeys } from '@/services/cache/keys';
import type { Services } from '@/services/services';
import { useConnection } from '@/stores/connection';
import { hasName, useSessions } from '@/stores/sessions';

const PROBE_MS = 3000;

/** Keeps the offline flag true to the latest call, and refreshes all on return, until stopped. */
export function watchConnection({ api, serverUrl }: Services, cache: QueryClient): () => void {
  // By default NetInfo would poll an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });

  // A server that answers /health at once may still be too slow for a snapshot.
  const probe = (): void => {
    if (!useConnection.getState().offline) return;
    const session = useSessions.getState().sessions.find(hasName);
    if (session)
      void cache.refetchQueries(
        { queryKey: cacheKeys.snapshot(session.projectId) },
        { cancelRefetch: false }
      );
    else
      void cache.prefetchQuery({
        queryKey: cacheKeys.health,
        queryFn: () => api.health().then(() => true),
      });
  };

  const timer = setInterval(probe, PROBE_MS);
  const stops = [
    api.observe(({ error }) =>
      useConnection.setState({ offline: failedWith(error, 'unreachable', 'unavailable') })
    ),
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) useConnection.setState({ offline: true });
      else probe();
    }),
    useConnection.subscribe(({ offline }, before) => {
      if (before.offline && !offline) void cache.invalidateQueries({}, { cancelRefetch: false });
    }),
  ];

  return () => {
    clearInterval(timer);
    stops.forEach((stop) => stop());
  };
}
