import { type Snapshot, toInstant } from '@quorate/core';

import type { Context } from '../../context';
import { found } from '../../errors';
import type { RenderedDocument } from '../../http/documentCache';
import { listsOf } from '../roster/cache';

/** Renders a `Snapshot` as JSON, from one transaction. It is the same for every member. */
export function renderSnapshot(
  { store, settings, rosterOf, meetingCache }: Context,
  projectId: string,
  since: number
): Promise<RenderedDocument> {
  return store.read(projectId, async (data) => {
    const project = found(await data.project.get());
    const { id, name, code, createdAt, creatorMemberId, stamp, rosterStamp } = project;
    const [roster, meetings, earlier, { absences, polls }] = await Promise.all([
      rosterOf({ projectId, rosterStamp }, data),
      meetingCache.listJson({ projectId, stamp, since }, data.meetings),
      data.meetings.latestStartEndedBy(since),
      data.snapshot.readJsonArrays(since),
    ]);

    function serialise(): Buffer {
      const joinUrl = `${settings.appUrl}/join/${code}`;
      const header: Omit<Snapshot, 'meetings' | 'absences' | 'polls'> = {
        revision: project.revision,
        project: { id, name, code, joinUrl, createdAt, creatorMemberId },
        ...listsOf(roster),
        formerCommissions: [...roster.formerCommissions.values()],
        since: toInstant(since),
        earlier,
      };
      const unclosedHeader = JSON.stringify(header).slice(0, -1);
      const prefix = `${unclosedHeader},"absences":${absences},"polls":${polls},"meetings":[`;
      return Buffer.concat([Buffer.from(prefix), ...meetings, Buffer.from(']}')]);
    }

    return { stamp, serialise };
  });
}
