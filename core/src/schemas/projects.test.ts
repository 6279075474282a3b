import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { problemsOf } from '../../../test/rules/problemsOf';
import { newProjectSchema } from './projects';

const project = { name: 'Town Council', firstName: 'Léa', deviceId: randomUUID(), platform: 'web' };

it.each([
  [{}, []],
  [{ name: ' T ' }, ['name tooShort|2']],
  [{ firstName: 'é'.repeat(31) }, ['firstName tooLong|30']],
  [{ firstName: 'e\u0301'.repeat(30) }, []],
  [{ firstName: '--' }, ['firstName required']],
  [{ firstName: null }, ['firstName required']],
  [{ platform: 'fax' }, ['platform notOneOf|ios, android, web']],
])('judges a project with %j', (change, problems) => {
  expect(problemsOf(newProjectSchema, { ...project, ...change })).toEqual(problems);
});
