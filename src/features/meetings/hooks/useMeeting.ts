import { type Meeting, type MeetingRange, toMillis } from '@quorate/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useProject } from '@/features/project/hooks/useProject';
import { cacheKeys } from '@/services/cache/keys';
import { useOffline } from '@/stores/connection';

import { unlessGone } from '../utils';

export interface MeetingLookup {
  meeting: Meeting | null;
  /** Why there is none. */
  lack: 'loading' | 'deleted' | 'notSaved' | null;
  retry: () => void;
}

/** A meeting that the snapshot lacks may be too old for it or too new, so the server is asked. */
export function useMeeting(meetingId = ''): MeetingLookup {
  const { id, api, snapshot, meetingsById } = useProject();
  const cache = useQueryClient();
  const offline = useOffline();
  const current = meetingsById.get(meetingId);
  const { data, isError, isFetchedAfterMount, refetch } = useQuery({
    queryKey: cacheKeys.meeting(id, meetingId),
    queryFn: async () => ({ meeting: await unlessGone(api.meeting(meetingId)) }),
    enabled: meetingId !== '' && !current,
    gcTime: Infinity,
    meta: { saved: true },
  });
  const retry = (): void => void refetch();

  if (current) return { meeting: current, lack: null, retry };
  if (data?.meeting === null) return { meeting: null, lack: 'deleted', retry };
  const copy =
    data?.meeting ??
    cache
      .getQueriesData<MeetingRange>({ queryKey: cacheKeys.history(id, {}) })
      .flatMap(([, range]) => range?.meetings ?? [])
      .find((meeting) => meeting.id === meetingId);
  // A saved copy of a meeting that belongs in the snapshot dates from before its deletion.
  if (copy && (toMillis(copy.end) <= toMillis(snapshot.since) || (isFetchedAfterMount && !isError)))
    return { meeting: copy, lack: null, retry };
  return { meeting: null, lack: isError || offline ? 'notSaved' : 'loading', retry };
}
