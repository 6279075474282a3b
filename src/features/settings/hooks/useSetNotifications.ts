import type { DeviceState } from '@quorate/core';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useProject } from '@/features/project/hooks/useProject';
import { cacheKeys } from '@/services/cache/keys';

export function useSetNotifications(): UseMutationResult<void, Error, boolean> {
  const cache = useQueryClient();
  const { id, api } = useProject();
  const queryKey = cacheKeys.device(id);
  return useMutation({
    // Quick taps are sent in order, so that the last one stands.
    scope: { id: queryKey.join() },
    mutationFn: (notificationsOn) => api.setDevice({ notificationsOn }),
    async onSuccess(_, notificationsOn) {
      await cache.cancelQueries({ queryKey });
      cache.setQueryData<DeviceState>(queryKey, (known) => known && { ...known, notificationsOn });
    },
  });
}
