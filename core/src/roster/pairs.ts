import { type Line, splitAtColon } from './lines';
import { isRole } from './offices';
import type { Clues } from './orientation';
import { isName } from './tidy';
import type { NameRole, RosterLayout } from './types';

type Pair = [label: string, rest: string];

/** How a text puts a name and its list on one line. */
export interface Pairing {
  split(text: string): Pair | null;
  labelRole: NameRole;
  /** Brackets also hold a party or a ward. */
  unsure?: boolean;
}

const DASH = / (?:[-–—=→]|[-=]>) /;
const HAS_MEMBERS =
  / (?:consists of|comprises|is (?:made up|composed) of|members are|(?:est|sera) compos[eé]e? d(?:e\b|['’])|se compose d(?:e\b|['’])|comprend\b) ?:?/i;
const SITS_ON =
  / (?:(?:sits|serves) on|is a member of|si[eè]ge (?:à|en|aux?|dans)|est membre d(?:e|u|es)) /i;
const ARTICLE = /^(?:(?:the|la|le|les) |l['’])/i;

function splitAt(pattern: RegExp, text: string): Pair | null {
  const [label = '', rest] = text.split(pattern).map((side) => side.trim().replace(ARTICLE, ''));
  return rest === undefined ? null : [label, rest];
}

/** "The Finance committee consists of Léa" and "Léa sits on Finance", the commission first. */
export function splitAtVerb(text: string): Pair | null {
  const seat = splitAt(SITS_ON, text);
  return seat ? [seat[1], seat[0]] : splitAt(HAS_MEMBERS, text);
}

export const saysWhereOneSits = (text: string): boolean => SITS_ON.test(text);

function dashedParts(text: string): string[] {
  const parts = text.split(DASH).filter((part) => isName(part) && !isRole(part));
  return parts.length > 1 ? parts : [];
}

function splitAtBracket(text: string): Pair | null {
  const [, label, rest = ''] = /^([^(,;\t]+)\((.+)\)[\s.,;]*$/.exec(text) ?? [];
  return label && !DASH.test(label) && isName(rest) && !isRole(rest) ? [label.trim(), rest] : null;
}

/** A commission's own name may hold a dash, so the cut is at the one nearest the people. */
function byDash(labelRole: NameRole): Pairing {
  const split = (text: string): Pair | null => {
    const parts = dashedParts(text);
    const cut = labelRole === 'member' ? 1 : -1;
    return parts.length ? [parts.slice(0, cut).join(' - '), parts.slice(cut).join(' - ')] : null;
  };
  return { labelRole, split: (text) => splitAtColon(text) ?? split(text) };
}

/** Colons always pair. Dashes and brackets also occur in names, so most lines must have them. */
export function choosePairing(
  lines: readonly Line[],
  clues: Clues,
  layout?: RosterLayout
): Pairing {
  const texts = lines.map(({ text }) => text).filter((text) => !splitAtColon(text));
  const dashed = texts.map(dashedParts).filter(([first]) => first && !/[,;\t|]/.test(first));
  const isFlat =
    layout !== 'people' &&
    lines.every(({ depth }, index) => index < 2 || depth === lines[1]?.depth);
  if (isFlat && texts.filter(splitAtBracket).length * 2 > lines.length) {
    const unsure = !layout && !texts.some((text) => splitAtBracket(text)?.some(clues.isCommission));
    return {
      labelRole: 'member',
      unsure,
      split: (text) => splitAtColon(text) ?? splitAtBracket(text),
    };
  }
  if (isFlat && dashed.length * 2 > lines.length) {
    const firsts = clues.leaning(dashed.flatMap((parts) => parts.slice(0, 1)));
    const lasts = clues.leaning(dashed.flatMap((parts) => parts.slice(-1)));
    return byDash(lasts > firsts ? 'member' : 'commission');
  }
  return { labelRole: 'commission', split: (text) => splitAtVerb(text) ?? splitAtColon(text) };
}
