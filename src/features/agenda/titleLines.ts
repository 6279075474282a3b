/**
 * Breaks a title between words, where a narrow text would break inside them. The last line takes
 * all that is left, to be cut by its view.
 */
export function titleLines(title: string, lettersPerLine: number, mostLines: number): string[] {
  const lines: string[] = [];
  for (const word of title.split(' ')) {
    const joined = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && (lines.length >= mostLines || joined.length <= lettersPerLine))
      lines[lines.length - 1] = joined;
    else lines.push(word);
  }
  return lines;
}
