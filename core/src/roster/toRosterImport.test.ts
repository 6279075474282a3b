import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { rosterImportSchema } from '../schemas/roster';
import { parseRoster } from './parseRoster';
import { toRosterImport } from './toRosterImport';

it('gives seats as positions, and unused colours to the new commissions only', () => {
  const parsed = parseRoster('Finance: Léa, Marc\nUrbanism: Marc');
  expect(
    toRosterImport(
      parsed,
      [
        { name: 'Roads', colour: 'blue' },
        { name: 'Finance', colour: 'pink' },
      ],
      randomUUID
    )
  ).toMatchObject({
    commissions: [
      { name: 'Finance', colour: 'pink' },
      { name: 'Urbanism', colour: 'teal' },
    ],
    members: [
      { firstName: 'Léa', commissions: [0] },
      { firstName: 'Marc', commissions: [0, 1] },
    ],
  });
});

it('makes a valid request of any text that is read without a problem', () => {
  const words = [
    'Léa',
    'Marc',
    'Finance',
    'Name',
    'Commissions',
    'chair',
    ' and ',
    ' - ',
    '__proto__',
    'A'.repeat(29),
  ];
  const unit = fc.constantFrom(...words, ...'\n\n\n\t\t,,;:"()-.x1| \0\u200d\u0301😀', '\ud800');
  let accepted = 0;
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), fc.boolean(), (text, swapped) => {
      const parsed = parseRoster(text, {}, { swapped });
      if (parsed.problems.length > 0) return;
      rosterImportSchema.validateSync(toRosterImport(parsed, [], randomUUID));
      accepted += 1;
    }),
    { seed: 7, numRuns: 5000 }
  );
  expect(accepted).toBeGreaterThan(1000);
});
