import { LIMITS } from '../limits';
import { nameKey } from '../names';
import { splitCells } from './cells';
import { type Ask, joinCutNames, splitAtAnd } from './compoundNames';
import { isRole } from './offices';
import type { Cell } from './reading';
import { createComplement, findExceptions } from './shorthand';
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

const isWhole = ({ holds }: Cell): boolean => holds === 'name' || holds === 'label';

interface CommissionNames {
  names: Map<Cell, string[]>;
  problems: RosterProblem[];
}

/** The commissions in each cell. The rest of the text shows whether a comma or "and" parts two. */
function readListedNames(
  cells: readonly Cell[],
  known: readonly string[],
  answers: RosterAnswers
): CommissionNames {
  const questions = new Map<string, RosterProblem>();
  const ask: Ask = (line, name, parts, guess) => {
    const id = `whole:${nameKey(name)}`;
    const answer = answers.confirmed?.[id];
    if (answer === undefined && !questions.has(id))
      questions.set(id, { kind: 'oneOrSeveral', id, line, name, parts });
    return answer ?? guess;
  };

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
  return { names, problems: [...questions.values()] };
}

/** Reads each cell, and expands "all" and "all except…" from the other cells and `known`. */
export function readCommissions(
  cells: readonly Cell[],
  known: readonly string[],
  answers: RosterAnswers
): CommissionNames {
  const certainKeys = new Set(
    [...known, ...cells.filter(isWhole).map(({ text }) => text)].map(nameKey)
  );
  const isAll = (text: string): boolean => {
    const name = tidyCommission(text);
    return isEveryCommission(name) && !certainKeys.has(nameKey(name));
  };
  const exceptionsByCell = new Map(cells.map((cell) => [cell, findExceptions(cell, isAll)]));
  const listed = readListedNames(
    cells.map((cell) => exceptionsByCell.get(cell) ?? cell),
    known,
    answers
  );
  const listAllExcept = createComplement(
    [...listed.names.values(), known].flat(),
    LIMITS.commissions
  );
  const names = new Map(
    [...exceptionsByCell].map(([cell, exceptions]) => {
      const listedNames = listed.names.get(exceptions ?? cell) ?? [];
      return [cell, exceptions ? listAllExcept(listedNames) : listedNames];
    })
  );
  return { names, problems: listed.problems };
}
