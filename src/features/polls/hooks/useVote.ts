import type { Poll } from '@quorate/core';
import type { UseMutationResult } from '@tanstack/react-query';

import { useProjectWrite } from '@/features/project/hooks/useProjectWrite';

/** Sends the voter's whole choice. Quick taps are sent in order, so that the last one stands. */
export function useVote(pollId: string): UseMutationResult<Poll, Error, string[]> {
  return useProjectWrite((api, optionIds: string[]) => api.vote(pollId, optionIds), {
    scope: { id: pollId },
  });
}
