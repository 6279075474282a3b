import { isList } from './headings';
import { type Line, splitAtColon } from './lines';
import type { Pairing } from './pairs';

const DANGLING = /(?:[,;&]| and| et) *$/;
const SHORTEST_WRAPPED_LINE = 55;
const BEFORE_NEXT_LABEL = /[.;] +(?=[^\s.,;:][^.,;:]{0,60}:)/;

/** Mail programs break a long line. Its remainder has no label, and carries on the list. */
function joinWrapped(lines: readonly Line[], { split }: Pairing): Line[] {
  const whole: Line[] = [];
  let open: Line | undefined;
  lines.forEach((line, index) => {
    const pair = split(line.text);
    const before = lines[index - 1]?.text ?? '';
    const wasCut = before.length > SHORTEST_WRAPPED_LINE && isList(line);
    if (
      open &&
      !pair &&
      !line.afterBlank &&
      (DANGLING.test(before) || (wasCut && line.depth <= open.depth))
    ) {
      open.text += ` ${line.text.trim()}`;
      return;
    }
    const copy = { ...line };
    whole.push(copy);
    open = pair?.[1] ? copy : undefined;
  });
  return whole;
}

/** "Finance: Léa. Sport: Marc" is two lines in one. */
function splitRunOn(line: Line): Line[] {
  const texts = line.text.split(BEFORE_NEXT_LABEL);
  return texts.every(splitAtColon) ? texts.map((text) => ({ ...line, text })) : [line];
}

/** The text with one label and its whole list on each line. */
export function reflow(lines: readonly Line[], pairing: Pairing): Line[] {
  return joinWrapped(lines, pairing).flatMap(splitRunOn);
}
