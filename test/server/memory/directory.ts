import type { Recipient } from '../../../server/src/features/notifications/repository';
import type { Tally } from '../../../server/src/features/tallies/repository';
import type { Directory } from '../../../server/src/store/store';
import { findSessionIn } from './devices';
import { listDueNotifications } from './notifications';
import { listDuePolls } from './polls';
import type { Rows } from './rows';

function listRecipients({ project, notifications }: Rows, from: string, to: string): Recipient[] {
  const lastSentTimes = new Map<string, string>();
  for (const { memberId, sentAt } of notifications) {
    const isLatest = sentAt && sentAt < to && sentAt > (lastSentTimes.get(memberId) ?? from);
    if (isLatest) lastSentTimes.set(memberId, sentAt);
  }
  const projectId = project!.id;
  return [...lastSentTimes].map(([memberId, lastSentAt]) => ({ projectId, memberId, lastSentAt }));
}

/** The cross-project queries, over the committed rows in `rowsByProject`. */
export function createMemoryDirectory(rowsByProject: Map<string, Rows>): Directory {
  const tallies = new Map<string, Tally>();
  const listRows = () => [...rowsByProject.values()] as Required<Rows>[];
  const filterProjects = (predicate: (rows: Required<Rows>) => unknown) =>
    listRows()
      .filter(predicate)
      .map(({ project }) => project);
  const findSession = async (column: 'tokenHash' | 'feedHash', hash: string) =>
    listRows()
      .map((rows) => findSessionIn(rows, (device) => device[column] === hash))
      .find(Boolean);

  return {
    projects: {
      openWithCode: async (code) =>
        filterProjects(({ project }) => project.code === code && !project.deletedAt)[0],
      withIdOrName: async (text) =>
        filterProjects(({ project }) =>
          [project.id, project.name.toLowerCase()].includes(text.toLowerCase())
        ),
      deletedBy: async (instant) =>
        filterProjects(({ project }) => project.deletedAt && project.deletedAt <= instant),
    },
    devices: {
      findByToken: (hash) => findSession('tokenHash', hash),
      findByFeed: (hash) => findSession('feedHash', hash),
      async deleteNamelessIdleSince(instant) {
        for (const rows of listRows())
          rows.devices = rows.devices.filter(
            ({ memberId, claimedAt, lastSeen }) =>
              memberId || claimedAt >= instant || lastSeen >= instant
          );
      },
    },
    absences: {
      async deleteEndedBy(instant) {
        for (const rows of listRows())
          rows.absences = rows.absences.filter(({ end }) => end > instant);
      },
    },
    polls: {
      projectsDue: async (now) =>
        filterProjects((rows) => listDuePolls(rows, now).length).map(({ id }) => id),
    },
    notifications: {
      projectsDue: async (now) =>
        filterProjects((rows) => listDueNotifications(rows, now).length).map(({ id }) => id),
      listRecipients: async (from, to) =>
        listRows().flatMap((rows) => listRecipients(rows, from, to)),
      async forgetSentBefore(instant) {
        for (const rows of listRows())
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
