import { expect, it } from 'vitest';

import { describeProblem, problem, readProblem } from './problems';

it('carries a limit from the schema to the sentence', () => {
  expect(readProblem(problem('tooLong', 30))).toEqual({ key: 'tooLong', limit: '30' });
  expect(describeProblem(problem('tooLong', 30))).toBe('Use at most 30 characters.');
});

it('never repeats a message that is not its own', () => {
  expect(readProblem('constructor')).toBeNull();
  expect(describeProblem('"Léa" must be a number')).toBe('This is not the right kind of value.');
});
