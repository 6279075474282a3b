import { lengthOf, type Roster } from '@quorate/core';

/** About what a letter of a name takes, in points. Measuring 250 names would cost a frame each. */
const LETTER = 8;
const TARGET = 44;
const CHIP_LINES = 2;

const clamp = (value: number, least: number, most: number): number =>
  Math.floor(Math.max(least, Math.min(value, most)));

/** How many chips show before the rest fold away, so that the grid stays within reach. */
export function chipsThatFit(commissions: readonly { name: string }[], width: number): number {
  let room = CHIP_LINES * Math.min(width, 1400) * 0.8;
  const fit = commissions.filter(({ name }) => (room -= 42 + lengthOf(name) * LETTER) > 0).length;
  return fit + 1 >= commissions.length ? commissions.length : Math.max(fit, 1);
}

export interface GridSizes {
  nameWidth: number;
  columnWidth: number;
  rowHeight: number;
  headerHeight: number;
  /** Whether the columns are so narrow that their names read upwards. */
  turned: boolean;
}

/** Shares a window between the grid's parts. `textScale` is 2 for text of double size. */
export function sizeGrid(
  { members, commissions }: Pick<Roster, 'members' | 'commissions'>,
  { width, height, textScale }: { width: number; height: number; textScale: number }
): GridSizes {
  const roomFor = (names: string[]): number =>
    Math.max(0, ...names.map(lengthOf)) * LETTER * textScale + 28;
  const names = roomFor(members.map(({ firstName }) => firstName));
  const labels = roomFor(commissions.map(({ name }) => name));

  const nameWidth = clamp(names, width > 600 ? 160 : 2 * TARGET, width * 0.38);
  const columnWidth = clamp(
    (width - nameWidth) / commissions.length,
    Math.max(TARGET, 38 * textScale),
    160 * textScale
  );
  const turned = columnWidth < Math.min(labels - 20, 130 * textScale);
  return {
    nameWidth,
    columnWidth,
    turned,
    rowHeight: Math.ceil(Math.max(48, 40 * textScale + 4)),
    headerHeight: turned ? clamp(labels, 72, Math.min(height * 0.3, 170)) : 72 * textScale,
  };
}
