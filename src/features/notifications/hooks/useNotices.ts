import type { Notice } from '@quorate/core';
import { useQuery } from '@tanstack/react-query';

import { cacheKeys } from '@/services/cache/keys';
import { useServices } from '@/services/services';
import type { NamedSession } from '@/stores/sessions';

/** What the server has sent this device in a project, newest first. */
export function useNotices(session: NamedSession): Notice[] | undefined {
  const { api } = useServices();
  return useQuery({
    queryKey: [...cacheKeys.notices(session.projectId), session.memberId],
    queryFn: () => api.project(session).notifications(),
  }).data?.notifications;
}
