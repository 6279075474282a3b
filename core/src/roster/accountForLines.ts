import type { ParsedRoster, RosterName, RosterRow, SkippedLine, SkipReason } from './types';

/** Files every line as read or skipped. One that is neither is the remainder of the line before. */
export function accountForLines(
  lines: readonly Pick<RosterRow, 'line' | 'text'>[],
  namesByLine: ReadonlyMap<number, RosterName[]>,
  reasons: ReadonlyMap<number, SkipReason>
): Pick<ParsedRoster, 'rows' | 'skipped'> {
  const filed: (RosterRow | SkippedLine)[] = [];
  for (const { line, text } of lines) {
    const [names, reason] = [namesByLine.get(line), reasons.get(line)];
    const previous = filed[filed.length - 1];
    if (names) filed.push({ line, text, names });
    else if (reason) filed.push({ line, text, reason });
    else if (previous) previous.text += `\n${text}`;
  }
  return {
    rows: filed.filter((row) => 'names' in row),
    skipped: filed.filter((row) => 'reason' in row),
  };
}
