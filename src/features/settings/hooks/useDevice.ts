import type { DeviceState } from '@quorate/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useProject } from '@/features/project/hooks/useProject';
import { cacheKeys } from '@/services/cache/keys';

/** What the server holds about this device in the active project. */
export function useDevice(): UseQueryResult<DeviceState> {
  const { id, api } = useProject();
  return useQuery({
    queryKey: cacheKeys.device(id),
    queryFn: () => api.device(),
    gcTime: Infinity,
    meta: { saved: true },
  });
}
