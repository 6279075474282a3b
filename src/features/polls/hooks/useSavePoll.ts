import type { Poll, PollInput } from '@quorate/core';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useProjectWrite } from '@/features/project/hooks/useProjectWrite';
import { newId } from '@/services/ids';

/** Edits the given poll, or creates one. */
export function useSavePoll(pollId?: string): UseMutationResult<Poll, Error, PollInput> {
  const [{ id, tries }] = useState(() => ({ id: newId(), tries: new Set<string>() }));

  return useProjectWrite(async (api, input: PollInput) => {
    if (pollId) return api.editPoll(pollId, input);
    tries.add(JSON.stringify(input));
    const poll = await api.addPoll({ ...input, id });
    // An earlier try whose answer was lost may have stored the form as it was then.
    return tries.size > 1 ? api.editPoll(id, input) : poll;
  });
}
