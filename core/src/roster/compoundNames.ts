import { addTo } from '../collections';
import { nameKey } from '../names';
import type { Cell } from './reading';
import { isName, tidyName } from './tidy';

interface List {
  cell: Cell;
  names: string[];
}

/** Whether `name` is one commission: the user's answer, or `guess` while the question is open. */
export type Ask = (line: number, name: string, parts: string[], guess: boolean) => boolean;

const CONJUNCTION = / (?:and|et|&) /gi;
const OPENING_CONJUNCTION = /^(?:and|et|&) /;
const MOST_PIECES = 4;

const hasConjunction = (name: string): boolean => name.search(CONJUNCTION) >= 0;

function countByKey(names: readonly string[]): (name: string) => number {
  const uses = new Map<string, string[]>();
  for (const name of names) addTo(uses, nameKey(name), name);
  return (name) => uses.get(nameKey(name))?.length ?? 0;
}

/** Mends "Film, Television & Media" where commas cut it: it is known, or its pieces never part. */
export function joinCutNames(lists: List[], certain: ReadonlySet<string>, ask: Ask): List[] {
  const uses = countByKey(lists.flatMap(({ names }) => names));
  const pairUses = countByKey(
    lists.flatMap(({ names }) => names.slice(1).map((name, at) => `${names[at]},${name}`))
  );

  function isOneName(pieces: string[], line: number): boolean {
    const name = pieces.join(', ');
    if (certain.size > 0 && certain.has(nameKey(name))) return true;
    const [first = '', ...others] = pieces;
    const times = uses(first);
    const neverPart = others.every(
      (piece, at) => uses(piece) === times && pairUses(`${pieces[at]},${piece}`) === times
    );
    if (!neverPart || pieces.some((piece) => certain.has(nameKey(piece)))) return false;
    const readsAsOne = pieces.findIndex(hasConjunction) === others.length;
    const isSuspect = readsAsOne ? lists.length > 1 : times > 3 && times * 4 < lists.length;
    return isSuspect && name.length <= 60 && ask(line, name, pieces, true);
  }

  return lists.map(({ cell, names }) => {
    const joined: string[] = [];
    for (let at = 0; at < names.length;) {
      let size = Math.min(MOST_PIECES, names.length - at);
      while (size > 1 && !isOneName(names.slice(at, at + size), cell.line)) size -= 1;
      joined.push(names.slice(at, at + size).join(', '));
      at += size;
    }
    return { cell, names: joined };
  });
}

/** Tells "Finance and Urbanism" at the end of a list from "Ways and Means". */
export function splitAtAnd(lists: List[], certain: ReadonlySet<string>, ask: Ask): List[] {
  const uses = countByKey(lists.flatMap(({ names }) => names));
  const usesWithin = countByKey(lists.flatMap(({ names }) => names.slice(0, -1)));
  const stands = (name: string): boolean => uses(name) > 0 || certain.has(nameKey(name));
  const endsListsBare = lists.some(
    ({ cell, names }) =>
      names.length > 1 &&
      (/[;\n]/.test(cell.text) || !hasConjunction(` ${names[names.length - 1]}`))
  );

  function partsOf(name: string, { line, holds }: Cell): string[] {
    if (OPENING_CONJUNCTION.test(name)) return [name.replace(OPENING_CONJUNCTION, '')];
    if (!hasConjunction(name) || certain.has(nameKey(name)) || usesWithin(name) > 0) return [name];
    const cuts = [...name.matchAll(CONJUNCTION)]
      .slice(0, MOST_PIECES)
      .map(({ 0: word, index }) =>
        [name.slice(0, index), name.slice(index + word.length)].map(tidyName)
      )
      .filter((parts) => parts.every(isName));
    const evident = cuts.find((parts) => parts.every(stands));
    // A dash marks a formal title, as in "Arts Board - Finance and Audit".
    if (evident || name.includes(' - ')) return evident ?? [name];
    const likely = cuts.find((parts) => parts.some(stands));
    const mayPart = holds === 'list' && !endsListsBare;
    const doubted = mayPart
      ? (likely ?? (uses(name) > 1 ? undefined : cuts[0]))
      : uses(name) === 1 && likely;
    return doubted && !ask(line, name, doubted, !likely) ? doubted : [name];
  }

  return lists.map(({ cell, names }) => ({
    cell,
    names: [...names.slice(0, -1), ...names.slice(-1).flatMap((name) => partsOf(name, cell))],
  }));
}
