import { describe, expect, it } from 'vitest';

import { parseMemberships, SAMPLE_MEMBERSHIPS } from '../../../test/rules/rosters';

describe('"all" in place of a list of commissions', () => {
  it.each(['all', 'All (chair)', 'All committees', 'toutes', 'Toutes les commissions'])(
    'expands %j to every commission of the text',
    (shorthand) => {
      const text = `Name;Commissions\nLéa;${shorthand}\nMarc;Finance\nInès;Urbanism`;
      expect(parseMemberships(text).Léa).toEqual(['Finance', 'Urbanism']);
    }
  );

  it("includes the project's commissions", () => {
    const known = { commissions: ['Roads'] };
    expect(parseMemberships('Name;Commissions\nLéa;all', {}, known)).toEqual({ Léa: ['Roads'] });
  });

  it('stays a name when the project has a commission of that name', () => {
    const known = { commissions: ['All', 'Roads'] };
    expect(parseMemberships('Name;Commissions\nLéa;all', {}, known)).toEqual({ Léa: ['All'] });
  });
});

it.each(['idem', 'Ditto', '〃', '""""'])('reads the cell %j as the cell above', (ditto) => {
  const text = `Commission\tName\nFinance\tLéa\n${ditto}\tMarc\nUrbanism\t${ditto}\n${ditto}\tInès`;
  expect(parseMemberships(text)).toEqual(SAMPLE_MEMBERSHIPS);
});

it.each([
  ['Everyone except Inès', 'everyone but Léa'],
  ['Tous sauf Inès.', 'Tous les élus (sauf Léa)'],
])('seats all members but the exceptions in %j', (financeMembers, urbanismMembers) => {
  const text = `Finance: ${financeMembers}\nUrbanism: ${urbanismMembers}`;
  expect(parseMemberships(text, {}, { members: ['Marc'] })).toEqual(SAMPLE_MEMBERSHIPS);
});

it.each(['All except Finance and Roads', 'toutes sauf Finance, Roads'])(
  'gives all commissions but the exceptions in %j',
  (shorthand) => {
    const text = `Name;Commissions\nLéa;${shorthand}\nMarc;Finance, Roads\nInès;Urbanism`;
    expect(parseMemberships(text).Léa).toEqual(['Urbanism']);
  }
);
