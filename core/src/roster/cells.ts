import Papa from 'papaparse';

import { nameKey } from '../names';
import type { Line } from './lines';

export interface Row {
  line: number;
  cells: string[];
}

function parse(text: string, delimiter: string): string[][] | null {
  // People put a space after a comma, and a quote only counts at the very start of a cell.
  const tight = text.replace(/(^|[\t,;|\n]) +"/g, '$1"');
  const { data, errors } = Papa.parse<string[]>(tight, { delimiter, newline: '\n' });
  return errors.length === 0 ? data : null;
}

/** Splits one line. A quote that is never closed is plain text. */
export function splitCells(text: string, delimiter: string): string[] {
  if (!text.includes(delimiter)) return [text.trim()];
  return (parse(text, delimiter)?.[0] ?? text.split(delimiter)).map((cell) => cell.trim());
}

/**
 * Tabs and bars are never part of a name. Between commas and semicolons, the one on more lines
 * parts the cells, and then the one that comes first.
 */
function chooseDelimiter(texts: readonly string[]): string {
  const count = (pattern: RegExp): number => texts.filter((text) => pattern.test(text)).length;
  const [commas, semicolons] = [count(/,/), count(/;/)];
  const most = Math.max(commas, semicolons);
  if (count(/\t *\S/) * 2 > most) return '\t';
  if (count(/\|/) * 2 > most) return '|';
  if (most === 0 && count(/\S {2,}\S/) * 2 > texts.length) return '  ';
  return (semicolons - commas || count(/^[^,]*;/) - count(/^[^;]*,/)) > 0 ? ';' : ',';
}

const DITTO = /^(?:idem|ditto|[〃"])$/i;

/** Replaces "idem" and ditto marks with the cell above. */
function resolveDittos(rows: readonly Row[]): Row[] {
  const resolvedRows: Row[] = [];
  for (const { line, cells } of rows) {
    const cellsAbove = resolvedRows.at(-1)?.cells ?? [];
    const resolvedCells = cells.map((cell, index) =>
      DITTO.test(cell) ? (cellsAbove[index] ?? '') : cell
    );
    resolvedRows.push({ line, cells: resolvedCells });
  }
  return resolvedRows;
}

export interface Table {
  delimiter: string;
  rows: Row[];
}

export function toTable(lines: readonly Line[]): Table {
  const delimiter = chooseDelimiter(lines.map(({ text }) => text.replace(/"[^"]*"/g, 'x')));
  const texts = lines.map(({ text }) => {
    if (delimiter === '|') return text.trim().replace(/^\||\|$/g, '');
    return delimiter === '  ' ? text.replace(/ {3,}/g, delimiter) : text;
  });
  const records =
    parse(texts.join('\n'), delimiter) ?? texts.map((text) => splitCells(text, delimiter));
  let index = 0;
  const rows = records.map((cells) => {
    const line = lines[index]?.number ?? 0;
    // A quoted cell may run over several lines.
    index += cells.join('').split('\n').length;
    return { line, cells: cells.map((cell) => cell.trim()) };
  });
  return { delimiter, rows: resolveDittos(rows) };
}

/** The filled cells of each column. */
export function columnsOf(rows: readonly Row[]): string[][] {
  const columns: string[][] = [];
  for (const { cells } of rows)
    cells.forEach((cell, at) => (columns[at] ??= []).push(...(cell ? [cell] : [])));
  return columns;
}

export function hasRepeats(names: readonly string[]): boolean {
  const keys = names.map(nameKey).filter(Boolean);
  return new Set(keys).size < keys.length;
}
