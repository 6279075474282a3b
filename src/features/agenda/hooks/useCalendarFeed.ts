import type { DeviceState } from '@quorate/core';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useProject } from '@/features/project/hooks/useProject';
import { useDevice } from '@/features/settings/hooks/useDevice';
import { cacheKeys } from '@/services/cache/keys';
import { amendSession } from '@/stores/sessions';

/** Whether I have a feed, and its address if the device knows it. A lost answer can part the two. */
export function useCalendarFeed(): { exists: boolean; url?: string } {
  const { session } = useProject();
  const { data } = useDevice();
  const exists = data?.hasFeed ?? session.feedUrl !== undefined;
  return { exists, url: exists ? session.feedUrl : undefined };
}

export function useChangeFeed(): UseMutationResult<void, Error, 'create' | 'revoke'> {
  const cache = useQueryClient();
  const { id, api } = useProject();
  const queryKey = cacheKeys.device(id);
  return useMutation({
    async mutationFn(change) {
      // Creating ends any earlier address, even when the answer never arrives.
      if (change === 'revoke') await api.revokeFeed();
      amendSession(id, { feedUrl: undefined });
      const feedUrl = change === 'create' ? (await api.createFeed()).url : undefined;
      await cache.cancelQueries({ queryKey });
      amendSession(id, { feedUrl });
      cache.setQueryData<DeviceState>(
        queryKey,
        (known) => known && { ...known, hasFeed: change === 'create' }
      );
    },
    onError: () => void cache.invalidateQueries({ queryKey }),
  });
}
