import type { Roster } from '@quorate/core';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useForeground } from '@/hooks/useForeground';
import type { Credentials } from '@/services/api/types';
import { cacheKeys } from '@/services/cache/keys';
import { useServices } from '@/services/services';

/** A device with no name has no event stream, so it asks again while the list is in view. */
const REFRESH_MS = 3000;

export function useRoster(credentials: Credentials): UseQueryResult<Roster> {
  const { api } = useServices();
  const focused = useIsFocused();
  const foreground = useForeground();
  return useQuery({
    queryKey: cacheKeys.roster(credentials.projectId),
    queryFn: () => api.project(credentials).roster(),
    enabled: focused,
    refetchInterval: foreground && REFRESH_MS,
    // Letting go of a name wipes the project's cache, and the list must not blink.
    placeholderData: keepPreviousData,
  });
}
