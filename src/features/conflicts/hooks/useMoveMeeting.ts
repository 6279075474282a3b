import type { Meeting, Slot } from '@quorate/core';
import type { UseMutationResult } from '@tanstack/react-query';

import { useProjectWrite } from '@/features/project/hooks/useProjectWrite';
import { failedWith } from '@/services/api/ApiError';

interface Move {
  meeting: Meeting;
  to: Slot;
  /** Without it, the server refuses the move if anybody is booked there. */
  acknowledged?: string;
}

export function useMoveMeeting(): UseMutationResult<Meeting, Error, Move> {
  return useProjectWrite(async (api, { meeting, to: { start, end }, acknowledged }: Move) => {
    const { id, title, commissionIds, timezone, location, notes, version } = meeting;
    const kept = { title, commissionIds, timezone, location, notes, version };
    try {
      return await api.editMeeting(id, { ...kept, start, end, acknowledged });
    } catch (error) {
      // An earlier try may have been stored though its answer never came.
      const stored = failedWith(error, 'stale_version') ? error.details.meeting : undefined;
      if (stored?.status === 'scheduled' && stored.start === start && stored.end === end)
        return stored;
      throw error;
    }
  });
}
