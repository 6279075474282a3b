import { expect, it } from 'vitest';

import { sizeGrid } from './layout';

const roster = (commissions: number, name: string) => ({
  members: [{ id: 'm', firstName: 'M'.repeat(30), claimed: false }],
  commissions: Array.from({ length: commissions }, () => ({
    id: 'c',
    name,
    colour: 'blue' as const,
  })),
});

it('leaves four columns and five rows to work in on the smallest phone', () => {
  const sizes = sizeGrid(roster(50, 'C'.repeat(40)), { width: 288, height: 388, textScale: 1 });
  expect(sizes).toMatchObject({ columnWidth: 44, turned: true });
  expect((288 - sizes.nameWidth) / sizes.columnWidth).toBeGreaterThanOrEqual(4);
  expect((388 - sizes.headerHeight) / sizes.rowHeight).toBeGreaterThanOrEqual(5);
});

it('spreads a dozen commissions over a desktop, with their names upright', () => {
  const sizes = sizeGrid(roster(12, 'Urbanism'), { width: 1248, height: 620, textScale: 1 });
  expect(sizes.turned).toBe(false);
  expect(1248 - sizes.nameWidth - 12 * sizes.columnWidth).toBeLessThan(12);
});
