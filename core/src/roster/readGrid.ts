import { columnsOf, type Row } from './cells';
import { bodyUnder, kindsOf, nameCell } from './header';
import { areMostlyMarks, getMarkId, isKnownMark, isMark, isYear, readMark } from './marks';
import { isRole } from './offices';
import type { Clues } from './orientation';
import type { Cell, Entry, Reading } from './reading';
import { isName } from './tidy';
import type { RosterAnswers, RosterProblem } from './types';
import { isCommissionHeader } from './vocabulary';

/** Columns of attributes are nearly full, whereas most cells of a grid of seats are empty. */
const MAX_FILL_RATIO = 0.75;

const isTitle = (text: string): boolean => isName(text) && !isMark(text);

/** Ranks a candidate header by its number of column titles, and then by its first cell. */
function scoreHeader({ cells: [corner = '', ...titles] }: Row): number {
  const titleCount = titles.filter((text) => isTitle(text) && !isCommissionHeader(text)).length;
  if (corner === '') return titleCount + 0.25;
  return kindsOf([corner])[0] === 'unknown' ? titleCount : titleCount + 0.5;
}

/** Of the rows above the first mark that have a title in its column, the best and then the nearest. */
function findHeader(rows: readonly Row[], matchesMark: (text: string) => boolean): Row | undefined {
  const findMarkIndex = ({ cells }: Row): number =>
    cells.findIndex((cell, index) => index > 0 && matchesMark(cell));
  const markedRow = rows.slice(1).find((row) => findMarkIndex(row) > 0);
  if (!markedRow) return undefined;
  const markIndex = findMarkIndex(markedRow);
  return rows
    .filter(({ line, cells }) => line < markedRow.line && isTitle(cells[markIndex] ?? ''))
    .map((row) => ({ row, score: scoreHeader(row) }))
    .sort((a, b) => b.score - a.score || b.row.line - a.row.line)[0]?.row;
}

/** A table of marks, with names down its side and across its top. */
export function readGrid(
  rows: readonly Row[],
  clues: Clues,
  answers: RosterAnswers
): Reading | null {
  const header = findHeader(rows, isKnownMark) ?? findHeader(rows, isMark);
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
    areMostlyMarks(columns[kinds.length] ?? []);
  const titles = lostCorner ? ['', ...header.cells] : header.cells;
  if (lostCorner) kinds.unshift('unknown');

  // Beside a column of other marks, a column of years is an attribute, such as the year of birth.
  const hasYesMarks = columns.flat().some((text) => readMark(text) === 'yes');
  const isMarkColumn = (cells: readonly string[]): boolean =>
    areMostlyMarks(cells) && !(hasYesMarks && cells.length > 0 && cells.every(isYear));

  const across = new Map<number, Cell>();
  const ignoredColumns: string[] = [];
  titles.forEach((text, at) => {
    if (at === side || kinds[at] === 'surname' || text === '') return;
    const isSeats =
      kinds[at] !== 'unrelated' &&
      !isRole(text) &&
      (isMarkColumn(columns[at] ?? []) || (kinds[at] === 'unknown' && clues.isCommission(text)));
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
    .filter(areMostlyMarks)
    .flat();
  // A column of single letters may hold initials or sizes, so unknown marks need more evidence.
  const freeTitles = titles.filter((_, index) => across.has(index) && kinds[index] === 'unknown');
  const isSparse = marks.length < body.length * across.size * MAX_FILL_RATIO;
  const hasSeatColumns = freeTitles.some(clues.isCommission) || (freeTitles.length > 1 && isSparse);
  const isGrid = marks.some((mark) => {
    const meaning = readMark(mark);
    if (meaning === 'role') return hasCorner;
    if (meaning === 'unknown') return hasCorner && hasSeatColumns;
    return meaning === 'yes';
  });
  if (side < 0 || listsSeats || !isGrid) return null;

  const unclear = new Map<string, RosterProblem>();
  function isSeat(mark: string, line: number): boolean {
    const meaning = readMark(mark);
    if (meaning !== 'unknown') return meaning !== 'no';
    const id = getMarkId(mark);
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
