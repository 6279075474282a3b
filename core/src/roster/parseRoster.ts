import { LIMITS } from '../limits';
import { lengthOf } from '../text';
import { accountForLines } from './accountForLines';
import { toTable } from './cells';
import { resolveInvertedNames } from './invertedNames';
import { type Line, readLines, splitLines } from './lines';
import { findNoise } from './noise';
import { type Clues, gatherClues, orient, swap } from './orientation';
import { readBareRows } from './readBareRows';
import { readGrid } from './readGrid';
import { readHeadedTable } from './readHeadedTable';
import type { Reading } from './reading';
import { readOutline } from './readOutline';
import { assignSeats } from './seats';
import type { KnownNames, ParsedRoster, RosterAnswers, RosterProblem, SkipReason } from './types';

/** Tries the layout readers in order, from the most specific to the fallback. */
function readLayout(lines: readonly Line[], clues: Clues, answers: RosterAnswers): Reading {
  const table = toTable(lines);
  const detected =
    readGrid(table.rows, clues, answers) ??
    readHeadedTable(table.rows, clues, answers) ??
    readOutline(lines, clues, answers) ??
    readBareRows(table, clues, answers);
  const reading = orient({ starts: table.rows.map(({ line }) => line), ...detected }, clues);
  return resolveInvertedNames(answers.swapped ? swap(reading) : reading, answers);
}

function refuse(problem: RosterProblem): ParsedRoster {
  const nothing = { commissions: [], members: [], rows: [], skipped: [], ignoredColumns: [] };
  return { ...nothing, form: 'people', problems: [problem] };
}

const lineOf = (problem: RosterProblem): number => ('line' in problem ? problem.line : 0);

/**
 * Reads who sits on which commission from text pasted out of a spreadsheet, a mail or the minutes,
 * in English or French. To settle a problem, call it again with the same text and more `answers`.
 */
export function parseRoster(
  text: string,
  known: KnownNames = {},
  answers: RosterAnswers = {}
): ParsedRoster {
  const limit = LIMITS.rosterCharacters;
  // A code point takes two units at most, so a far longer text need not be counted.
  const count = text.length > 2 * limit ? text.length : lengthOf(text);
  if (count > limit) return refuse({ kind: 'textTooLong', limit, count });

  const written = splitLines(text);
  const lines = readLines(written);
  const clues = gatherClues(known);
  const unread = findNoise(lines, clues);
  for (const line of answers.kept ?? []) unread.delete(line);
  const reading = readLayout(
    lines.filter(({ number }) => !unread.has(number)),
    clues,
    answers
  );

  const { namesByLine, ...seats } = assignSeats(reading, known, answers);
  const problems = [...(reading.problems ?? []), ...seats.problems].sort(
    (a, b) => lineOf(a) - lineOf(b)
  );

  const reasons = new Map<number, SkipReason>(unread);
  for (const line of reading.starts ?? []) reasons.set(line, 'noName');
  for (const { line, reason } of reading.skipped ?? []) reasons.set(line, reason);
  const shown = lines.map(({ number }) => ({
    line: number,
    text: written[number - 1]?.trim() ?? '',
  }));
  return {
    ...seats,
    ...accountForLines(shown, namesByLine, reasons),
    problems: namesByLine.size > 0 ? problems : [{ kind: 'nothingFound' }],
    ignoredColumns: reading.ignoredColumns ?? [],
  };
}
