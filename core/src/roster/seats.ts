import { addTo } from '../collections';
import { LIMITS } from '../limits';
import { readCommissions } from './commissions';
import { findRepeats, matchFullNames } from './namesakes';
import { readPeople } from './people';
import type { Cell, Reading } from './reading';
import { createRegister, type Mention, type Register } from './register';
import type { KnownNames, ParsedRoster, RosterAnswers, RosterForm, RosterName } from './types';

interface Group {
  people: Mention[];
  commissions: Mention[];
}

type Seats = Pick<ParsedRoster, 'commissions' | 'members' | 'problems' | 'form'> & {
  namesByLine: Map<number, RosterName[]>;
};

/** The forms that name a person once for each of their commissions. */
const BY_COMMISSION: RosterForm[] = [
  'linePerCommission',
  'linePerSeat',
  'commissionHeadings',
  'columnPerCommission',
];

function isLinePerSeat(form: RosterForm, groups: readonly Group[]): boolean {
  if (form !== 'linePerPerson' && form !== 'linePerCommission') return false;
  const heads = groups.flatMap((group) =>
    form === 'linePerPerson' ? group.people : group.commissions
  );
  return (
    groups.every(({ people, commissions }) => people.length < 2 && commissions.length < 2) &&
    new Set(heads.map(({ key }) => key)).size < heads.length
  );
}

/** Reads the names in a reading's cells, and works out who sits where. */
export function assignSeats(reading: Reading, known: KnownNames, answers: RosterAnswers): Seats {
  const { members: knownMembers = [], commissions: knownCommissions = [] } = known;
  const cellsOf = (side: keyof Group): Cell[] => [
    ...new Set(reading.entries.flatMap((entry) => entry[side])),
  ];
  const people = matchFullNames(readPeople(cellsOf('people'), knownMembers), knownMembers, answers);
  const bodies = readCommissions(cellsOf('commissions'), knownCommissions, answers);

  const namesByLine = new Map<number, RosterName[]>();
  function enter(register: Register, names: Map<Cell, string[]>): (cell: Cell) => Mention[] {
    const mentions = new Map(
      [...names].map(([cell, found]) => [
        cell,
        found.flatMap((name) => register.add(name, cell.line)),
      ])
    );
    for (const mention of [...mentions.values()].flat())
      addTo(namesByLine, mention.line, register.nameOf(mention));
    return (cell) => mentions.get(cell) ?? [];
  }
  const members = createRegister('member', knownMembers, answers);
  const commissions = createRegister('commission', knownCommissions, answers);
  const [membersIn, commissionsIn] = [
    enter(members, people.names),
    enter(commissions, bodies.names),
  ];
  const allAside = reading.entries.every(({ aside }) => aside);
  const groups = reading.entries
    .filter(({ aside }) => allAside || !aside)
    .map((entry): Group => ({
      people: entry.people.flatMap(membersIn),
      commissions: entry.commissions.flatMap(commissionsIn),
    }));

  const seatsOf = new Map<string, string[]>();
  const peopleOf = new Map<string, Mention[]>();
  for (const group of groups) {
    const distinct = [...new Map(group.commissions.map((one) => [one.key, one])).values()];
    // Past the limit nothing is imported, and the refusal must stay quick.
    for (const commission of distinct.slice(0, LIMITS.commissions + 1))
      for (const person of group.people) {
        addTo(seatsOf, person.key, commissions.nameOf(commission).name);
        addTo(peopleOf, commission.key, person);
      }
  }

  const form = isLinePerSeat(reading.form, groups) ? 'linePerSeat' : reading.form;
  const lists = BY_COMMISSION.includes(form)
    ? peopleOf.values()
    : [groups.flatMap((group) => group.people)];
  return {
    form,
    namesByLine,
    commissions: commissions.firsts().map((mention) => commissions.nameOf(mention).name),
    members: members.firsts().map((mention) => ({
      firstName: members.nameOf(mention).name,
      commissions: [...new Set(seatsOf.get(mention.key))],
    })),
    problems: [
      ...members.problems(),
      ...commissions.problems(),
      ...people.problems,
      ...bodies.problems,
      ...findRepeats(lists, members, answers),
    ],
  };
}
