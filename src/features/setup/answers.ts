import type { NameRole, ParsedRoster, RosterAnswers } from '@quorate/core';

/** Respells a name wherever it stands. An empty spelling leaves it out. */
export function respell(
  { rows }: ParsedRoster,
  { role, name }: { role: NameRole; name: string },
  spelling: string
): RosterAnswers {
  const mentions = rows.flatMap(({ names }) =>
    names.filter((one) => one.role === role && one.name === name)
  );
  return { renamed: Object.fromEntries(mentions.map(({ id }) => [id, spelling])) };
}

/** The share of a text that an edit leaves untouched, for it to be the same list still. */
const SAME_LIST = 0.6;

/**
 * The answers that outlive an edit of the text: none for another list, and for the same list all but
 * those about lines, whose numbers may have moved.
 */
export function answersAfterEdit(
  answers: RosterAnswers,
  before: string,
  after: string
): RosterAnswers {
  const length = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < length && before[head] === after[head]) head += 1;
  while (head + tail < length && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
  const { kept, ...aboutNames } = answers;
  return head + tail > length * SAME_LIST ? aboutNames : {};
}
