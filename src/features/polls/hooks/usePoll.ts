import type { Poll } from '@quorate/core';
import { useQuery } from '@tanstack/react-query';

import { useProject } from '@/features/project/hooks/useProject';
import { cacheKeys } from '@/services/cache/keys';
import { refreshProject } from '@/services/cache/snapshot';

/** A notification can be ahead of the saved copy, so a poll is missing only after a refresh. */
export function usePoll(pollId: string): { poll?: Poll; looking: boolean } {
  const project = useProject();
  const poll = project.snapshot.polls.find(({ id }) => id === pollId);
  const { isFetching } = useQuery({
    queryKey: [...cacheKeys.project(project.id), 'missing-poll', pollId],
    queryFn: ({ client }) => refreshProject(client, project.id).then(() => true),
    enabled: !poll,
  });
  return { poll, looking: isFetching };
}
