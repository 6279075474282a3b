import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { cacheKeys } from '@/services/cache/keys';
import { snapshotQuery } from '@/services/cache/snapshot';
import { useServices } from '@/services/services';
import { amendSession, type Session } from '@/stores/sessions';

import type { NameChoice } from '../types';

/** Calls that change or read which name the device holds run one after another. */
export const nameScope = (projectId: string): { id: string } => ({ id: `name.${projectId}` });

export function useTakeName(session: Session): UseMutationResult<void, Error, NameChoice> {
  const { api } = useServices();
  const cache = useQueryClient();
  const { projectId } = session;
  return useMutation({
    scope: nameScope(projectId),
    async mutationFn({ id, firstName, how }) {
      const project = api.project(session);
      // Adding claims in the same step, unless the token still holds another name.
      const held = how === 'add' && (await project.addMember({ id, firstName })).claimed;
      if (!held) await project.claimName(id, { takeOver: how === 'takeOver' });
      amendSession(projectId, { memberId: id, resumeAt: 'PickCommissions' });
      await cache.prefetchQuery(snapshotQuery(api, { ...session, memberId: id }));
    },
    onError: () => void cache.invalidateQueries({ queryKey: cacheKeys.roster(projectId) }),
  });
}
