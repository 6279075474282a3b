import { findHeadings, introducesPeople, isList } from './headings';
import type { Line } from './lines';
import { isSentence } from './noise';
import { isRole } from './offices';
import { type Clues, swap } from './orientation';
import { choosePairing, type Pairing, saysWhereOneSits } from './pairs';
import type { Cell, Entry, Reading } from './reading';
import type { RosterAnswers, RosterForm } from './types';
import { isCommissionHeader, isUnseatedLabel, namesADocument } from './vocabulary';

/** Mail programs break a long line. Its remainder has no label, and carries on the list. */
function unwrap(lines: readonly Line[], { split }: Pairing): Line[] {
  const whole: Line[] = [];
  let open: Line | undefined;
  lines.forEach((line, index) => {
    const pair = split(line.text);
    const dangles = /(?:[,;&]| and| et)$/.test(lines[index - 1]?.text.trimEnd() ?? '');
    if (
      open &&
      !pair &&
      !line.afterBlank &&
      (dangles || (isList(line) && line.depth <= open.depth))
    ) {
      const wasCut = (lines[index - 1]?.text.length ?? 0) > 55;
      open.text += `${dangles || wasCut ? '' : ','} ${line.text.trim()}`;
      return;
    }
    const copy = { ...line };
    whole.push(copy);
    open = pair?.[1] ? copy : undefined;
  });
  return whole;
}

/** The list that the lines under a heading join. */
interface Section {
  heading: Line;
  entry: Entry;
  items: Cell[];
  itemDepth?: number;
}

function belongsTo({ heading, items, itemDepth }: Section, line: Line): boolean {
  if (itemDepth === undefined) return true;
  const isSpaced = (items[0]?.line ?? 0) > heading.number + 1;
  return itemDepth > heading.depth ? line.depth > heading.depth : isSpaced || !line.afterBlank;
}

/** "Chair: Léa" adds to the commission above, unless that one's own line already lists its people. */
function isSubheading({ heading, entry, items }: Section, line: Line, label: string): boolean {
  const isOpen = items[0]?.line !== heading.number || line.depth > heading.depth;
  return isOpen && !entry.aside && introducesPeople(label) && !isUnseatedLabel(label);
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
  const pairing = choosePairing(all, clues);
  const lines = unwrap(all, pairing);
  const { headings, sure } = findHeadings(lines, clues, answers.layout);
  const entries: Entry[] = [];
  const skipped: Reading['skipped'] = [];
  let section: Section | undefined;
  let strays = 0;

  function open(heading: Line, label: string): Section {
    const entry: Entry = { people: [], commissions: [] };
    entries.push(entry);
    const listsCommissions = isCommissionHeader(label) && !/\d/.test(label);
    entry.aside =
      !clues.knownAs(label) &&
      (listsCommissions ||
        introducesPeople(label) ||
        (isSentence(label) && !saysWhereOneSits(heading.text)));
    const holds = saysWhereOneSits(heading.text) ? 'list' : 'label';
    if (entry.aside) skipped?.push({ line: heading.number, reason: 'header' });
    else entry.commissions.push({ line: heading.number, text: label, holds });
    return {
      heading,
      entry,
      items: entry.aside && listsCommissions ? entry.commissions : entry.people,
    };
  }

  for (const line of lines) {
    const cell: Cell = { line: line.number, text: line.text, holds: 'label' };
    const isLabel =
      headings.has(line) ||
      introducesPeople(line.text) ||
      (!section && isCommissionHeader(line.text));
    const [label, rest] = pairing.split(line.text) ?? (isLabel ? [line.text, ''] : []);
    if (label === undefined) {
      if (section && belongsTo(section, line)) {
        section.itemDepth ??= line.depth;
        section.items.push(
          isList(line) && section.entry.aside ? { ...cell, holds: 'field' } : cell
        );
        continue;
      }
      section = undefined;
      strays += 1;
      const side = clues.isCommission(line.text) ? 'commissions' : 'people';
      const isTitle =
        line === lines[0] &&
        lines[1]?.afterBlank &&
        !isList(line) &&
        / \S{3}/.test(line.text) &&
        side === 'people';
      if (isTitle && !answers.kept?.includes(line.number))
        skipped.push({ line: line.number, reason: 'title' });
      else entries.push({ people: [], commissions: [], [side]: [cell], aside: true });
    } else if (rest && isRole(rest)) {
      (section ?? open(line, 'members')).items.push({ ...cell, text: label });
    } else {
      const within = section && isSubheading(section, line, label) ? section : undefined;
      const target = within ?? open(line, label);
      if (rest) target.items.push({ ...cell, text: rest, holds: 'list' });
      else if (within) skipped.push({ line: line.number, reason: 'header' });
      target.itemDepth = rest ? target.heading.depth + 1 : undefined;
      section = target;
    }
  }
  if (
    strays * 2 > lines.length &&
    (strays === lines.length || lines.filter(isList).length * 2 > lines.length)
  )
    return null;

  // A heading with nothing under it, such as "Our committees", is a title.
  const read = entries.filter(({ people, commissions: [head], aside }) => {
    if (aside || !head || people.length > 0 || answers.kept?.includes(head.line)) return true;
    const isTitle = namesADocument(head.text) && !clues.isCommission(head.text);
    if (isTitle) skipped.push({ line: head.line, reason: 'title' });
    return !isTitle;
  });
  const form = formOf(read);
  const reading: Reading = {
    form,
    entries: read,
    starts: lines.map(({ number }) => number),
    skipped,
    swappedBy: form === 'commissionHeadings' ? 'anyClue' : 'knownNames',
    problems: sure ? [] : [{ kind: 'unclearLayout', choices: ['headings', 'people'] }],
  };
  return pairing.labelRole === 'member' ? swap(reading) : reading;
}
