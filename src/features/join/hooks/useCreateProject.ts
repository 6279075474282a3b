import { type ProjectInput, tidyLine } from '@quorate/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/services/services';
import { startSession, useSessions } from '@/stores/sessions';

export function useCreateProject(): UseMutationResult<void, Error, ProjectInput> {
  const { api, platform } = useServices();
  return useMutation({
    async mutationFn(input) {
      const { deviceId } = useSessions.getState();
      const created = await api.createProject({ ...input, deviceId, platform });
      startSession({ ...created, projectName: tidyLine(input.name), resumeAt: 'ProjectSetup' });
    },
  });
}
