import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useProject } from '@/features/project/hooks/useProject';
import { onPurpose } from '@/features/project/watchAccess';
import { endSession } from '@/stores/sessions';

export function useDeleteProject(): UseMutationResult<void, Error, void> {
  const { id, api } = useProject();
  return useMutation({
    mutationFn: () =>
      onPurpose(id, async () => {
        await api.deleteProject();
        endSession(id);
      }),
  });
}
