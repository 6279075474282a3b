import { type ImportOutcome, nameKey, type RosterImport, tidyLine } from '@quorate/core';

import type { Change } from '../../changes';
import { found, invalid, requireWithinLimit } from '../../errors';
import { requireCommissionCapacity } from './commissions';
import { applySeatChanges, without } from './seats';

/** The id that each incoming item has in the project, and the items that the project lacks. */
function mergeByName<T extends { id: string }>(
  present: Iterable<T>,
  incoming: readonly T[],
  nameOf: (item: T) => string
): { ids: string[]; newItems: T[] } {
  const known = new Map([...present].map((item) => [nameKey(nameOf(item)), item.id]));
  const newItems: T[] = [];
  const ids = incoming.map((item) => {
    const key = nameKey(nameOf(item));
    const id = known.get(key);
    if (id) return id;
    known.set(key, item.id);
    newItems.push(item);
    return item.id;
  });
  return { ids, newItems };
}

const ID_IN_USE = 'A new name has an id that the project has already used.';

export async function importRoster(change: Change, input: RosterImport): Promise<ImportOutcome> {
  const { data, roster } = change;
  const commissions = mergeByName(
    roster.commissions.values(),
    input.commissions.map((commission) => ({ ...commission, name: tidyLine(commission.name) })),
    ({ name }) => name
  );
  const members = mergeByName(
    roster.members.values(),
    input.members.map(({ id, firstName }) => ({ id, firstName: tidyLine(firstName) })),
    ({ firstName }) => firstName
  );
  requireCommissionCapacity(roster, commissions.newItems.length);
  requireWithinLimit('members', roster.members.size + members.newItems.length);
  if (
    commissions.newItems.some(
      ({ id }) => roster.commissions.has(id) || roster.formerCommissions.has(id)
    )
  )
    throw invalid('commissions', ID_IN_USE);
  if (await data.roster.everHadMember(members.newItems.map(({ id }) => id)))
    throw invalid('members', ID_IN_USE);

  const listed = input.members.flatMap((member, row) =>
    member.commissions.map((position) => ({
      memberId: found(members.ids[row]),
      commissionId: found(commissions.ids[position]),
    }))
  );
  const seats = without(listed, roster.memberships);
  await data.roster.saveCommissions(commissions.newItems);
  await data.roster.saveMembers(members.newItems);
  await applySeatChanges(change, seats);

  const added = {
    members: members.newItems.length,
    commissions: commissions.newItems.length,
    memberships: seats.length,
  };
  if (Object.values(added).every((count) => count === 0)) change.reach = 'nobody';
  return added;
}
