import { describe, expect, it } from 'vitest';

import { parseRoster } from './parseRoster';

const seatsOf = ({ members }) =>
  Object.fromEntries(members.map(({ firstName, commissions }) => [firstName, commissions]));
const namesOf = (parsed) => Object.keys(seatsOf(parsed));
const numbered = (word, count) => Array.from({ length: count }, (_, at) => `${word}${at + 1}`);

/** The seats once the text's only problem has been answered. */
function settled(text, answer, known = {}) {
  const { problems } = parseRoster(text, known);
  expect(problems).toHaveLength(1);
  const parsed = parseRoster(text, known, answer(problems[0]));
  expect(parsed.problems).toEqual([]);
  return seatsOf(parsed);
}
const yes = ({ id }) => ({ confirmed: { [id]: true } });
const no = ({ id }) => ({ confirmed: { [id]: false } });

describe('an unclear layout', () => {
  it('asks whether rows are all people, or people with their commissions', () => {
    const text = 'Léa, Marc, Inès\nHugo, Nadia, Fabien';
    expect(parseRoster(text).problems).toEqual([
      { kind: 'unclearLayout', choices: ['people', 'rows'] },
    ]);
    expect(Object.keys(settled(text, () => ({ layout: 'people' })))).toHaveLength(6);
    expect(settled(text, () => ({ layout: 'rows' }))).toEqual({
      Léa: ['Marc', 'Inès'],
      Hugo: ['Nadia', 'Fabien'],
    });
  });

  it('offers columns for a sheet, and headings for paragraphs', () => {
    const seats = { Léa: ['Oars'], Marc: ['Boats'] };
    expect(settled('Oars\tBoats\nLéa\tMarc', ({ choices }) => ({ layout: choices[2] }))).toEqual(
      seats
    );
    expect(settled('Oars\nLéa\n\nBoats\nMarc', ({ choices }) => ({ layout: choices[0] }))).toEqual(
      seats
    );
    expect(
      Object.keys(settled('Zoé\nLéa\n\nHugo\nMarc', () => ({ layout: 'people' })))
    ).toHaveLength(4);
  });

  it('puts a commission before a colon, unless known names or a swap say otherwise', () => {
    const text = 'Marc: Finance, Urbanism';
    const turned = {
      form: 'linePerPerson',
      members: [{ firstName: 'Marc', commissions: ['Finance', 'Urbanism'] }],
    };
    expect(parseRoster(text)).toMatchObject({ form: 'linePerCommission', commissions: ['Marc'] });
    expect(parseRoster(text, {}, { swapped: true })).toMatchObject(turned);
    expect(parseRoster(text, { members: ['Marc'] })).toMatchObject(turned);
    expect(parseRoster(text, { commissions: ['Urbanism'] })).toMatchObject(turned);
  });

  it('asks what a strange mark means, once for the whole grid', () => {
    const text = '\tOars\tBoats\nLéa\tx\t?\nMarc\t?\tx';
    expect(settled(text, no)).toEqual({ Léa: ['Oars'], Marc: ['Boats'] });
    expect(settled(text, yes).Marc).toEqual(['Oars', 'Boats']);
  });

  it('keeps a commission whose column holds only strange marks', () => {
    const text = 'Name,Finance,Oars\nLéa,maybe,x\nMarc,,x';
    expect(settled(text, yes)).toEqual({ Léa: ['Finance', 'Oars'], Marc: ['Oars'] });
  });

  it('asks whether empty cells were merged with the one above', () => {
    const text = 'Commission\tName\nFinance\tLéa\n\tMarc';
    expect(settled(text, yes)).toEqual({ Léa: ['Finance'], Marc: ['Finance'] });
    expect(settled(text, no)).toEqual({ Léa: ['Finance'], Marc: [] });
  });
});

describe('namesakes', () => {
  it.each(['Marc\nLéa\nMarc', 'Marc, Léa, marc', 'Finance: Marc, Léa, Marc'])(
    'asks about the Marcs of %j',
    (text) => {
      const initial = ({ places }) => ({ renamed: { [places[1].id]: 'Marc D.' } });
      expect(parseRoster(text).problems).toMatchObject([{ kind: 'repeated', name: 'Marc' }]);
      expect(Object.keys(settled(text, yes))).toEqual(['Marc', 'Léa']);
      expect(Object.keys(settled(text, initial))).toEqual(['Marc', 'Léa', 'Marc D.']);
    }
  );

  it('parts them by as much of their surnames as it takes, or by their titles', () => {
    const sheet = 'Prénom;Nom\nMarc;Dupont\nMarc;Durand\nMarc;Petit\nLéa;Roy';
    expect(namesOf(parseRoster(sheet))).toEqual(['Marc Dup.', 'Marc Dur.', 'Marc P.', 'Léa']);
    expect(namesOf(parseRoster('Oars: M. Roy\nBoats: Mme Roy'))).toEqual(['M. Roy', 'Mme Roy']);
  });

  it('tells a shortened surname from the end of a sentence', () => {
    const text = 'Oars: Kim McG.\nBoats: Marc Roy.\nBar: Frank Rog., Frank Rob.';
    expect(namesOf(parseRoster(text))).toEqual([
      'Kim McG.',
      'Marc Roy',
      'Frank Rog.',
      'Frank Rob.',
    ]);
  });

  it('seats the whole project where the text says "everyone"', () => {
    const parsed = parseRoster('Oars: Marc\nAssembly: everyone', { members: ['Léa'] });
    expect(seatsOf(parsed)).toEqual({ Marc: ['Oars', 'Assembly'], Léa: ['Assembly'] });
  });

  it("takes the project's spellings", () => {
    const known = { members: ['Léa', 'Jean-Luc'], commissions: ['Éducation'] };
    expect(seatsOf(parseRoster('EDUCATION: LEA, jean luc', known))).toEqual({
      Léa: ['Éducation'],
      'Jean-Luc': ['Éducation'],
    });
  });

  it("asks whether a full name is the creator's", () => {
    const [text, known] = ['Oars: Léa Martin, Marc Roy', { members: ['Léa'] }];
    expect(Object.keys(settled(text, yes, known))).toEqual(['Léa', 'Marc Roy']);
    expect(Object.keys(settled(text, no, known))).toEqual(['Léa Martin', 'Marc Roy']);
  });
});

describe('a commission with a comma or an "and"', () => {
  it('asks when nothing shows whether it is one or two', () => {
    const text = 'Name;Commissions\nLéa;Parks and Roads';
    expect(settled(text, yes)).toEqual({ Léa: ['Parks and Roads'] });
    expect(settled(text, no)).toEqual({ Léa: ['Parks', 'Roads'] });
  });

  it('is mended after commas cut it, without a question if it is known', () => {
    const name = 'Film, Television & Media';
    const text = `Léa, Audit, ${name}\nMarc, ${name}\nInès, Audit`;
    expect(settled(text, yes).Marc).toEqual([name]);
    expect(parseRoster(text, { commissions: [name] })).toMatchObject({
      commissions: ['Audit', name],
      problems: [],
    });
  });
});

describe('limits', () => {
  it('marks a long name on its row, uncut, and shortens it wherever it stands', () => {
    const name = 'Commission consultative des services publics municipaux';
    const text = `Name\tCommission\nLéa\t${name}\nMarc\t${name}`;
    expect(parseRoster(text).problems).toMatchObject([
      { kind: 'nameTooLong', role: 'commission', line: 2, limit: 40, name },
    ]);
    expect(settled(text, ({ id }) => ({ renamed: { [id]: ' CCSPL ' } }))).toEqual({
      Léa: ['CCSPL'],
      Marc: ['CCSPL'],
    });
  });

  it('counts members and commissions with the known ones, each once', () => {
    const people = numbered('Ann', 200).join('\n');
    const tooMany = [{ kind: 'tooManyMembers', limit: 200, count: 201 }];
    expect(parseRoster(people, { members: ['ANN1'] }).problems).toEqual([]);
    expect(parseRoster(`${people}\nLéa`).problems).toEqual(tooMany);
    expect(parseRoster(people, { members: ['Léa'] }).problems).toEqual(tooMany);
    expect(parseRoster('Oars: Léa', { commissions: numbered('Crew', 50) }).problems).toEqual([
      { kind: 'tooManyCommissions', limit: 50, count: 51 },
    ]);
  });

  it('refuses a text that is too long or holds no name', () => {
    expect(parseRoster('a'.repeat(100_001)).problems).toEqual([
      { kind: 'textTooLong', limit: 100_000, count: 100_001 },
    ]);
    for (const text of ['', ' \n---\n', '12\n13'])
      expect(parseRoster(text).problems).toEqual([{ kind: 'nothingFound' }]);
  });
});

describe('the account of what was read', () => {
  it('lists skipped lines and ignored columns', () => {
    const parsed = parseRoster(
      'Hello,\nCouncil 2027\n\nName,Email\nLéa,l@t.example\n,m@t.example\nTotal,2'
    );
    expect(parsed.rows).toMatchObject([{ line: 5, names: [{ role: 'member', name: 'Léa' }] }]);
    expect(parsed.skipped.map(({ line, reason }) => `${line} ${reason}`)).toEqual([
      '1 mail',
      '2 title',
      '4 header',
      '6 noName',
      '7 total',
    ]);
    expect(parsed.ignoredColumns).toEqual(['Email']);
  });

  it('reads a skipped line when told to', () => {
    const text = 'Oars: Léa\nTotal Quality: Marc';
    expect(parseRoster(text, {}, { kept: [2] }).commissions).toEqual(['Oars', 'Total Quality']);
  });
});
