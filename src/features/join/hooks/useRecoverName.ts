import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/services/services';
import { amendSession, sessionOf } from '@/stores/sessions';

import { nameScope } from './useTakeName';

/** Finds a name that the server gave this device, though its answer never arrived. */
export function useRecoverName(projectId: string): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  return useMutation({
    scope: nameScope(projectId),
    async mutationFn() {
      const session = sessionOf(projectId);
      if (!session) return;
      const { memberId } = await api.project(session).device();
      if (memberId && memberId !== sessionOf(projectId)?.memberId)
        amendSession(projectId, { memberId, resumeAt: 'PickCommissions' });
    },
  });
}
