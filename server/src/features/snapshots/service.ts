import { type Snapshot, toInstant } from '@quorate/core';

import type { Context } from '../../context';
import { found } from '../../errors';
import type { RenderedDocument } from '../../http/documents';
import { listsOf } from '../roster/cache';

/** Renders a `Snapshot` as JSON, from one transaction. It is the same for every member. */
export function renderSnapshot(
  { store, settings, rosterOf }: Context,
  projectId: string,
  since: number
): Promise<RenderedDocument> {
  return store.read(projectId, async (data) => {
    const project = found(await data.project.get());
    const { id, name, code, createdAt, creatorMemberId } = project;
    const joinUrl = `${settings.appUrl}/join/${code}`;
    const roster = await rosterOf({ ...project, projectId }, data);
    const header: Omit<Snapshot, 'meetings' | 'absences' | 'polls'> = {
      revision: project.revision,
      project: { id, name, code, joinUrl, createdAt, creatorMemberId },
      ...listsOf(roster),
      formerCommissions: [...roster.formerCommissions.values()],
      since: toInstant(since),
      earlier: await data.meetings.latestStartEndedBy(since),
    };
    const { meetings, absences, polls } = await data.snapshot.readJsonArrays(since);
    const unclosedHeader = JSON.stringify(header).slice(0, -1);
    const parts = [
      unclosedHeader,
      ',"meetings":',
      meetings,
      ',"absences":',
      absences,
      ',"polls":',
      polls,
      '}',
    ];
    return { stamp: project.stamp, body: Buffer.concat(parts.map((part) => Buffer.from(part))) };
  });
}
