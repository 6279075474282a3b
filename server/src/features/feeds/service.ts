import { type Meeting, onAgendaOf } from '@quorate/core';
import ical, { escape, type ICalEventData, ICalEventStatus } from 'ical-generator';

import type { Change } from '../../changes';
import type { Context } from '../../context';
import { found } from '../../errors';
import type { RenderedDocument } from '../../http/documents';
import { digest, newSecret } from '../../secrets';
import { listsOf, type SeatedRoster } from '../roster/cache';

const REFRESH_SECONDS = 3600;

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

/** The id stays and the sequence rises, so a move or a cancellation updates the same event. */
function toEvent(projectId: string, meeting: Meeting): ICalEventData {
  return {
    id: `${meeting.id}@${projectId}`,
    sequence: meeting.version - 1,
    stamp: meeting.updatedAt,
    lastModified: meeting.updatedAt,
    start: meeting.start,
    end: meeting.end,
    summary: meeting.title,
    location: meeting.location,
    description: meeting.notes,
    status: meeting.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  };
}

export function writeCalendar(
  { store, rosterOf }: Context,
  projectId: string,
  memberId: string,
  since: number
): Promise<RenderedDocument> {
  return store.read(projectId, async (data) => {
    const project = found(await data.project.get());
    const roster = await rosterOf({ ...project, projectId }, data);
    const meetings = await data.meetings.endingAfter(since, commissionsOf(roster, memberId));
    const calendar = ical({
      prodId: '//Quorate//Agenda//EN',
      // The library escapes the text of events, but not the name of the calendar.
      name: escape(project.name, false),
      ttl: REFRESH_SECONDS,
      events: meetings.map((meeting) => toEvent(projectId, meeting)),
    });
    return { stamp: project.stamp, text: `${calendar.toString()}\r\n` };
  });
}
