import {
  attendeesOf,
  type Commission,
  type CommissionInput,
  isCancelledWith,
  isToCome,
  type NewCommission,
  sameName,
  tidyLine,
  toInstant,
} from '@quorate/core';

import { type Change, type Creation, repeated } from '../../changes';
import { found, Refusal, requireWithinLimit } from '../../errors';
import { revised } from '../meetings/drafts';
import { meetingNews } from '../notifications/news';
import { notify } from '../notifications/service';
import type { SeatedRoster } from './cache';

/** Throws `limit_reached` unless `addedCount` more commissions fit in the project. */
export function requireCommissionCapacity(roster: SeatedRoster, addedCount: number): void {
  const activeCount = roster.commissions.size + addedCount;
  requireWithinLimit('commissions', activeCount);
  requireWithinLimit('storedCommissions', activeCount + roster.formerCommissions.size);
}

async function saveCommission({ data, roster }: Change, draft: Commission): Promise<Commission> {
  const commission = { ...draft, name: tidyLine(draft.name) };
  for (const other of roster.commissions.values())
    if (other.id !== commission.id && sameName(other.name, commission.name))
      throw new Refusal('name_exists', { message: 'A commission already has this name.' });
  await data.roster.saveCommissions([commission]);
  return commission;
}

export async function addCommission(
  change: Change,
  input: NewCommission
): Promise<Creation<Commission>> {
  const { commissions, formerCommissions } = change.roster;
  const stored = commissions.get(input.id);
  if (stored) return repeated(change, stored);
  if (formerCommissions.has(input.id)) throw new Refusal('not_found');
  requireCommissionCapacity(change.roster, 1);
  return { thing: await saveCommission(change, input), isNew: true };
}

export function editCommission(
  change: Change,
  id: string,
  input: CommissionInput
): Promise<Commission> {
  return saveCommission(change, { ...found(change.roster.commissions.get(id)), ...input });
}

export async function deleteCommission(change: Change, id: string): Promise<void> {
  const { data, roster, now } = change;
  found(roster.commissions.get(id));
  const unfinished = await data.meetings.listEndingAfter(now, [id]);
  const toCome = unfinished.filter((meeting) => isToCome(meeting, now));
  const cancelled = new Set(toCome.filter((meeting) => isCancelledWith(meeting, id, now)));

  await data.roster.deleteCommission(id);
  await data.meetings.save([...cancelled].map((one) => revised(one, { status: 'cancelled' }, now)));
  await data.meetings.dropFromJoint(id, toInstant(now));
  await data.polls.dropFromJoint(id);
  await notify(
    change,
    toCome.flatMap((meeting) =>
      meetingNews(
        cancelled.has(meeting) ? 'meeting_cancelled' : 'meeting_changed',
        meeting,
        attendeesOf(roster.seating, meeting.commissionIds)
      )
    )
  );
}
