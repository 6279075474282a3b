import { nextColour } from '../colours';
import type { Commission } from '../model';
import { nameKey } from '../names';
import type { RosterImport } from '../schemas/roster';
import type { ParsedRoster } from './types';

/** The request that imports a roster with no problems left. The server merges it by name. */
export function toRosterImport(
  parsed: Pick<ParsedRoster, 'commissions' | 'members'>,
  present: readonly Pick<Commission, 'name' | 'colour'>[],
  makeId: () => string
): RosterImport {
  const colours = new Map(present.map(({ name, colour }) => [nameKey(name), colour]));
  return {
    commissions: parsed.commissions.map((name) => {
      const colour = colours.get(nameKey(name)) ?? nextColour([...colours.values()]);
      colours.set(nameKey(name), colour);
      return { id: makeId(), name, colour };
    }),
    members: parsed.members.map(({ firstName, commissions }) => ({
      id: makeId(),
      firstName,
      commissions: commissions.map((name) => parsed.commissions.indexOf(name)),
    })),
  };
}
