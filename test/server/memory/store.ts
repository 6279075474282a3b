import type { Signal, SignalListener } from '../../../server/src/features/events/repository';
import type { Tally } from '../../../server/src/features/tallies/repository';
import type { Directory, Repositories, Store } from '../../../server/src/store/store';
import { createTurns } from '../../../server/src/store/turns';
import { dueNotifications, notificationsIn } from './notifications';
import { devicesIn, projectIn, rosterIn, sessionIn } from './people';
import { absencesIn, duePolls, meetingsIn, pollsIn } from './plans';
import { NO_ROWS, type Rows } from './rows';

function repositories(rows: Rows, projectId: string): Repositories {
  return {
    project: projectIn(rows, projectId),
    devices: devicesIn(rows),
    roster: rosterIn(rows),
    meetings: meetingsIn(rows),
    absences: absencesIn(rows),
    polls: pollsIn(rows),
    notifications: notificationsIn(rows),
  };
}

function directoryOf(byProject: Map<string, Rows>): Directory {
  const tallies = new Map<string, Tally>();
  const projectsWhere = (matches: (rows: Required<Rows>) => unknown) =>
    [...byProject.values()]
      .filter((rows) => matches(rows as Required<Rows>))
      .map(({ project }) => project!);
  const sessionWith = (column: 'tokenHash' | 'feedHash') => async (hash: string) =>
    [...byProject.values()]
      .map((rows) => sessionIn(rows, (device) => device[column] === hash))
      .find(Boolean);

  return {
    projects: {
      openWithCode: async (code) =>
        projectsWhere(({ project }) => project.code === code && !project.deletedAt)[0],
      withIdOrName: async (text) =>
        projectsWhere(({ project }) =>
          [project.id, project.name.toLowerCase()].includes(text.toLowerCase())
        ),
      deletedBy: async (instant) =>
        projectsWhere(({ project }) => project.deletedAt && project.deletedAt <= instant),
    },
    devices: { withToken: sessionWith('tokenHash'), withFeed: sessionWith('feedHash') },
    polls: {
      projectsDue: async (now) =>
        projectsWhere((rows) => duePolls(rows, now).length).map(({ id }) => id),
    },
    notifications: {
      projectsDue: async (now) =>
        projectsWhere((rows) => dueNotifications(rows, now).length).map(({ id }) => id),
      async forgetSentBefore(instant) {
        for (const rows of byProject.values())
          rows.notifications = rows.notifications.filter(
            ({ sentAt }) => !sentAt || sentAt >= instant
          );
      },
    },
    tallies: {
      get: async (key) => tallies.get(key),
      save: async (tally) => void tallies.set(tally.key, tally),
      async forgetExpired(now) {
        for (const { key, expiresAt } of tallies.values())
          if (expiresAt <= now) tallies.delete(key);
      },
    },
  };
}

/** A write works on a copy of its project, which replaces the original only if the work succeeds. */
export function createMemoryStore(): Store {
  const byProject = new Map<string, Rows>();
  const directory = directoryOf(byProject);
  const listeners = new Set<SignalListener>();
  const inTurn = createTurns();
  const copyOf = (id: string): Rows => ({ ...(byProject.get(id) ?? NO_ROWS), signals: [] });
  async function publish(signals: readonly Signal[]) {
    for (const signal of signals) for (const listener of listeners) listener.hear(signal);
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
    of: (projectId) => repositories(copyOf(projectId), projectId),
    read: (projectId, work) => work(repositories(copyOf(projectId), projectId)),
    write: (projectId, work) =>
      inTurn(projectId, async () => {
        const rows = copyOf(projectId);
        const result = await work(repositories(rows, projectId));
        if (rows.project) byProject.set(projectId, rows);
        else byProject.delete(projectId);
        await publish(rows.signals);
        return result;
      }),
    count: (_keys, work) => inTurn('tallies', () => work(directory)),
    ping: async () => undefined,
    close: async () => byProject.clear(),
  };
}
