import { addTo } from '../collections';
import { nameKey } from '../names';
import type { Cell } from './reading';
import type { Mention, Register } from './register';
import type { RosterAnswers, RosterProblem } from './types';

/** Asks about each name that stands twice in a list where a person stands once. */
export function findRepeats(
  lists: Iterable<readonly Mention[]>,
  members: Register,
  answers: RosterAnswers
): RosterProblem[] {
  const problems = new Map<string, RosterProblem>();
  for (const list of lists) {
    const byName = new Map<string, Mention[]>();
    for (const mention of new Set(list)) addTo(byName, `same:${mention.key}`, mention);
    for (const [id, mentions] of byName) {
      const [, second] = mentions;
      if (!second || answers.confirmed?.[id] || problems.has(id)) continue;
      const places = mentions.map(({ placeId, line }) => ({ id: placeId, line }));
      const { name } = members.nameOf(second);
      problems.set(id, { kind: 'repeated', id, line: second.line, name, places });
    }
  }
  return [...problems.values()];
}

/** The creator typed "Léa" and the list says "Léa Martin": asks before she is added twice. */
export function matchFullNames(
  people: ReadonlyMap<Cell, string[]>,
  known: readonly string[],
  answers: RosterAnswers
): { names: Map<Cell, string[]>; problems: RosterProblem[] } {
  const idOf = (name: string): string => `known:${nameKey(name)}`;
  const firstNameKey = (name: string): string => nameKey(/^(\S+) .+[^.]$/.exec(name)?.[1] ?? '');
  const knownKeys = new Set(known.map(nameKey));
  const unlisted = new Map(known.map((name) => [nameKey(name), name]));
  const written = new Set([...people.values()].flat());
  for (const name of written) unlisted.delete(nameKey(name));
  const settled = new Set(
    [...written].filter((name) => answers.confirmed?.[idOf(name)]).map(firstNameKey)
  );

  const problems = new Map<string, RosterProblem>();
  function match(name: string, line: number): string {
    const member = unlisted.get(firstNameKey(name));
    if (!member || knownKeys.has(nameKey(name))) return name;
    const id = idOf(name);
    const answer = answers.confirmed?.[id];
    if (answer === undefined && !settled.has(nameKey(member)) && !problems.has(id))
      problems.set(id, { kind: 'maybeKnown', id, line, name, known: member });
    return answer ? member : name;
  }
  const names = new Map(
    [...people].map(([cell, found]) => [cell, found.map((name) => match(name, cell.line))])
  );
  return { names, problems: [...problems.values()] };
}
