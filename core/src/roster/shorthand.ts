import { nameKey } from '../names';
import type { Cell } from './reading';

const EXCEPT = /,? \(?(?:except(?: for)?|but|apart from|other than|sauf|excepté|hormis|à part) /i;

/**
 * For "everyone except Léa and Marc", where `isAll` accepts "everyone", returns "Léa and Marc". For
 * "everyone" alone it returns an empty cell, and for any other text undefined.
 */
export function findExceptions(cell: Cell, isAll: (text: string) => boolean): Cell | undefined {
  if (isAll(cell.text)) return { ...cell, text: '' };
  const [group = '', exceptions] = cell.text.split(EXCEPT);
  if (exceptions === undefined || !isAll(group)) return undefined;
  const text = exceptions.includes('(') ? exceptions : exceptions.replace(')', '');
  return { line: cell.line, text, holds: 'list' };
}

/** Returns a function that lists the first `maxCount` distinct `names`, without `excludedNames`. */
export function createComplement(
  names: readonly string[],
  maxCount: number
): (excludedNames: readonly string[]) => string[] {
  const entries = [...new Map(names.map((name) => [nameKey(name), name]))].slice(0, maxCount);
  return (excludedNames) => {
    const excludedKeys = new Set(excludedNames.map(nameKey));
    return entries.filter(([key]) => !excludedKeys.has(key)).map(([, name]) => name);
  };
}
