import { isRole } from './offices';
import { isNo, isYes } from './vocabulary';

type MarkMeaning = 'yes' | 'no' | 'role' | 'unknown';

const SHORT_MARK = /^(?:\D\ufe0f?|vp|\(x\))$/iu;
const YEAR = /^(?:19|20)\d\d$/;
const TRAILING_REMARK = /^(.+?) ?\(([^()]+)\)$/;

/** What a cell of a grid says about a seat. An empty cell is a "no", and "x (chair)" a "yes". */
export function readMark(text: string): MarkMeaning {
  // The vocabulary ignores punctuation, so it would read an asterisk as an empty cell.
  if (text === '*') return 'unknown';
  if (isNo(text)) return 'no';
  if (isYes(text)) return 'yes';
  if (isRole(text)) return 'role';
  const [, mark = '', remark = ''] = TRAILING_REMARK.exec(text) ?? [];
  return isRole(remark) && isYes(mark) ? 'yes' : 'unknown';
}

export function isKnownMark(text: string): boolean {
  return text !== '' && readMark(text) !== 'unknown';
}

export function isYear(text: string): boolean {
  return YEAR.test(text);
}

/** Also true for a single letter, a symbol or a year, whose meaning the user must give. */
export function isMark(text: string): boolean {
  return isKnownMark(text) || SHORT_MARK.test(text) || isYear(text);
}

/** Marks with the same id share one question to the user. All years have the same id. */
export function getMarkId(mark: string): string {
  return `mark:${isYear(mark) ? 'year' : mark.toLowerCase()}`;
}

export function areMostlyMarks(cells: readonly string[]): boolean {
  return cells.filter(isMark).length * 2 >= cells.length;
}
