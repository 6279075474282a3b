import { type Snapshot, toInstant } from '@quorate/core';

import type { Context } from '../../context';
import { found } from '../../errors';
import type { RenderedDocument } from '../../http/documents';
import { listsOf } from '../roster/cache';

/** The same for every member, and read at one moment. */
export function writeSnapshot(
  { store, settings, rosterOf }: Context,
  projectId: string,
  since: number
): Promise<RenderedDocument> {
  return store.read(projectId, async (data) => {
    const project = found(await data.project.get());
    const { id, name, code, createdAt, creatorMemberId } = project;
    const joinUrl = `${settings.appUrl}/join/${code}`;
    const roster = await rosterOf({ ...project, projectId }, data);
    const snapshot: Snapshot = {
      revision: project.revision,
      project: { id, name, code, joinUrl, createdAt, creatorMemberId },
      ...listsOf(roster),
      formerCommissions: [...roster.formerCommissions.values()],
      meetings: await data.meetings.endingAfter(since),
      absences: await data.absences.endingAfter(since),
      polls: await data.polls.all(),
      since: toInstant(since),
      earlier: await data.meetings.latestStartEndedBy(since),
    };
    return { stamp: project.stamp, text: JSON.stringify(snapshot) };
  });
}
