import {
  type Commission,
  LIMITS,
  type Membership,
  nameKey,
  type ParsedRoster,
  type Roster,
  type RosterImport,
  toRosterImport,
} from '@quorate/core';

export interface Person {
  firstName: string;
  commissions: string[];
  isNew: boolean;
  newSeats: Membership[];
}

/** What importing a list would do to the project. */
export interface Preview {
  people: Person[];
  commissions: (Commission & { isNew: boolean })[];
  newSeats: Membership[];
  added: { members: number; commissions: number; seats: number };
  request: RosterImport;
}

interface Present extends Pick<Roster, 'members' | 'commissions'> {
  isSeated(seat: Membership): boolean;
}

export function previewImport(
  parsed: ParsedRoster,
  present: Present,
  makeId: () => string
): Preview {
  // A little past a limit, names can be left out one by one. Thousands are not worth drawing.
  const hopeless =
    parsed.members.length > 2 * LIMITS.members ||
    parsed.commissions.length > 2 * LIMITS.commissions;
  const shown = hopeless ? { members: [], commissions: [] } : parsed;
  const request = toRosterImport(shown, present.commissions, makeId);
  const memberIds = new Map(present.members.map((one) => [nameKey(one.firstName), one.id]));
  const stored = new Map(present.commissions.map((one) => [nameKey(one.name), one]));
  const commissions = request.commissions.map((commission) => {
    const known = stored.get(nameKey(commission.name));
    return { ...(known ?? commission), isNew: !known };
  });

  const people = request.members.map(({ id, firstName, commissions: positions }) => {
    const memberId = memberIds.get(nameKey(firstName)) ?? id;
    const theirs = positions.flatMap((position) => commissions[position] ?? []);
    const seats = theirs.map((commission) => ({ memberId, commissionId: commission.id }));
    return {
      firstName,
      commissions: theirs.map(({ name }) => name),
      isNew: memberId === id,
      newSeats: seats.filter((seat) => !present.isSeated(seat)),
    };
  });

  const newSeats = people.flatMap((person) => person.newSeats);
  const added = {
    members: people.filter(({ isNew }) => isNew).length,
    commissions: commissions.filter(({ isNew }) => isNew).length,
    seats: newSeats.length,
  };
  return { people, commissions, newSeats, added, request };
}
