import { findHeadings, introducesPeople, isList } from './headings';
import type { Line } from './lines';
import { isRole } from './offices';
import { type Clues, swap } from './orientation';
import { choosePairing, type Pairing } from './pairs';
import type { Cell, Entry, Reading } from './reading';
import { reflow } from './reflow';
import {
  belongsTo,
  introducesCommissions,
  isSubheading,
  openSection,
  type Section,
} from './sections';
import type { RosterAnswers, RosterForm } from './types';
import { namesADocument } from './vocabulary';

interface Outline {
  entries: Entry[];
  labelled: Line[];
  /** The lines that stand under no label. */
  strays: Line[];
}

function walk(
  lines: readonly Line[],
  headings: ReadonlySet<Line>,
  pairing: Pairing,
  clues: Clues
): Outline {
  const outline: Outline = { entries: [], labelled: [], strays: [] };
  let section: Section | undefined;
  for (const line of lines) {
    const { text } = line;
    const cell: Cell = { line: line.number, text, holds: 'label' };
    const isLabel =
      headings.has(line) || introducesPeople(text) || (!section && introducesCommissions(text));
    const [label, rest = ''] = pairing.split(text) ?? (isLabel ? [text] : []);
    if (label !== undefined && !isRole(rest)) {
      if (!section || !isSubheading(section, line, label)) {
        section = openSection(line, label, clues);
        outline.entries.push(section.entry);
      }
      if (rest) section.items.push({ ...cell, text: rest, holds: 'list' });
      section.itemDepth = rest ? section.heading.depth + 1 : undefined;
      outline.labelled.push(line);
    } else if (section && belongsTo(section, line)) {
      section.itemDepth ??= line.depth;
      section.items.push(cell);
    } else {
      const side = clues.isCommission(text) && !label ? 'commissions' : 'people';
      outline.entries.push({ people: [], commissions: [], [side]: [cell], aside: true });
      outline.strays.push(line);
      section = undefined;
    }
  }
  return outline;
}

/** The line of an entry such as "Our committees" with nothing under it, or "Saint Aubin" on top. */
function titleLine(
  { people: [person], commissions: [head], aside }: Entry,
  [top, second]: readonly Line[],
  clues: Clues
): number | undefined {
  if (head && !person && !aside && namesADocument(head.text) && !clues.isCommission(head.text))
    return head.line;
  const standsOnTop =
    aside && top && person?.text === top.text && second?.afterBlank && !isList(top);
  return standsOnTop && / \S{3}/.test(top.text) ? top.number : undefined;
}

function formOf(entries: readonly Entry[]): RosterForm {
  const seated = entries.filter(({ aside }) => !aside);
  if (seated.length === 0)
    return entries.some(({ people }) => people.length) ? 'people' : 'commissions';
  const spread = seated.some(({ people, commissions }) =>
    people.some(({ line }) => line !== commissions[0]?.line)
  );
  return spread ? 'commissionHeadings' : 'linePerCommission';
}

/** Text laid out for reading: "Finance: Léa, Marc", or a heading with its names below. */
export function readOutline(
  all: readonly Line[],
  clues: Clues,
  answers: RosterAnswers
): Reading | null {
  const pairing = choosePairing(all, clues, answers.layout);
  // Rows of cells stay rows, even if a name somewhere holds a colon.
  const [top, second] = all.map((line) => isList(line) && !pairing.split(line.text));
  if (
    top &&
    second &&
    all.every(({ depth }) => depth === 0) &&
    all.filter(isList).length * 4 > all.length * 3
  )
    return null;

  const lines = reflow(all, pairing);
  const { headings, sure } = findHeadings(lines, clues, answers.layout);
  const { entries: found, labelled, strays } = walk(lines, headings, pairing, clues);
  const areMost = (some: Line[]): boolean => some.length * 2 > lines.length;
  if (strays.length === lines.length || areMost(strays.filter(isList))) return null;

  const skipped: Reading['skipped'] = labelled.map(({ number }) => ({
    line: number,
    reason: 'header',
  }));
  const entries = found.filter((entry) => {
    const line = titleLine(entry, lines, clues);
    if (line === undefined || answers.kept?.includes(line)) return true;
    skipped.push({ line, reason: 'title' });
    return false;
  });
  const form = formOf(entries);
  const reading: Reading = {
    form,
    entries,
    skipped,
    starts: lines.map(({ number }) => number),
    swappedBy:
      form === 'commissionHeadings' || pairing.labelRole === 'member' ? 'anyClue' : 'knownNames',
    problems:
      sure && !pairing.unsure
        ? []
        : [{ kind: 'unclearLayout', choices: [sure ? 'rows' : 'headings', 'people'] }],
  };
  return pairing.labelRole === 'member' ? swap(reading) : reading;
}
