import { expect, test } from 'vitest';

import { wall } from '../../../test/rules/worlds';
import { absentDuring } from './engagements';

test('names each invited person who is away for part of a slot, once', () => {
  const away = (memberId, start, end) => ({ memberId, ...wall('2027-01-12', start, end) });
  const absences = [
    away('Marc', '17:00', '18:05'),
    away('Marc', '18:30', '18:45'),
    away('Lea', '19:00', '20:00'),
    away('Hugo', '18:00', '19:00'),
  ];
  const slot = wall('2027-01-12', '18:00', '19:00');
  expect(absentDuring(absences, new Set(['Lea', 'Marc']), slot)).toEqual(['Marc']);
});
