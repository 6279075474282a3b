import { describe, expect, it } from 'vitest';

import { parseMemberships, SAMPLE_MEMBERSHIPS } from '../../../test/rules/rosters';
import { parseRoster } from './parseRoster';

const HEADER = 'Name\tFinance\tUrbanism';
const writeRows = (mark) => `Léa\t${mark}\t\nMarc\t${mark}\t${mark}\nInès\t\t${mark}`;

describe.each(['T', '✗', '✖️', '*'])('a grid whose only mark is %s', (mark) => {
  const text = `${HEADER}\n${writeRows(mark)}`;

  it('asks what the mark means', () => {
    expect(parseRoster(text).problems).toMatchObject([{ kind: 'unclearMark', mark }]);
  });

  it('gives the seats once the mark is confirmed', () => {
    const [{ id }] = parseRoster(text).problems;
    expect(parseMemberships(text, { confirmed: { [id]: true } })).toEqual(SAMPLE_MEMBERSHIPS);
  });
});

it('asks about the letters of a sparse grid whose titles give no clue', () => {
  const { problems } = parseRoster(`Name\tOars\tBoats\n${writeRows('T')}`);
  expect(problems).toMatchObject([{ kind: 'unclearMark', mark: 'T' }]);
});

it.each([
  ['Name,Initial\nLéa,M\nMarc,D', { Léa: [], Marc: [] }],
  ['Name,Size,Level\nLéa,M,A\nMarc,L,B', { Léa: [], Marc: [] }],
  ['Name,Team 1,Team 2\nLéa,A,B\nMarc,B,C', { Léa: ['A', 'B'], Marc: ['B', 'C'] }],
])('does not read the single letters of %j as marks', (text, expected) => {
  expect(parseMemberships(text)).toEqual(expected);
});

it('reads a mark followed by a role as a seat', () => {
  const text = `${HEADER}\nLéa\tx (chair)\t\nMarc\tx\tx\nInès\t\tx`;
  expect(parseMemberships(text)).toEqual(SAMPLE_MEMBERSHIPS);
});

it('does not read a first row of words as the header', () => {
  const text = `${HEADER}\nLéa\tmaybe\tmaybe\nMarc\tx\tx`;
  expect(parseRoster(text).problems).toMatchObject([{ kind: 'unclearMark', mark: 'maybe' }]);
});

it.each([
  ['meeting times under the titles', `${HEADER}\n\tMon 18:00\tTue 19:00`],
  ['a merged cell above the titles', 'Name\tCommissions\t\n\tFinance\tUrbanism'],
  ['numbers above the titles', 'Name\tCommission 1\tCommission 2\n\tFinance\tUrbanism'],
])('reads a two-row header with %s', (_, headerRows) => {
  expect(parseMemberships(`${headerRows}\n${writeRows('x')}`)).toEqual(SAMPLE_MEMBERSHIPS);
});

describe('a grid of the years in which members joined', () => {
  const text = `${HEADER}\nLéa\t2020\t\nMarc\t2014\t2020\nInès\t\t2026`;

  it('asks one question for all years', () => {
    expect(parseRoster(text).problems).toMatchObject([{ kind: 'unclearMark', mark: '2020' }]);
  });

  it('gives the seats once the years are confirmed', () => {
    const [{ id }] = parseRoster(text).problems;
    expect(parseMemberships(text, { confirmed: { [id]: true } })).toEqual(SAMPLE_MEMBERSHIPS);
  });
});

it.each([
  ['Name,Born,Elected\nLéa,1970,2020\nMarc,1984,2026', { Léa: [], Marc: [] }],
  ['Name,Elected,Finance\nLéa,2020,x\nMarc,2026,', { Léa: ['Finance'], Marc: [] }],
])('does not read the years of %j as marks', (text, expected) => {
  expect(parseMemberships(text)).toEqual(expected);
});
