import { LIMITS } from '../limits';
import { nameKey } from '../names';
import { lengthOf, tidyLine } from '../text';
import { printable } from './lines';
import type { NameRole, RosterAnswers, RosterName, RosterProblem } from './types';

const RULES = {
  member: { length: LIMITS.firstName, count: LIMITS.members, kind: 'tooManyMembers' },
  commission: {
    length: LIMITS.commissionName,
    count: LIMITS.commissions,
    kind: 'tooManyCommissions',
  },
} as const;

/** One place where a name stands. Mentions with one `key` are the same person or commission. */
export interface Mention {
  id: string;
  placeId: string;
  key: string;
  line: number;
}

/** The names of one role, each with one spelling, after the user's renames. */
export interface Register {
  /** Returns nothing for a name that the user has emptied. */
  add(written: string, line: number): Mention[];
  nameOf(mention: Mention): RosterName;
  /** The first mention of each name. */
  firsts(): Mention[];
  problems(): RosterProblem[];
}

const hasBothCases = (name: string): boolean =>
  name !== name.toLowerCase() && name !== name.toUpperCase();

export function createRegister(
  role: NameRole,
  known: readonly string[],
  { renamed }: RosterAnswers
): Register {
  const knownSpellings = new Map(known.map((name) => [nameKey(name), name]));
  const spellings = new Map<string, string>();
  const firsts = new Map<string, Mention>();
  const places = new Map<string, number>();

  function add(written: string, line: number): Mention[] {
    const id = `${role}:${nameKey(written)}`;
    const nth = (places.get(`${line}:${id}`) ?? 0) + 1;
    places.set(`${line}:${id}`, nth);
    const placeId = `${line}.${nth}:${id}`;
    const ownId = renamed?.[placeId] === undefined ? id : placeId;
    const name = tidyLine(printable(renamed?.[ownId] ?? written));
    const mention = { id: ownId, placeId, key: nameKey(name), line };
    if (mention.key === '') return [];
    const earlier = spellings.get(mention.key);
    if (!earlier) firsts.set(mention.key, mention);
    if (!earlier || (!hasBothCases(earlier) && hasBothCases(name)))
      spellings.set(mention.key, name);
    return [mention];
  }

  function nameOf({ id, key }: Mention): RosterName {
    return { id, role, name: knownSpellings.get(key) ?? spellings.get(key) ?? '' };
  }

  function problems(): RosterProblem[] {
    const rules = RULES[role];
    const count = new Set([...knownSpellings.keys(), ...firsts.keys()]).size;
    const found = [...firsts.values()]
      .filter((mention) => lengthOf(nameOf(mention).name) > rules.length)
      .map((mention): RosterProblem => ({
        kind: 'nameTooLong',
        line: mention.line,
        limit: rules.length,
        ...nameOf(mention),
      }));
    return count > rules.count
      ? [{ kind: rules.kind, limit: rules.count, count }, ...found]
      : found;
  }

  return { add, nameOf, firsts: () => [...firsts.values()], problems };
}
