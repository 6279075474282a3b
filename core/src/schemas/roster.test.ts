import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { problemsOf } from '../../../test/rules/problemsOf';
import { rosterImportSchema, seatChangesSchema } from './roster';

it.each([
  [[0], []],
  [[1], ['members[0].commissions[0] unknownPosition']],
  [[-1], ['members[0].commissions[0] wrongType']],
])('judges the seats %j among one commission', (seats, problems) => {
  const commissions = [{ id: randomUUID(), name: 'Finance', colour: 'blue' }];
  const members = [{ id: randomUUID(), firstName: 'Léa', commissions: seats }];
  expect(problemsOf(rosterImportSchema, { commissions, members })).toEqual(problems);
});

it('takes additions without removals, and names a broken one', () => {
  const seat = { memberId: randomUUID(), commissionId: randomUUID() };
  expect(problemsOf(seatChangesSchema, { add: [seat] })).toEqual([]);
  expect(problemsOf(seatChangesSchema, { add: [seat, null] })).toEqual(['add[1] required']);
});
