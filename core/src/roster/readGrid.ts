import { columnsOf, type Row } from './cells';
import { bodyUnder, kindsOf, nameCell } from './header';
import { isRole } from './offices';
import type { Clues } from './orientation';
import type { Cell, Entry, Reading } from './reading';
import { isName } from './tidy';
import type { RosterAnswers, RosterProblem } from './types';
import { isNo, isYes } from './vocabulary';

const isPlainMark = (text: string): boolean => text !== '' && (isYes(text) || isNo(text));
const isMark = (text: string): boolean =>
  isPlainMark(text) || isRole(text) || /^(?:\D|vp|\(x\))$/i.test(text);
const mostlyMarks = (cells: readonly string[]): boolean =>
  cells.filter(isMark).length * 2 >= cells.length;

/** The nearest row above the first mark that has a name in that mark's column. */
function findHeader(rows: readonly Row[]): Row | undefined {
  const markIn = ({ cells }: Row): number =>
    cells.findIndex((cell, at) => at > 0 && (isPlainMark(cell) || isRole(cell)));
  const marked = rows.slice(1).find((row) => markIn(row) > 0);
  if (!marked) return undefined;
  const at = markIn(marked);
  return rows
    .filter(
      ({ line, cells: { [at]: text = '' } }) => line < marked.line && isName(text) && !isMark(text)
    )
    .pop();
}

/** A table of marks, with names down its side and across its top. */
export function readGrid(
  rows: readonly Row[],
  clues: Clues,
  answers: RosterAnswers
): Reading | null {
  const header = findHeader(rows);
  if (!header) return null;
  const { body, skipped } = bodyUnder(header, rows);
  const kinds = kindsOf(header.cells);
  const columns = columnsOf(body);
  const named = kinds.indexOf('name');
  const side =
    named >= 0
      ? named
      : columns.findIndex((cells, at) => kinds[at] !== 'unrelated' && cells.some(isName));
  // Trimming the pasted text takes the empty corner off the header.
  const lostCorner =
    kinds[0] === 'unknown' &&
    columns.length === kinds.length + 1 &&
    mostlyMarks(columns[kinds.length] ?? []);
  const titles = lostCorner ? ['', ...header.cells] : header.cells;
  if (lostCorner) kinds.unshift('unknown');

  const across = new Map<number, Cell>();
  const ignoredColumns: string[] = [];
  titles.forEach((text, at) => {
    if (at === side || kinds[at] === 'surname' || text === '') return;
    const isSeats =
      kinds[at] !== 'unrelated' &&
      !isRole(text) &&
      (mostlyMarks(columns[at] ?? []) || (kinds[at] === 'unknown' && clues.isCommission(text)));
    if (isSeats) across.set(at, { line: header.line, text, holds: 'name' });
    else ignoredColumns.push(text);
  });
  const listsSeats = kinds.some(
    (kind, at) =>
      at !== side &&
      !across.has(at) &&
      kind === (kinds[side] === 'commissions' ? 'people' : 'commissions')
  );
  // Roles also follow names in a list, so they make a grid only under a true header.
  const hasCorner = !titles[side] || kinds[side] !== 'unknown';
  const marks = [...across.keys()]
    .map((at) => columns[at] ?? [])
    .filter(mostlyMarks)
    .flat();
  if (side < 0 || listsSeats || !marks.some((mark) => isYes(mark) || (hasCorner && isRole(mark))))
    return null;

  const unclear = new Map<string, RosterProblem>();
  function isSeat(mark: string, line: number): boolean {
    if (mark === '' || isNo(mark)) return false;
    if (isYes(mark) || isRole(mark)) return true;
    const id = `mark:${mark.toLowerCase()}`;
    const answer = answers.confirmed?.[id];
    if (answer === undefined && !unclear.has(id))
      unclear.set(id, { kind: 'unclearMark', id, line, mark });
    return answer ?? false;
  }
  const entries = body
    .filter((row) => nameCell(row, side, kinds).text)
    .map((row): Entry => ({
      people: [nameCell(row, side, kinds)],
      commissions: row.cells.flatMap((mark, at) => {
        const title = across.get(at);
        return title && isSeat(mark, row.line) ? [title] : [];
      }),
    }));
  entries.unshift({ people: [], commissions: [...across.values()] });
  const reading = { skipped, ignoredColumns, problems: [...unclear.values()] };
  if (kinds[side] !== 'commissions')
    return { ...reading, form: 'grid', entries, swappedBy: named < 0 ? 'anyClue' : 'knownNames' };
  const turned = entries.map(({ people, commissions }) => ({
    people: commissions,
    commissions: people,
  }));
  return { ...reading, form: 'transposedGrid', entries: turned };
}
