import type { Meeting } from '@quorate/core';
import type { UseMutationResult } from '@tanstack/react-query';

import { useProjectWrite } from '@/features/project/hooks/useProjectWrite';
import { failedWith } from '@/services/api/ApiError';

interface Cancellation {
  meeting: Meeting;
  following: boolean;
}

export function useCancelMeeting(): UseMutationResult<void, Error, Cancellation> {
  return useProjectWrite(
    async (api, { meeting: { id, seriesId, version }, following }: Cancellation) => {
      try {
        if (following && seriesId) await api.cancelSeries(seriesId, { meetingId: id, version });
        else await api.cancelMeeting(id, version);
      } catch (error) {
        // Someone else may have cancelled this date alone, which leaves the following ones standing.
        const done =
          !following &&
          failedWith(error, 'stale_version') &&
          error.details.meeting?.status === 'cancelled';
        if (!done) throw error;
      }
    }
  );
}
