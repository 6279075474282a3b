import type { UseMutationResult } from '@tanstack/react-query';

import { useProjectWrite } from '@/features/project/hooks/useProjectWrite';

import { unlessGone } from '../utils';

/** `onDeleted` is called even though the meeting's screen has emptied by then. */
export function useDeleteMeeting(onDeleted: () => void): UseMutationResult<unknown, Error, string> {
  return useProjectWrite<unknown, string>((api, id) => unlessGone(api.deleteMeeting(id)), {
    onSuccess: onDeleted,
  });
}
