import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { problemsOf } from '../../../test/rules/problemsOf';
import { newAbsenceSchema } from './absences';

it.each([
  ['2028-01-02T00:00Z', []],
  ['2028-01-02T00:01Z', ['end overDays|366']],
  ['2027-01-01T00:00Z', ['end endBeforeStart']],
])('judges an absence from New Year 2027 to %s', (end, problems) => {
  expect(
    problemsOf(newAbsenceSchema, { id: randomUUID(), start: '2027-01-01T00:00Z', end })
  ).toEqual(problems);
});
