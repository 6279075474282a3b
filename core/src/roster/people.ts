import { addTo } from '../collections';
import { nameKey } from '../names';
import { isRole, splitTitle } from './offices';
import type { Cell } from './reading';
import { isName, tidyName, withoutAsides } from './tidy';

interface Person {
  name: string;
  title: string;
  surname: string;
  /** Whether the name ends a list, where a full stop may be the sentence's. */
  last: boolean;
}

const BETWEEN_PEOPLE = /(?:[,;\t\n|/•·]| (?:and|et|AND|ET|&|\+) )(?![^()]{0,60}\))/;
const BESIDE_A_ROLE = / [-–—] |:/;
/** "Marc D.", "Kim McG." and "Frank Rob." end with a surname cut short. */
const SHORTENED = /[ .-][^\s.]{1,3}\.$/;

function peopleIn({ text, holds, surname = '' }: Cell): Person[] {
  const pieces = withoutAsides(text)
    .replace(/^ *\d{1,3} /, '')
    .split(holds === 'name' ? ',' : BETWEEN_PEOPLE)
    .flatMap((piece) => {
      const parts = piece
        .split(BESIDE_A_ROLE)
        .map(tidyName)
        .filter((part) => isName(part) && !isRole(part));
      return holds === 'list' || parts.length === 0 ? parts : [parts.join(' - ')];
    });
  if (holds === 'name' && pieces.length > 1) {
    // A directory writes "Dupont, Marc".
    const [family = '', ...given] = pieces;
    return [{ ...splitTitle(given.join(', ')), surname: family, last: false }];
  }
  return pieces.map((piece, at) => ({
    ...splitTitle(piece),
    surname: tidyName(surname),
    last: holds !== 'name' && at === pieces.length - 1,
  }));
}

function dropFullStops(people: readonly Person[], known: readonly string[]): void {
  const isOpen = ({ name, last }: Person): boolean => last && name.endsWith('.');
  const certain = new Set(
    [...known, ...people.flatMap((one) => (isOpen(one) ? [] : [one.name]))].map(nameKey)
  );
  for (const person of people.filter(isOpen)) {
    const bare = tidyName(person.name.replace(/\.{3}$|\.$/, ''));
    const keeps =
      certain.has(nameKey(person.name)) ||
      (SHORTENED.test(person.name) && !certain.has(nameKey(bare)));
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
    for (const person of group) {
      if (surnames.length > 1 && person.surname) {
        const own = nameKey(person.surname);
        person.name += ` ${shorten(
          person.surname,
          surnames.filter((key) => key !== own)
        )}`;
      } else if (isCouple) person.name = `${person.title} ${person.name}`.trim();
    }
  }
}

/** The names in each cell, without roles, honorifics or contact details. */
export function readPeople(cells: readonly Cell[], known: readonly string[]): Map<Cell, string[]> {
  const found = cells.map((cell) => [cell, peopleIn(cell)] as const);
  const everyone = found.flatMap(([, people]) => people);
  dropFullStops(everyone, known);
  tellNamesakesApart(everyone);
  return new Map(found.map(([cell, people]) => [cell, people.map(({ name }) => name)]));
}
