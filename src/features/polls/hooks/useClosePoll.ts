import type { Poll } from '@quorate/core';
import type { UseMutationResult } from '@tanstack/react-query';

import { useProjectWrite } from '@/features/project/hooks/useProjectWrite';

export function useClosePoll(pollId: string): UseMutationResult<Poll, Error, void> {
  return useProjectWrite((api) => api.closePoll(pollId));
}
