import fc from 'fast-check';
import { expect, it } from 'vitest';

import { nameKey, sameName, searchByName, sortByName } from './names';

const itself = (name) => name;

it.each([
  ['Léa', 'LEA'],
  ['Léa', 'Le\u0301a'],
  ['Lætitia', 'Laetitia'],
  ['Groß', 'GROSS'],
  ['Jean-Luc', 'Jean Luc'],
  ['Jean‑Luc', 'jeanluc'],
  ['N’Golo', "N'Golo"],
  ['Ma\u200brc', 'Ｍａｒｃ'],
  ['Søren', 'Soren'],
  ['İpek', 'ipek'],
  ['Νίκος', 'ΝΙΚΟΣ'],
])('takes %s and %s for one name', (a, b) => {
  expect(sameName(a, b)).toBe(true);
});

it.each([
  ['राम', 'रमा'],
  ['ケン', 'ゲン'],
  ['Андрей', 'Андреи'],
  ['Marc', 'Marc D.'],
])('tells %s from %s', (a, b) => {
  expect(sameName(a, b)).toBe(false);
});

it('gives one key to a name in any case or Unicode form', () => {
  const names = fc.string({ unit: fc.constantFrom(..."aZéÈçßæŒøłıİσςΆйゲरा -'’") });
  fc.assert(
    fc.property(names, (name) => {
      for (const other of [
        name.toUpperCase(),
        name.toLowerCase(),
        name.normalize('NFD'),
        nameKey(name),
      ])
        expect(nameKey(other)).toBe(nameKey(name));
    }),
    { seed: 2, numRuns: 1000 }
  );
});

it('sorts as the reader would', () => {
  expect(sortByName(['Zoé', 'Élodie', 'Fabien'], itself, 'fr')).toEqual([
    'Élodie',
    'Fabien',
    'Zoé',
  ]);
  expect(sortByName(['Ward 10', 'Ward 2'], itself, 'en')).toEqual(['Ward 2', 'Ward 10']);
});

it('searches without accents, and shows everyone for an empty search', () => {
  const names = ['Zoé', 'Élodie', 'Fabien'];
  expect(searchByName(names, itself, 'elo')).toEqual(['Élodie']);
  expect(searchByName(names, itself, ' ')).toEqual(names);
});
