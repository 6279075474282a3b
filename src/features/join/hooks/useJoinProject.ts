import { LIMITS } from '@quorate/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { failedWith } from '@/services/api/ApiError';
import { useServices } from '@/services/services';
import { blockJoining } from '@/stores/joinBlock';
import { addSession, amendSession, sessionOf, useSessions } from '@/stores/sessions';

/** Turns a code into the id of one of the device's projects. A known code needs no server. */
export function useJoinProject(): UseMutationResult<string, Error, string> {
  const { api, platform } = useServices();
  return useMutation({
    async mutationFn(code) {
      const { deviceId, sessions } = useSessions.getState();
      const known = sessions.find((session) => session.code === code);
      if (known) return known.projectId;

      const { name, ...joined } = await api.joinProject({ code, deviceId, platform });
      // The new code of a project that was joined under an old one: the name stays.
      if (sessionOf(joined.projectId)?.memberId) amendSession(joined.projectId, { code });
      else addSession({ ...joined, code, projectName: name, resumeAt: null });
      return joined.projectId;
    },
    onError(error) {
      if (failedWith(error, 'too_many_attempts'))
        blockJoining(error.details.retryAfter ?? LIMITS.wrongCodes.blockMinutes * 60);
    },
  });
}
