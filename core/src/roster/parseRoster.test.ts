import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { normalizeRoster, ROSTER_FORMATTERS } from '../../../bench/rosterFormats';
import { parseRoster } from './parseRoster';

const COUNCIL = {
  commissions: ['Finance', 'Urbanism'],
  members: [
    { firstName: 'Léa', commissions: ['Finance'] },
    { firstName: 'Marc', commissions: ['Finance', 'Urbanism'] },
    { firstName: 'Inès', commissions: ['Urbanism'] },
  ],
  problems: [],
};

const TEXTS = {
  linePerCommission: [
    'Finance: Léa, Marc\nUrbanism : marc; Inès',
    '\ufeffFinance\u00a0: Léa et Marc.\r\n\r\nUrbanism\u202f: Marc & Inès.\r\n',
    '1) Finance: Mme Léa (présidente), M. Marc\n2) Urbanism: Cllr Marc, chair, and Dr Inès',
    '> **Finance**: Léa <lea@town.example>, Marc\n> **Urbanism:** Marc / Inès',
    'Finance: Léa,\nMarc\nUrbanism: Marc and\nInès',
    'Finance:\tLéa\tMarc\nUrbanism:\tMarc\tInès',
    'Finance – Léa, Marc\nUrbanism – Marc, Inès',
    'Finance, Léa, Marc\nUrbanism, Marc, Inès',
    'Commissions:\n- Finance: Léa, Marc\n- Urbanism: Marc, Inès',
    'Commission\tPrésident(e)\tMembres\nFinance\tLéa\tMarc\nUrbanism\tMarc\tInès',
    'Name,Members\nFinance,Léa,Marc\nUrbanism,Marc,Inès',
    'Finance consists of Léa and Marc.\nUrbanism est composée de Marc et Inès.',
    'Objet : commissions\nBonjour à tous,\n\nVoici la liste :\nFinance : Léa, Marc\nUrbanism : Marc, Inès\n\nMerci de vérifier.\nCordialement,\nSophie\nTél : 01 23 45 67 89',
    'Hi all,\nAs agreed last night, here are the groups.\nFinance: Léa, Marc\nUrbanism: Marc, Inès\nThanks, Sam',
    'Finance: Léa (Labour)、Marc. Urbanism: Marc (from May), Inès',
    'CONSEIL DU 12 MARS 2027\nDélibération n°4 : commissions\n\nLe conseil, après en avoir délibéré, désigne :\nFinance : Léa, Marc\nUrbanism : Marc, Inès\n\nAdopté à l’unanimité.\nVote : pour 12, contre 0',
    'Saint Aubin\n\nFinance: Léa, Marc\nUrbanism: Marc, Inès\nTotal: 3',
  ],
  linePerPerson: [
    'Léa, Finance\nMarc, Finance, Urbanism\nInès, Urbanism',
    'Council 2027\n\nPrénom;Commissions\nLéa;Finance\nMarc;"Finance, Urbanism"\nInès;urbanism',
    'Name,Committees\nLéa,Finance\nMarc,Finance,Urbanism\nInès,Urbanism',
    'Name\tCommittees\nLéa\tFinance\nMarc\t"Finance\nUrbanism"\nInès\tUrbanism',
    'N°;Nom;Prénom;Courriel;Commission 1;Commission 2\n1;Roy;Léa;l@t.example;Finance;\n2;Gil;Marc;;Finance;Urbanism\n3;Sy;Inès;;Urbanism;-',
    'Léa\tRoy\tFinance\nMarc\tGil\tFinance\tUrbanism\nInès\tSy\tUrbanism',
    'Léa\tl@t.example\tFinance\nMarc\t06 12 34 56 78\tFinance et Urbanism\nInès\t\tUrbanism',
    'Timestamp,What is your first name?,Which committees do you sit on?\n1/9/2027 10:00,Léa,Finance\n1/9/2027 10:05,Marc,"Finance, Urbanism"\n1/9/2027 10:09,Inès,Urbanism',
    'Horodateur\tVotre prénom\tVos commissions\n09/01/2027\tLéa\tFinance\n09/01/2027\tMarc\tFinance, Urbanism\n09/01/2027\tInès\tUrbanism',
    'Player\tSquads\nLéa\tFinance\nMarc\tFinance, Urbanism\nInès\tUrbanism',
    'Name,Committees\nLéa,Finance\nMarc,Finance/Urbanism\nInès,Urbanism',
    'Léa - Finance\nMarc - Finance and Urbanism\nInès - Urbanism',
    '- Léa (Finance)\n- Marc (Finance, Urbanism)\n- Inès (Urbanism)',
    '| Name | Groups |\n|:--|--:|\n| Léa | Finance (chair) |\n| Marc | Finance / Urbanism |\n| Inès | Urbanism |',
    'Name    Committees\nLéa     Finance\nMarc    Finance   Urbanism\nInès    Urbanism',
  ],
  linePerSeat: [
    'Name\tCommission\nLéa\tFinance\nMarc\tFinance\nMarc\tUrbanism\nInès\tUrbanism',
    'Committee,Member,Role\nFinance,Léa,Chair\nFinance,Marc,Member\nCommittee,Member,Role\nUrbanism,Marc,Chair\nUrbanism,Inès,Member',
    'Name,Commission,Voting\nLéa,Finance,yes\nMarc,Finance,no\nMarc,Urbanism,yes\nInès,Urbanism,yes',
    'Finance;Léa\nFinance;Marc\nUrbanism;Marc\nUrbanism;Inès',
  ],
  grid: [
    '\tFinance\tUrbanism\nLéa\tx\t\nMarc\tX\toui\nInès\t0\t✓',
    'Finance\tUrbanism\nLéa\tx\t\nMarc\tX\toui\nInès\t0\t✔️',
    'Seats\t\t\t\nName\tFinance\tUrbanism\tTotal\nLéa\tTRUE\tFALSE\t1\nMarc\tTRUE\tTRUE\t2\nInès\tFALSE\tTRUE\t1\nTotal\t2\t2\t4',
    '#,First name,Surname,Email,Finance,Urbanism\n1,Léa,Roy,l@t.example,chair,-\n2,Marc,Gil,,1,1\n3,Inès,Sy,,,1\n,,,,2,2',
    'Nom;Finance;Urbanism\nLéa;Présidente;\nMarc;Membre;Président\nInès;;Membre',
  ],
  transposedGrid: [
    '\tLéa\tMarc\tInès\nFinance\tx\tx\t\nUrbanism\t\tx\tx',
    'Commission;Léa;Marc;Inès\nFinance;VRAI;VRAI;FAUX\nUrbanism;FAUX;VRAI;VRAI',
  ],
  columnPerCommission: ['Finance\tUrbanism\nLéa\tMarc\nMarc\tInès'],
  commissionHeadings: [
    'Finance\n- Léa\n- Marc\n\nUrbanism\n• Marc\n• Inès',
    'Finance\nName\tRole\nLéa\tChair\nMarc\t\n\nUrbanism\nName\tRole\nMarc\tChair\nInès\t',
    'Minutes of 3 March\nPresent: Léa, Marc\n\n1. Finance\nChair: Léa\nMembers: Marc\nMeets on Tuesdays at 18:30\n\n2. Urbanism\nMarc (Chair), Inès\n\nThe meeting closed at 9pm.',
    'Finance\n- Léa\n- Marc\nUrbanism\n- Marc\n- Inès\nThese were absent last time:\n- Léa',
    'Finance:\nLéa\nMarc\nUrbanism:\nMarc\nInès',
    'Finance:\n\nLéa\n\nMarc\n\nUrbanism:\n\nMarc\n\nInès',
    'Finance\nLéa, Marc\nUrbanism\nMarc, Inès',
    'Finance\n\tLéa\n\tMarc\nUrbanism\n\tMarc\n\tInès',
    '# Our committees\n## Finance\n\nLéa – chair\nMarc\n## Urbanism (2 members)\n1. Marc\n2. Inès',
    '1. Finance\n•\tLéa, adjointe aux finances\n•\tMarc\n2. Urbanism\n•\tMarc : président\n•\tInès',
    'Finance\nPrésidente : Léa\nMembres : Marc\nUrbanism\nPrésident : Marc\nMembres :\n- Inès',
  ],
  personHeadings: ['Léa\n- Finance\nMarc\n- Finance\n- Urbanism\nInès\n- Urbanism'],
};

describe.each(Object.entries(TEXTS))('a roster as %s', (form, texts) => {
  it.each(texts)('reads %j', (text) => {
    expect(parseRoster(text)).toMatchObject({ ...COUNCIL, form });
  });

  it.each(texts)('reads %j alike in a project that has some or all of it', (text) => {
    const all = { members: ['Léa', 'Marc', 'Inès'], commissions: COUNCIL.commissions };
    expect(parseRoster(text, { members: ['Léa'] })).toMatchObject(COUNCIL);
    expect(parseRoster(text, all)).toMatchObject(COUNCIL);
  });
});

it('finds a commission in the sentence that opens its list', () => {
  const text =
    'The following were appointed to the Parks and Roads Committee:\n- Léa\nSont élus à la commission des fêtes : Marc\nOars (meets on Mondays): Inès';
  expect(parseRoster(text).members).toEqual([
    { firstName: 'Léa', commissions: ['Parks and Roads Committee'] },
    { firstName: 'Marc', commissions: ['commission des fêtes'] },
    { firstName: 'Inès', commissions: ['Oars (meets on Mondays)'] },
  ]);
});

it('keeps reading rows when one name holds a colon', () => {
  const text = 'Léa, Oars\nHugo, Oars\nMarc, Board: Audit\nInès, Oars';
  expect(parseRoster(text).commissions).toEqual(['Oars', 'Board: Audit']);
});

describe('a plain list', () => {
  it.each([
    '1. Léa\n2. Marc\n3. Inès',
    '1 Léa\n2 Marc\n3 Inès',
    'Léa, Marc, Inès',
    'Léa, Marc and Inès.',
    'Léa,\nMarc,\nInès',
    'Town Council\n\nLéa\nMarc\nInès',
    'Prénom\nLéa\nMarc\nInès',
    'Présents : Léa (maire), Marc et Inès',
    'Here are the names: Léa, Marc, Inès',
    'Léa - chair\nMarc - treasurer\nInès',
    'Léa <l@t.example>; Marc <m@t.example>; Inès <i@t.example>',
    'Name\tPhone\nRoy, Léa\t0612345678\nGil, Marc\t\nSy, Inès\t',
  ])('gives people with no commission: %j', (text) => {
    expect(parseRoster(text)).toMatchObject({
      form: 'people',
      commissions: [],
      members: ['Léa', 'Marc', 'Inès'].map((firstName) => ({ firstName, commissions: [] })),
      problems: [],
    });
  });

  it.each(['Commissions: Finance, Urbanism', 'Committees\nFinance\nUrbanism', 'Finance\nUrbanism'])(
    'gives commissions with no people: %j',
    (text) => {
      expect(parseRoster(text)).toMatchObject({ ...COUNCIL, form: 'commissions', members: [] });
    }
  );
});

describe('any roster', () => {
  const PEOPLE = [
    'Léa',
    'Kim McG.',
    'Kim B.',
    'Ann-Margaret',
    'N’Golo',
    'Jo',
    'Will',
    'Máire',
    'राम',
    'Jean Luc',
    'Cher',
    'Member 12',
    'Person 3',
  ];
  const COMMISSIONS = [
    'Finance',
    'Parks and Recreation',
    'Culture, Sport et Jeunesse',
    'Board of Health - Budget',
    'Roads & Water',
    'Fêtes 2027',
    'Commission 2',
  ];
  const rosters = fc
    .tuple(
      fc.shuffledSubarray(PEOPLE, { minLength: 4 }),
      fc.shuffledSubarray(COMMISSIONS, { minLength: 3 })
    )
    .chain(([people, commissions]) =>
      fc.record({
        commissions: fc.constant(commissions),
        // The first sits everywhere, as a mayor does, so that no commission is empty.
        members: fc.tuple(
          ...people.map((firstName, at) =>
            fc
              .subarray(commissions, { minLength: at === 0 ? commissions.length : 1 })
              .map((seats) => ({ firstName, commissions: seats }))
          )
        ),
      })
    );

  it.each(Object.entries(ROSTER_FORMATTERS))('reads back from %s', (form, write) => {
    fc.assert(
      fc.property(rosters, (roster) => {
        // Between bare commas, two commissions with the same members look like one name.
        const asked = form === 'line per person, commas' ? parseRoster(write(roster)).problems : [];
        const confirmed = Object.fromEntries(
          asked.map(({ id, name }) => [id, roster.commissions.includes(name)])
        );
        const parsed = parseRoster(write(roster), {}, { confirmed });
        expect(parsed.problems, write(roster)).toEqual([]);
        expect(normalizeRoster(parsed), write(roster)).toEqual(normalizeRoster(roster));
      }),
      { seed: 4, numRuns: 150 }
    );
  });
});
