import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import type { CallOutcome } from '@/services/api/types';
import { cacheKeys } from '@/services/cache/keys';
import { storedAs } from '@/stores/keys';
import { addFarewell, amendSession, endSession, sessionOf, useSessions } from '@/stores/sessions';

const departing = new Set<string>();

/** Runs a call by which the user gives up a name or a project, so that it is not reported as a loss. */
export async function onPurpose(projectId: string, giveUp: () => Promise<void>): Promise<void> {
  departing.add(projectId);
  try {
    await giveUp();
  } finally {
    departing.delete(projectId);
  }
}

/** Acts on an answer that says that this device has lost its name or its project. */
export function noticeLostAccess({ credentials, error }: CallOutcome): void {
  if (!credentials || !error) return;
  const session = sessionOf(credentials.projectId);
  // A late answer to an earlier token or name says nothing of the present one.
  if (session?.deviceToken !== credentials.deviceToken || session.memberId !== credentials.memberId)
    return;

  const { projectId, projectName } = session;
  const { code, details } = error;
  if (code === 'name_required' && session.memberId !== null) {
    amendSession(projectId, { memberId: null, resumeAt: null, feedUrl: undefined });
    if (!departing.has(projectId)) addFarewell({ projectName, reason: 'name_taken' });
  } else if (code === 'unknown_token' || code === 'project_deleted') {
    endSession(projectId);
    if (!departing.has(projectId)) addFarewell({ projectName, reason: details.reason ?? code });
  }
}

async function wipe(cache: QueryClient, projectId: string): Promise<void> {
  cache.removeQueries({ queryKey: cacheKeys.project(projectId) });
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys
      .filter((key) => key.startsWith(storedAs.inProject(projectId)))
      .map((key) => AsyncStorage.removeItem(key))
  );
}

/** Wipes a project's data as soon as the device holds no name in it, until stopped. */
export function wipeLostProjects(cache: QueryClient): () => void {
  return useSessions.subscribe((_, before) => {
    for (const { projectId, memberId } of before.sessions) {
      const session = sessionOf(projectId);
      if (!session || (memberId !== null && session.memberId === null)) void wipe(cache, projectId);
    }
  });
}
