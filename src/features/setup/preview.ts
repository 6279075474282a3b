import {
  type Commission,
  LIMITS,
  type Membership,
  nameKey,
  type NameRole,
  type ParsedRoster,
  type Roster,
  type RosterAnswers,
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

/** Respells a name wherever it stands. An empty spelling leaves it out. */
export function respell(
  { rows }: ParsedRoster,
  { role, name }: { role: NameRole; name: string },
  spelling: string
): RosterAnswers {
  const mentions = rows.flatMap(({ names }) =>
    names.filter((one) => one.role === role && one.name === name)
  );
  return { renamed: Object.fromEntries(mentions.map(({ id }) => [id, spelling])) };
}

/** The share of a text that an edit leaves untouched, for it to be the same list still. */
const SAME_LIST = 0.6;

/**
 * The answers that outlive an edit of the text: none for another list, and for the same list all but
 * those about lines, whose numbers may have moved.
 */
export function answersAfterEdit(
  answers: RosterAnswers,
  before: string,
  after: string
): RosterAnswers {
  const length = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < length && before[head] === after[head]) head += 1;
  while (head + tail < length && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
  const { kept, ...aboutNames } = answers;
  return head + tail > length * SAME_LIST ? aboutNames : {};
}
