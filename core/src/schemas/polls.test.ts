import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { problemsOf } from '../../../test/rules/problemsOf';
import { pollSchema } from './polls';

const texts = (...labels) => labels.map((label) => ({ id: randomUUID(), label }));
const dates = (...starts) =>
  starts.map((start) => ({
    id: randomUUID(),
    slotStart: `2027-07-06T${start}`,
    slotEnd: '2027-07-06T20:00Z',
  }));
const poll = {
  question: 'When?',
  kind: 'text',
  multiChoice: false,
  targetAll: true,
  commissionIds: [],
  options: texts('Soon', 'Later'),
};

it.each([
  ['text options', {}, []],
  ['date options', { kind: 'date', options: dates('16:00Z', '17:00Z') }, []],
  ['one option', { options: texts('Soon') }, ['options tooFew|2']],
  ['eleven options', { options: texts(...'abcdefghijk') }, ['options tooMany|10']],
  ['a label twice', { options: texts('Soon', ' soon') }, ['options repeated']],
  ['an empty label', { options: texts('Soon', '') }, ['options[1].label required']],
  ['a slot twice', { kind: 'date', options: dates('16:00Z', '18:00+02:00') }, ['options repeated']],
  [
    'a slot that ends first',
    { kind: 'date', options: dates('16:00Z', '21:00Z') },
    ['options[1].slotEnd endBeforeStart'],
  ],
  ['nobody to ask', { targetAll: false }, ['commissionIds tooFew|1']],
])('judges a poll with %s', (_, change, problems) => {
  expect(problemsOf(pollSchema, { ...poll, ...change })).toEqual(problems);
});
