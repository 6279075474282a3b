import { DAY, HOUR, LIMITS, toInstant } from '@quorate/core';

import type { Context } from './context';
import { createNoticeReplayJob } from './features/events/noticeReplay';
import { sendWaiting } from './features/notifications/waiting';
import { closeDuePolls } from './features/polls/service';
import { eraseProject, projectsToErase } from './features/projects/retention';
import { snapshotStart } from './features/snapshots/window';
import type { Job } from './scheduler';
import type { Directory } from './store/store';

async function deleteExpiredRows(directory: Directory, now: number): Promise<void> {
  const getCutoff = (dayCount: number): string => toInstant(now - dayCount * DAY);
  await directory.notifications.forgetSentBefore(getCutoff(LIMITS.notifications.keptDays));
  await directory.devices.deleteNamelessIdleSince(getCutoff(LIMITS.namelessTokens.retentionDays));
  // No route returns an absence that ended before the snapshot window.
  await directory.absences.deleteEndedBy(toInstant(snapshotStart(now)));
  await directory.tallies.forgetExpired(toInstant(now));
}

/** The periodic jobs. Each finds its work in the store, so none is lost when a process exits. */
export function createJobs(context: Context): Job[] {
  const { store } = context;
  const { directory } = store;
  return [
    {
      name: 'send-notifications',
      intervalMs: 0,
      listKeys: (now) => directory.notifications.projectsDue(toInstant(now)),
      runTask: (projectId) => sendWaiting(context, projectId),
    },
    {
      name: 'close-polls',
      intervalMs: 0,
      listKeys: (now) => directory.polls.projectsDue(toInstant(now)),
      runTask: (projectId) => closeDuePolls(context, projectId),
    },
    createNoticeReplayJob(context),
    {
      name: 'erase-projects',
      intervalMs: HOUR,
      listKeys: (now) => projectsToErase(store, now),
      runTask: (projectId) => eraseProject(store, projectId),
    },
    {
      name: 'delete-expired-rows',
      intervalMs: HOUR,
      listKeys: async () => ['all-projects'],
      runTask: () => deleteExpiredRows(directory, context.clock.now()),
    },
  ];
}
