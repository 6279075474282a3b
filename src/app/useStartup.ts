import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { noticeLostAccess, wipeLostProjects } from '@/features/project/watchAccess';
import { watchConnection } from '@/features/project/watchConnection';
import { restoreCopy } from '@/services/cache/savedCopy';
import { useServices } from '@/services/services';
import { recordInstallation } from '@/stores/installation';
import { hasName, useSessions } from '@/stores/sessions';
import { keepSessions, loadSessions } from '@/stores/sessionStorage';

import { screensBundle } from './bundles';

/** Reads what the device has stored, then starts the watchers. True once screens can show. */
export function useStartup(): boolean {
  const services = useServices();
  const cache = useQueryClient();
  const [outcome, setOutcome] = useState<{ error?: unknown } | null>(null);

  useEffect(() => {
    const { api, vault, crashes, platform } = services;

    async function startApp(): Promise<(() => void)[]> {
      if (platform === 'ios') await recordInstallation(vault);
      await loadSessions(vault);
      const named = useSessions.getState().sessions.filter(hasName);
      if (named.length > 0) screensBundle.load();
      await Promise.all(named.map(({ projectId }) => restoreCopy(cache, projectId)));
      return [
        keepSessions(vault, crashes.reportCrash),
        wipeLostProjects(cache),
        api.observe(noticeLostAccess),
        watchConnection(services, cache),
      ];
    }

    const started = startApp();
    started.then(
      () => setOutcome({}),
      (error: unknown) => setOutcome({ error })
    );
    return () => void started.catch(() => []).then((stops) => stops.forEach((stop) => stop()));
  }, [services, cache]);

  if (outcome?.error) throw outcome.error;
  return outcome !== null;
}
