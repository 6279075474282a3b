import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { onPurpose } from '@/features/project/watchAccess';
import { useServices } from '@/services/services';
import { endSession, type Session } from '@/stores/sessions';

/** Removes a half-joined project from the device, and frees the name if one was picked. */
export function useAbandonJoin(session: Session): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  const { projectId, memberId } = session;
  return useMutation({
    mutationFn: () =>
      onPurpose(projectId, async () => {
        if (memberId) await api.project(session).leave(memberId);
        endSession(projectId);
      }),
  });
}
