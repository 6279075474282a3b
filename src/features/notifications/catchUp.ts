import type { Services } from '@/services/services';
import { hasName } from '@/stores/sessions';
import { readSessions } from '@/stores/sessionStorage';

import { deliver } from './delivery';

/** Shows what every project has to tell, with no screen mounted. One that fails spares the rest. */
export async function catchUp(services: Services): Promise<void> {
  const sessions = (await readSessions(services.vault)).filter(hasName);
  const outcomes = await Promise.allSettled(
    sessions.map(async (session) => {
      const { notifications } = await services.api.project(session).notifications();
      await deliver(services, session, notifications, { inView: false });
    })
  );
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}
