import { isRole } from './offices';
import type { Cell, Entry, Reading } from './reading';
import { isName, tidyName, withoutAsides } from './tidy';
import type { RosterAnswers, RosterProblem } from './types';

const PROBLEM_ID = 'maybeInverted';
const SEGMENT_SEPARATOR = /[;\t\n|]/;
const COMMA_AFTER_EMAIL = /(@[^\s,;@]+) *,/g;
const COMMA_BEFORE_EMAIL = /, ?</;
const EMAIL_LOCAL_PART = /([^\s<@]{1,64})@[^\s@]+\./;
const CONJUNCTION = / (?:and|et|&|\+) |\//i;
const SENTENCE_FULL_STOP = /([a-zà-ÿ]{2})\.\s*$/;

/** A part of a cell that names one person, unless its comma separates two people. */
interface Segment extends Cell {
  /** "Dupont, Marc" when `text` is exactly two names around a comma, otherwise null. */
  namePair: string | null;
  /** Empty in a list without commissions. */
  commission: string;
}

function findNamePair(text: string): string | null {
  if (!text.includes(',')) return null;
  const names = withoutAsides(text)
    .split(/,(?! [JS]r\b)/, 4)
    .map(tidyName)
    .filter((part) => isName(part) && !isRole(part));
  const namePair = names.join(', ');
  return names.length === 2 && !CONJUNCTION.test(namePair) ? namePair : null;
}

function splitSegments({ people, unsplitPeople, commissions }: Entry): Segment[] {
  // After a swap `people` is empty, and `unsplitPeople` holds commissions.
  const cells = unsplitPeople && people.length > 0 ? [unsplitPeople] : people;
  const commission = commissions[0]?.text ?? '';
  return cells.flatMap((cell) =>
    cell.text
      .replace(COMMA_AFTER_EMAIL, '$1;')
      .split(SEGMENT_SEPARATOR)
      .filter((text) => text.trim() !== '')
      .map((text) => ({ ...cell, text, commission, namePair: findNamePair(text) }))
  );
}

/** False for "Finance: Léa, Marc", where the comma is the only separator of each list. */
function hasSharedCommission(segments: readonly Segment[]): boolean {
  return new Set(segments.map(({ commission }) => commission)).size < segments.length;
}

/** True for an email's recipients, where every segment ends with its own address. */
function isRecipientList(segments: readonly Segment[]): boolean {
  return (
    segments.every(({ text }) => EMAIL_LOCAL_PART.test(text) && !COMMA_BEFORE_EMAIL.test(text)) &&
    segments.some(({ text }) => text.includes('<')) &&
    hasSharedCommission(segments)
  );
}

function convertNamePair({ line, holds, text, namePair }: Segment): Cell {
  if (!namePair) return { line, holds, text };
  return { line, holds: 'name', text: namePair.replace(SENTENCE_FULL_STOP, '$1') };
}

/** A recipient without a display name is named after its address: "ines.roy@…" is "Ines Roy". */
function convertRecipient(segment: Segment): Cell {
  if (isName(segment.text)) return convertNamePair(segment);
  const words = EMAIL_LOCAL_PART.exec(segment.text)?.[1]?.split(/[._]/) ?? [];
  const text = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
  return { line: segment.line, holds: 'name', text };
}

/**
 * Reads "Dupont, Marc" as one person in lists where a comma would otherwise separate two. A
 * recipient list is unambiguous. Any other list of name pairs gets a `maybeInverted` problem.
 */
export function resolveInvertedNames(reading: Reading, answers: RosterAnswers): Reading {
  const hasNameColumn = reading.entries.some(({ people }) => people[0]?.holds === 'name');
  if (hasNameColumn) return reading;

  const segmentLists = reading.entries.map(splitSegments);
  const convertEntries = (convert: (segment: Segment) => Cell): Entry[] =>
    reading.entries.map((entry, index) => ({
      ...entry,
      people: segmentLists[index]?.map(convert) ?? [],
    }));
  // Once each line is known to be one person, a list of people has no other layout to ask about.
  const problems = reading.form === 'people' ? [] : reading.problems;

  const segments = segmentLists.flat();
  if (isRecipientList(segments))
    return { ...reading, problems, entries: convertEntries(convertRecipient) };

  const pairs = segments.filter(({ namePair }) => namePair);
  const [firstPair] = pairs;
  const isAmbiguous = pairs.length * 2 > segments.length && hasSharedCommission(pairs);
  const isInverted = answers.confirmed?.[PROBLEM_ID];
  if (!firstPair?.namePair || !isAmbiguous || isInverted === false) return reading;
  if (isInverted) return { ...reading, problems, entries: convertEntries(convertNamePair) };

  // The layout is asked first, since "Léa, Voirie" may be a person and a commission.
  if (reading.problems?.some(({ kind }) => kind === 'unclearLayout')) return reading;
  const { line, namePair: name } = firstPair;
  const problem: RosterProblem = { kind: 'maybeInverted', id: PROBLEM_ID, line, name };
  return { ...reading, problems: [...(reading.problems ?? []), problem] };
}
