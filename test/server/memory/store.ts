import type { Signal, SignalListener } from '../../../server/src/features/events/repository';
import { createKeyedLimiter } from '../../../server/src/store/keyedLimiter';
import type { Repositories, Store } from '../../../server/src/store/store';
import { createMemoryAbsenceRepository } from './absences';
import { createMemoryDeviceRepository } from './devices';
import { createMemoryDirectory } from './directory';
import { createMemoryMeetingRepository } from './meetings';
import { createMemoryNotificationRepository } from './notifications';
import { createMemoryPollRepository } from './polls';
import { createMemoryProjectRepository } from './projects';
import { createMemoryRosterRepository } from './roster';
import { NO_ROWS, type Rows } from './rows';
import { createMemorySnapshotRepository } from './snapshots';

function createRepositories(rows: Rows, projectId: string): Repositories {
  return {
    project: createMemoryProjectRepository(rows, projectId),
    devices: createMemoryDeviceRepository(rows),
    roster: createMemoryRosterRepository(rows),
    meetings: createMemoryMeetingRepository(rows),
    absences: createMemoryAbsenceRepository(rows),
    polls: createMemoryPollRepository(rows),
    notifications: createMemoryNotificationRepository(rows),
    snapshot: createMemorySnapshotRepository(rows),
  };
}

/** A write works on a copy of its project, which replaces the original only if the work succeeds. */
export function createMemoryStore(): Store {
  const byProject = new Map<string, Rows>();
  const directory = createMemoryDirectory(byProject);
  const listeners = new Set<SignalListener>();
  const limitWrites = createKeyedLimiter(1);
  const copyOf = (id: string): Rows => ({ ...(byProject.get(id) ?? NO_ROWS), signals: [] });
  async function publish(signals: readonly Signal[]) {
    for (const signal of signals) for (const listener of listeners) listener.onSignal(signal);
  }

  return {
    directory,
    signals: {
      publish,
      async listen(listener) {
        listeners.add(listener);
        return async () => void listeners.delete(listener);
      },
    },
    of: (projectId) => createRepositories(byProject.get(projectId) ?? copyOf(projectId), projectId),
    read: (projectId, work) => work(createRepositories(copyOf(projectId), projectId)),
    write: (projectId, work) =>
      limitWrites(projectId, async () => {
        const rows = copyOf(projectId);
        const result = await work(createRepositories(rows, projectId));
        if (rows.project) byProject.set(projectId, rows);
        else byProject.delete(projectId);
        await publish(rows.signals);
        return result;
      }),
    count: (_keys, work) => limitWrites('tallies', () => work(directory)),
    ping: async () => undefined,
    close: async () => byProject.clear(),
  };
}
