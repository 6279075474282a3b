import { type ImportOutcome, nameKey, type RosterImport, tidyLine } from '@quorate/core';

import type { Change } from '../../changes';
import { found, invalid, requireWithin } from '../../errors';
import { reseat, without } from './seats';

/** The id that each incoming item has in the project, and the items that the project lacks. */
function mergeByName<T extends { id: string }>(
  present: Iterable<T>,
  incoming: readonly T[],
  nameOf: (item: T) => string
): { ids: string[]; fresh: T[] } {
  const known = new Map([...present].map((item) => [nameKey(nameOf(item)), item.id]));
  const fresh: T[] = [];
  const ids = incoming.map((item) => {
    const key = nameKey(nameOf(item));
    const id = known.get(key);
    if (id) return id;
    known.set(key, item.id);
    fresh.push(item);
    return item.id;
  });
  return { ids, fresh };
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
  requireWithin('commissions', roster.commissions.size + commissions.fresh.length);
  requireWithin('members', roster.members.size + members.fresh.length);
  if (
    commissions.fresh.some(
      ({ id }) => roster.commissions.has(id) || roster.formerCommissions.has(id)
    )
  )
    throw invalid('commissions', ID_IN_USE);
  if (await data.roster.everHadMember(members.fresh.map(({ id }) => id)))
    throw invalid('members', ID_IN_USE);

  const listed = input.members.flatMap((member, row) =>
    member.commissions.map((position) => ({
      memberId: found(members.ids[row]),
      commissionId: found(commissions.ids[position]),
    }))
  );
  const seats = without(listed, roster.memberships);
  await data.roster.saveCommissions(commissions.fresh);
  await data.roster.saveMembers(members.fresh);
  await reseat(change, seats);

  const added = {
    members: members.fresh.length,
    commissions: commissions.fresh.length,
    memberships: seats.length,
  };
  if (Object.values(added).every((count) => count === 0)) change.reach = 'nobody';
  return added;
}
