import { nextColour } from '../colours';
import type { Colour } from '../model';
import type { RosterImport } from '../schemas/roster';
import type { ParsedRoster } from './types';

/** The request that imports a roster with no problems left. The server merges it by name. */
export function toRosterImport(
  parsed: Pick<ParsedRoster, 'commissions' | 'members'>,
  usedColours: readonly Colour[],
  makeId: () => string
): RosterImport {
  const colours = [...usedColours];
  return {
    commissions: parsed.commissions.map((name) => {
      const colour = nextColour(colours);
      colours.push(colour);
      return { id: makeId(), name, colour };
    }),
    members: parsed.members.map(({ firstName, commissions }) => ({
      id: makeId(),
      firstName,
      commissions: commissions.map((name) => parsed.commissions.indexOf(name)),
    })),
  };
}
