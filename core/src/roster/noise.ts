import { type Line, splitAtColon } from './lines';
import type { Clues } from './orientation';
import { splitAtVerb } from './pairs';
import type { SkipReason } from './types';
import * as words from './vocabulary';

const cellsOf = (text: string): string[] => text.split(/[\t;,|]/).filter((cell) => cell.trim());

export function isSentence(written: string): boolean {
  const text = written.replace(/\([^()]*\)(?=:?$)/, (remark, at: number) => (at > 0 ? '' : remark));
  const count = text.trim().split(/\s+/).length;
  const prose = count > 3 && /[a-zà-ÿ\d]{2} ?[.!?]$/.test(text.trim()) && / [a-zà-ÿ]{3}/.test(text);
  return (count > 2 && words.hasSentenceWords(text)) || (prose && !/ (and|et|[-–]) /.test(text));
}

function reasonToSkip({ text }: Line, begun: boolean): SkipReason | null {
  const [label, rest] = splitAtColon(text) ?? splitAtVerb(text) ?? [];
  const [first = '', ...others] = cellsOf(text);
  if (words.isTotal(first)) return 'total';
  if (words.isPageNumber(text)) return 'title';
  if (words.isMailFooter(text)) return 'mail';
  if (label && rest) {
    if (words.isMailLabel(label) && (label !== 'A' || rest.includes('@'))) return 'mail';
    return words.isNoteLabel(label) ? 'sentence' : null;
  }
  if (/[\t|]/.test(text.trim())) return null;
  if (words.isGreeting(text)) return 'mail';
  // A sentence that opens a list must stay, or its names would join the list before it.
  if (label && (begun || words.namesABody(label) || splitAtVerb(text))) return null;
  const runsOn =
    !text.includes(';') && others.some((cell) => /^ [a-z]/.test(cell) && isSentence(cell));
  return isSentence(first) || runsOn ? 'sentence' : null;
}

/** Whether a line heads a list as later lines do, which makes it their equal and no title. */
function hasPeers(line: Line, next: Line, lines: readonly Line[]): boolean {
  const isPeer = (other: Line, at: number): boolean =>
    other.number > line.number && other.depth === line.depth && lines[at + 1]?.depth === next.depth;
  return next.depth > line.depth && !next.afterBlank && lines.some(isPeer);
}

function isTitle(line: Line, next: Line, clues: Clues): boolean {
  const [label, rest] = splitAtColon(line.text) ?? splitAtVerb(line.text) ?? [];
  const [first = '', ...others] = cellsOf(label ?? line.text);
  const isHeader = words.isPeopleHeader(first) || words.isCommissionHeader(first);
  if (/^sep=.$/.test(line.text)) return true;
  if (isHeader || clues.knownAs(first) || words.namesABody(first)) return false;
  if (![...others, ...cellsOf(rest ?? '')].every((cell) => /\d/.test(cell))) return false;
  if (!words.namesAnOrganisation(first))
    return words.namesADocument(first) && !words.soundsLikeCommission(first);
  return (
    words.namesADocument(line.text) || (next.afterBlank && next.depth <= Math.max(line.depth, 0))
  );
}

/** The lines around a roster that are no part of it, by number. */
export function findNoise(lines: readonly Line[], clues: Clues): Map<number, SkipReason> {
  const noise = new Map<number, SkipReason>();
  let begun = false;
  let signed = false;
  lines.forEach((line, index) => {
    const next = lines[index + 1];
    const signsOff = line.depth <= 0 && words.isSignOff(line.text);
    const [label = '', rest = ''] = splitAtColon(line.text) ?? [];
    if (line.depth > 0 || line.text.includes('\t') || (rest && clues.isCommission(label)))
      signed = false;
    let reason = signed || signsOff ? 'mail' : reasonToSkip(line, begun);
    if (!reason && !begun && next && isTitle(line, next, clues) && !hasPeers(line, next, lines))
      reason = 'title';
    if (reason) noise.set(line.number, reason);
    else begun = true;
    // A signature runs to the end, to more of the roster, or to the mail that this one quotes.
    signed = (signed || (begun && signsOff)) && !words.isMailFooter(line.text);
  });
  return noise;
}
