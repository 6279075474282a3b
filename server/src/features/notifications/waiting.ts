import { byId, findConflicts, type Meeting, type Schedule, toInstant } from '@quorate/core';

import type { Context } from '../../context';
import { loadSchedule } from '../meetings/schedule';
import { deliver } from './delivery';
import type { Notification } from './repository';

function hasConflict(schedule: Schedule, meeting: Meeting | undefined, memberId: string): boolean {
  if (meeting?.status !== 'scheduled') return false;
  const conflicts = findConflicts(schedule, { ...meeting, replaces: [meeting.id] });
  return conflicts.some((conflict) => conflict.memberId === memberId);
}

/** What has waited tells of the meeting as it is now: a conflict since resolved is a change. */
function upToDate(entry: Notification, schedule: Schedule, meeting?: Meeting): Notification {
  const resolved = entry.type === 'conflict' && !hasConflict(schedule, meeting, entry.memberId);
  return {
    ...entry,
    ...(meeting && { title: meeting.title, at: meeting.start }),
    type: resolved ? 'meeting_changed' : entry.type,
  };
}

/** Sends what has waited out its minute. Under the project's lock, only one process finds it. */
export async function sendWaiting(context: Context, projectId: string): Promise<void> {
  const sent = await context.store.write(projectId, async (data) => {
    const project = await data.project.lock();
    const sentAt = toInstant(context.clock.now());
    const due = await data.notifications.listDue(sentAt);
    if (!project || due.length === 0) return [];

    const { seating, reachable } = await context.rosterOf(
      { projectId, rosterStamp: project.rosterStamp },
      data
    );
    const isWanted = ({ memberId }: Notification): boolean =>
      !project.deletedAt && reachable.has(memberId);
    const meetings = byId(await data.meetings.listByIds(due.map(({ refId }) => refId)));
    const schedule = await loadSchedule(data, seating, [...meetings.values()]);
    const unwanted = due.filter((entry) => !isWanted(entry));
    const outgoing = due
      .filter(isWanted)
      .map((entry) => ({ ...upToDate(entry, schedule, meetings.get(entry.refId)), sentAt }));
    await data.notifications.remove(unwanted.map(({ id }) => id));
    await data.notifications.save(outgoing);
    return outgoing;
  });
  deliver(context, projectId, sent);
}
