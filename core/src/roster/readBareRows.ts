import { nameKey } from '../names';
import { columnsOf, hasRepeats, type Row, type Table } from './cells';
import { isRole } from './offices';
import type { Clues } from './orientation';
import type { Cell, Entry, Reading } from './reading';
import { isName } from './tidy';
import type { RosterAnswers, RosterLayout } from './types';

const namesIn = ({ cells }: Row): string[] => cells.filter(Boolean);
const piecesOf = (texts: string[]): string[] =>
  texts.flatMap((text) => text.split(/[,;\n]| and | et /));
const most = (texts: readonly string[], test: (text: string) => boolean): boolean =>
  texts.filter(test).length * 2 > texts.length;

/** Rebuilds the line of `row`. Only a comma that was an unquoted `delimiter` stays a comma. */
function joinCells({ line, cells }: Row, delimiter: string): Cell {
  const wasSplitAtCommas = delimiter === ',' && !cells.some((cell) => cell.includes(','));
  return { line, text: cells.join(wasSplitAtCommas ? ', ' : '; '), holds: 'label' };
}

function readAsPeople(rows: readonly Row[], table: Table): Reading {
  const unsplitByLine = new Map(
    table.rows.map((row) => [row.line, joinCells(row, table.delimiter)])
  );
  const entries = rows.map((row) => ({
    people: namesIn(row).map((text): Cell => ({ line: row.line, text, holds: 'label' })),
    unsplitPeople: unsplitByLine.get(row.line),
    commissions: [],
  }));
  return { form: 'people', entries };
}

function asRows({ rows, delimiter }: Table, clues: Clues): Reading {
  const packed = rows.map((row) => ({ line: row.line, cells: namesIn(row) }));
  const [firsts = [], seconds = [], thirds = []] = columnsOf(packed);
  const hasSurnames =
    thirds.length * 2 > rows.length &&
    seconds.length === rows.length &&
    most(thirds, clues.isCommission) &&
    !seconds.some(clues.isCommission) &&
    !hasRepeats([
      ...new Map(packed.map(({ cells }) => [cells.slice(0, 2).join(), cells[1] ?? ''])).values(),
    ]);
  const holds = thirds.length > 0 || hasRepeats(firsts) ? 'field' : 'list';
  // Unquoted commas may have cut a commission's name, which only the whole list can show.
  const mayBeCut = delimiter === ',' && !rows.some(({ cells }) => /[,;"\n]/.test(cells.join('')));
  const entries = packed.map(({ line, cells: [text = '', ...others] }): Entry => {
    const surname = hasSurnames ? others.shift() : undefined;
    const isList = mayBeCut && others.length > 1;
    return {
      people: [{ line, text, surname, holds: 'name' }],
      commissions: isList
        ? [{ line, text: others.join(', '), holds: 'list' }]
        : others.map((other) => ({ line, text: other, holds })),
    };
  });
  return { form: 'linePerPerson', entries, swappedBy: 'anyClue' };
}

function asColumns(rows: readonly Row[]): Reading {
  const entries: Entry[] = [];
  rows.forEach(({ line, cells }, index) =>
    cells.forEach((text, at) => {
      const entry = (entries[at] ??= { people: [], commissions: [] });
      if (text) entry[index === 0 ? 'commissions' : 'people'].push({ line, text, holds: 'label' });
    })
  );
  return { form: 'columnPerCommission', entries, swappedBy: 'anyClue' };
}

/** Whether the first row names one kind of thing and all the rows below name the other. */
function hasColumnHeads([top, ...body]: readonly Row[], clues: Clues): boolean {
  const heads = top ? namesIn(top) : [];
  const columns = columnsOf(body);
  const below = columns.flat();
  if (heads.length < 2 || columns.slice(top?.cells.length).flat().length > 0) return false;
  const keys = new Set(below.map(nameKey));
  if (heads.some((head) => keys.has(nameKey(head)))) return false;
  if (most(below, clues.isCommission) && !heads.some(clues.isCommission))
    return most(columns[0] ?? [], clues.isCommission);
  if (below.some(clues.isCommission)) return false;
  const [first = [], ...others] = columns;
  return (
    most(heads, clues.isCommission) ||
    hasRepeats([...new Set(first), ...new Set(others.flat().map(nameKey))])
  );
}

function isMostlyDistinct(names: readonly string[]): boolean {
  return new Set(names.map(nameKey)).size > names.length * 0.75;
}

/** Returns undefined when `rows` fit more than one layout. */
function detectLayout(rows: readonly Row[], clues: Clues): RosterLayout | undefined {
  const later = piecesOf(rows.flatMap((row) => namesIn(row).slice(1)));
  const firsts = rows.flatMap((row) => namesIn(row).slice(0, 1));
  if (later.length === 0) return 'people';
  if (rows.length > 1 && hasColumnHeads(rows, clues)) return 'columns';
  if (rows.length === 1)
    return most(later, clues.isCommission) !== most(firsts, clues.isCommission) ? 'rows' : 'people';
  // Lines of "surname, first name" repeat a few names too, so their repeats show no commission.
  const mayBeInvertedNames =
    later.length === rows.length &&
    [firsts, later].every((names) => isMostlyDistinct(names) && !names.some(clues.isCommission));
  if (!mayBeInvertedNames && (hasRepeats(later) || hasRepeats(firsts))) return 'rows';
  if ([...firsts, ...later].some((text) => clues.knownAs(text) === 'commission')) return 'rows';
  const areMembers = (texts: string[]) => texts.some((text) => clues.knownAs(text) === 'member');
  return areMembers(firsts) && areMembers(later) ? 'people' : undefined;
}

/** Names with no header, label or heading, where only repeats and known names tell the layout. */
export function readBareRows(table: Table, clues: Clues, answers: RosterAnswers): Reading {
  const rows = table.rows
    .map(({ line, cells }) => ({
      line,
      cells: cells.map((cell) => (cell && isName(cell) && !isRole(cell) ? cell : '')),
    }))
    .filter((row) => namesIn(row).length > 0);
  const [top, second, third] = rows;
  const hasTitle =
    top &&
    second &&
    third &&
    !answers.kept?.includes(top.line) &&
    namesIn(top).length === 1 &&
    namesIn(second).length > 1 &&
    second.line - top.line > third.line - second.line;
  if (hasTitle) rows.shift();

  const chosen = answers.layout ?? detectLayout(rows, clues);
  const names = rows.flatMap(namesIn);
  const choices: RosterLayout[] = names.some(clues.isCommission)
    ? ['rows', 'people']
    : ['people', 'rows'];
  if (table.delimiter !== ',') choices.push('columns');
  const layout = chosen ?? choices[0];
  const reading =
    layout === 'rows'
      ? asRows({ ...table, rows }, clues)
      : layout === 'columns'
        ? asColumns(rows)
        : readAsPeople(rows, table);
  if (layout === 'people' && !answers.layout && most(names, clues.isCommission))
    reading.swappedBy = 'anyClue';
  return {
    ...reading,
    skipped: hasTitle ? [{ line: top.line, reason: 'title' }] : [],
    problems: chosen ? [] : [{ kind: 'unclearLayout', choices }],
  };
}
