import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { onPurpose } from '@/features/project/watchAccess';
import { useServices } from '@/services/services';
import { endSession, type Session } from '@/stores/sessions';

/** Frees the device's name, if it holds one, and removes the project from the device. */
export function useLeaveProject(session: Session): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      onPurpose(session.projectId, async () => {
        if (session.memberId) await api.project(session).leave(session.memberId);
        endSession(session.projectId);
      }),
  });
}
