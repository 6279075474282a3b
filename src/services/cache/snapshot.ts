import { type QueryClient, type QueryKey, queryOptions } from '@tanstack/react-query';

import type { Api, Credentials, TaggedSnapshot } from '../api/types';
import { cacheKeys } from './keys';

export function snapshotQuery(api: Api, credentials: Credentials) {
  return queryOptions({
    queryKey: cacheKeys.snapshot(credentials.projectId),
    queryFn: ({ client, queryKey }) =>
      api.project(credentials).snapshot(client.getQueryData<TaggedSnapshot>(queryKey)),
    // The event stream says when to fetch again; opening a screen is no reason to.
    staleTime: Infinity,
    refetchOnMount: false,
    gcTime: Infinity,
    meta: { saved: true },
  });
}

/**
 * A fetch under way may predate the change, so it is followed by another, which all callers share.
 * It is never cancelled: on a slow line in a busy project, none would ever finish.
 */
export async function fetchAgain(cache: QueryClient, queryKey: QueryKey): Promise<void> {
  const fetchOrJoin = (): Promise<void> =>
    cache.refetchQueries({ queryKey }, { cancelRefetch: false });
  if (cache.isFetching({ queryKey })) await fetchOrJoin();
  await fetchOrJoin();
}

/** Resolves once the snapshot shows all that the server had confirmed before the call. */
export function refreshProject(cache: QueryClient, projectId: string): Promise<void> {
  void cache.invalidateQueries({ queryKey: cacheKeys.live(projectId) });
  return fetchAgain(cache, cacheKeys.snapshot(projectId));
}
