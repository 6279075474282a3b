import { withoutInvisibles } from './text';

/** A to Z and 2 to 9, without I and O: 32 characters that cannot be mistaken for each other. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 8;

export type JoinCodeProblem =
  | 'empty'
  /** Fewer than eight characters so far. */
  | 'incomplete'
  | 'tooLong'
  /** It holds 0, O, 1 or I, which no code does. */
  | 'confusable'
  | 'severalCodes'
  | 'noCode';

export type ParsedJoinCode =
  { code: string; problem?: undefined } | { code?: undefined; problem: JoinCodeProblem };

/** Mail filters wrap a link in another one, with its slashes escaped. */
const IN_LINK = /(?:\/|%2F)join(?:\/|%2F)([a-z\d]{4}-[a-z\d]{4}\b|[a-z\d]*)/gi;
const ADDRESS = /:\/\/|@|^www\./i;
const AFTER_LABEL =
  /\bcode\b[^:=\n]{0,30}[:=][^a-z\dÀ-ž]{0,9}([a-z\d]{4}[ -]{0,3}[a-z\d]{4})(?![\wÀ-ž])/gi;
const AFTER_MENTION =
  /\bcode\b(?:[^.\n]{0,30}? (?:is|est)\b)?[^a-z\dÀ-ž]{1,9}([a-z\d]{4}[ -]{0,3}[a-z\d]{4})(?![\wÀ-ž])/gi;
const ANYWHERE = /(?:^|[^\wÀ-ž-])(?=([a-z\d]{4}[ -]?[a-z\d]{4})(?![\wÀ-ž-]))/gi;
const ALONE = /^[^a-z\dÀ-ž]*([a-z\d](?:[\w\s.-]{0,30}[a-z\d])?)[^a-z\dÀ-ž:/]*$/i;

const hasOneCase = (text: string): boolean =>
  text === text.toUpperCase() || text === text.toLowerCase();

/** Neither a word nor a date such as "June 2345". */
const mixesDigitsIn = (text: string): boolean => /[a-z]\d|\d[a-z]/i.test(text);

function judge(candidate: string): ParsedJoinCode {
  const code = candidate.replace(/[^a-z\d]/gi, '').toUpperCase();
  if (code.length > CODE_LENGTH) return { problem: 'tooLong' };
  if ([...code].some((character) => !CODE_ALPHABET.includes(character)))
    return { problem: 'confusable' };
  return code.length < CODE_LENGTH ? { problem: 'incomplete' } : { code };
}

function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, candidate = '']) => candidate);
}

/** The text itself, if it is grouped as a code is. "Dear Marc" and "let us mee" are not. */
function typedAlone(text: string): string[] {
  const [, typed] = ALONE.exec(text.replace(/^code\b/i, '')) ?? [];
  if (!typed) return [];
  const [first = 0, ...others] = typed.split(/[\s._-]+/).map((group) => group.length);
  const even = others.every((size, at) =>
    at < others.length - 1 ? size === first : size <= first
  );
  const grouped = even && first !== 3 && first <= 4 && (hasOneCase(typed) || /\d/.test(typed));
  return others.length === 0 || grouped || mixesDigitsIn(typed) ? [typed] : [];
}

/** What may be the code, from the surest sign to the weakest. */
function candidatesIn(text: string): string[][] {
  const prose = text.replace(/\S+/g, (word) => (ADDRESS.test(word) ? '/' : word));
  return [
    captures(text, IN_LINK),
    captures(prose, AFTER_LABEL).filter((found) => hasOneCase(found) || /\d/.test(found)),
    captures(prose, AFTER_MENTION).filter((found) => /\d/.test(found) || !/[a-z]/.test(found)),
    typedAlone(text),
    captures(prose, ANYWHERE).filter((found) =>
      /[a-z]/.test(found) ? found.split(' ').every(mixesDigitsIn) : mixesDigitsIn(found)
    ),
  ];
}

/** Finds the one join code in whatever was typed, pasted or scanned. */
export function parseJoinCode(text: string): ParsedJoinCode {
  const plain = withoutInvisibles(text.normalize('NFKC'))
    .replace(/\p{Dash}/gu, '-')
    .trim();
  if (plain === '') return { problem: 'empty' };
  const verdicts = candidatesIn(plain).map((candidates) => candidates.map(judge));
  for (const equals of verdicts) {
    const [code, other] = new Set(equals.flatMap((verdict) => verdict.code ?? []));
    if (code) return other ? { problem: 'severalCodes' } : { code };
  }
  return verdicts.flat()[0] ?? { problem: 'noCode' };
}
