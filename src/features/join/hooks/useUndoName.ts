import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { onPurpose } from '@/features/project/watchAccess';
import { cacheKeys } from '@/services/cache/keys';
import { fetchAgain } from '@/services/cache/snapshot';
import { useServices } from '@/services/services';
import { amendSession, sessionOf, useSessions } from '@/stores/sessions';

import { provisionalName } from '../utils';
import { nameScope } from './useTakeName';

interface WrongName {
  id: string;
  /** The user has just typed it in, so it leaves the list too. */
  added: boolean;
}

const NAMELESS = { memberId: null, resumeAt: null };

export function useUndoName(projectId: string): UseMutationResult<void, Error, WrongName> {
  const { api, platform } = useServices();
  const cache = useQueryClient();

  async function undo({ id, added }: WrongName): Promise<void> {
    const session = sessionOf(projectId);
    if (!session || provisionalName(session) !== id) return;
    if (!added) {
      await api.project(session).releaseName(id);
      return amendSession(projectId, NAMELESS);
    }
    // Deleting a name ends its holder's token, so the device takes a new one first.
    const { deviceId } = useSessions.getState();
    const { deviceToken } = await api.joinProject({ code: session.code, deviceId, platform });
    amendSession(projectId, { ...NAMELESS, deviceToken });
    await api.project(session).deleteMember(id);
  }

  return useMutation({
    scope: nameScope(projectId),
    mutationFn: (name) => onPurpose(projectId, () => undo(name)),
    onSuccess: () => void fetchAgain(cache, cacheKeys.roster(projectId)),
  });
}
