import { columnsOf, hasRepeats, type Row } from './cells';
import { bodyUnder, type ColumnKind, kindsOf, nameCell } from './header';
import { isRole } from './offices';
import type { Clues } from './orientation';
import type { Cell, Entry, Reading } from './reading';
import type { RosterAnswers, RosterProblem } from './types';
import { isNumbered } from './vocabulary';

type Question = Extract<RosterProblem, { kind: 'sameAsAbove' }>;

const HEADER_WITHIN_ROWS = 10;
const SAME_AS_ABOVE = 'sameAsAbove';

const holdsPeople = (kind: ColumnKind): boolean => kind === 'name' || kind === 'people';
const holdsNames = (kind: ColumnKind): boolean => holdsPeople(kind) || kind === 'commissions';

/** One telling word is enough only at the start of a row: "Léa, member" is no header. */
function isHeader({ cells }: Row): boolean {
  const kinds = kindsOf(cells.filter(Boolean).map((cell) => (isNumbered(cell) ? '' : cell)));
  const told = kinds.filter((kind) => kind !== 'unknown').length;
  const opens = kinds[0] !== 'unknown' && !isRole(cells[0] ?? '');
  return (
    kinds.length > 1 && kinds.some(holdsNames) && (told > 1 || opens || kinds.includes('name'))
  );
}

/** Merged cells are pasted as a value and then blanks, which look just like missing values. */
function fillDown(body: Row[], at: number, answer?: boolean): [Row[], Question[]] {
  const problems: Question[] = [];
  let above = '';
  const rows = body.map(({ line, cells }) => {
    above = cells[at] || above;
    if (cells[at] || !above || answer === false) return { line, cells };
    if (!answer) problems.push({ kind: 'sameAsAbove', id: SAME_AS_ABOVE, line, above });
    return { line, cells: cells.map((cell, column) => (column === at ? above : cell)) };
  });
  return [rows, problems];
}

function toEntry(row: Row, header: Row, kinds: ColumnKind[], holds: Cell['holds']): Entry {
  const entry: Entry = { people: [], commissions: [] };
  let kind: ColumnKind | undefined;
  row.cells.forEach((text, at) => {
    // A list runs on into the columns that have no header.
    if (header.cells[at] || kind === 'name') kind = kinds[at];
    if (kind === 'name') entry.people.push(nameCell(row, at, kinds));
    if (kind === 'people') entry.people.push({ line: row.line, text, holds: 'list' });
    if (kind === 'commissions') entry.commissions.push({ line: row.line, text, holds });
  });
  return entry;
}

/** A table for each commission: its name stands alone above each copy of the header. */
function readTablePerCommission(
  rows: readonly Row[],
  header: Row,
  kinds: ColumnKind[],
  headerLines: ReadonlySet<number>
): Entry[] {
  const entries: Entry[] = [];
  rows.forEach((row, index) => {
    const [text = '', other] = row.cells.filter(Boolean);
    if (!other && headerLines.has(rows[index + 1]?.line ?? 0))
      entries.push({ people: [], commissions: [{ line: row.line, text, holds: 'name' }] });
    else if (!headerLines.has(row.line))
      entries[entries.length - 1]?.people.push(...toEntry(row, header, kinds, 'field').people);
  });
  return (entries[0]?.commissions[0]?.line ?? Infinity) < header.line ? entries : [];
}

/** A table whose header says which columns hold people and which hold commissions. */
export function readHeadedTable(
  rows: readonly Row[],
  clues: Clues,
  answers: RosterAnswers
): Reading | null {
  const header = rows.slice(0, HEADER_WITHIN_ROWS).find(isHeader);
  if (!header || answers.kept?.includes(header.line)) return null;
  const kinds = kindsOf(header.cells);
  // Beside "Members", "Name" is the commission's.
  if (
    kinds[0] === 'name' &&
    !kinds.includes('commissions') &&
    header.cells.some((cell) => /^memb(er|re)s$/i.test(cell))
  )
    kinds[0] = 'commissions';

  const { body, skipped } = bodyUnder(header, rows);
  if (!kinds.includes('commissions')) {
    const at = columnsOf(body).findIndex(
      (cells, at) => kinds[at] === 'unknown' && cells.some(clues.isCommission)
    );
    if (at >= 0) kinds[at] = 'commissions';
  }
  const ignoredColumns = header.cells.filter(
    (text, at) => text && (kinds[at] === 'unrelated' || kinds[at] === 'unknown')
  );
  if (!kinds.includes('commissions')) {
    const headerLines = new Set(
      skipped?.filter(({ reason }) => reason === 'header').map(({ line }) => line)
    );
    const entries = readTablePerCommission(rows, header, kinds, headerLines);
    if (entries.length > 1) return { form: 'commissionHeadings', entries, ignoredColumns, skipped };
  }

  const first = kinds.findIndex(holdsNames);
  const commissionColumns = kinds.filter((kind) => kind === 'commissions').length;
  const hasSeats = commissionColumns > 0 && kinds.some(holdsPeople);
  const [filled, problems] = fillDown(body, first, hasSeats && answers.confirmed?.[SAME_AS_ABOVE]);
  const byCommission = kinds[first] === 'commissions' && !kinds.includes('name');
  const names = filled.map(({ cells }) => cells[kinds.findIndex(holdsPeople)] ?? '');
  const oneEach = byCommission || commissionColumns > 1 || hasRepeats(names);
  const seatedForm = byCommission ? 'linePerCommission' : 'linePerPerson';
  return {
    form: hasSeats ? seatedForm : byCommission ? 'commissions' : 'people',
    entries: filled.map((row) => toEntry(row, header, kinds, oneEach ? 'field' : 'list')),
    ignoredColumns,
    skipped,
    problems: problems.slice(0, 1),
  };
}
