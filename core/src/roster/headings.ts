import { hasRepeats } from './cells';
import { type Line, splitAtColon } from './lines';
import { isRole } from './offices';
import type { Clues } from './orientation';
import type { RosterLayout } from './types';
import { isFirstNameHeader, isNameHeader, isNumbered, isPeopleHeader } from './vocabulary';

const SEPARATOR = /[,;\t|]\s*[^\s,;|]/;

export const isList = ({ text }: Line): boolean => SEPARATOR.test(text.trim());

/** "Members" or "Chair": it introduces people, and names no commission. */
export function introducesPeople(label: string): boolean {
  return (
    !isNumbered(label) &&
    [isPeopleHeader, isFirstNameHeader, isNameHeader, isRole].some((test) => test(label))
  );
}

function standsOver(line: Line, next: Line | undefined): boolean {
  if (line.depth < 0) return true;
  if (!next || splitAtColon(line.text)?.[1]) return false;
  const [label, rest] = splitAtColon(next.text) ?? [];
  const overRoles =
    !!label &&
    introducesPeople(label) &&
    (line.afterBlank || (!!rest && !next.afterBlank && line.depth < 2));
  const endsParagraph = next.afterBlank && !line.afterBlank;
  return (
    ((next.depth > line.depth && !endsParagraph) || overRoles) && !/[\t;|]/.test(line.text.trim())
  );
}

/** Lines set like the headings: next in their numbering, or an empty one between two of them. */
function peersOf(marked: readonly Line[], lines: readonly Line[]): Line[] {
  const [first, last] = [marked[0], marked[marked.length - 1]];
  if (!first || !last || lines[lines.indexOf(last) + 1]?.depth === last.depth) return [];
  return lines.filter(
    (line) =>
      line.depth === last.depth &&
      line.number > first.number &&
      (line.depth > 0 || (line.number < last.number && line.afterBlank && !isList(line)))
  );
}

/**
 * The lines that head the ones below them. Bullets or indents show it best; without those, the
 * wording or the paragraphs do. Paragraphs alone are not `sure`: a list of people has them too.
 */
export function findHeadings(
  lines: readonly Line[],
  clues: Clues,
  layout?: RosterLayout
): { headings: Set<Line>; sure: boolean } {
  const marked = lines.filter((line, index) => standsOver(line, lines[index + 1]));
  if (
    marked.length > 0 ||
    lines.some(({ text }) => splitAtColon(text)) ||
    (layout && layout !== 'headings')
  )
    return { headings: new Set([...marked, ...peersOf(marked, lines)]), sure: true };

  const areHeadings = (some: Line[]): boolean =>
    some.length * 2 <= lines.length && some.filter(isList).length * 2 < some.length;
  const worded = lines.filter(({ text }) => clues.isCommission(text));
  const openers = lines.filter(
    (line, index) => line.afterBlank && lines[index + 1]?.afterBlank === false
  );
  if (openers.length < 2 || !areHeadings(openers)) {
    const opens = worded[0] === lines[0] && areHeadings(worded);
    return { headings: new Set(opens ? worded : []), sure: true };
  }
  const headings = new Set(openers);
  const others = lines.flatMap((line) => (headings.has(line) ? [] : line.text.split(/[,;]/)));
  return { headings, sure: layout === 'headings' || worded.length > 0 || hasRepeats(others) };
}
