import { LIMITS } from '../limits';
import { nameKey } from '../names';
import { splitCells } from './cells';
import { type Ask, joinCutNames, splitAtAnd } from './compoundNames';
import { isRole } from './offices';
import type { Cell } from './reading';
import { isName, tidyName, withoutAsides } from './tidy';
import type { RosterAnswers, RosterProblem } from './types';
import { isEveryCommission } from './vocabulary';

/** Whoever parts commissions with one of these is free to put commas in their names. */
const STRONG_SEPARATOR = /[;\t\n|•]| [/+·] /g;
const MEMBERS_OF = /^(?:membres de la (?=commission )|members of the (?=.* committee$))/i;
const HEADING_SUFFIX = / (?:[-–—] \d+ memb(?:er|re)s?|\((?:continued|cont['’]d|cont\.|suite)\))$/i;

function tidyCommission(text: string): string {
  const name = tidyName(withoutAsides(text)).replace(MEMBERS_OF, '').replace(HEADING_SUFFIX, '');
  return tidyName(/^[^.]*\.$/.test(name) ? name.slice(0, -1) : name);
}

function split(text: string, delimiter: string): string[] {
  return splitCells(text, delimiter)
    .map(tidyCommission)
    .filter((name) => isName(name) && !isRole(name));
}

/** Whether some name turns up in different company, as the parts of one name would not. */
function piecesRecur(texts: readonly string[]): boolean {
  const distinct = new Map(texts.map((text) => [nameKey(text), text]));
  const pieces = [...distinct.values()].flatMap((text) => text.split(',').map(nameKey));
  return new Set(pieces).size < pieces.length;
}

/** Replaces "all" with every commission in `namesByCell` and `known`, unless it is in `certainKeys`. */
function expandEveryCommission(
  namesByCell: Map<Cell, string[]>,
  known: readonly string[],
  certainKeys: ReadonlySet<string>
): Map<Cell, string[]> {
  const distinctNames = [...new Set([...[...namesByCell.values()].flat(), ...known])];
  const shorthands = new Set(
    distinctNames.filter((name) => isEveryCommission(name) && !certainKeys.has(nameKey(name)))
  );
  if (shorthands.size === 0) return namesByCell;
  const namesByKey = new Map(
    distinctNames.filter((name) => !shorthands.has(name)).map((name) => [nameKey(name), name])
  );
  const allNames = [...namesByKey.values()].slice(0, LIMITS.commissions);
  return new Map(
    [...namesByCell].map(([cell, names]) => [
      cell,
      names.some((name) => shorthands.has(name)) ? allNames : names,
    ])
  );
}

/** The commissions in each cell. The rest of the text shows whether a comma or "and" parts two. */
export function readCommissions(
  cells: readonly Cell[],
  known: readonly string[],
  answers: RosterAnswers
): { names: Map<Cell, string[]>; problems: RosterProblem[] } {
  const questions = new Map<string, RosterProblem>();
  const ask: Ask = (line, name, parts, guess) => {
    const id = `whole:${nameKey(name)}`;
    const answer = answers.confirmed?.[id];
    if (answer === undefined && !questions.has(id))
      questions.set(id, { kind: 'oneOrSeveral', id, line, name, parts });
    return answer ?? guess;
  };

  const isWhole = ({ holds }: Cell): boolean => holds === 'name' || holds === 'label';
  const names = new Map(
    cells.map((cell) => [
      cell,
      isWhole(cell)
        ? [tidyCommission(cell.text)].filter((name) => nameKey(name) !== '')
        : split(cell.text.replace(STRONG_SEPARATOR, ';'), ';'),
    ])
  );
  const namesOf = (cell: Cell): string[] => names.get(cell) ?? [];
  const open = cells.filter((cell) => !isWhole(cell));
  const certain = new Set([...known, ...cells.filter(isWhole).flatMap(namesOf)].map(nameKey));
  const alone = new Set([...certain, ...open.flatMap(namesOf).map(nameKey)]);
  const commasPart =
    piecesRecur(open.flatMap(namesOf)) ||
    open.every(
      (cell) => namesOf(cell).length < 2 && (cell.holds === 'list' || !cell.text.includes(','))
    );
  const quotesNames = open.some(({ text }) => text.includes('"'));

  let lists = open.map((cell) => ({
    cell,
    names: namesOf(cell).flatMap((name) => {
      const stands = (part: string): boolean => alone.has(nameKey(part));
      if (name.includes('/') && !certain.has(nameKey(name)) && name.split('/').every(stands))
        return split(name, '/');
      if (!name.includes(',') || certain.has(nameKey(name)) || /^"[^"]*"$/.test(cell.text))
        return [name];
      const isOnly = namesOf(cell).length === 1;
      const parts = split(isOnly ? cell.text : name, ',');
      if ((commasPart && isOnly) || parts.every(stands)) return parts;
      return parts.some(stands) && !ask(cell.line, name, parts, true) ? parts : [name];
    }),
  }));
  if (commasPart && !quotesNames) lists = joinCutNames(lists, certain, ask);
  for (const list of splitAtAnd(lists, certain, ask)) names.set(list.cell, list.names);
  return { names: expandEveryCommission(names, known, certain), problems: [...questions.values()] };
}
