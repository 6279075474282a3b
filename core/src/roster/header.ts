import { sameName } from '../names';
import type { Row } from './cells';
import { isRole } from './offices';
import type { Cell, Reading } from './reading';
import * as words from './vocabulary';

export type ColumnKind = 'name' | 'surname' | 'people' | 'commissions' | 'unrelated' | 'unknown';

export function kindsOf(header: readonly string[]): ColumnKind[] {
  const hasFirstName = header.some(words.isFirstNameHeader);
  const hasName = hasFirstName || header.some(words.isNameHeader);
  return header.map((text) => {
    if (words.isFirstNameHeader(text)) return 'name';
    if (words.isNameHeader(text)) return hasFirstName ? 'surname' : 'name';
    if (words.isSurnameHeader(text)) return hasName ? 'surname' : 'name';
    if (words.isCommissionHeader(text)) return 'commissions';
    if (words.isPeopleHeader(text) || isRole(text)) return hasFirstName ? 'unrelated' : 'people';
    return words.isUnrelatedHeader(text) ? 'unrelated' : 'unknown';
  });
}

export function nameCell({ line, cells }: Row, at: number, kinds: readonly ColumnKind[]): Cell {
  const [text = '', surname = ''] = [cells[at], cells[kinds.indexOf('surname')]];
  return text ? { line, text, surname, holds: 'name' } : { line, text: surname, holds: 'name' };
}

/** The rows under a header. What stands above it is a title, and a printed page repeats it. */
export function bodyUnder(
  header: Row,
  rows: readonly Row[]
): Pick<Reading, 'skipped'> & { body: Row[] } {
  const skipped: Reading['skipped'] = [];
  const body = rows.filter(({ line, cells }) => {
    const isHeader = header.cells.every((cell, at) => sameName(cell, cells[at] ?? ''));
    if (!isHeader && line > header.line) return true;
    skipped.push({ line, reason: isHeader ? 'header' : 'title' });
    return false;
  });
  return { body, skipped };
}
