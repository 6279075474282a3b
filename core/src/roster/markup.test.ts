import { expect, it } from 'vitest';

import { parseMemberships, SAMPLE_MEMBERSHIPS } from '../../../test/rules/rosters';

it.each([
  ['a code fence', '```text\nFinance: Léa, Marc\nUrbanism: Marc, Inès\n```'],
  ['underscores and backticks', '__Finance__: Léa, `Marc`\n_Urbanism_ : Marc, Inès'],
  [
    'links',
    'Finance: [Léa](https://t.example/lea), Marc\nUrbanism: [Marc](mailto:m@t.example), Inès',
  ],
  [
    'mailto addresses',
    'Finance: Léa [mailto:l@t.example]; Marc [mailto:m@t.example]\nUrbanism: Marc; Inès',
  ],
  [
    'HTML',
    '| Commission | Members |\n|-|-|\n| <b>Finance</b>&nbsp; | Léa<br>Marc |\n| Urbanism | Marc<br/>Inès |',
  ],
  ['footnote references', 'Finance¹: Léa², Marc [3]\nUrbanism: Marc, Inès†'],
  ['chat mentions', 'Finance: @Léa, @Marc\nUrbanism: Marc, Inès'],
  ['task lists', 'Finance\n- [ ] Léa\n- [x] Marc\nUrbanism\n☐ Marc\n✓ Inès'],
  ['symbol bullets', 'Finance\n❖ Léa\n➤ Marc\nUrbanism\n▶️ Marc\n§\tInès'],
  ['emoji bullets', 'Finance\n👉🏽 Léa\n👉 Marc\n\nUrbanism\n✅ Marc\n✅ Inès'],
  ['page numbers', 'Finance\nLéa\nPage 1/2\nMarc\n\nUrbanism\nMarc\nInès\nPage 2 sur 2'],
  ['member counts', 'Finance - 2 members\n- Léa\n- Marc\nUrbanism – 2 membres\n- Marc\n- Inès'],
  [
    '"(continued)"',
    'Finance\n- Léa\nFinance (continued)\n- Marc\nUrbanism\n- Marc\nUrbanism (suite)\n- Inès',
  ],
])('keeps %s out of the names', (_, text) => {
  expect(parseMemberships(text)).toEqual(SAMPLE_MEMBERSHIPS);
});

it('does not split a name at the semicolon of an escaped ampersand', () => {
  expect(parseMemberships('Parks &amp; Roads: Léa')).toEqual({ Léa: ['Parks & Roads'] });
});

it.each([
  '•\tFinance\no\tLéa\no\tMarc\n•\tUrbanism\no\tMarc\no\tInès',
  '❖ Finance\n- Léa\n- Marc\n\n❖ Urbanism\n- Marc\n- Inès',
  '- Finance\n1. Léa\n2. Marc\n- Urbanism\n1. Marc\n2. Inès',
])('nests an unindented list by its bullets: %j', (text) => {
  expect(parseMemberships(text)).toEqual(SAMPLE_MEMBERSHIPS);
});

it.each(['- Léa\n• Marc\n- Inès\n- Hugo', '- Léa\n– Marc\n- Inès\n– Hugo'])(
  'keeps a list with mixed bullets flat: %j',
  (text) => {
    expect(parseMemberships(text)).toEqual({ Léa: [], Marc: [], Inès: [], Hugo: [] });
  }
);

it('does not take the distinct bullet of each chair for a heading', () => {
  const text = 'Finance\n• Léa\n- Marc\nUrbanism\n• Marc\n- Inès';
  expect(parseMemberships(text)).toEqual(SAMPLE_MEMBERSHIPS);
});
