import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { failedWith } from '@/services/api/ApiError';
import type { ProjectApi } from '@/services/api/types';
import { refreshProject } from '@/services/cache/snapshot';

import { useProject } from './useProject';

/**
 * A change to the active project. It settles once the snapshot has been fetched again, also after a
 * refusal, so that the next screen never shows the state from before.
 */
export function useProjectWrite<Result, Input = void>(
  write: (api: ProjectApi, input: Input) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Input>, 'mutationFn'>
): UseMutationResult<Result, Error, Input> {
  const cache = useQueryClient();
  const { id, api } = useProject();
  return useMutation({
    ...options,
    async mutationFn(input) {
      try {
        const result = await write(api, input);
        await refreshProject(cache, id);
        return result;
      } catch (error) {
        if (!failedWith(error, 'unreachable')) await refreshProject(cache, id);
        throw error;
      }
    },
  });
}
