import { introducesPeople } from './headings';
import type { Line } from './lines';
import { isSentence } from './noise';
import type { Clues } from './orientation';
import { saysWhereOneSits } from './pairs';
import type { Cell, Entry } from './reading';
import { isCommissionHeader, isNumbered, isUnseatedLabel } from './vocabulary';

/** A label, and the list that the names after it join. */
export interface Section {
  heading: Line;
  entry: Entry;
  items: Cell[];
  itemDepth?: number;
}

/** "Appointed to the Finance Committee", "Sont élus à la commission des finances". */
const NAMED_IN_A_SENTENCE =
  /(?: [A-ZÀ-Ý]\S*(?: and| &)?){1,5} (?:[Ss]ub-?)?[Cc]ommi(?:ttee|ssion)\b|\b[Cc]om(?:mission|ité) (?:(?! (?:sont|est) )[^,]){2,60}/;

export const introducesCommissions = (label: string): boolean =>
  isCommissionHeader(label) && !isNumbered(label);

export function openSection(heading: Line, label: string, clues: Clues): Section {
  const entry: Entry = { people: [], commissions: [], aside: true };
  const isSeat = saysWhereOneSits(heading.text);
  let text: string | undefined = label;
  if (!clues.knownAs(label) && !isSeat) {
    if (introducesCommissions(label)) return { heading, entry, items: entry.commissions };
    if (isSentence(label)) text = NAMED_IN_A_SENTENCE.exec(label)?.[0].trim();
    if (introducesPeople(label)) text = undefined;
  }
  if (text === undefined) return { heading, entry, items: entry.people };
  entry.aside = false;
  entry.commissions.push({ line: heading.number, text, holds: isSeat ? 'list' : 'label' });
  return { heading, entry, items: entry.people };
}

/** A list ends where its bullets do or, without bullets, with its paragraph. */
export function belongsTo({ heading, items, itemDepth }: Section, line: Line): boolean {
  if (itemDepth === undefined) return true;
  const isSpaced = (items[0]?.line ?? 0) > heading.number + 1;
  return itemDepth > heading.depth ? line.depth > heading.depth : isSpaced || !line.afterBlank;
}

/** "Chair: Léa" adds to the commission above, unless that one's own line lists its people. */
export function isSubheading(
  { heading, entry, items }: Section,
  line: Line,
  label: string
): boolean {
  const isOpen =
    items[0]?.line !== heading.number ||
    line.depth > heading.depth ||
    line.number === heading.number;
  return isOpen && !entry.aside && introducesPeople(label) && !isUnseatedLabel(label);
}
