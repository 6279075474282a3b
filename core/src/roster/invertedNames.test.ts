import { describe, expect, it } from 'vitest';

import { parseMemberships, SAMPLE_MEMBERSHIPS } from '../../../test/rules/rosters';
import { parseRoster } from './parseRoster';

const UNSEATED = { Léa: [], Marc: [], Inès: [] };
const INVERTED = { confirmed: { maybeInverted: true } };

describe('a recipient list', () => {
  it.each([
    'Martin, Léa <l@t.example>; Dupont, Marc <m@t.example>; Roy, Inès <i@t.example>',
    '"Martin, Léa" <l@t.example>, "Dupont, Marc" <m@t.example>, Inès <i@t.example>',
    'Martin, Léa <l@t.example>\nDupont, Marc <m@t.example>\nRoy, Inès <i@t.example>',
    'Léa <l@t.example>,\nMarc <m@t.example>,\n"Roy, Inès" <i@t.example>',
  ])('has one person per address: %j', (text) => {
    expect(parseMemberships(text)).toEqual(UNSEATED);
  });

  it('keeps the commission before it', () => {
    const text = [
      'Finance: Martin, Léa <l@t.example>; Dupont, Marc <m@t.example>',
      'Urbanism: Dupont, Marc <m@t.example>; Roy, Inès <i@t.example>',
    ].join('\n');
    expect(parseMemberships(text)).toEqual(SAMPLE_MEMBERSHIPS);
  });

  it('names a recipient without a display name after the address', () => {
    const text = 'Léa <l@t.example>, ines.roy@t.example';
    expect(parseMemberships(text)).toEqual({ Léa: [], 'Ines Roy': [] });
  });
});

describe.each([
  ['Martin, Léa; Dupont, Marc; Roy, Inès.', UNSEATED],
  ['"Martin, Léa","Dupont, Marc","Roy, Inès"', UNSEATED],
  ['Finance: Martin, Léa; Dupont, Marc\nUrbanism: Dupont, Marc; Roy, Inès', SAMPLE_MEMBERSHIPS],
  [
    'Finance\n- Martin, Léa, Chair\n- Dupont, Marc\n\nUrbanism\n- Dupont, Marc\n- Inès',
    SAMPLE_MEMBERSHIPS,
  ],
  [
    'Commission\tMember\nFinance\tMartin, Léa\nFinance\tGil, Marc\nUrbanism\tGil, Marc\nUrbanism\tRoy, Inès',
    SAMPLE_MEMBERSHIPS,
  ],
])('name pairs without addresses: %j', (text, expected) => {
  it('asks whether a pair is one person', () => {
    expect(parseRoster(text).problems).toMatchObject([
      { kind: 'maybeInverted', name: 'Martin, Léa' },
    ]);
  });

  it('keeps the first names once confirmed', () => {
    expect(parseMemberships(text, INVERTED)).toEqual(expected);
  });
});

it('reads a pair as two people when the answer is no', () => {
  const answers = { confirmed: { maybeInverted: false } };
  const names = Object.keys(parseMemberships('Léa, Marc; Hugo, Nadia', answers));
  expect(names).toEqual(['Léa', 'Marc', 'Hugo', 'Nadia']);
});

it.each([
  'Finance: Léa, Marc\nUrbanism: Marc, Inès',
  'Finance: Léa, Marc <finance@t.example>\nUrbanism: Marc, Inès <urbanism@t.example>',
])('reads the only two names of a commission as two people: %j', (text) => {
  expect(parseMemberships(text)).toEqual(SAMPLE_MEMBERSHIPS);
});

it('does not ask about a list that was swapped to commissions', () => {
  const answers = { layout: 'people', swapped: true };
  expect(parseRoster('Eau, Bois\nPort, Foire', {}, answers).problems).toEqual([]);
});

describe('one name pair per line, with a repeated first name', () => {
  const text = 'Martin, Léa\nDupont, Marc\nRoy, Inès\nPetit, Marc\nGil, Hugo';

  it('asks for the layout instead of reading first names as commissions', () => {
    expect(parseRoster(text).problems[0]).toMatchObject({ kind: 'unclearLayout' });
  });

  it('asks about the pairs once the layout is "people"', () => {
    const { problems } = parseRoster(text, {}, { layout: 'people' });
    expect(problems[0]).toMatchObject({ kind: 'maybeInverted', line: 1 });
  });

  it('adds surname initials to the repeated first name', () => {
    const names = Object.keys(parseMemberships(text, { layout: 'people', ...INVERTED }));
    expect(names).toEqual(['Léa', 'Marc D.', 'Inès', 'Marc P.', 'Hugo']);
  });
});
