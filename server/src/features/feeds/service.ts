import { onAgendaOf } from '@quorate/core';

import type { Change } from '../../changes';
import type { Context } from '../../context';
import { found } from '../../errors';
import type { RenderedDocument } from '../../http/documentCache';
import { digest, newSecret } from '../../secrets';
import { listsOf, type SeatedRoster } from '../roster/cache';
import { serialiseCalendar } from './calendar';

/** Returns the secret of the caller's new feed, which ends any earlier one. */
export async function openFeed({ data, caller }: Change): Promise<string> {
  const secret = newSecret();
  await data.devices.update(caller.deviceId, { feedHash: digest(secret) });
  return secret;
}

export function endFeed({ data, caller }: Change): Promise<void> {
  return data.devices.update(caller.deviceId, { feedHash: null });
}

function commissionsOf(roster: SeatedRoster, memberId: string): string[] {
  const formerCommissions = [...roster.formerCommissions.values()];
  const { commissions, memberships } = listsOf(roster);
  const isTheirs = onAgendaOf({ memberships, formerCommissions }, memberId);
  return [...commissions, ...formerCommissions]
    .map(({ id }) => id)
    .filter((id) => isTheirs({ commissionIds: [id] }));
}

export function renderFeed(
  { store, rosterOf }: Context,
  projectId: string,
  memberId: string,
  since: number
): Promise<RenderedDocument> {
  return store.read(projectId, async (data) => {
    const project = found(await data.project.get());
    const roster = await rosterOf({ projectId, rosterStamp: project.rosterStamp }, data);
    const meetings = await data.meetings.listEndingAfter(since, commissionsOf(roster, memberId));
    return {
      stamp: project.stamp,
      serialise: () => Buffer.from(serialiseCalendar(project, meetings)),
    };
  });
}
