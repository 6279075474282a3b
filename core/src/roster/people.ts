import { addTo } from '../collections';
import { LIMITS } from '../limits';
import { nameKey } from '../names';
import { isRole, splitTitle } from './offices';
import type { Cell } from './reading';
import { createComplement, findExceptions } from './shorthand';
import { isName, tidyName, withoutAsides } from './tidy';
import { isEveryone } from './vocabulary';

interface Person {
  name: string;
  title: string;
  surname: string;
  /** What follows the name in brackets: a party, a ward, "(from May)". */
  remark: string;
  /** Whether the name ends a list, where a full stop may be the sentence's. */
  last: boolean;
}

const BETWEEN_PEOPLE = /(?:[,;\t\n|/•·]| (?:and|et|AND|ET|&|\+) )(?![^()]{0,60}\))/;
/** A chat mention's "@", or an emoji used as a bullet. */
const LEADING_SYMBOLS = /^(?:[@\u2600-\u27bf\u{1f300}-\u{1faff} ]|\ufe0f|\u200d)+/u;
const BESIDE_A_ROLE = / [-–—] |:/;
const REMARK = / ?\([^()]{1,60}\)\.?$/;
const INITIAL = /[ .-](?:Ma?c|O['’]|D[ei]|[JS](?=r))?\S\.$/;
/** "Frank Rob." is cut short beside another Frank. Alone, "Marc Roy." ends a sentence. */
const SHORT_WORD = / \S[a-zà-ÿ]{1,4}\.$/;

function toPerson(piece: string, surname: string, last: boolean): Person {
  const [remark = ''] = REMARK.exec(piece.slice(1)) ?? [];
  const { title, name } = splitTitle(piece.slice(0, piece.length - remark.length));
  return { title, name, surname, remark: remark.replace(/^ |\.$/g, ''), last: last && !remark };
}

function peopleIn({ text, holds, surname = '' }: Cell): Person[] {
  const pieces = withoutAsides(text)
    .replace(/^ *\d{1,3} /, '')
    .replace(/, ([JS]r)\b/g, ' $1')
    .split(holds === 'name' ? ',' : BETWEEN_PEOPLE)
    .flatMap((piece) => {
      const parts = piece
        .replace(LEADING_SYMBOLS, '')
        .split(BESIDE_A_ROLE)
        .map(tidyName)
        .filter((part) => isName(part) && !isRole(part));
      return holds === 'list' || parts.length === 0 ? parts : [parts.join(' - ')];
    });
  if (holds === 'name' && pieces.length > 2) return [toPerson(pieces.join(', '), '', false)];
  if (holds === 'name' && pieces.length === 2) {
    // A directory writes "Dupont, Marc".
    const [family = '', given = ''] = pieces;
    return [toPerson(given, family, false)];
  }
  return pieces.map((piece, at) =>
    toPerson(piece, tidyName(surname), holds !== 'name' && at === pieces.length - 1)
  );
}

function dropFullStops(people: readonly Person[], known: readonly string[]): void {
  const isOpen = ({ name, last }: Person): boolean => last && name.endsWith('.');
  const certain = new Set(
    [...known, ...people.flatMap((one) => (isOpen(one) ? [] : [one.name]))].map(nameKey)
  );
  const firstWord = (name: string): string => name.split(' ', 1).join();
  const byFirstWord = new Map<string, string[]>();
  for (const name of new Set(people.map(({ name }) => name)))
    addTo(byFirstWord, firstWord(name), name);
  for (const person of people.filter(isOpen)) {
    const hasNamesake = (byFirstWord.get(firstWord(person.name))?.length ?? 0) > 1;
    const isShortened = INITIAL.test(person.name) || (hasNamesake && SHORT_WORD.test(person.name));
    const bare = tidyName(person.name.replace(/\.{3}$|\.$/, ''));
    const keeps = certain.has(nameKey(person.name)) || (isShortened && !certain.has(nameKey(bare)));
    if (!keeps) person.name = bare;
  }
}

/** As little of a surname as tells it from the others: "D.", "Dup." or all of it. */
function shorten(surname: string, otherKeys: readonly string[]): string {
  const letters = [...surname];
  for (let length = 1; length < Math.min(letters.length, 6); length += 1) {
    const start = letters.slice(0, length).join('');
    const key = nameKey(start);
    if (!otherKeys.some((other) => other.startsWith(key))) return `${start}.`;
  }
  return surname;
}

/** A first name is enough, until two people share it. Then their surnames or titles part them. */
function tellNamesakesApart(people: readonly Person[]): void {
  const namesakes = new Map<string, Person[]>();
  for (const person of people) addTo(namesakes, nameKey(person.name), person);
  for (const group of namesakes.values()) {
    const surnames = [
      ...new Set(group.flatMap(({ surname }) => (surname ? [nameKey(surname)] : []))),
    ];
    const titled = (pattern: RegExp): boolean => group.some(({ title }) => pattern.test(title));
    const isCouple = titled(/^(m|mr|monsieur)\b/i) && titled(/^(mme|mrs|ms|miss|madame)\b/i);
    const remarks = new Set(group.map(({ remark }) => remark).filter(Boolean));
    for (const person of group) {
      if (surnames.length > 1 && person.surname) {
        const own = nameKey(person.surname);
        const isPastLimit = surnames.length > LIMITS.members;
        const ending = isPastLimit
          ? person.surname
          : shorten(
              person.surname,
              surnames.filter((key) => key !== own)
            );
        person.name += ` ${ending}`;
      } else if (remarks.size > 1) person.name = `${person.name} ${person.remark}`.trim();
      else if (isCouple) person.name = `${person.title} ${person.name}`.trim();
    }
  }
}

/** The names in each cell, without roles, honorifics or contact details. */
export function readPeople(cells: readonly Cell[], known: readonly string[]): Map<Cell, string[]> {
  const results = cells.map((cell) => {
    const exceptions = findExceptions(cell, isEveryone);
    return { cell, isComplement: exceptions !== undefined, people: peopleIn(exceptions ?? cell) };
  });
  const allPeople = results.flatMap(({ people }) => people);
  dropFullStops(allPeople, known);
  tellNamesakesApart(allPeople);
  const listAllExcept = createComplement(
    [...allPeople.map(({ name }) => name), ...known],
    LIMITS.members
  );
  return new Map(
    results.map(({ cell, isComplement, people }) => {
      const names = people.map(({ name }) => name);
      return [cell, isComplement ? listAllExcept(names) : names];
    })
  );
}
